import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { press } from '../../test/support/interactions';
import { createI18n } from '../i18n/createI18n';
import { OverflowMenu } from './OverflowMenu';

test("VoiceOver's escape gesture closes the menu", async () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <OverflowMenu items={[{ label: 'Delete', icon: 'trash-can-outline', onPress: jest.fn() }]} />
    </I18nextProvider>,
  );
  await press('More actions');
  fireEvent(await screen.findByRole('menuitem'), 'accessibilityEscape');
  expect(screen.queryByRole('menuitem')).toBeNull();
});
