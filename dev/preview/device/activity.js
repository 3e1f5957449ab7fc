const POLL_INTERVAL_MS = 25;

/** Counts a device's requests and database calls, so that automation can wait for them to end. */
export function createActivityMonitor() {
  let pendingCount = 0;
  let lastActiveAt = 0;

  function track(promise) {
    pendingCount += 1;
    return promise.finally(() => {
      pendingCount -= 1;
      lastActiveAt = performance.now();
    });
  }

  async function waitUntilIdle(idleDurationMs) {
    lastActiveAt = performance.now();
    while (pendingCount > 0 || performance.now() - lastActiveAt < idleDurationMs) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  return { track, waitUntilIdle };
}
