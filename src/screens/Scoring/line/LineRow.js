import { observer } from 'mobx-react-lite';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/formatters';
import { createStylesHook, sizes } from '../../../styles';
import { LobePercentSheet } from '../LobePercentSheet';
import { useScoring } from '../ScoringContext';
import { useSelection } from '../useSelection';
import { LineButton } from './LineButton';

const RowLabel = memo(function RowLabel({ label, isUnscored }) {
  const styles = useStyles();
  return (
    <Text
      variant="label"
      color={isUnscored ? 'textSecondary' : 'text'}
      maxFontSizeMultiplier={1}
      style={[styles.labelText, isUnscored && styles.unscoredLabel]}
    >
      {label}
    </Text>
  );
});

/** With the percent method, a lobe's label shows its exact value and opens the keypad. */
const PercentLabel = memo(function PercentLabel({ lobeCode, value, disabled, ...labelProps }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('scoring.lobePercent', { lobe: t(`domain.lobe.${lobeCode}`) })}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={styles.label}
      >
        <RowLabel {...labelProps} />
        <View style={styles.exactValue}>
          <Icon name="dialpad" size={13} color="primary" />
          <Text variant="badge" color="lesion" maxFontSizeMultiplier={1}>
            {value > 0 ? formatPercent(value / 100) : ''}
          </Text>
        </View>
      </Touchable>
      {isOpen && (
        <LobePercentSheet lobeCode={lobeCode} value={value} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
});

function getRowState(editor, { organ, buttons, isLobe, percentLobeCode }) {
  const score = editor.getScore(organ);
  return {
    isUnscored: editor.skippedOrgans.includes(organ) || Boolean(isLobe && score?.lobes === null),
    percent: score?.lobes?.[percentLobeCode] ?? 0,
    buttonStates: buttons.map((button) => ({
      isActive: score !== null && button.isActive(score),
      disabled: editor.isLocked || button.isAvailable?.(score) === false,
    })),
  };
}

export const LineRow = observer(function LineRow({ row, isFirst }) {
  const styles = useStyles();
  const { editor } = useScoring();
  const { label, buttons, percentLobeCode } = row;
  const { isUnscored, percent, buttonStates } = useSelection(getRowState, row);
  return (
    <View style={[styles.row, row.startsGroup && !isFirst && styles.groupStart]}>
      {percentLobeCode ? (
        <PercentLabel
          lobeCode={percentLobeCode}
          value={percent}
          label={label}
          isUnscored={isUnscored}
          disabled={editor.isLocked}
        />
      ) : (
        <View style={styles.label}>
          <RowLabel label={label} isUnscored={isUnscored} />
        </View>
      )}
      {buttons.map((button, index) => (
        <LineButton key={button.accessibleName} button={button} {...buttonStates[index]} />
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexGrow: 1, minHeight: sizes.touchTarget, maxHeight: 88 },
  groupStart: {
    minHeight: sizes.touchTarget + 3,
    marginTop: 2,
    paddingTop: 2,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
  },
  label: { width: 72, justifyContent: 'center' },
  labelText: { fontSize: 13 },
  unscoredLabel: { textDecorationLine: 'line-through' },
  exactValue: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 16 },
}));
