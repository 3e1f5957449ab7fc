import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../domain/calendarDate';
import { useFormatters } from '../i18n/formatters';
import { useTheme } from '../styles';
import { Button } from './Button';
import { Field, FieldValue } from './Field';
import { NativeViewsContext } from './NativeViewsContext';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/**
 * Android's date picker is a system dialog that ends with its one choice. iOS draws a calendar in
 * place, which also reports each turn of its month wheel, so it stays in a sheet until "Done".
 */
function DateChooser({ title, onChange, onClose, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { DatePicker } = useContext(NativeViewsContext);
  const isDialog = Platform.OS === 'android';

  function selectDate(date) {
    if (isDialog) {
      onClose();
    }
    onChange(toCalendarDate(date));
  }

  const picker = (
    <DatePicker
      {...pickerProps}
      locale={i18n.language}
      isDark={isDark}
      onChange={selectDate}
      onDismiss={onClose}
    />
  );
  if (isDialog) {
    return picker;
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {picker}
    </Sheet>
  );
}

/** `value` and `maximumDate` are calendar dates (`YYYY-MM-DD`). */
export function DateField({ label, value, maximumDate, onChange, style }) {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} style={style}>
      <Touchable aria-label={`${label}, ${formatDate(value)}`} onPress={() => setIsOpen(true)}>
        <FieldValue text={formatDate(value)} icon="calendar-blank-outline" />
      </Touchable>
      {isOpen && (
        <DateChooser
          title={label}
          value={parseCalendarDate(value)}
          maximumDate={maximumDate && parseCalendarDate(maximumDate)}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
