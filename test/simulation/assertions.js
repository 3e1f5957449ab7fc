import assert from 'node:assert/strict';
import { PULLED_TABLES, toWireRow } from '../../src/database/syncedTables';
import { PIG_FIELDS } from './pigFields';

// The JSON round trip gives both sides the same prototypes under Jest.
function indexRows(table, rows) {
  return JSON.parse(JSON.stringify(Object.fromEntries(rows.map((row) => [row[table.key], row]))));
}

async function readServerState({ api }, farmId) {
  const tableNames = PULLED_TABLES.map(({ name }) => name);
  const page = await api.pullChanges({ farmId, since: 0, tables: tableNames });
  assert.equal(page.hasMore, false, 'The farm does not fit in one page');
  const { farms } = await api.listFarms();
  const state = { farmName: farms.find(({ id }) => id === farmId).name };
  for (const table of PULLED_TABLES) {
    const liveRows = page.tables[table.name].filter((row) => !row.deleted);
    state[table.name] = indexRows(table, liveRows);
  }
  return state;
}

/** Includes tombstones and rows without a parent: after a sync the phone must hold none. */
async function readDeviceState({ database, farmRepository }, farmId) {
  const state = { farmName: (await farmRepository.getFarm(farmId)).name };
  for (const table of PULLED_TABLES) {
    const rows = await database.queryRows(`SELECT * FROM ${table.name}`);
    state[table.name] = indexRows(
      table,
      rows.map((row) => toWireRow(table, row)),
    );
  }
  return state;
}

export async function assertDevicesEqualServer({ devices, farmId }) {
  const serverState = await readServerState(devices[0], farmId);
  for (const [index, device] of devices.entries()) {
    assert.equal(await device.countPending(), 0, `Device ${index} has pending work`);
    assert.deepEqual(await readDeviceState(device, farmId), serverState);
  }
}

/** Returns the number of surviving pigs. */
export async function assertPigsEqualModel({ devices: [device], model }) {
  const sessions = await device.sessionRepository.listSessions();
  const pigs = (
    await Promise.all(sessions.map(({ id }) => device.pigRepository.listPigs(id)))
  ).flat();
  assert.deepEqual(pigs.map(({ id }) => id).sort(), model.listPigIds().sort());

  for (const pig of pigs) {
    for (const [field, { getValue }] of Object.entries(PIG_FIELDS)) {
      const allowedValues = model.listAllowedValues(pig.id, field);
      assert.ok(
        allowedValues.includes(getValue(pig)),
        `${field} of pig ${pig.pigNo} is ${getValue(pig)}, expected one of ${JSON.stringify(allowedValues)}`,
      );
    }
  }
  return pigs.length;
}
