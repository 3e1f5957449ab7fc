import { lightTheme } from '../../styles/themes';
import { html } from './html';

const { colors } = lightTheme;

/** A4 less two margins of 40 pt, in CSS pixels. WebKit scales this width to fit its page. */
export const CONTENT_WIDTH = 686;
export const COLUMN_GAP = 20;

function escapeCssString(text) {
  return Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)} `).join('');
}

// Android takes its margins and the running footer from @page. iOS takes its margins from the PDF
// adapter and prints no footer; only iOS supports -webkit-touch-callout.
function renderPageRule(footerText) {
  const footerStyle = `font: 8.5px Roboto, sans-serif; color: ${colors.textSecondary};`;
  return html`<style>
    @supports not (-webkit-touch-callout: none) {
      @page {
        margin: 40pt;
        @bottom-left { content: "${escapeCssString(footerText)}"; width: 90%; ${footerStyle} }
        @bottom-right { content: counter(page) " / " counter(pages); ${footerStyle} }
      }
    }
  </style>`;
}

// WebKit honours break-inside only on blocks and ignores break-after, so each heading shares an
// `unbroken` block with its content. System fonts need no loading, which printing would not await.
// prettier-ignore
const RULES = html`<style>
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { text-rendering: geometricPrecision; width: ${CONTENT_WIDTH}px; color: ${colors.text}; overflow-wrap: break-word;
    font: 12px/1.4 -apple-system, Roboto, sans-serif; font-variant-numeric: tabular-nums; }
  h1 { font-size: 27px; line-height: 1.15; letter-spacing: -0.4px; }
  h2 { font-size: 16px; color: ${colors.primary}; }
  h3 { font-size: 10.5px; }
  svg { display: block; overflow: visible; }
  section { padding-top: 18px; }
  .unbroken { page-break-inside: avoid; break-inside: avoid; }
  .row { display: flex; justify-content: space-between; }
  .row > * { min-width: 0; }
  .muted { color: ${colors.textSecondary}; font-weight: 400; }
  .small { font-size: 10px; }
  .scale { display: inline-block; }

  .letterhead { align-items: flex-end; padding-bottom: 10px; border-bottom: 3px solid ${colors.primary}; }
  .letterhead .name { font-size: 19px; line-height: 1.2; font-weight: 700; color: ${colors.primary}; }
  .letterhead .kind { flex: none; padding-left: 24px; text-align: right; }
  .label { font-size: 9px; font-weight: 600; text-transform: uppercase; color: ${colors.textSecondary}; }
  .facts { margin-top: 12px; padding: 10px 0; border-radius: 6px; background: ${colors.background}; }
  .facts > div { flex: 1 0 auto; max-width: 200px; padding: 0 12px; }
  .facts > .flexible { flex-shrink: 1; }
  .facts > div + div { border-left: 1px solid ${colors.outline}; }
  .facts dd { font-size: 12.5px; font-weight: 600; }
  .notice { margin-top: 10px; padding: 6px 12px; border: 1.5px solid ${colors.warning}; border-radius: 6px;
    color: ${colors.warning}; background: ${colors.warningContainer}; }
  .heading { align-items: baseline; padding-bottom: 4px; border-bottom: 1.5px solid ${colors.primary}; }
  .heading h2 { flex: none; padding-right: 16px; }
  .heading p { text-align: right; }
  .note { padding-top: 5px; font-size: 10px; color: ${colors.textSecondary}; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 11px; }
  th, td { padding: 2.5px 0 2.5px 10px; border-bottom: 1px solid ${colors.divider}; text-align: right; font-weight: 400; }
  td { white-space: nowrap; }
  th:first-child { padding-left: 0; text-align: left; }
  thead th { padding-top: 9px; vertical-align: bottom; font-size: 9.5px; color: ${colors.textSecondary}; }
  .start { padding-left: 18px; text-align: left; }
  .value { font-weight: 700; }
  .key tbody th { font-size: 12.5px; font-weight: 600; }
  .key tbody tr { height: 35px; }
  .key.compact tbody tr { height: 0; }
  .key.compact .value { font-size: 14px; }
  .key .value { font-size: 19px; line-height: 1.1; }
  .key td.value.unscored { font-size: 11px; }
  .value.unscored { font-weight: 400; white-space: normal; }
  .key .group th { padding-top: 8px; font-size: 9px; }

  .lobe-maps { float: right; text-align: center; }
  .lobe-maps figure { margin: 5px 0 8px 24px; }
  .lobe-maps svg { margin: 4px auto; }
  .conclusion .heading { overflow: hidden; }
  .conclusion > p { padding-top: 7px; font-size: 12.5px; line-height: 1.5; }
  .conclusion::after { content: ''; display: block; clear: both; }
  .charts { padding-top: 8px; }
  .charts svg { margin-top: 3px; }
  .charts + .charts { padding-top: 18px; }
  .photos { justify-content: flex-start; padding-top: 12px; }
  .photos figure { width: 220px; margin-right: 13px; flex: none; }
  .photos figure:last-child { margin-right: 0; }
  .photos img { display: block; width: 220px; height: 280px; object-fit: contain; border-radius: 4px; background: ${colors.background}; }
  .photos figcaption { padding-top: 3px; font-size: 11px; font-weight: 600; }
  .methods > p { padding-top: 4px; font-size: 10px; }
</style>`;

export function renderStylesheet(footerText) {
  return [renderPageRule(footerText), RULES];
}
