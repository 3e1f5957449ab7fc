const { getDefaultConfig } = require('expo/metro-config');
const { assertReleaseAddresses } = require('./scripts/releaseAddresses');

// Gradle and Xcode bundle through this file too, so no release build can skip the check.
if (process.env.NODE_ENV === 'production') {
  assertReleaseAddresses(process.env);
}

const config = getDefaultConfig(__dirname);

// The addresses are inlined into transformed modules, so they must be part of the cache key.
config.cacheVersion = JSON.stringify([
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_HELP_URL,
]);

module.exports = config;
