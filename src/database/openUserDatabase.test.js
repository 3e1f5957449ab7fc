import { createTestPlatform } from '../../test/support/createTestPlatform';
import { openUserDatabase, removeUserDatabase } from './openUserDatabase';

const setOffset = (offset) => ['UPDATE ServerState SET clockOffset = ?', [offset]];
const INVALID_STATEMENT = ['UPDATE MissingTable SET value = 1', []];

async function getOffset(database) {
  const [{ clockOffset }] = await database.queryRows('SELECT clockOffset FROM ServerState');
  return clockOffset;
}

async function openWithOffset(offset) {
  const platform = createTestPlatform();
  const database = await openUserDatabase(platform, 'first');
  await database.executeBatch([setOffset(offset)]);
  return { platform, database };
}

test('keeps the data when it is opened again', async () => {
  const { platform, database } = await openWithOffset(5);
  await database.close();
  expect(await getOffset(await openUserDatabase(platform, 'first'))).toBe(5);
});

test('gives each user a separate database', async () => {
  const { platform } = await openWithOffset(5);
  expect(await getOffset(await openUserDatabase(platform, 'second'))).toBe(0);
});

test('removes a user’s database', async () => {
  const { platform, database } = await openWithOffset(5);
  await database.close();
  await removeUserDatabase(platform, 'first');
  expect(platform.controls.listDatabases()).toEqual([]);
});

test('refuses a database that a newer app has migrated', async () => {
  const { platform, database } = await openWithOffset(5);
  await database.executeBatch([['PRAGMA user_version = 99', []]]);
  await expect(openUserDatabase(platform, 'first')).rejects.toThrow('Schema version 99');
});

test('a query sees writes that were not awaited', async () => {
  const { database } = await openWithOffset(0);
  database.executeBatch([setOffset(1)]);
  database.executeBatch([setOffset(2)]);
  expect(await getOffset(database)).toBe(2);
});

test('a failed batch rejects and changes nothing', async () => {
  const { database } = await openWithOffset(5);
  await expect(database.executeBatch([setOffset(6), INVALID_STATEMENT])).rejects.toThrow();
  expect(await getOffset(database)).toBe(5);
});

test('a failed batch does not fail the next one', async () => {
  const { database } = await openWithOffset(5);
  await Promise.allSettled([
    database.executeBatch([INVALID_STATEMENT]),
    database.executeBatch([setOffset(6)]),
  ]);
  expect(await getOffset(database)).toBe(6);
});

test('tells subscribers the origin of each batch', async () => {
  const { database } = await openWithOffset(0);
  const listener = jest.fn();
  database.subscribe(listener);
  await database.executeBatch([setOffset(1)]);
  await database.executeBatch([setOffset(2)], { origin: 'sync' });
  expect(listener.mock.calls).toEqual([[{ origin: 'user' }], [{ origin: 'sync' }]]);
});
