import { setImmediate } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;

export async function waitUntil(predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`Condition not met within ${TIMEOUT_MS} ms`);
    await setImmediate();
  }
}
