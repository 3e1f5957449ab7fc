import { PHOTO, PIG_RECORD, SESSION } from './tables.js';

/** Last write wins, except that a pig's deletion wins over any edit, in either order of arrival. */
export function shouldReplaceRow(table, storedRow, pushedRow) {
  if (!storedRow) return true;
  if (table === PIG_RECORD && (storedRow.deleted || pushedRow.deleted)) return !storedRow.deleted;
  // The schema admits one timestamp format, so text order is time order.
  return pushedRow.updatedAt > storedRow.updatedAt;
}

/** Returns the fields of `pushedRow` that the server decides, with their values. */
export function getServerOwnedFields(table, storedRow, pushedRow, memberIds) {
  if (table === SESSION) {
    if (storedRow) return { authorId: storedRow.authorId };
    // Rejecting the row would lose a former colleague's session when phones refill a restored server.
    return { authorId: memberIds.includes(pushedRow.authorId) ? pushedRow.authorId : null };
  }
  if (table === PHOTO && !pushedRow.deleted) return { remoteKey: storedRow?.remoteKey ?? null };
  return {};
}
