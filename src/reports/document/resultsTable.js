import { getIntervalAxisLimit } from '../../domain/chartGeometry';
import { renderIntervalBar } from './charts';
import { html } from './html';

const INTERVAL_BAR_WIDTH = 76;
const CELL_INDENT = 18;
const CHANGE_ARROWS = { higher: '▲ ', lower: '▼ ', unclear: '' };

const isPrevalence = (result) => result.unit === 'proportion';

function renderHeadRow({ axisLimit, hasPreviousBatch }, { t, formatNumber, formatPercent }) {
  const previousCells = html`<th width="58">${t('report.column.previous')}</th>
    <th width="134" class="start">${t('report.column.change')}</th>`;
  return html`<tr>
    <th></th>
    <th width="70">${t('report.column.current')}</th>
    <th width="72">${t('report.column.pigs')}</th>
    <th width="${INTERVAL_BAR_WIDTH + CELL_INDENT}" class="start">
      <div class="row"><span>${formatNumber(0)}</span><span>${formatPercent(axisLimit)}</span></div>
    </th>
    <th width="80">${t('report.column.interval')}</th>
    ${hasPreviousBatch && previousCells}
  </tr>`;
}

function renderPreviousCells({ previous, change }, { t, formatValue }) {
  const isClear = change !== null && change.direction !== 'unclear';
  const changeText =
    change &&
    CHANGE_ARROWS[change.direction] +
      t(`report.change.${change.direction}`, { count: change.pointCount });
  return html`<td>${previous ? formatValue(previous) : '–'}</td>
    <td class="start ${!isClear && 'muted'}">
      ${isClear ? html`<strong>${changeText}</strong>` : changeText}
    </td>`;
}

function renderResultRow(result, { axisLimit, hasPreviousBatch }, text) {
  const hasValue = result.value !== null;
  const hasBar = hasValue && isPrevalence(result);
  return html`<tr>
    <th>
      ${text.getMetricName(result.metricId)} <span class="scale muted small">${result.scale}</span>
    </th>
    <td class="value ${!hasValue && 'unscored'}">${text.formatValue(result)}</td>
    <td class="muted">${hasValue && text.formatCounts(result)}</td>
    <td class="start">
      ${hasBar && renderIntervalBar(result, { axisLimit, width: INTERVAL_BAR_WIDTH })}
    </td>
    <td class="muted">${text.formatInterval(result)}</td>
    ${hasPreviousBatch && renderPreviousCells(result, text)}
  </tr>`;
}

/** `groups` are `{ title, results }`; the title is optional. All bars share one axis. */
export function renderResultsTable({ groups, hasPreviousBatch, className }, text) {
  const prevalences = groups.flatMap(({ results }) => results).filter(isPrevalence);
  const layout = { axisLimit: getIntervalAxisLimit(prevalences), hasPreviousBatch };
  const renderGroup = ({ title, results }) => [
    title &&
      html`<tr class="group">
        <th class="label" colspan="5">${title}</th>
      </tr>`,
    results.map((result) => renderResultRow(result, layout, text)),
  ];
  return html`<table class="${className}">
    <thead>
      ${renderHeadRow(layout, text)}
    </thead>
    <tbody>
      ${groups.map(renderGroup)}
    </tbody>
  </table>`;
}
