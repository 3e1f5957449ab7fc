const cleanups = [];

/** Runs `cleanup` after the current Jest test. The last one added runs first. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
