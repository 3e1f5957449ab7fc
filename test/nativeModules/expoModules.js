/** The native modules beneath expo-haptics and expo-keep-awake. Import this module before them. */
const mockModules = {
  ExpoHaptics: { impactAsync: jest.fn(async () => {}) },
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
};

export const { ExpoHaptics: nativeHaptics, ExpoKeepAwake: nativeKeepAwake } = mockModules;

jest.mock('expo-modules-core', () => ({ requireNativeModule: (name) => mockModules[name] }));
jest.mock('expo', () => ({ requireOptionalNativeModule: (name) => mockModules[name] }));
