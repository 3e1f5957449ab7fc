import { PENDING_ROWS } from './pendingRows';
import { createPlaceholders } from './sql';
import { PIG_CHILD_TABLES, TABLES, toWireRow } from './syncedTables';

// A unit is a row with the children that must travel in the same push. The types are in push
// order: parents before children, and a survivor before the pigs that were merged into it.
const UNIT_TYPES = {
  farm: { table: TABLES.Farm, deleted: 0, childTables: [] },
  session: {
    table: TABLES.Session,
    deleted: 0,
    childTables: [TABLES.SessionConclusion],
    parentColumn: 'sessionId',
  },
  pig: {
    table: TABLES.PigRecord,
    deleted: 0,
    childTables: PIG_CHILD_TABLES,
    parentColumn: 'pigId',
  },
  mergedPig: {
    table: TABLES.PigRecord,
    deleted: 1,
    childTables: PIG_CHILD_TABLES,
    parentColumn: 'pigId',
  },
  deletedPig: { table: TABLES.PigRecord, deleted: 1, childTables: [] },
  deletedSession: {
    table: TABLES.Session,
    deleted: 1,
    childTables: [TABLES.SessionConclusion],
    parentColumn: 'sessionId',
  },
};

// One statement is one snapshot: a deleted session is never listed without its deleted pigs.
const SELECT_UNITS = `
  SELECT id AS farmId, id, 'farm' AS type, 1 AS rowCount FROM Farm WHERE isPending = 1
  UNION ALL
  SELECT farmId, COALESCE(pigId, Session.id),
    CASE WHEN pigId IS NULL THEN CASE Session.deleted WHEN 0 THEN 'session' ELSE 'deletedSession' END
      ELSE (SELECT CASE WHEN deleted = 0 THEN 'pig' WHEN mergedIntoId IS NULL THEN 'deletedPig'
        ELSE 'mergedPig' END FROM PigRecord WHERE id = pigId) END,
    COUNT(*)
  FROM (${PENDING_ROWS}) AS pending CROSS JOIN Session ON Session.id = sessionId
  GROUP BY COALESCE(pigId, Session.id)`;

/** Returns `{ farmId, id, type, rowCount }` for each unit with pending rows, in push order. */
export async function listPendingUnits(database) {
  const units = await database.queryRows(SELECT_UNITS);
  return Object.keys(UNIT_TYPES).flatMap((type) => units.filter((unit) => unit.type === type));
}

// The unary plus stops SQLite from scanning a partial index instead of looking up `ids`.
function createRowQueries({ table, deleted, childTables, parentColumn }, ids) {
  const condition = `parent.id IN (${createPlaceholders(ids.length)}) AND +parent.deleted = ${deleted}`;
  return [
    [table, `SELECT * FROM ${table.name} AS parent WHERE ${condition} AND +isPending = 1`],
    ...childTables.map((childTable) => [
      childTable,
      `SELECT child.* FROM ${table.name} AS parent
       CROSS JOIN ${childTable.name} AS child ON child.${parentColumn} = parent.id
       WHERE ${condition} AND +child.isPending = 1`,
    ]),
  ];
}

/**
 * Returns the pending rows of at most 999 `units` in the wire format, by table name. A unit that
 * was deleted since it was listed is left for the next sync, which sends it in the right order.
 */
export async function readPendingRows(database, units) {
  const tables = {};
  for (const [type, unitType] of Object.entries(UNIT_TYPES)) {
    const ids = units.filter((unit) => unit.type === type).map((unit) => unit.id);
    if (ids.length === 0) continue;
    for (const [table, sql] of createRowQueries(unitType, ids)) {
      for (const row of await database.queryRows(sql, ids)) {
        tables[table.name] ??= [];
        tables[table.name].push(toWireRow(table, row));
      }
    }
  }
  return tables;
}
