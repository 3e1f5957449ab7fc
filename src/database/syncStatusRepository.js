import { LIVE_PHOTO_FILES, PENDING_ROWS, PENDING_WORK } from './pendingRows';

const JOIN_FARM = `
  CROSS JOIN Session ON Session.id = sessionId
  CROSS JOIN Farm ON Farm.id = Session.farmId`;

const COUNT_PENDING_RECORDS = `
  SELECT 'Farm' AS recordTable, COUNT(*) AS recordCount FROM Farm
  WHERE isPending = 1 AND accessStatus = 'active'
  UNION ALL
  SELECT recordTable, COUNT(DISTINCT recordId) FROM (${PENDING_WORK}) AS pending ${JOIN_FARM}
  GROUP BY recordTable`;

const SELECT_REJECTIONS = `
  SELECT 'Farm' AS recordTable, id AS recordId, rejectionCode AS code, id AS farmId,
    name AS farmName, NULL AS sessionId, NULL AS batchId, NULL AS pigNo
  FROM Farm WHERE isPending = 1 AND rejectionCode IS NOT NULL AND accessStatus = 'active'
  UNION ALL
  SELECT recordTable, recordId, MIN(pending.rejectionCode), Farm.id, Farm.name, sessionId, batchId,
    (SELECT pigNo FROM PigRecord WHERE id = pending.pigId)
  FROM (${PENDING_ROWS}) AS pending ${JOIN_FARM}
  WHERE pending.rejectionCode IS NOT NULL AND accessStatus = 'active'
  GROUP BY recordTable, recordId
  ORDER BY farmName, batchId, pigNo`;

const SELECT_FAILED_PHOTOS = `
  SELECT Photo.id, organ, pigNo, sessionId, batchId, Farm.name AS farmName
  FROM ${LIVE_PHOTO_FILES} ${JOIN_FARM}
  WHERE uploadState = 'failed' AND accessStatus = 'active'
  ORDER BY farmName, batchId, pigNo`;

const SELECT_LOST_SESSIONS = `
  SELECT sessionId, batchId, date, farmId, Farm.name AS farmName, accessStatus,
    (SELECT COUNT(*) FROM PigRecord WHERE sessionId = Session.id AND deleted = 0) AS pigCount
  FROM (SELECT DISTINCT sessionId FROM (${PENDING_WORK}) AS work) AS pending ${JOIN_FARM}
  WHERE accessStatus <> 'active' AND Session.deleted = 0
  ORDER BY farmName, date DESC`;

function groupByFarm(rows) {
  const farms = new Map();
  for (const { farmId, farmName, accessStatus, sessionId, ...session } of rows) {
    if (!farms.has(farmId)) {
      farms.set(farmId, { id: farmId, name: farmName, accessStatus, sessions: [] });
    }
    farms.get(farmId).sessions.push({ id: sessionId, ...session });
  }
  return [...farms.values()];
}

export function createSyncStatusRepository({ database }) {
  return {
    /** Returns the number of records that are not yet safe on the server, by table name. */
    async countPendingRecords() {
      const counts = { Farm: 0, Session: 0, PigRecord: 0, Photo: 0 };
      for (const { recordTable, recordCount } of await database.queryRows(COUNT_PENDING_RECORDS)) {
        counts[recordTable] = recordCount;
      }
      return counts;
    },

    /** `lostFarms` are those that the user can no longer access, with their unsent sessions. */
    async listProblems() {
      return {
        rejections: await database.queryRows(SELECT_REJECTIONS),
        failedPhotos: await database.queryRows(SELECT_FAILED_PHOTOS),
        lostFarms: groupByFarm(await database.queryRows(SELECT_LOST_SESSIONS)),
      };
    },
  };
}
