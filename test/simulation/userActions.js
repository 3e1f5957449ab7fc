import { createBlankPig } from '../../src/domain/pigs';
import { createSession } from '../support/factories';
import { PIG_FIELDS } from './pigFields';

// Each action gets the simulation's `world` and the acting phone, and acts only on what that phone
// shows. Choices go by order of creation, because ids differ between two runs of a seed.

const YEAR_MS = 365 * 24 * 3600 * 1000;
const CLOCK_ERRORS_MS = [0, 0, 20_000, -20_000, 600_000, -600_000, YEAR_MS, -YEAR_MS];

async function pickSessionId({ random, sessionIds }, { sessionRepository }) {
  const shownIds = (await sessionRepository.listSessions()).map(({ id }) => id);
  return random.pickItem(sessionIds.filter((id) => shownIds.includes(id)));
}

async function pickPig(world, device) {
  const sessionId = await pickSessionId(world, device);
  return sessionId && world.random.pickItem(await device.pigRepository.listPigs(sessionId));
}

async function addSession(world, device) {
  const fields = { farmId: world.farmId, lungMethod: 'LOBE_PERCENT' };
  world.sessionIds.push(await createSession(device, fields));
}

async function addPig(world, device) {
  const sessionId = await pickSessionId(world, device);
  if (!sessionId) return addSession(world, device);
  const value = world.createValue();
  let pig = createBlankPig({ id: device.platform.createUuid(), sessionId, pigNo: value });
  for (const field of ['notes', 'lung']) pig = PIG_FIELDS[field].setValue(pig, value);
  await device.pigRepository.savePigs({ changes: [{ before: null, after: pig }] });
  world.model.createPig(pig.id, { notes: value, lung: value, heart: null });
}

async function editPig(world, device) {
  const before = await pickPig(world, device);
  if (!before) return;
  const field = world.random.pickItem(Object.keys(PIG_FIELDS));
  const { getValue, setValue } = PIG_FIELDS[field];
  const shownValue = getValue(before);
  const isCleared = shownValue !== null && world.random.drawInteger(4) === 0;
  const value = isCleared ? null : world.createValue();
  await device.pigRepository.savePigs({ changes: [{ before, after: setValue(before, value) }] });
  const deviceIndex = world.devices.indexOf(device);
  world.model.writeField({ deviceIndex, pigId: before.id, field, shownValue, value });
}

async function deletePig(world, device) {
  const pig = await pickPig(world, device);
  if (!pig) return;
  await device.pigRepository.deletePig(pig.id);
  world.model.deletePig(pig.id);
}

function createSessionAction(changeSession) {
  return async (world, device) => {
    const sessionId = await pickSessionId(world, device);
    if (sessionId) await changeSession({ world, sessionId, ...device });
  };
}

const editSession = createSessionAction(({ world, sessionId, sessionRepository }) =>
  sessionRepository.updateSession(sessionId, {
    batchId: `B-${world.createValue()}`,
    status: world.random.pickItem(['draft', 'completed']),
  }),
);

const editConclusion = createSessionAction(({ world, sessionId, sessionRepository }) =>
  sessionRepository.saveConclusion(
    sessionId,
    world.random.pickItem([null, `Advice ${world.createValue()}`]),
  ),
);

const deleteSession = createSessionAction(
  async ({ world, sessionId, sessionRepository, pigRepository }) => {
    const shownPigs = await pigRepository.listPigNumbers(sessionId);
    await sessionRepository.deleteSession(sessionId);
    shownPigs.forEach(({ id }) => world.model.deletePig(id));
  },
);

const USER_ACTIONS = {
  addSession,
  addPig,
  editPig,
  deletePig,
  editSession,
  editConclusion,
  deleteSession,
  editFarm: (world, { farmRepository }) =>
    farmRepository.updateFarm(world.farmId, { name: `Farm ${world.createValue()}` }),
  setClock: (world, { clock }) => (clock.errorMs = world.random.pickItem(CLOCK_ERRORS_MS)),
  toggleScoring: (world, device) => (device.isScoring = !device.isScoring),
};

const WEIGHTS = {
  addSession: 1,
  addPig: 10,
  editPig: 20,
  deletePig: 3,
  editSession: 2,
  editConclusion: 2,
  deleteSession: 1,
  editFarm: 1,
  setClock: 3,
  toggleScoring: 1,
};

export async function runUserAction(world, device, name = world.random.pickWeighted(WEIGHTS)) {
  world.log.push(`device ${world.devices.indexOf(device)}: ${name}`);
  await USER_ACTIONS[name](world, device);
}
