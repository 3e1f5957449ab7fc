import { PROJECT_DIRECTORY } from '../paths';
import { startNodeProcess } from './childProcess';

/** Starts the bundler that serves debug builds on phones and simulators. */
export function startMetro(port) {
  const metro = startNodeProcess(
    ['node_modules/expo/bin/cli', 'start', '--dev-client', '--port', String(port)],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Without this, Expo downloads the standalone debugger at start.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  metro.stdout.pipe(process.stdout, { end: false });
  metro.stderr.pipe(process.stderr, { end: false });
  return metro;
}
