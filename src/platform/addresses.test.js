import { setOperatingSystem } from '../../test/nativeModules/operatingSystem';
import { getApiUrl, getHelpUrl } from './addresses';

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_HELP_URL;
});

test.each([
  ['ios', 'http://localhost:3000'],
  ['android', 'http://10.0.2.2:3000'],
])('an unconfigured %s debug build uses the development server', (operatingSystem, expectedUrl) => {
  setOperatingSystem(operatingSystem);
  expect(getApiUrl()).toBe(expectedUrl);
});

test('the API address loses surrounding spaces and its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = ' https://api.pluckscore.example/ ';
  expect(getApiUrl()).toBe('https://api.pluckscore.example');
});

test('an empty help address reads as null', () => {
  process.env.EXPO_PUBLIC_HELP_URL = '';
  expect(getHelpUrl()).toBeNull();
});
