import { removeUserDatabase } from '../../src/database/openUserDatabase';
import { createFarm } from '../support/factories';
import { syncInOrder } from '../support/openDevice';
import { connectToRealServer, inviteMember, registerAccount } from '../support/realServerTeam';
import { startRealServer } from '../support/startRealServer';
import { assertDevicesEqualServer, assertPigsEqualModel } from './assertions';
import { createRandom } from './createRandom';
import { Model } from './Model';
import { createFaultyFetch, restartDevice, syncWithFaults } from './syncActions';
import { runUserAction } from './userActions';

const DEVICE_COUNT = 4;
const STEP_COUNT = 70;
// Starting a process takes as long as a whole seed.
const SEEDS_PER_SERVER_RESTART = 20;

const STEPS = {
  act: runUserAction,
  sync: syncWithFaults,
  restart: restartDevice,
  syncTwoAtOnce(world, device) {
    const otherDevice = world.random.pickItem(world.devices.filter((other) => other !== device));
    return Promise.all([syncWithFaults(world, device), syncWithFaults(world, otherDevice)]);
  },
};
const STEP_WEIGHTS = { act: 28, sync: 9, syncTwoAtOnce: 2, restart: 1 };

export function startSimulationServer() {
  return startRealServer({ processCount: 2, env: { RATE_LIMIT_MAX: '1000000' } });
}

/** Two users with two phones each share one farm. */
async function createWorld(server, seed) {
  let lastValue = 0;
  const world = {
    server,
    random: createRandom(seed),
    model: new Model(),
    devices: [],
    sessionIds: [],
    log: [],
    hasFaults: false,
    launchesByDevice: new Map(),
    createValue: () => (lastValue += 1),
  };
  const accounts = await Promise.all([registerAccount(server), registerAccount(server)]);
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    const fetch = createFaultyFetch(world, index);
    world.devices.push(await connectToRealServer(server, accounts[index % 2], fetch));
  }

  const [owner, member, ...otherDevices] = world.devices;
  world.farmId = await createFarm(owner);
  for (const name of ['addSession', 'addPig', 'addPig']) await runUserAction(world, owner, name);
  await owner.sync();
  await inviteMember(server, { owner, member, farmId: world.farmId });
  await syncInOrder(member, ...otherDevices);
  return world;
}

async function runSteps(world, seed) {
  const { random, server } = world;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    if (step === STEP_COUNT / 2 && seed % SEEDS_PER_SERVER_RESTART === 1) {
      await server.restartProcess(random.drawInteger(server.urls.length));
    }
    await STEPS[random.pickWeighted(STEP_WEIGHTS)](world, random.pickItem(world.devices));
  }
}

/**
 * Runs random edits, syncs and faults, then lets every phone sync twice without faults. Throws,
 * with the steps taken, unless all phones equal the server and the model.
 */
export async function runSimulation(server, seed) {
  const world = await createWorld(server, seed);
  try {
    world.hasFaults = true;
    await runSteps(world, seed);
    world.hasFaults = false;
    world.devices.forEach((device) => (device.isScoring = false));
    await syncInOrder(...world.devices, ...world.devices);
    await assertDevicesEqualServer(world);
    return { pigCount: await assertPigsEqualModel(world), eventCount: world.log.length };
  } catch (cause) {
    throw new Error(`Seed ${seed} failed: ${cause.message}\n${world.log.join('\n')}`, { cause });
  } finally {
    for (const { platform, userId } of world.devices) await removeUserDatabase(platform, userId);
  }
}
