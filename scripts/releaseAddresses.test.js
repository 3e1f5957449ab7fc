import { assertReleaseAddresses } from './releaseAddresses';

const EXPO_PUBLIC_API_URL = 'https://api.pluckscore.example';

test.each([
  undefined,
  '',
  'http://api.pluckscore.example',
  'api.pluckscore.example',
  'https://',
  'https://a b',
])('the API address %p fails a release', (apiUrl) => {
  expect(() => assertReleaseAddresses({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'EXPO_PUBLIC_API_URL must be',
  );
});

test('the help address is optional', () => {
  expect(() => assertReleaseAddresses({ EXPO_PUBLIC_API_URL })).not.toThrow();
});

test('a help address without HTTPS fails a release', () => {
  const environment = {
    EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_HELP_URL: 'http://help.pluckscore.example',
  };
  expect(() => assertReleaseAddresses(environment)).toThrow('EXPO_PUBLIC_HELP_URL must be');
});
