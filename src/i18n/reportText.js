import { useTranslation } from 'react-i18next';
import { joinDetails } from '../domain/text';
import { getFormatters } from './formatters';
import { createResultText } from './resultText';

/** Returns `t`, the formatters, the result texts and the phrases that page and PDF share. */
export function createReportText({ t, language }) {
  const formatters = getFormatters(language);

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

  /** Returns `{ label, value }` per fact. `isLong` marks a value that may need to wrap. */
  function listFacts({ session, lungMethods }) {
    const methodNames = lungMethods.map((method) => t(`domain.lungMethod.${method}`));
    return [
      { label: t('domain.batchId'), value: session.batchId, isLong: true },
      { label: t('domain.date'), value: formatters.formatDate(session.date) },
      { label: t('domain.contextLabel'), value: t(`domain.context.${session.context}`) },
      { label: t('report.pigs'), value: formatters.formatNumber(session.pigCount) },
      { label: t('domain.lungMethodLabel'), value: methodNames.join('; '), isLong: true },
    ].filter(({ value }) => value !== '');
  }

  return {
    t,
    ...formatters,
    ...createResultText(t, formatters),
    describeComparison,
    listFacts,
    describeAssessor: ({ name, email }) =>
      joinDetails([name && t('report.assessedBy', { name }), email]),
    describePhoto: ({ pigNo, organ }) =>
      `${t('domain.pig', { pigNo })} · ${t(`domain.organ.${organ}`)}`,
  };
}

export function useReportText() {
  return createReportText(useTranslation().i18n);
}
