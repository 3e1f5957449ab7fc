import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useResultText } from '../../i18n/resultText';
import { createStylesHook, getSeverityColors, radius, sizes, spacing } from '../../styles';
import { Text } from '../Text';

const MAXIMUM_INLINE_COLUMNS = 3;
const MAXIMUM_INLINE_FONT_SCALE = 1.1;
/** The screen width that a column needs at the normal text size. */
const COLUMN_WIDTH = 60;
const VALUE_WIDTH = 46;
const NO_VALUE = '–';

/**
 * Fits six columns on a 360 dp screen: a row's name moves above its values when there is no room
 * beside them, and the text of a cell grows only as far as its column allows.
 */
function useTableLayout(columnCount) {
  const { width, fontScale } = useWindowDimensions();
  return {
    isInline: columnCount <= MAXIMUM_INLINE_COLUMNS && fontScale <= MAXIMUM_INLINE_FONT_SCALE,
    cellTextProps: {
      variant: 'caption',
      color: 'textSecondary',
      align: 'center',
      maxFontSizeMultiplier: Math.max(
        1,
        Math.min(width, sizes.contentWidth) / columnCount / COLUMN_WIDTH,
      ),
    },
  };
}

export function ComparisonHeader({ sessions }) {
  const styles = useStyles();
  const { formatDayAndMonth } = useFormatters();
  const { isInline, cellTextProps } = useTableLayout(sessions.length);
  const getYear = ({ date }) => date.slice(0, 4);
  const hasSeveralYears = new Set(sessions.map(getYear)).size > 1;
  return (
    <View style={[styles.cells, styles.header]}>
      {isInline && <View style={styles.inlineName} />}
      {sessions.map((session) => (
        <View key={session.id} accessible style={styles.cell}>
          <Text
            {...cellTextProps}
            variant="badge"
            color="text"
            numberOfLines={2}
            ellipsizeMode="middle"
          >
            {session.batchId}
          </Text>
          <Text {...cellTextProps}>{formatDayAndMonth(session.date)}</Text>
          {hasSeveralYears && <Text {...cellTextProps}>{getYear(session)}</Text>}
        </View>
      ))}
    </View>
  );
}

/** Shading by prevalence lets the eye find the worst batch in a table of many figures. */
function ResultValue({ result, isShaded, cellTextProps }) {
  const styles = useStyles();
  const { formatValue } = useResultText();
  const shade = isShaded ? getSeverityColors(result.value) : null;
  const textScale = Math.min(useWindowDimensions().fontScale, cellTextProps.maxFontSizeMultiplier);
  const boxStyle = { minWidth: VALUE_WIDTH * textScale, backgroundColor: shade?.fill };
  return (
    <View style={[styles.valueBox, boxStyle]}>
      <Text
        {...cellTextProps}
        variant="label"
        color="text"
        style={[styles.value, shade && { color: shade.text }]}
      >
        {formatValue(result)}
      </Text>
    </View>
  );
}

function ResultCell({ result, hasDetails, cellTextProps }) {
  const styles = useStyles();
  const { formatCounts, formatInterval } = useResultText();
  if (result === null || result.value === null) {
    return (
      <View style={styles.cell}>
        <Text {...cellTextProps} variant="label">
          {NO_VALUE}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.cell}>
      <ResultValue
        cellTextProps={cellTextProps}
        result={result}
        isShaded={hasDetails && result.unit === 'proportion' && result.value > 0}
      />
      {hasDetails && <Text {...cellTextProps}>{formatCounts(result)}</Text>}
      {hasDetails && result.unit === 'proportion' && (
        <Text {...cellTextProps}>{formatInterval(result)}</Text>
      )}
    </View>
  );
}

/** One metric across `sessions`. `hasDetails` adds the counts, and the interval of a prevalence. */
export function ComparisonRow({ sessions, row: { metricId, results }, hasDetails = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { describeResult, getMetricName } = useResultText();
  const { isInline, cellTextProps } = useTableLayout(sessions.length);
  const describeCell = (result, index) =>
    `${sessions[index].batchId}: ${result ? describeResult(result) : t('domain.notScored')}`;
  const name = (
    <Text variant="bodySmall" style={isInline ? styles.inlineName : styles.stackedName}>
      {getMetricName(metricId)}
    </Text>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[getMetricName(metricId), ...results.map(describeCell)].join('. ')}
      style={styles.row}
    >
      {!isInline && name}
      <View style={styles.cells}>
        {isInline && name}
        {results.map((result, index) => (
          <ResultCell
            key={sessions[index].id}
            result={result}
            hasDetails={hasDetails}
            cellTextProps={cellTextProps}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingVertical: spacing.sm },
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  valueBox: {
    alignSelf: 'center',
    paddingHorizontal: 2,
    marginBottom: 2,
    borderRadius: radius.badge,
  },
  value: { fontVariant: ['tabular-nums'] },
  inlineName: { width: '42%', paddingLeft: spacing.sm },
  stackedName: { paddingHorizontal: spacing.sm },
}));
