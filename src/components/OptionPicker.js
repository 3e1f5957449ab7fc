import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { createStylesHook, fonts } from '../styles';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

function NativePicker({ label, options, value, onChange, ...pickerProps }) {
  // Android also reports a tap on the selected option.
  function selectOption(_, index) {
    if (options[index].value !== value) onChange(options[index].value);
  }

  return (
    <Picker
      {...pickerProps}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectOption}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

/** iOS draws its picker as an inline wheel, so a tap on `children` opens it in a sheet. */
function WheelPicker({ label, options, value, disabled, onChange, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [wheel, setWheel] = useState(null);

  function confirmValue() {
    setWheel(null);
    if (wheel.value !== value) onChange(wheel.value);
  }

  return (
    <>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label}
        disabled={disabled}
        onPress={() => setWheel({ value })}
        style={style}
      >
        {children}
      </Touchable>
      {wheel && (
        <Sheet
          title={label}
          onClose={() => setWheel(null)}
          footer={<Button label={t('common.done')} onPress={confirmValue} />}
        >
          <NativePicker
            testID="wheelPicker"
            label={label}
            options={options}
            value={wheel.value}
            onChange={(wheelValue) => setWheel({ value: wheelValue })}
            itemStyle={styles.wheelItem}
          />
        </Sheet>
      )}
    </>
  );
}

/** Android's picker opens the system's list itself, so it lies invisibly over `children`. */
function ListPicker({ disabled, style, children, ...pickerProps }) {
  const styles = useStyles();
  return (
    <View style={style}>
      <View aria-hidden>{children}</View>
      <View style={styles.overlay}>
        <NativePicker {...pickerProps} enabled={!disabled} style={styles.listPicker} />
      </View>
    </View>
  );
}

/** Opens the system's picker for `options` (`{ value, label }`) on a tap on `children`. */
export const OptionPicker = Platform.OS === 'ios' ? WheelPicker : ListPicker;

const useStyles = createStylesHook((colors) => ({
  wheelItem: { color: colors.text, fontFamily: fonts.regular, fontSize: 18 },
  // Android skips a fully transparent view in its accessibility tree.
  overlay: { position: 'absolute', inset: 0, opacity: 0.01, overflow: 'hidden' },
  listPicker: { flex: 1, color: colors.text, backgroundColor: colors.surface },
}));
