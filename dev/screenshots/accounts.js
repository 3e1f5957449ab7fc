import { registerDemoUser } from '../demo/demoClient';
import { createEmailPrefix, DEMO_USERS } from '../demo/demoUsers';
import { loadDemoData } from '../demo/loadDemoData';

/** Creates the users that a scenario's `account` option asks for, and returns them by role. */
export async function createScenarioUsers(account, { apiUrl, mailbox }) {
  const emailPrefix = createEmailPrefix();
  if (account === 'copy') return loadDemoData({ apiUrl, mailbox, emailPrefix });
  if (account !== 'new') return {};
  const profile = { ...DEMO_USERS.vet, email: emailPrefix + DEMO_USERS.vet.email };
  return { vet: await registerDemoUser(apiUrl, profile) };
}

/** Makes every API request that could change the shared demo data fail. Runs in the page. */
export function blockServerWrites() {
  const { fetch } = window;
  window.fetch = async (request, options) => {
    const isWrite = request instanceof Request && request.method !== 'GET';
    if (isWrite) throw new TypeError('Network request failed');
    return fetch(request, options);
  };
}
