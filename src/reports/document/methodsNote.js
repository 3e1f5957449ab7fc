import { renderHeading } from './elements';
import { html } from './html';

function listParagraphs(scoredSections, t) {
  const organs = [...new Set(scoredSections.map(({ organ }) => organ))];
  const lungMethods = scoredSections.map(({ lungMethod }) => lungMethod).filter(Boolean);
  return [
    ...lungMethods.map((method) => [t('domain.organ.lung'), t(`report.methods.lobes.${method}`)]),
    ...organs.map((organ) => [
      organ === 'lung' ? t('domain.finding.pleurisy') : t(`domain.organ.${organ}`),
      t(`report.methods.organs.${organ}`),
    ]),
    [t('report.methods.figuresTitle'), t('report.methods.figures')],
    [t('report.methods.trendTitle'), t('report.methods.trend')],
  ];
}

export function renderMethodsNote(scoredSections, { t }) {
  const renderParagraph = ([title, paragraph]) =>
    html`<p><strong>${title}.</strong> ${paragraph}</p>`;
  return html`<section class="methods">
    ${renderHeading(t('report.methods.title'))}
    ${listParagraphs(scoredSections, t).map(renderParagraph)}
  </section>`;
}
