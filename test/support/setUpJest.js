import { format } from 'node:util';
import { runCleanups } from './cleanups';
import { trackTimers } from './trackTimers';

const clearTimers = trackTimers();
afterAll(clearTimers);

let consoleMessages = [];

// Plain assignments survive jest.restoreAllMocks(). A test that expects a message uses jest.spyOn.
for (const level of ['error', 'warn']) {
  console[level] = (...values) => consoleMessages.push(`console.${level}: ${format(...values)}`);
}

afterEach(async () => {
  await runCleanups();
  const messages = consoleMessages;
  consoleMessages = [];
  if (messages.length > 0) throw new Error([...new Set(messages)].join('\n\n'));
});
