import { isSmallSample } from '../../domain/statistics';
import { renderHeading, renderNote } from './elements';
import { html } from './html';
import { renderResultsTable } from './resultsTable';

function getGroupTitle({ organ, lungMethod }, { t }) {
  return organ === 'lung' ? t(`domain.lungMethod.${lungMethod}`) : t('report.otherOrgans');
}

/** A session with two lung methods has each lung figure twice, so its rows get group titles. */
function listGroups({ sections, lungMethods }, text) {
  return sections.map((section, index) => {
    const hasTitle = lungMethods.length > 1 && index <= lungMethods.length;
    return { title: hasTitle && getGroupTitle(section, text), results: section.keyFigures };
  });
}

export function renderKeyFigures(report, text) {
  const { sections, lungMethods, previousSession } = report;
  const { t } = text;
  const table = {
    groups: listGroups(report, text),
    hasPreviousBatch: previousSession !== null,
    className: lungMethods.length > 1 ? 'key compact' : 'key',
  };
  const hasSmallSample = sections.some(({ keyFigures }) =>
    keyFigures.some(({ scoredCount }) => isSmallSample(scoredCount)),
  );
  return html`<section class="unbroken">
    ${renderHeading(t('report.keyFigures'), text.describeComparison(report))}
    ${renderResultsTable(table, text)} ${renderNote(hasSmallSample && t('results.smallSample'))}
  </section>`;
}
