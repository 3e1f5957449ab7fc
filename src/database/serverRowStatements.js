import {
  createAssignments,
  createPlaceholders,
  MAXIMUM_VARIABLE_COUNT,
  splitIntoChunks,
} from './sql';
import { encodeFields, TABLES } from './syncedTables';

// Statements that write what the server sent. Rows are in the wire format.

const MARK_SYNCED = 'isPending = 0, rejectionCode = NULL';

// Only a session's tombstone keeps its fields.
const hasFields = (table, row) => !row.deleted || table === TABLES.Session;

function createOverwriteStatement(table, row, condition, conditionValues = []) {
  const contentColumns = hasFields(table, row) ? table.columns : [];
  const contentValues = hasFields(table, row) ? encodeFields(table, row) : [];
  return [
    `UPDATE ${table.name}
     SET ${createAssignments([...contentColumns, 'updatedAt', 'deleted'])}, ${MARK_SYNCED}
     WHERE ${table.key} = ? AND ${condition}`,
    [
      ...contentValues,
      Date.parse(row.updatedAt),
      row.deleted ? 1 : 0,
      row[table.key],
      ...conditionValues,
    ],
  ];
}

// REPLACE loses nothing here: the only local columns of these tables are those of a pending row.
function createReplaceStatements(table, rows) {
  const { name, key } = table;
  const columns = [key, ...table.columns, 'updatedAt', 'deleted'];
  const placeholders = `(${createPlaceholders(columns.length)})`;
  const chunkSize = Math.floor(MAXIMUM_VARIABLE_COUNT / columns.length);
  return splitIntoChunks(rows, chunkSize).map((chunk) => {
    const values = [];
    for (const row of chunk) {
      const updatedAt = Date.parse(row.updatedAt);
      values.push(row[key], ...encodeFields(table, row), updatedAt, row.deleted ? 1 : 0);
    }
    const sql = `INSERT OR REPLACE INTO ${name} (${columns})
      WITH pulled (${columns}) AS (VALUES ${Array(chunk.length).fill(placeholders)})
      SELECT * FROM pulled
      WHERE NOT EXISTS (SELECT 1 FROM ${name} WHERE ${key} = pulled.${key} AND +isPending = 1)`;
    return [sql, values];
  });
}

// remoteKey is the server's field, so it applies to a pending row too. Null means that the server
// has no file, as after a restore.
function createRemoteKeyStatements(table, rows) {
  if (table !== TABLES.Photo) return [];
  return rows
    .filter((row) => !row.deleted)
    .flatMap(({ id, remoteKey = null }) => [
      ['UPDATE Photo SET remoteKey = ? WHERE id = ?', [remoteKey, id]],
      [
        `UPDATE PhotoFile SET uploadState = 'pending', failureCount = 0
         WHERE photoId = ? AND uploadState = 'uploaded' AND ? IS NULL`,
        [id, remoteKey],
      ],
    ]);
}

/** A pulled row never overwrites a pending row. */
export function createPulledRowStatements(table, rows) {
  const fullRows = rows.filter((row) => hasFields(table, row));
  const tombstones = rows.filter((row) => !hasFields(table, row));
  return [
    ...createReplaceStatements(table, fullRows),
    ...tombstones.map((row) => createOverwriteStatement(table, row, 'isPending = 0')),
    ...createRemoteKeyStatements(table, rows),
  ];
}

/** A result applies only to a row that has not been edited since it was sent. */
export function createPushResultStatements(table, sentRows, { accepted, superseded, rejected }) {
  const { name, key } = table;
  const sentTimes = new Map(sentRows.map((row) => [row[key], Date.parse(row.updatedAt)]));
  const isUnchanged = 'updatedAt = ?';
  return [
    ...accepted.map((id) => [
      `UPDATE ${name} SET ${MARK_SYNCED} WHERE ${key} = ? AND ${isUnchanged}`,
      [id, sentTimes.get(id)],
    ]),
    ...superseded.map((row) =>
      createOverwriteStatement(table, row, isUnchanged, [sentTimes.get(row[key])]),
    ),
    ...rejected.map(({ id, code }) => [
      `UPDATE ${name} SET rejectionCode = ? WHERE ${key} = ? AND ${isUnchanged}`,
      [code, id, sentTimes.get(id) ?? null],
    ]),
    ...createRemoteKeyStatements(table, superseded),
  ];
}

/** Writes the fields of a farm in the farm list, unless the farm has a pending edit. */
export function createListedFarmStatements(farm) {
  const { columns } = TABLES.Farm;
  return [
    [
      `INSERT OR IGNORE INTO Farm (id, ${columns}, updatedAt)
       VALUES (?, ${createPlaceholders(columns.length)}, 0)`,
      [farm.id, ...encodeFields(TABLES.Farm, farm)],
    ],
    createOverwriteStatement(TABLES.Farm, farm, 'isPending = 0'),
  ];
}
