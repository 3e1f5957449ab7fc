import { mergePigs } from '../domain/mergePigs';
import { createDeleteStatement } from './editStatements';
import { createMergeStatements } from './mergeStatements';
import { queryPigs } from './pigQueries';
import { createPigStatements } from './pigStatements';
import { createPositionStatement, toPosition } from './scoringPositions';
import { TABLES } from './syncedTables';

export function createPigRepository({ database, getTime = Date.now }) {
  const listPigs = (sessionId) => queryPigs(database, 'PigRecord.sessionId = ?', sessionId);

  async function listDuplicateGroups(sessionId) {
    const duplicates = await database.queryRows(
      `SELECT pigNo FROM PigRecord WHERE sessionId = ? AND deleted = 0
       GROUP BY pigNo HAVING COUNT(*) > 1`,
      [sessionId],
    );
    if (duplicates.length === 0) return [];
    const groups = new Map(duplicates.map(({ pigNo }) => [pigNo, []]));
    (await listPigs(sessionId)).forEach((pig) => groups.get(pig.pigNo)?.push(pig));
    return [...groups.values()].filter((pigs) => pigs.length > 1);
  }

  return {
    listPigs,

    async getPig(id) {
      const [pig = null] = await queryPigs(database, 'PigRecord.id = ?', id);
      return pig;
    },

    listPigNumbers(sessionId) {
      return database.queryRows(
        'SELECT id, pigNo FROM PigRecord WHERE sessionId = ? AND deleted = 0 ORDER BY pigNo, id',
        [sessionId],
      );
    },

    async getPosition(sessionId) {
      const [row] = await database.queryRows('SELECT * FROM ScoringPosition WHERE sessionId = ?', [
        sessionId,
      ]);
      return row ? toPosition(row) : null;
    },

    /**
     * Writes the rows that differ between each `before` and `after`, and the optional `position`,
     * in one batch and without a read. A null `before` is a new pig; a null `after` deletes it.
     */
    async savePigs({ changes, position }) {
      const time = getTime();
      const statements = changes.flatMap((change) => createPigStatements(change, time));
      if (position) statements.push(createPositionStatement(position));
      await database.executeBatch(statements);
    },

    /** Deletion is final: the id is never used again. */
    deletePig(id) {
      return database.executeBatch([createDeleteStatement(TABLES.PigRecord, id, getTime())]);
    },

    async listDuplicateNumbers(sessionId) {
      return (await listDuplicateGroups(sessionId)).map((pigs) => ({
        pigNo: pigs[0].pigNo,
        pigIds: pigs.map((pig) => pig.id),
        canMerge: mergePigs(pigs) !== null,
      }));
    },

    /** Merges every group of pigs that share a number and whose organs do not overlap. */
    async mergeDuplicates(sessionId) {
      const groups = await listDuplicateGroups(sessionId);
      const time = getTime();
      await database.executeBatch(groups.flatMap((pigs) => createMergeStatements(pigs, time)));
    },
  };
}
