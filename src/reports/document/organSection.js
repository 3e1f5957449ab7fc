import { LUNG_METHODS } from '../../domain/lungMethods';
import { isSmallSample } from '../../domain/statistics';
import { joinDetails } from '../../domain/text';
import { renderDistributionChart, renderTrendChart } from './charts';
import { renderHeading, renderNote } from './elements';
import { html } from './html';
import { renderResultsTable } from './resultsTable';
import { COLUMN_GAP, CONTENT_WIDTH } from './stylesheet';

const CHART_HEIGHT = 100;
const LUNG_CHART_HEIGHT = 165;
const TREND_WIDTH = 280;

function renderFigure({ title, width }, content) {
  return html`<figure style="width: ${width}px">
    <h3>${title}</h3>
    ${content}
  </figure>`;
}

/** With the percent method the total is the percentage affected, so one of the two is left out. */
function omitRepeatedFigure(figuresById, repeatedId, lungMethod) {
  const isRepeated = LUNG_METHODS[lungMethod]?.isGraded === false;
  return Object.entries(figuresById)
    .filter(([id]) => !(isRepeated && id === repeatedId))
    .map(([, figure]) => figure);
}

function renderDistributions(section, { width: rowWidth, height }, text) {
  const distributions = omitRepeatedFigure(
    section.distributions,
    'lungTotal',
    section.lungMethod,
  ).filter(({ scoredCount }) => scoredCount > 0);
  const width = (rowWidth + COLUMN_GAP) / distributions.length - COLUMN_GAP;
  return distributions.map((distribution) =>
    renderFigure(
      { title: text.getDistributionName(distribution.distributionId), width },
      renderDistributionChart(distribution, { width, height }, text),
    ),
  );
}

function renderTrend({ metricId, points, exclusions }, { sessionId, ...size }, text) {
  const { t } = text;
  const title = t('report.trendTitle', { metric: text.getMetricName(metricId) });
  const hasOtherBatch = points.some(({ session }) => session.id !== sessionId);
  return renderFigure({ title, width: size.width }, [
    hasOtherBatch
      ? renderTrendChart({ points, sessionId }, size, text)
      : renderNote(t('report.noTrend')),
    renderNote(exclusions.length > 0 && text.describeExclusions(exclusions)),
  ]);
}

/** The lungs have three distributions, which leave no room for the trend beside them. */
function renderCharts(section, sessionId, text) {
  const renderRow = (figures) => html`<div class="row charts">${figures}</div>`;
  if (section.organ === 'lung') {
    const size = { width: CONTENT_WIDTH, height: LUNG_CHART_HEIGHT };
    return [
      renderRow(renderDistributions(section, size, text)),
      renderRow(renderTrend(section.trend, { sessionId, ...size }, text)),
    ];
  }
  const height = CHART_HEIGHT;
  return renderRow([
    renderDistributions(section, { width: CONTENT_WIDTH - TREND_WIDTH - COLUMN_GAP, height }, text),
    renderTrend(section.trend, { sessionId, width: TREND_WIDTH, height }, text),
  ]);
}

export function renderOrganSection(section, { session, previousSession }, text) {
  const { organ, lungMethod, scoredCount, metrics } = section;
  const { t } = text;
  const headingNote = joinDetails([
    lungMethod && t(`domain.lungMethod.${lungMethod}`),
    t('results.summary.scoredOfPigs', { scoredCount, count: session.pigCount }),
    isSmallSample(scoredCount) && t('results.summary.smallSampleNote'),
  ]);
  const table = {
    groups: [{ results: omitRepeatedFigure(metrics, 'meanPercentAffected', lungMethod) }],
    hasPreviousBatch: previousSession !== null,
  };
  return html`<section class="unbroken">
    ${renderHeading(t(`domain.organ.${organ}`), headingNote)}
    ${renderCharts(section, session.id, text)} ${renderResultsTable(table, text)}
  </section>`;
}
