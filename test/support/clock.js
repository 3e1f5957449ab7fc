import { addCleanup } from './cleanups';

const ADVANCE_INTERVAL_MS = 350;

/** Moves `Date.now` forward, so that the next advance does not count as a repeated tap. */
export function skipRepeatedAdvanceWindow() {
  const previousNow = Date.now;
  Date.now = () => previousNow() + ADVANCE_INTERVAL_MS;
  addCleanup(() => {
    Date.now = previousNow;
  });
}
