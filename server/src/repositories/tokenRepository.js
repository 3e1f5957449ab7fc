import { queryRow } from '../database.js';

const IDLE_LIMIT = `interval '180 days'`;

export async function insertToken(database, userId, tokenHash) {
  await database.query('INSERT INTO tokens (user_id, token_hash) VALUES ($1, $2)', [
    userId,
    tokenHash,
  ]);
}

/** Also restarts the token's idle period, with at most one write an hour. */
export async function findUserIdByToken(database, tokenHash) {
  const token = await queryRow(
    database,
    `SELECT user_id AS "userId", last_used_at < now() - interval '1 hour' AS "needsRenewal"
     FROM tokens WHERE token_hash = $1 AND last_used_at > now() - ${IDLE_LIMIT}`,
    [tokenHash],
  );
  if (token?.needsRenewal) {
    await database.query('UPDATE tokens SET last_used_at = now() WHERE token_hash = $1', [
      tokenHash,
    ]);
  }
  return token?.userId;
}

export async function deleteToken(database, tokenHash) {
  await database.query('DELETE FROM tokens WHERE token_hash = $1', [tokenHash]);
}

export async function deleteTokensOfUser(database, userId, keptTokenHash = null) {
  await database.query('DELETE FROM tokens WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2', [
    userId,
    keptTokenHash,
  ]);
}

export async function deleteExpiredTokens(database) {
  await database.query(`DELETE FROM tokens WHERE last_used_at <= now() - ${IDLE_LIMIT}`);
}

/** Deletes every token, reset code and invitation code. */
export async function deleteAllCredentials(database) {
  await database.query('DELETE FROM tokens; DELETE FROM password_resets; DELETE FROM invites');
}
