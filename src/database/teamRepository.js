import { createFarmStatements } from './farmSyncStatements';
import { PENDING_WORK } from './pendingRows';
import { createFarmPurgeStatements } from './purgeStatements';

// isSynced alone is not enough: a first push can be in flight, or can have lost its response.
const SELECT_LOCAL_ONLY_FARM =
  'SELECT id FROM Farm WHERE id = ? AND isSynced = 0 AND isPushStarted = 0';

const COUNT_PENDING_RECORDS = `
  SELECT COUNT(DISTINCT recordId) AS recordCount FROM (${PENDING_WORK}) AS pending
  CROSS JOIN Session ON Session.id = sessionId WHERE farmId = ?`;

const SELECT_PENDING_FARM_ROWS = `
  SELECT id FROM Farm WHERE id = ? AND isPending = 1
  UNION ALL
  SELECT id FROM Session WHERE farmId = ? AND deleted = 1 AND isPending = 1`;

/** What the server knows of a farm, and the changes to its team that the server has confirmed. */
export function createTeamRepository({ database }) {
  const hasRows = async (sql, parameters) => (await database.queryRows(sql, parameters)).length > 0;

  return {
    /** Whether no push of the farm has started. */
    isLocalOnly: (farmId) => hasRows(SELECT_LOCAL_ONLY_FARM, [farmId]),

    /** Whether the farm's own fields, or the deletion of one of its sessions, are pending. */
    hasPendingFarmChanges: (farmId) => hasRows(SELECT_PENDING_FARM_ROWS, [farmId, farmId]),

    /** Counts the farm's sessions, pigs and photos that are not yet safe on the server. */
    async countPendingRecords(farmId) {
      const [{ recordCount }] = await database.queryRows(COUNT_PENDING_RECORDS, [farmId]);
      return recordCount;
    },

    /** Does nothing unless the farm is local-only and has no session. */
    purgeLocalOnlyFarm(farmId) {
      const idQuery = `${SELECT_LOCAL_ONLY_FARM}
        AND NOT EXISTS (SELECT 1 FROM Session WHERE farmId = Farm.id AND deleted = 0)`;
      return database.executeBatch(createFarmPurgeStatements(idQuery, [farmId]));
    },

    /** `accessStatus` is `not_member` or `farm_deleted`. The sync that follows purges the rows. */
    endAccess(farmId, accessStatus) {
      return database.executeBatch(createFarmStatements({ id: farmId, accessStatus }));
    },

    /** Keeps the name, which the member's sessions still show. */
    deactivateMember(farmId, userId) {
      return database.executeBatch([
        ["UPDATE FarmMember SET role = 'former' WHERE farmId = ? AND userId = ?", [farmId, userId]],
      ]);
    },

    setOwner(farmId, userId) {
      return database.executeBatch([
        ['UPDATE Farm SET ownerId = ? WHERE id = ?', [userId, farmId]],
        [
          `UPDATE FarmMember SET role = CASE userId WHEN ? THEN 'owner' ELSE 'member' END
           WHERE farmId = ? AND role <> 'former'`,
          [userId, farmId],
        ],
      ]);
    },
  };
}
