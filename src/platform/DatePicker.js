import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** An inline calendar on iOS. On Android, mounting it opens the system dialog. */
export function DatePicker({ value, maximumDate, locale, isDark, onChange, onDismiss }) {
  // Android reopens the dialog and resets its selection whenever a callback's identity changes.
  const callbacksRef = useRef();
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback((_event, date) => callbacksRef.current.onChange(date), []);
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      maximumDate={maximumDate}
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
