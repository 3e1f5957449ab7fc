import '../../test/nativeModules/blobUtil';
import '../../test/nativeModules/expoModules';
import '../../test/nativeModules/reactNativeModules';
import '../../test/nativeModules/visionCamera';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { createPlatform } from './createPlatform';

// These three libraries are passed through without an adapter.
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-image', () => ({ Image: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function listMemberPaths(platform) {
  return Object.entries(platform).flatMap(([name, member]) => [
    name,
    ...(member?.constructor === Object ? Object.keys(member).map((key) => `${name}.${key}`) : []),
  ]);
}

test('the phone platform has every member that the tests use in its place', () => {
  const { controls, records, ...testPlatform } = createTestPlatform();
  const phoneMemberPaths = listMemberPaths(createPlatform());
  expect(listMemberPaths(testPlatform).filter((path) => !phoneMemberPaths.includes(path))).toEqual(
    [],
  );
});
