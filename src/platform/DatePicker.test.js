import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

const value = new Date(2026, 2, 2);
const selectedDate = new Date(2026, 2, 1);

test('the iOS calendar passes the selected date to the latest onChange', () => {
  const onChange = jest.fn();
  render(<DatePicker value={value} onChange={() => {}} />);
  screen.rerender(<DatePicker value={value} onChange={onChange} />);
  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: selectedDate.getTime() } });
  expect(onChange).toHaveBeenCalledWith(selectedDate);
});

test('new callbacks do not change the props that reopen the Android dialog', () => {
  render(<DatePicker value={value} onChange={() => {}} onDismiss={() => {}} />);
  const { onValueChange, onDismiss } = screen.UNSAFE_getByType(DateTimePicker).props;
  screen.rerender(<DatePicker value={value} onChange={() => {}} onDismiss={() => {}} />);
  expect(screen.UNSAFE_getByType(DateTimePicker).props).toEqual(
    expect.objectContaining({ onValueChange, onDismiss }),
  );
});
