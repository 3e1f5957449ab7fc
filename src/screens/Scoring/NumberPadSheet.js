import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field, useFieldStyles } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '../../styles';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function Key({ label, icon, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      {icon ? (
        <Icon name={icon} color="text" />
      ) : (
        <Text variant="heading" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A keypad for gloved hands. The first digit replaces `initialValue`, or a refused number. */
export function NumberPadSheet({ title, initialValue, limits, validate, onSubmit, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState();
  const value = digits === '' ? initialValue : Number(digits);
  useAnnouncement(digits);

  function changeDigits(nextDigits) {
    setError(undefined);
    setDigits(nextDigits.slice(0, String(limits.maximum).length));
  }

  function submitValue() {
    const isInRange = value >= limits.minimum && value <= limits.maximum;
    const message = isInRange ? validate?.(value) : t('scoring.numberOutOfRange', limits);
    setError(message);
    if (message === undefined) {
      onSubmit(value);
      onClose();
    }
  }

  const renderDigit = (digit) => (
    <Key key={digit} label={digit} onPress={() => changeDigits(error ? digit : digits + digit)} />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitValue} />}
    >
      <Field error={error}>
        <View
          style={[
            fieldStyles.box,
            styles.display,
            error ? fieldStyles.invalid : fieldStyles.focused,
          ]}
        >
          <Text variant="figure" color={digits === '' ? 'textSecondary' : 'text'}>
            {value}
          </Text>
        </View>
      </Field>
      <View style={styles.keys}>
        {DIGIT_ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map(renderDigit)}
          </View>
        ))}
        <View style={styles.row}>
          <View style={styles.emptyCell} />
          {renderDigit('0')}
          <Key
            icon="backspace-outline"
            label={t('scoring.deleteDigit')}
            onPress={() => changeDigits(digits.slice(0, -1))}
          />
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  display: { justifyContent: 'center' },
  keys: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  emptyCell: { flex: 1 },
  key: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.control,
  },
}));
