import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useResultText } from '../../i18n/resultText';
import {
  createStylesHook,
  FIXED_LAYOUT_FONT_SCALE,
  getSeverityColors,
  radius,
  spacing,
} from '../../styles';
import { Text } from '../Text';

/** With more columns, a row's name moves above its values, so that six fit on a 360 dp screen. */
const MAXIMUM_INLINE_COLUMNS = 3;
const NO_VALUE = '–';

function CellText({ variant = 'caption', color = 'textSecondary', ...textProps }) {
  return (
    <Text
      {...textProps}
      variant={variant}
      color={color}
      align="center"
      maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
    />
  );
}

export function ComparisonHeader({ sessions }) {
  const styles = useStyles();
  const { formatDayAndMonth } = useFormatters();
  const getYear = ({ date }) => date.slice(0, 4);
  const hasSeveralYears = new Set(sessions.map(getYear)).size > 1;
  return (
    <View style={[styles.cells, styles.header]}>
      {sessions.length <= MAXIMUM_INLINE_COLUMNS && <View style={styles.inlineName} />}
      {sessions.map((session) => (
        <View key={session.id} accessible style={styles.cell}>
          <CellText variant="badge" color="text" numberOfLines={2} ellipsizeMode="middle">
            {session.batchId}
          </CellText>
          <CellText>{formatDayAndMonth(session.date)}</CellText>
          {hasSeveralYears && <CellText>{getYear(session)}</CellText>}
        </View>
      ))}
    </View>
  );
}

/** Shading by prevalence lets the eye find the worst batch in a table of many figures. */
function ResultValue({ result, isShaded }) {
  const styles = useStyles();
  const { formatValue } = useResultText();
  const shade = isShaded ? getSeverityColors(result.value) : null;
  return (
    <View style={[styles.valueBox, shade && { backgroundColor: shade.fill }]}>
      <CellText variant="label" color="text" style={[styles.value, shade && { color: shade.text }]}>
        {formatValue(result)}
      </CellText>
    </View>
  );
}

function ResultCell({ result, hasDetails }) {
  const styles = useStyles();
  const { formatCounts, formatInterval } = useResultText();
  if (result === null || result.value === null) {
    return (
      <View style={styles.cell}>
        <CellText variant="label">{NO_VALUE}</CellText>
      </View>
    );
  }
  return (
    <View style={styles.cell}>
      <ResultValue
        result={result}
        isShaded={hasDetails && result.unit === 'proportion' && result.value > 0}
      />
      {hasDetails && <CellText>{formatCounts(result)}</CellText>}
      {hasDetails && result.unit === 'proportion' && <CellText>{formatInterval(result)}</CellText>}
    </View>
  );
}

/** One metric across `sessions`. `hasDetails` adds the counts, and the interval of a prevalence. */
export function ComparisonRow({ sessions, row: { metricId, results }, hasDetails = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { describeResult, getMetricName } = useResultText();
  const isInline = sessions.length <= MAXIMUM_INLINE_COLUMNS;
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
          <ResultCell key={sessions[index].id} result={result} hasDetails={hasDetails} />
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
  valueBox: { alignSelf: 'center', minWidth: 46, marginBottom: 2, borderRadius: radius.badge },
  value: { fontVariant: ['tabular-nums'] },
  inlineName: { width: '42%', paddingLeft: spacing.sm },
  stackedName: { paddingHorizontal: spacing.sm },
}));
