import { getSessionTitle } from '../../domain/sessions';
import { joinDetails } from '../../domain/text';
import { createReportText } from '../../i18n/reportText';
import { renderConclusion } from './conclusion';
import { renderNote } from './elements';
import { renderHeader } from './header';
import { html } from './html';
import { renderKeyFigures } from './keyFigures';
import { renderMethodsNote } from './methodsNote';
import { renderOrganSection } from './organSection';
import { renderPhotos } from './photos';
import { renderStylesheet } from './stylesheet';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function renderBody({ report, photoFiles, creationDate }, text) {
  const { t, formatDate } = text;
  const scoredSections = report.sections.filter(({ scoredCount }) => scoredCount > 0);
  const hasScores = scoredSections.length > 0;
  const noScoresNote = html`<section class="muted">${t('report.noScores')}</section>`;
  return [
    renderHeader(report, text),
    hasScores ? renderKeyFigures(report, text) : noScoresNote,
    renderConclusion(report, text),
    scoredSections.map((section) => renderOrganSection(section, report, text)),
    photoFiles.length > 0 && renderPhotos(photoFiles, text),
    html`<footer class="unbroken">
      ${hasScores && renderMethodsNote(scoredSections, text)}
      ${renderNote(t('report.createdWith', { date: formatDate(creationDate) }))}
    </footer>`,
  ];
}

/**
 * Returns the A4 document of a `report` from `loadReport` as one self-contained HTML string.
 * `photoFiles` are `{ photo, base64 }`.
 */
export function renderReport({ report, photoFiles, creationDate, i18n }) {
  const { session } = report;
  const text = createReportText(i18n);
  const title = joinDetails([
    getSessionTitle(session),
    text.formatDate(session.date),
    session.status === 'draft' && text.t('domain.status.draft'),
  ]);
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${renderStylesheet(title)}
      </head>
      <body>
        ${renderBody({ report, photoFiles, creationDate }, text)}
      </body>
    </html>`.toString();
}
