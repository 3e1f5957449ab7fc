import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SCALES } from '../../domain/referenceImages';
import { useReferenceText } from '../../i18n/referenceText';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, sizes, spacing } from '../../styles';

const STATES = {
  open: { color: 'text' },
  correct: { color: 'onPrimary', icon: 'check' },
  incorrect: { color: 'warning', icon: 'close' },
  unused: { color: 'textSecondary' },
};

function getState(value, answer) {
  if (!answer) return 'open';
  if (value === answer.trueValue) return 'correct';
  return value === answer.value ? 'incorrect' : 'unused';
}

/** The score buttons of the round's scale, without thumbnails. `answer` locks and marks them. */
export function AnswerButtons({ round, answer, onAnswer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale, method } = round;
  const { formatValue, formatLobeBand } = useReferenceText(method);

  function renderButton(value) {
    const state = getState(value, answer);
    const { color, icon } = STATES[state];
    const hint = scale === 'lobe' && formatLobeBand(value);
    const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE };
    return (
      <Touchable
        key={value}
        aria-label={formatValue(scale, value)}
        disabled={Boolean(answer)}
        onPress={() => onAnswer(value)}
        style={[styles.button, styles[state]]}
      >
        <Text variant="figureSmall" {...textProps}>
          {scale === 'milkSpots' ? t(`domain.milkSpotBand.${value}`) : value}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
        {hint && !icon && (
          <Text variant="caption" {...textProps} color="textSecondary">
            {hint}
          </Text>
        )}
      </Touchable>
    );
  }

  return <View style={styles.row}>{SCALES[scale].listValues(method).map(renderButton)}</View>;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.advanceButton,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  correct: { backgroundColor: colors.primary, borderColor: colors.primary },
  incorrect: { backgroundColor: colors.warningContainer, borderColor: colors.warning },
  unused: { borderColor: colors.divider },
}));
