import { queryColumn, queryRow, queryRows } from '../database.js';

export function listMemberIds(database, farmId) {
  const sql = 'SELECT user_id FROM farm_members WHERE farm_id = $1 AND is_active';
  return queryColumn(database, sql, [farmId]);
}

export async function hasMemberWithEmail(database, farmId, email) {
  const member = await queryRow(
    database,
    `SELECT 1 FROM farm_members JOIN users ON users.id = user_id
     WHERE farm_id = $1 AND is_active AND email = $2`,
    [farmId, email],
  );
  return member !== undefined;
}

/**
 * Resolves to a map from farm id to its members, owner first. A former member is included by name
 * alone, and only as the author of a session.
 */
export async function listMembersByFarm(database, farmIds) {
  const rows = await queryRows(
    database,
    `SELECT farms.id AS "farmId", user_id AS "userId", users.name,
       CASE WHEN is_active THEN email END AS email,
       CASE WHEN is_active THEN organisation END AS organisation,
       CASE WHEN user_id = owner_id THEN 'owner' WHEN is_active THEN 'member' ELSE 'former' END AS role
     FROM farm_members
     JOIN farms ON farms.id = farm_id
     JOIN users ON users.id = user_id
     WHERE farm_id = ANY($1) AND (is_active OR (
       SELECT true FROM sessions
       WHERE author_id = user_id AND sessions.farm_id = farms.id AND NOT sessions.deleted LIMIT 1))
     ORDER BY user_id = owner_id DESC, users.name, user_id`,
    [farmIds],
  );
  const membersByFarm = new Map(farmIds.map((farmId) => [farmId, []]));
  for (const { farmId, ...member } of rows) membersByFarm.get(farmId).push(member);
  return membersByFarm;
}

export async function activateMember(client, farmId, userId) {
  await client.query(
    `INSERT INTO farm_members (farm_id, user_id) VALUES ($1, $2)
     ON CONFLICT (farm_id, user_id) DO UPDATE SET is_active = true`,
    [farmId, userId],
  );
}

export async function deactivateMember(client, farmId, userId) {
  await client.query(
    'UPDATE farm_members SET is_active = false WHERE farm_id = $1 AND user_id = $2',
    [farmId, userId],
  );
}
