import { queryColumn, queryRows } from '../database.js';
import { pickFields, pickWireFields, SYNCED_TABLES } from '../sync/tables.js';

// Identifiers in these statements come from the table definitions, never from a request.

function getColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

// Formatting timestamps in SQL spares a Date object per row.
function buildSelectList(table) {
  return Object.entries(table.columnTypes)
    .map(([field, type]) =>
      type === 'timestamptz'
        ? `to_char(${getColumnName(field)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${field}"`
        : `${getColumnName(field)} AS "${field}"`,
    )
    .join(', ');
}

async function selectRows(database, table, condition, parameters) {
  const sql = `SELECT ${buildSelectList(table)} FROM ${table.sqlName} WHERE ${condition}`;
  const rows = await queryRows(database, sql, parameters);
  return rows.map((row) => pickWireFields(table, row));
}

/** Lists the rows with `since < sync_version <= until`, in their wire format. */
export function listChangedRows(database, table, { farmId, since, until }) {
  // The order only serves compression. Neighbouring timestamps share a prefix, and reversing every
  // other table puts the repetitions of more pig ids within gzip's 32 KB window.
  const direction = SYNCED_TABLES.indexOf(table) % 2 === 0 ? 'ASC' : 'DESC';
  const condition = `farm_id = $1 AND sync_version > $2 AND sync_version <= $3
    ORDER BY updated_at ${direction}`;
  return selectRows(database, table, condition, [farmId, since, until]);
}

/** Lists the rows with the given ids, in their wire format. */
export async function listRows(database, table, ids) {
  if (ids.length === 0) return [];
  return selectRows(database, table, `${getColumnName(table.keyField)} = ANY($1)`, [ids]);
}

/** Resolves to a map from id to `{ farmId, deleted }`, for those of `ids` that exist in any farm. */
export async function findRowStates(database, table, ids) {
  if (ids.length === 0) return new Map();
  const keyColumn = getColumnName(table.keyField);
  const rows = await queryRows(
    database,
    `SELECT ${keyColumn} AS id, farm_id AS "farmId", deleted FROM ${table.sqlName}
     WHERE ${keyColumn} = ANY($1)`,
    [ids],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * Inserts or replaces `rows` with one statement, and resolves to the ids written. It skips an id that
 * another farm's concurrent push inserted, and writes in key order so that the two cannot deadlock.
 */
export async function upsertRows(client, table, { farmId, syncVersion }, rows) {
  if (rows.length === 0) return [];
  const fields = Object.keys(table.columnTypes).filter((field) => field !== 'farmId');
  const columns = ['sync_version', ...fields.map(getColumnName)];
  const keyColumn = getColumnName(table.keyField);
  const knownValues = rows.map((row) => pickFields(pickWireFields(table, row), fields));
  return queryColumn(
    client,
    `INSERT INTO ${table.sqlName} AS stored (farm_id, ${columns})
     SELECT $1, $2, pushed.* FROM json_to_recordset($3)
       AS pushed (${fields.map((field) => `"${field}" ${table.columnTypes[field]}`)})
     ORDER BY "${table.keyField}"
     ON CONFLICT (${keyColumn}) DO UPDATE
       SET ${columns.map((column) => `${column} = excluded.${column}`)}
       WHERE stored.farm_id = excluded.farm_id
     RETURNING ${keyColumn}`,
    [farmId, syncVersion, JSON.stringify(knownValues)],
  );
}

/** Replaces the live rows of `table` under `parentIds` by tombstones. Resolves to their ids. */
export async function writeChildTombstones(client, table, { farmId, syncVersion }, parentIds) {
  if (parentIds.length === 0) return [];
  const clearedColumns = Object.keys(table.columnTypes)
    .filter((field) => !table.tombstoneFields.includes(field))
    .map((field) => `${getColumnName(field)} = NULL`);
  return queryColumn(
    client,
    `UPDATE ${table.sqlName} SET ${clearedColumns}, deleted = true, sync_version = $2,
       updated_at = updated_at + interval '1 millisecond'
     WHERE ${getColumnName(table.parent.field)} = ANY($3) AND farm_id = $1 AND NOT deleted
     RETURNING ${getColumnName(table.keyField)}`,
    [farmId, syncVersion, parentIds],
  );
}

export async function deleteRowsOfFarm(client, farmId) {
  for (const table of SYNCED_TABLES) {
    await client.query(`DELETE FROM ${table.sqlName} WHERE farm_id = $1`, [farmId]);
  }
}
