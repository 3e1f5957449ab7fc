import { findRowStates, listRows, upsertRows } from '../repositories/syncedRowRepository.js';
import { getServerOwnedFields, shouldReplaceRow } from './conflictResolution.js';
import { validateRows } from './rowValidation.js';

/** Most parents arrive in the same push as their children, and then need no query. */
async function findParentStates(client, { parent }, rows, { farmId, writtenParents }) {
  if (!parent) return new Map();
  const writtenById = new Map(writtenParents.map((row) => [row.id, row]));
  const parentIds = [...new Set(rows.map((row) => row[parent.field]))];
  const unwrittenIds = parentIds.filter((id) => !writtenById.has(id));
  const states = await findRowStates(client, parent.table, unwrittenIds);
  for (const id of parentIds.filter((parentId) => writtenById.has(parentId))) {
    states.set(id, { id, farmId, deleted: writtenById.get(id).deleted });
  }
  return states;
}

async function readStoredState(client, table, rows, push) {
  const ids = rows.map((row) => row[table.keyField]);
  const states = await findRowStates(client, table, ids);
  const storedRows = await listRows(client, table, [...states.keys()]);
  return {
    states,
    storedRows: new Map(storedRows.map((row) => [row[table.keyField], row])),
    parents: await findParentStates(client, table, rows, push),
  };
}

function findRejectionCode(table, row, { states, parents }, farmId) {
  const parent = table.parent && parents.get(row[table.parent.field]);
  const relatedStates = [states.get(row[table.keyField]), parent];
  if (relatedStates.some((state) => state && state.farmId !== farmId)) return 'wrong_farm';
  if (table.parent && !parent && !row.deleted) return 'parent_missing';
  return null;
}

/**
 * Writes the pushed rows of one table that win against the stored ones. The caller holds the farm's
 * lock and has written the parent table's `push.writtenParents`. `deletedParentIds` are the deleted
 * parents of written rows, and `displacedRows` the live versions that lost to a tombstone.
 */
export async function writeTable(client, table, pushedRows, push) {
  const { validRows, rejected, hasCleanedText } = validateRows(table, pushedRows, push);
  const stored = await readStoredState(client, table, validRows, push);
  const winningRows = [];
  const supersededIds = [];
  const displacedRows = [];
  let hasAlteredRows = hasCleanedText;

  for (const row of validRows) {
    const id = row[table.keyField];
    const storedRow = stored.storedRows.get(id);
    const code = findRejectionCode(table, row, stored, push.farmId);
    if (code) rejected.push({ id, code });
    else if (!shouldReplaceRow(table, storedRow, row)) {
      supersededIds.push(id);
      if (storedRow.deleted && !row.deleted) displacedRows.push(row);
    } else {
      if (row.deleted && storedRow?.deleted === false) displacedRows.push(storedRow);
      const ownedFields = getServerOwnedFields(table, storedRow, row, push.memberIds);
      hasAlteredRows ||= Object.entries(ownedFields).some(
        ([field, value]) => (row[field] ?? null) !== value,
      );
      winningRows.push(Object.assign(row, ownedFields));
    }
  }

  const writtenIds = new Set(await upsertRows(client, table, push, winningRows));
  const writtenRows = [];
  for (const row of winningRows) {
    if (writtenIds.has(row[table.keyField])) writtenRows.push(row);
    else rejected.push({ id: row[table.keyField], code: 'wrong_farm' });
  }
  const deletedParentIds = [...stored.parents.values()]
    .filter((parent) => parent.deleted)
    .map((parent) => parent.id);
  return { writtenRows, supersededIds, rejected, hasAlteredRows, deletedParentIds, displacedRows };
}
