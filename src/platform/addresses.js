import { Platform } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

/** The bundler inlines EXPO_PUBLIC_* variables, and metro.config.js validates them for a release. */
export function getApiUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (__DEV__ && !configuredUrl) {
    // The Android emulator reaches its host's loopback interface at 10.0.2.2.
    const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
    return `http://${host}:${DEVELOPMENT_API_PORT}`;
  }
  return configuredUrl.replace(/\/+$/, '');
}

export function getHelpUrl() {
  return process.env.EXPO_PUBLIC_HELP_URL?.trim() || null;
}
