import { queryRow, queryRows } from '../database.js';

const FARM_COLUMNS = `farms.id, owner_id AS "ownerId", name, location, notes,
  updated_at AS "updatedAt", deleted, sync_version AS "syncVersion"`;

export function findFarm(database, farmId) {
  return queryRow(database, `SELECT ${FARM_COLUMNS} FROM farms WHERE id = $1`, [farmId]);
}

/** Waits for every other writer of the farm. Resolves to the farm, or undefined. */
export function lockFarm(client, farmId) {
  return queryRow(client, `SELECT ${FARM_COLUMNS} FROM farms WHERE id = $1 FOR UPDATE`, [farmId]);
}

const FARMS_OF_USER = `SELECT ${FARM_COLUMNS}, is_active AS "isMember"
  FROM farm_members JOIN farms ON farms.id = farm_id WHERE user_id = $1 ORDER BY farms.id`;

/** Lists every farm that the user is or was a member of, deleted ones included. */
export function listFarmsOfUser(database, userId) {
  return queryRows(database, FARMS_OF_USER, [userId]);
}

/** Locks in id order, so that two callers cannot deadlock. */
export function lockFarmsOfUser(client, userId) {
  return queryRows(client, `${FARMS_OF_USER} FOR UPDATE OF farms`, [userId]);
}

/** Resolves to false if the id exists. */
export async function insertFarm(client, { id, ownerId, name, location, notes, updatedAt }) {
  const { rowCount } = await client.query(
    `INSERT INTO farms (id, owner_id, name, location, notes, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [id, ownerId, name, location, notes, updatedAt],
  );
  return rowCount === 1;
}

/** Resolves to false if the stored farm is at least as new. */
export async function updateFarmIfNewer(client, { id, name, location, notes, updatedAt }) {
  const { rowCount } = await client.query(
    `UPDATE farms SET name = $2, location = $3, notes = $4, updated_at = $5
     WHERE id = $1 AND updated_at < $5`,
    [id, name, location, notes, updatedAt],
  );
  return rowCount === 1;
}

export async function updateFarmOwner(client, farmId, ownerId) {
  await client.query('UPDATE farms SET owner_id = $2 WHERE id = $1', [farmId, ownerId]);
}

/** Resolves to the new version, with which the caller stamps the rows that it writes. */
export async function advanceSyncVersion(client, farmId, rowCount) {
  const farm = await queryRow(
    client,
    `UPDATE farms SET sync_version = sync_version + $2 WHERE id = $1
     RETURNING sync_version AS "syncVersion"`,
    [farmId, rowCount],
  );
  return farm.syncVersion;
}

export async function writeFarmTombstone(client, farmId) {
  await client.query(
    `UPDATE farms SET deleted = true, owner_id = NULL, name = NULL, location = NULL, notes = NULL
     WHERE id = $1`,
    [farmId],
  );
}
