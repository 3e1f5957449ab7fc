import { REPEATED_ADVANCE_MS } from '../../src/stores/scoring/PigCursor';
import { addCleanup } from './cleanups';

/** Moves `Date.now` forward, so that the next advance does not count as a repeated tap. */
export function skipRepeatedAdvanceWindow() {
  const previousNow = Date.now;
  Date.now = () => previousNow() + REPEATED_ADVANCE_MS;
  addCleanup(() => {
    Date.now = previousNow;
  });
}
