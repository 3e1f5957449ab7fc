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
  const fields = table.fields.filter(
    ({ name }) => hasFields(table, row) || name === 'mergedIntoId',
  );
  const contentColumns = fields.flatMap((field) => field.columns);
  const contentValues = encodeFields({ fields }, row);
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

// Pending rows survive the DELETE, and the INSERT then ignores their pulled versions. Nothing else
// is lost: these tables have no other local column.
function createReplaceStatements(table, rows) {
  const { name, key } = table;
  const columns = [key, ...table.columns, 'updatedAt', 'deleted'];
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  const chunkSize = Math.floor(MAXIMUM_VARIABLE_COUNT / columns.length);
  return splitIntoChunks(rows, chunkSize).flatMap((chunk) => {
    const values = [];
    for (const row of chunk) {
      const updatedAt = Date.parse(row.updatedAt);
      values.push(row[key], ...encodeFields(table, row), updatedAt, row.deleted ? 1 : 0);
    }
    return [
      [
        `DELETE FROM ${name} WHERE ${key} IN (${createPlaceholders(chunk.length)}) AND isPending = 0`,
        chunk.map((row) => row[key]),
      ],
      [
        `INSERT OR IGNORE INTO ${name} (${columns}) VALUES ${Array(chunk.length).fill(rowPlaceholders)}`,
        values,
      ],
    ];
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

function createDeletionTimeStatements(rows) {
  const times = rows.filter((row) => row.deleted).map((row) => Date.parse(row.updatedAt));
  if (times.length === 0) return [];
  return [['UPDATE ServerState SET lastDeletionAt = MAX(lastDeletionAt, ?)', [Math.max(...times)]]];
}

/** A pulled row never overwrites a pending row. */
export function createPulledRowStatements(table, rows) {
  const fullRows = rows.filter((row) => hasFields(table, row));
  const tombstones = rows.filter((row) => !hasFields(table, row));
  return [
    ...createReplaceStatements(table, fullRows),
    ...tombstones.map((row) => createOverwriteStatement(table, row, 'isPending = 0')),
    ...createRemoteKeyStatements(table, rows),
    ...createDeletionTimeStatements(rows),
  ];
}

/** A result applies only to a row that has not been edited since it was sent. */
export function createPushResultStatements(table, sentRows, { accepted, superseded, rejected }) {
  const { name, key } = table;
  const sentTimes = new Map(sentRows.map((row) => [row[key], Date.parse(row.updatedAt)]));
  const acceptedIds = new Set(accepted);
  const acceptedRows = sentRows.filter((row) => acceptedIds.has(row[key]));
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
    ...createDeletionTimeStatements([...acceptedRows, ...superseded]),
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
