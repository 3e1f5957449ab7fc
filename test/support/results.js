import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { createFarm, createPigs, createSession } from './factories';
import { press } from './interactions';
import { renderApp } from './renderApp';

/** Returns `pigCount` pigs, of which the first `affectedCount` have a lung total of 3. */
export function buildLungPigs(affectedCount, pigCount) {
  return Array.from({ length: pigCount }, (_, index) => ({
    scores: { lung: { lobes: index < affectedCount ? [2, 1] : [] } },
  }));
}

/** Creates a session dated `daysAgo` with its `pigs`, and resolves to `{ sessionId, pigs }`. */
export async function createBatch(workspace, { daysAgo = 0, pigs = [{}], ...sessionFields }) {
  const date = toCalendarDate(subDays(new Date(), daysAgo));
  const sessionId = await createSession(workspace, { date, ...sessionFields });
  return { sessionId, pigs: await createPigs(workspace, sessionId, pigs) };
}

/**
 * Mounts the app offline with `batches` on one farm; `app.seeded` lists them. `seed` then gets the
 * workspace, the first batch and its `farmId`.
 */
export function renderBatches(batches, { seed, ...options } = {}) {
  async function seedBatches(workspace) {
    const farmId = await createFarm(workspace);
    const createdBatches = [];
    for (const batch of batches) {
      createdBatches.push(await createBatch(workspace, { farmId, ...batch }));
    }
    await seed?.(workspace, { farmId, ...createdBatches[0] });
    return createdBatches;
  }
  return renderApp({ isAirplaneMode: true, ...options, seed: seedBatches });
}

/** Opens a session's detail from Home. */
export async function openSessionDetail(batchId = 'B-2417') {
  await press(new RegExp(`^Oak Hill · ${batchId},`));
  await screen.findByRole('button', { name: 'Create report' });
}

export function openDashboard() {
  return press('Dashboard', 'tab');
}
