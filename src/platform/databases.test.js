import '../../test/nativeModules/sqliteStorage';
import { databases } from './databases';

const NAME = 'user.db';
const createInsert = (pigNo) => ['INSERT INTO pigs VALUES (?)', [pigNo]];
let database;

beforeEach(async () => {
  database = await databases.open(NAME);
  await database.executeBatch([['CREATE TABLE pigs (pigNo INTEGER PRIMARY KEY)']]);
});

afterEach(() => databases.remove(NAME));

test('queryRows returns the rows that match its parameters', async () => {
  await database.executeBatch([createInsert(1), createInsert(2)]);
  expect(await database.queryRows('SELECT * FROM pigs WHERE pigNo > ?', [1])).toEqual([
    { pigNo: 2 },
  ]);
});

test('queryRows rejects with an Error that holds the SQLite message', async () => {
  await expect(database.queryRows('SELECT * FROM farms')).rejects.toStrictEqual(
    new Error('no such table: farms'),
  );
});

test('executeBatch rolls back every statement when one fails', async () => {
  await expect(
    database.executeBatch([createInsert(1), createInsert(1), createInsert(2)]),
  ).rejects.toThrow('UNIQUE');
  expect(await database.queryRows('SELECT * FROM pigs')).toEqual([]);
});

test('close waits for queued writes', async () => {
  const writes = [
    database.executeBatch([createInsert(1)]),
    database.executeBatch([createInsert(2)]),
  ];
  await Promise.all([database.close(), ...writes]);
  const reopenedDatabase = await databases.open(NAME);
  expect(await reopenedDatabase.queryRows('SELECT * FROM pigs')).toHaveLength(2);
});

test('a write after close rejects', async () => {
  await database.close();
  await expect(database.executeBatch([createInsert(1)])).rejects.toThrow('is closed');
});

test('remove deletes the content', async () => {
  await databases.remove(NAME);
  const reopenedDatabase = await databases.open(NAME);
  expect(await reopenedDatabase.queryRows('SELECT * FROM sqlite_master')).toEqual([]);
});

test('remove accepts a missing database', async () => {
  await expect(databases.remove('missing.db')).resolves.toBeUndefined();
});
