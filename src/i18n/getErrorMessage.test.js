import { ApiError } from '../api/ApiError';
import { createI18n } from './createI18n';
import { getErrorMessage } from './getErrorMessage';

const { t } = createI18n('de');

test('a known code is translated', () => {
  const error = new ApiError('forbidden', { code: 'wrong_password', message: 'Wrong password' });

  expect(getErrorMessage(t, error)).toBe('Dieses Passwort ist falsch.');
});

test("an unknown code shows the server's message unchanged", () => {
  const error = new ApiError('conflict', { code: 'farm_locked', message: '{{x}} $t(common.save)' });

  expect(getErrorMessage(t, error)).toBe('{{x}} $t(common.save)');
});

test('a failure without a response is described by its kind', () => {
  expect(getErrorMessage(t, new ApiError('offline'))).toMatch(/^Keine Verbindung zum Server/);
});

test.each([new Error('SQLITE_FULL'), { code: 13 }, undefined])(
  'the technical text of %p is not shown',
  (error) => {
    expect(getErrorMessage(t, error)).toMatch(/^Auf diesem Telefon ist etwas schiefgegangen/);
  },
);
