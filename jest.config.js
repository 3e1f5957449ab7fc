const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  'mobx',
  'd3-',
  'internmap',
  'query-string',
  'decode-uri-component',
  'filter-obj',
  'split-on-first',
  'nanoid',
  'standard-navigation',
];

const INTEGRATION_TESTS = [
  '<rootDir>/test/contract/',
  '<rootDir>/test/simulation/',
  '<rootDir>/test/reportPdf/',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      setupFiles: ['<rootDir>/test/support/setUpReactNative.js'],
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: INTEGRATION_TESTS,
    },
    {
      ...sharedConfig,
      displayName: 'legacy-sqlite',
      globals: { SQLITE_ENGINE: 'legacy' },
      testMatch: [
        '<rootDir>/{src/database,src/sync,test/sync}/**/*.test.js',
        '<rootDir>/test/support/createTestPlatform.test.js',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/{contract,simulation,reportPdf}/**/*.test.js'],
    },
  ],
};
