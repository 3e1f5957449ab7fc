/**
 * Records the timers that the test file starts, and returns a function that clears them. A killed
 * test process never settles its requests, so their 20 s timeouts would keep Jest from exiting.
 */
export function trackTimers() {
  const { setTimeout, clearTimeout } = globalThis;
  const timers = [];
  globalThis.setTimeout = (...parameters) => {
    const timer = setTimeout(...parameters);
    timers.push(timer);
    return timer;
  };
  return () => timers.forEach((timer) => clearTimeout(timer));
}
