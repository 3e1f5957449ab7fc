import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the enabled control with this accessible `name` and `role`, and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Waits for the field with this accessible `label`, and replaces its text. */
export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens the select field or filter chip `label`, and picks an option on iOS's wheel. */
export async function selectOption(label, optionLabel) {
  await press(label, 'combobox');
  const wheel = await screen.findByTestId('wheelPicker');
  const { items } = wheel.props;
  const newIndex = items.findIndex((item) => item.label === optionLabel);
  if (newIndex === -1) {
    throw new Error(`${label} has no option ${optionLabel}: ${items.map((item) => item.label)}`);
  }
  await act(async () =>
    fireEvent(wheel, 'change', { nativeEvent: { newValue: items[newIndex].value, newIndex } }),
  );
  await press('Done');
}

/** Presses an item of an overflow menu. Its action runs later, once the menu has closed. */
export async function pressMenuItem(name, menuName = 'More actions') {
  await press(menuName);
  await press(name, 'menuitem');
}
