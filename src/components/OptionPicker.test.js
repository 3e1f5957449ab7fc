import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { selectOption } from '../../test/support/interactions';
import { createI18n } from '../i18n/createI18n';
import { OptionPicker } from './OptionPicker';

const OPTIONS = [
  { value: 'all', label: 'All time' },
  { value: 'custom', label: 'Custom' },
];

test.each([
  ['All time', [['all']]],
  ['Custom', []],
])('choosing %s while Custom is selected reports %j', async (optionLabel, expectedCalls) => {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <OptionPicker label="Period" options={OPTIONS} value="custom" onChange={onChange} />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  await selectOption('Period', optionLabel);
  expect(onChange.mock.calls).toEqual(expectedCalls);
});
