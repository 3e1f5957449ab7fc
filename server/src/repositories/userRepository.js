import { queryRow } from '../database.js';
import { ApiError } from '../errors.js';

const USER_COLUMNS = `id, email, name, organisation,
  default_lung_method AS "defaultLungMethod", created_at AS "createdAt"`;

function convertDuplicateEmailError(error) {
  throw error.constraint === 'users_email_key' ? new ApiError('email_taken') : error;
}

export function insertUser(database, { email, name, organisation, passwordHash }) {
  return queryRow(
    database,
    `INSERT INTO users (email, name, organisation, password_hash) VALUES ($1, $2, $3, $4)
     RETURNING ${USER_COLUMNS}`,
    [email, name, organisation, passwordHash],
  ).catch(convertDuplicateEmailError);
}

export function findUser(database, userId) {
  return queryRow(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function findUserByEmail(database, email) {
  return queryRow(database, `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

export async function findPasswordHash(database, userId) {
  const sql = 'SELECT password_hash AS "passwordHash" FROM users WHERE id = $1';
  return (await queryRow(database, sql, [userId]))?.passwordHash;
}

/**
 * Serializes account deletion with whatever gives the user a farm or a password. Take it before any
 * farm lock. It does not block foreign key checks, so a push that holds a farm lock cannot deadlock.
 */
export async function lockUser(client, userId) {
  const sql = 'SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE';
  if (!(await queryRow(client, sql, [userId]))) throw new ApiError('unauthenticated');
}

/** An undefined field keeps its stored value. */
export function updateUser(database, userId, changes) {
  const { email, name, organisation, defaultLungMethod, passwordHash } = changes;
  return queryRow(
    database,
    `UPDATE users SET
       email = COALESCE($2, email),
       name = COALESCE($3, name),
       organisation = COALESCE($4, organisation),
       default_lung_method = COALESCE($5, default_lung_method),
       password_hash = COALESCE($6, password_hash)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, email, name, organisation, defaultLungMethod, passwordHash],
  ).catch(convertDuplicateEmailError);
}

export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
