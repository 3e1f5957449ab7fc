import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';

// The preset never calls a measurement's callback, and react-native-material-menu waits for one.
MockNativeMethods.measureInWindow = (callback) => callback(0, 0, 48, 48);

// Without the native module's first measurement, SafeAreaProvider would render no children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
