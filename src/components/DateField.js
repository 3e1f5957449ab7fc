import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../domain/calendarDate';
import { useFormatters } from '../i18n/formatters';
import { useTheme } from '../styles';
import { Field, FieldValue } from './Field';
import { NativeViewsContext } from './NativeViewsContext';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** Android's date picker is a system dialog; iOS draws a calendar in place, which needs a sheet. */
function DatePickerContainer({ children, ...sheetProps }) {
  return Platform.OS === 'android' ? children : <Sheet {...sheetProps}>{children}</Sheet>;
}

/** `value` and `maximumDate` are calendar dates (`YYYY-MM-DD`). */
export function DateField({ label, value, maximumDate, error, onChange, style }) {
  const { i18n } = useTranslation();
  const { isDark } = useTheme();
  const { formatDate } = useFormatters();
  const { DatePicker } = useContext(NativeViewsContext);
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  function selectDate(date) {
    closePicker();
    onChange(toCalendarDate(date));
  }

  return (
    <Field label={label} error={error} style={style}>
      <Touchable aria-label={`${label}, ${formatDate(value)}`} onPress={() => setIsOpen(true)}>
        <FieldValue
          text={formatDate(value)}
          icon="calendar-blank-outline"
          isInvalid={Boolean(error)}
        />
      </Touchable>
      {isOpen && (
        <DatePickerContainer title={label} onClose={closePicker}>
          <DatePicker
            value={parseCalendarDate(value)}
            maximumDate={maximumDate && parseCalendarDate(maximumDate)}
            locale={i18n.language}
            isDark={isDark}
            onChange={selectDate}
            onDismiss={closePicker}
          />
        </DatePickerContainer>
      )}
    </Field>
  );
}
