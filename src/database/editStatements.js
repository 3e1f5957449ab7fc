import { createAssignments, createPlaceholders } from './sql';
import { encodeFields } from './syncedTables';

// Statements for the user's edits. `time` is the device's time in milliseconds. SQLite computes
// the new updatedAt, so an edit needs no read and is newer than the version that it replaces.
const SERVER_TIME = '? + (SELECT clockOffset FROM ServerState)';
// A new row can replace a tombstone that only the server still has, as when a score is set again.
const NEW_ROW_TIME = '(SELECT MAX(? + clockOffset, lastDeletionAt + 1) FROM ServerState)';

/** A SET clause that marks a row as edited. Its one variable is the device's time. */
export const MARK_EDITED = `updatedAt = MAX(${SERVER_TIME}, updatedAt + 1), isPending = 1, rejectionCode = NULL`;

export function createInsertStatement(table, id, fieldValues, time) {
  return [
    `INSERT OR IGNORE INTO ${table.name} (${table.key}, ${table.columns}, updatedAt, isPending)
     VALUES (?, ${createPlaceholders(table.columns.length)}, ${NEW_ROW_TIME}, 1)`,
    [id, ...encodeFields(table, fieldValues), time],
  ];
}

/** Changes the fields named in `fieldValues`, if the row is live and one of them differs. */
export function createUpdateStatement(table, id, fieldValues, time) {
  const fields = table.fields.filter((field) => fieldValues[field.name] !== undefined);
  const columns = fields.flatMap((field) => field.columns);
  const values = encodeFields({ fields }, fieldValues);
  const hasDifference = columns.map((column) => `${column} IS NOT ?`).join(' OR ');
  return [
    `UPDATE ${table.name} SET ${createAssignments(columns)}, ${MARK_EDITED}
     WHERE ${table.key} = ? AND deleted = 0 AND (${hasDifference})`,
    [...values, time, id, ...values],
  ];
}

/** Writes every field, whether the row is missing, live or deleted. */
export function createUpsertStatements(table, id, fieldValues, time) {
  const update = [
    `UPDATE ${table.name} SET ${createAssignments(table.columns)}, deleted = 0, ${MARK_EDITED}
     WHERE ${table.key} = ?`,
    [...encodeFields(table, fieldValues), time, id],
  ];
  return [update, createInsertStatement(table, id, fieldValues, time)];
}

export function createDeleteStatement(table, id, time) {
  return [
    `UPDATE ${table.name} SET deleted = 1, ${MARK_EDITED} WHERE ${table.key} = ? AND deleted = 0`,
    [time, id],
  ];
}
