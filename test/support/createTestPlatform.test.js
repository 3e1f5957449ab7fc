import { createTestPlatform } from './createTestPlatform';

async function openCounters(platform) {
  const database = await platform.databases.open('counters');
  await database.executeBatch([['CREATE TABLE IF NOT EXISTS counter (value INTEGER NOT NULL)']]);
  return database;
}

const insertCounter = (value) => ['INSERT INTO counter VALUES (?)', [value]];

test('runs the SQLite version that the Jest project selects', async () => {
  const database = await openCounters(createTestPlatform());

  const [{ version }] = await database.queryRows('SELECT sqlite_version() AS version');

  expect(version.startsWith('3.11.')).toBe(globalThis.SQLITE_ENGINE === 'legacy');
});

test('binds the parameters of a query as text, as Android does', async () => {
  const database = await openCounters(createTestPlatform());

  const rows = await database.queryRows('SELECT ? AS number, ? AS missing', [7, null]);

  expect(rows).toEqual([{ number: '7', missing: '' }]);
});

test('rolls back a batch that fails', async () => {
  const database = await openCounters(createTestPlatform());

  await expect(database.executeBatch([insertCounter(1), insertCounter(null)])).rejects.toThrow();

  expect(await database.queryRows('SELECT value FROM counter')).toEqual([]);
});

test('keeps the writes before a restart and ignores those of the killed process', async () => {
  const platform = createTestPlatform();
  const database = await openCounters(platform);
  await database.executeBatch([insertCounter(1)]);

  const restartedPlatform = platform.controls.restart();
  database.executeBatch([insertCounter(2)]);

  const reopenedDatabase = await openCounters(restartedPlatform);
  expect(await reopenedDatabase.queryRows('SELECT value FROM counter')).toEqual([{ value: 1 }]);
});

test('moves files with a renamed documents directory', async () => {
  const platform = createTestPlatform();
  await platform.files.move(platform.controls.createTemporaryPhoto(), '/documents/photo.jpg');

  const { controls } = platform.controls.restart({ documentsDirectory: '/renamed' });

  expect(controls.fileSystem.listFiles()).toEqual(['/renamed/photo.jpg']);
});

test('fails a request in flight when airplane mode starts', async () => {
  const platform = createTestPlatform({ fetch: () => new Promise(() => {}) });
  const response = platform.fetch(`${platform.apiUrl}/health`);

  platform.controls.setAirplaneMode(true);

  await expect(response).rejects.toThrow('Network request failed');
});
