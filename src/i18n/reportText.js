import { createFormatters } from './formatters';
import { createResultText } from './resultText';

/** Returns `t`, the formatters, the result texts and the phrases that page and PDF share. */
export function createReportText({ t, language }) {
  const formatters = createFormatters(language);

  function describeComparison({ previousSession, lungMethods }) {
    if (lungMethods.length > 1) {
      return t('report.mixedMethods');
    }
    if (previousSession === null) {
      return t('report.noPreviousBatch');
    }
    const { batchId, date } = previousSession;
    return t('report.previousBatch', { batchId, date: formatters.formatDate(date) });
  }

  return {
    t,
    ...formatters,
    ...createResultText(t, formatters),
    describeComparison,
    describePhoto: ({ pigNo, organ }) =>
      `${t('domain.pig', { pigNo })} · ${t(`domain.organ.${organ}`)}`,
  };
}
