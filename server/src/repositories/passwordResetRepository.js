import { queryRow } from '../database.js';

export const RESET_VALIDITY_MINUTES = 30;

/** Replaces the user's previous code. */
export async function savePasswordReset(database, userId, codeHash) {
  await database.query(
    `INSERT INTO password_resets (user_id, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
    [userId, codeHash, RESET_VALIDITY_MINUTES],
  );
}

/** Resolves to the id of the code's user, or undefined. */
export async function findPasswordResetUserId(database, codeHash) {
  const reset = await queryRow(
    database,
    'SELECT user_id AS "userId" FROM password_resets WHERE code_hash = $1 AND expires_at > now()',
    [codeHash],
  );
  return reset?.userId;
}

export async function deletePasswordReset(database, userId) {
  await database.query('DELETE FROM password_resets WHERE user_id = $1', [userId]);
}

export async function deleteExpiredPasswordResets(database) {
  await database.query('DELETE FROM password_resets WHERE expires_at <= now()');
}
