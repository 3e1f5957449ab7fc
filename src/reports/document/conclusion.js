import { renderLobeMap } from './charts';
import { renderHeading } from './elements';
import { html } from './html';

const SINGLE_LOBE_MAP_WIDTH = 225;
const PAIRED_LOBE_MAP_WIDTH = 170;

function renderLobeMaps(sections, text) {
  const { t } = text;
  const lungSections = sections.filter(({ metrics }) => metrics.pneumonia?.scoredCount > 0);
  const isSingle = lungSections.length === 1;
  const width = isSingle ? SINGLE_LOBE_MAP_WIDTH : PAIRED_LOBE_MAP_WIDTH;
  const renderFigure = ({ metrics, lungMethod }) =>
    html`<figure class="unbroken" style="width: ${width}px">
      <h3>${t('report.lobeMap')}</h3>
      <p class="muted small">
        ${isSingle ? t('report.lobeMapView') : t(`domain.lungMethod.${lungMethod}`)}
      </p>
      ${renderLobeMap(metrics, width, text)}
    </figure>`;
  return html`<div class="row lobe-maps unbroken">${lungSections.map(renderFigure)}</div>`;
}

/** The conclusion flows around the lobe map, and onto the next page if it is long. */
export function renderConclusion({ session, sections }, text) {
  const { t } = text;
  const paragraphs = (session.conclusion ?? '').split(/[\r\n]+/).filter((line) => line.trim());
  return html`<section class="conclusion">
    ${renderLobeMaps(sections, text)} ${renderHeading(t('report.conclusion'))}
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    ${paragraphs.length === 0 && html`<p class="muted">${t('report.noConclusion')}</p>`}
  </section>`;
}
