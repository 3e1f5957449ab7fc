import { createPlaceholders, splitIntoChunks } from './sql';
import { decodeFields, SCORE_TABLES } from './syncedTables';

const PAGE_SIZE = 500;

const SCORE_TABLE_ENTRIES = Object.entries(SCORE_TABLES);

// The column named after an organ is 1 if the pig has a score for that organ.
const SCORE_COLUMNS = SCORE_TABLE_ENTRIES.flatMap(([organ, { name, columns }]) => [
  `${name}.pigId IS NOT NULL AS ${organ}`,
  ...columns.map((column) => `${name}.${column} AS ${column}`),
]);

const SCORE_JOINS = SCORE_TABLE_ENTRIES.map(
  ([, { name }]) => `LEFT JOIN ${name} ON ${name}.pigId = PigRecord.id AND ${name}.deleted = 0`,
);

function toPig(row) {
  const scores = {};
  for (const [organ, table] of SCORE_TABLE_ENTRIES) {
    scores[organ] = row[organ] === 1 ? decodeFields(table, row) : null;
  }
  return { id: row.id, pigNo: row.pigNo, notes: row.notes, scores };
}

export function createExportRepository({ database }) {
  async function listPigIds(sessionId) {
    const rows = await database.queryRows(
      'SELECT id FROM PigRecord WHERE sessionId = ? AND deleted = 0 ORDER BY pigNo, id',
      [sessionId],
    );
    return rows.map((row) => row.id);
  }

  async function listPigs(pigIds) {
    const rows = await database.queryRows(
      `SELECT id, pigNo, notes, ${SCORE_COLUMNS.join(', ')}
       FROM PigRecord ${SCORE_JOINS.join(' ')}
       WHERE id IN (${createPlaceholders(pigIds.length)}) AND PigRecord.deleted = 0
       ORDER BY pigNo, id`,
      pigIds,
    );
    return rows.map(toPig);
  }

  return {
    /**
     * Awaits `visitPage(pigs)` for each page of the session's pigs, by pig number. The ids are read
     * first, so a pig that sync renumbers between two pages is neither missed nor repeated.
     */
    async forEachPigPage(sessionId, visitPage) {
      for (const pigIds of splitIntoChunks(await listPigIds(sessionId), PAGE_SIZE)) {
        await visitPage(await listPigs(pigIds));
      }
    },
  };
}
