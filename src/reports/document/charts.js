import {
  layoutDistributionChart,
  layoutIntervalBar,
  layoutLobeMap,
} from '../../domain/chartGeometry';
import { layoutTrendChart } from '../../domain/trendGeometry';
import { getSeverityColors } from '../../styles/severity';
import { lightTheme } from '../../styles/themes';
import { html } from './html';

const { colors } = lightTheme;
const LABEL_HEIGHT = 15;
const TREND_MARGIN = { top: 6, right: 10, bottom: LABEL_HEIGHT, left: 32 };

function renderSvg({ width, height, viewBox = `0 0 ${width} ${height}` }, content) {
  return html`<svg width="${width}" height="${height}" viewBox="${viewBox}">${content}</svg>`;
}

function renderLabel(label, { x, y, size = 9.5, fill = colors.textSecondary, ...options }) {
  const { anchor = 'middle', weight = 400 } = options;
  const style = `font-size:${size}px;font-weight:${weight};fill:${fill};text-anchor:${anchor}`;
  return html`<text x="${x}" y="${y}" style="${style}">${label}</text>`;
}

function renderLine(path, stroke, width = 1) {
  return html`<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" />`;
}

export function renderDistributionChart({ bins }, size, { formatNumber }) {
  const { bars, baselineY } = layoutDistributionChart({ bins, ...size, labelHeight: LABEL_HEIGHT });
  const renderBar = ({ path, severity, centerX: x, y, count, label }) => {
    const fill = severity === 0 ? colors.outline : getSeverityColors(severity).fill;
    return [
      path && html`<path d="${path}" fill="${fill}" />`,
      renderLabel(formatNumber(count), { x, y: y - 4, size: 10.5, weight: 700, fill: colors.text }),
      renderLabel(label, { x, y: size.height - 2 }),
    ];
  };
  return renderSvg(size, [
    bars.map(renderBar),
    renderLine(`M0 ${baselineY}H${size.width}`, colors.outline),
  ]);
}

export function renderIntervalBar(result, { axisLimit, width }) {
  const { valueX, lowerX, upperX } = layoutIntervalBar({ result, axisLimit, width });
  return renderSvg({ width, height: 10 }, [
    renderLine(`M0 5H${width}`, colors.background, 10),
    renderLine(`M0 5H${valueX}`, getSeverityColors(0.4).fill, 10),
    renderLine(`M${lowerX} 2v6m0 -3H${upperX}m0 -3v6`, colors.text, 1.2),
  ]);
}

export function renderLobeMap(lungMetrics, width, { t, formatValue }) {
  const map = layoutLobeMap(lungMetrics);
  const renderLobe = ({ path, severity }) => {
    const { fill } = getSeverityColors(severity);
    return html`<path d="${path}" fill="${fill}" stroke="${colors.lesion}" stroke-width="1" />`;
  };
  const renderLobeLabel = ({ labelX, labelY, severity, result }) => {
    const fill = getSeverityColors(severity).text;
    return renderLabel(formatValue(result), {
      x: labelX,
      y: labelY + 7,
      size: 20,
      weight: 700,
      fill,
    });
  };
  const size = { width, height: (width * map.height) / map.width };
  return renderSvg({ ...size, viewBox: `0 0 ${map.width} ${map.height}` }, [
    html`<path d="${map.tracheaPath}" fill="${colors.trachea}" />`,
    map.lobes.map(renderLobe),
    map.lobes.map(renderLobeLabel),
    renderLabel(t('domain.side.left'), { x: 36, y: 70, size: 20, weight: 700 }),
    renderLabel(t('domain.side.right'), { x: map.width - 36, y: 70, size: 20, weight: 700 }),
  ]);
}

/** A draft is a hollow point, and the session with `sessionId` has a ring around it. */
export function renderTrendChart({ points, sessionId }, size, { formatValueTick, formatTimeTick }) {
  const chart = layoutTrendChart({ points, ...size, margin: TREND_MARGIN });
  const { left, right } = chart.plot;
  const renderYTick = ({ value, y }) => [
    renderLine(`M${left} ${y}H${right}`, colors.divider),
    renderLabel(formatValueTick(value, 'proportion'), { x: left - 4, y: y + 3, anchor: 'end' }),
  ];
  const renderCircle = ({ x, y }, radius, fill) =>
    html`<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="${colors.primary}" />`;
  const renderMarker = (marker) => [
    marker.sessionId === sessionId && renderCircle(marker, 5.5, colors.surface),
    renderCircle(marker, chart.isDense ? 1 : 2.3, marker.isDraft ? colors.surface : colors.primary),
  ];
  return renderSvg(size, [
    chart.bandPath && html`<path d="${chart.bandPath}" fill="${colors.primaryContainer}" />`,
    chart.yTicks.map(renderYTick),
    chart.xTicks.map((tick) =>
      renderLabel(formatTimeTick(tick), { x: tick.x, y: size.height - 2 }),
    ),
    renderLine(chart.linePath, colors.primary, 1.6),
    chart.markers.map(renderMarker),
  ]);
}
