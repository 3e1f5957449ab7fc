import { queryRow, queryRows } from '../database.js';

export const INVITE_VALIDITY_DAYS = 7;

const INVITE_COLUMNS = 'id, email, created_at AS "createdAt", expires_at AS "expiresAt"';

/** Replaces the farm's previous invitation to `email`. */
export function saveInvite(client, { farmId, email, codeHash }) {
  return queryRow(
    client,
    `INSERT INTO invites (farm_id, email, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + $4 * interval '24 hours')
     ON CONFLICT (farm_id, email) DO UPDATE SET
       code_hash = excluded.code_hash, created_at = now(), expires_at = excluded.expires_at
     RETURNING ${INVITE_COLUMNS}`,
    [farmId, email, codeHash, INVITE_VALIDITY_DAYS],
  );
}

export function listPendingInvites(database, farmId) {
  return queryRows(
    database,
    `SELECT ${INVITE_COLUMNS} FROM invites WHERE farm_id = $1 AND expires_at > now()
     ORDER BY created_at`,
    [farmId],
  );
}

export function findPendingInvite(database, codeHash) {
  return queryRow(
    database,
    `SELECT invites.id, farm_id AS "farmId", farms.name AS "farmName", users.name AS "ownerName"
     FROM invites JOIN farms ON farms.id = farm_id JOIN users ON users.id = owner_id
     WHERE code_hash = $1 AND expires_at > now()`,
    [codeHash],
  );
}

/** Resolves to false if the farm has no such invitation. */
export async function deleteInvite(client, farmId, inviteId) {
  const sql = 'DELETE FROM invites WHERE farm_id = $1 AND id = $2';
  return (await client.query(sql, [farmId, inviteId])).rowCount === 1;
}

export async function deleteInviteToUser(client, farmId, userId) {
  await client.query(
    'DELETE FROM invites WHERE farm_id = $1 AND email = (SELECT email FROM users WHERE id = $2)',
    [farmId, userId],
  );
}

export async function deleteAllInvitesToUser(client, userId) {
  await client.query('DELETE FROM invites WHERE email = (SELECT email FROM users WHERE id = $1)', [
    userId,
  ]);
}

export async function deleteInvitesOfFarm(client, farmId) {
  await client.query('DELETE FROM invites WHERE farm_id = $1', [farmId]);
}

export async function deleteExpiredInvites(database) {
  await database.query('DELETE FROM invites WHERE expires_at <= now()');
}
