import { runInThisContext } from 'node:vm';
import { addCleanup } from './cleanups';

/** UTC−11 and UTC+14. */
export const EXTREME_TIME_ZONES = ['Pacific/Pago_Pago', 'Pacific/Kiritimati'];

// Jest gives a test a copy of process.env, and only the original changes the time zone.
const { env } = runInThisContext('process');

/** Sets the time zone of the process until the test ends. */
export function setTimeZone(timeZone) {
  const previousTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  env.TZ = timeZone;
  addCleanup(() => (env.TZ = previousTimeZone));
}
