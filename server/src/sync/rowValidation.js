import { getSchemaValidator } from '../openapi.js';
import { cleanTextFields, isPlainObject } from '../text.js';
import { shouldReplaceRow } from './conflictResolution.js';
import { FARM, SESSION } from './tables.js';

const MAXIMUM_CLOCK_LEAD_MS = 60_000;

function getDeclaredFarmId(table, row, pushedFarmId) {
  if (table === FARM) return row.id;
  return table === SESSION ? row.farmId : pushedFarmId;
}

function createRowChecker(table, { farmId, serverTime }) {
  const isValidRow = getSchemaValidator(table.name);
  const isValidTombstone = getSchemaValidator(table.tombstoneSchema);
  const latestTimestamp = new Date(serverTime.getTime() + MAXIMUM_CLOCK_LEAD_MS).toISOString();

  return function findRejectionCode(row) {
    if (!(row?.deleted === true ? isValidTombstone(row) : isValidRow(row))) return 'invalid_row';
    if (getDeclaredFarmId(table, row, farmId) !== farmId) return 'wrong_farm';
    if (row.updatedAt > latestTimestamp) return 'timestamp_in_future';
    return null;
  };
}

/**
 * Cleans and checks the pushed rows of one table, without reading the database. Of several valid
 * rows with one id, `validRows` holds the one that wins.
 */
export function validateRows(table, pushedRows, { farmId, serverTime }) {
  const findRejectionCode = createRowChecker(table, { farmId, serverTime });
  const rowsById = new Map();
  const rejected = [];
  let hasCleanedText = false;

  for (const row of pushedRows) {
    const id = row?.[table.keyField];
    if (isPlainObject(row) && cleanTextFields(row)) hasCleanedText = true;
    const code = findRejectionCode(row);
    if (code) rejected.push({ id: typeof id === 'string' ? id : null, code });
    else if (shouldReplaceRow(table, rowsById.get(id), row)) rowsById.set(id, row);
  }
  return { validRows: [...rowsById.values()], rejected, hasCleanedText };
}
