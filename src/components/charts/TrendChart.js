import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { findNearestMarker, layoutTrendChart } from '../../domain/trendGeometry';
import { useFormatters } from '../../i18n/formatters';
import { useResultText } from '../../i18n/resultText';
import { TrendPlot } from './TrendPlot';

const HEIGHT = 188;

function useTrendDescription(points) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatValue, getMetricName } = useResultText();
  const describePoint = ({ session, result }) =>
    t('results.trend.point', { value: formatValue(result), date: formatDate(session.date) });
  const pointsByValue = [...points].sort(
    (first, second) => first.result.value - second.result.value,
  );
  return t('results.trend.description', {
    count: points.length,
    metric: getMetricName(points[0].result.metricId),
    first: describePoint(points[0]),
    last: describePoint(points[points.length - 1]),
    lowest: describePoint(pointsByValue[0]),
    highest: describePoint(pointsByValue[points.length - 1]),
  });
}

/** One or more trend `points`. A tap calls `onSelect` with the session id of the nearest point. */
export function TrendChart({ points, selectedSessionId, onSelect }) {
  const [width, setWidth] = useState(0);
  const touchRef = useRef(null);
  const layout = useMemo(
    () => layoutTrendChart({ points, width, height: HEIGHT }),
    [points, width],
  );

  function recordTouch({ nativeEvent }) {
    touchRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  // Selecting on release leaves a scroll that starts on the chart alone. A screen reader's
  // activation has no touch position.
  function selectNearestPoint() {
    if (touchRef.current !== null) {
      onSelect(findNearestMarker(layout.markers, touchRef.current).sessionId);
    }
  }

  return (
    <Pressable
      role="img"
      aria-label={useTrendDescription(points)}
      tabIndex={-1}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPressIn={recordTouch}
      onPress={selectNearestPoint}
      style={styles.chart}
    >
      <View aria-hidden style={styles.drawing}>
        {width > 0 && (
          <TrendPlot
            layout={layout}
            unit={points[0].result.unit}
            width={width}
            height={HEIGHT}
            selectedSessionId={selectedSessionId}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
