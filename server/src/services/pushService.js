import { runInTransaction } from '../database.js';
import { ApiError } from '../errors.js';
import {
  advanceSyncVersion,
  findFarm,
  insertFarm,
  updateFarmIfNewer,
} from '../repositories/farmRepository.js';
import { activateMember } from '../repositories/memberRepository.js';
import { getServerState } from '../repositories/serverStateRepository.js';
import { listRows } from '../repositories/syncedRowRepository.js';
import { lockUser } from '../repositories/userRepository.js';
import { applyCascades } from '../sync/cascades.js';
import { validateRows } from '../sync/rowValidation.js';
import { FARM, PHOTO, SYNCED_TABLES } from '../sync/tables.js';
import { writeTable } from '../sync/tableWriter.js';
import { lockFarmAsMember } from './farmAccess.js';
import { removeObsoleteFiles } from './maintenanceService.js';

const MAXIMUM_ROW_COUNT = 2500;

/** Resolves to false if a concurrent push created the farm first. */
async function createFarm(client, farmRow) {
  await lockUser(client, farmRow.ownerId);
  const isCreated = await insertFarm(client, farmRow);
  if (isCreated) await activateMember(client, farmRow.id, farmRow.ownerId);
  return isCreated;
}

/** The response when the Farm row that would create the farm is rejected, so the user sees why. */
function rejectAllRows(tables, farmRejections, context) {
  const results = { Farm: { accepted: [], superseded: [], rejected: farmRejections } };
  for (const table of SYNCED_TABLES.filter(({ name }) => tables[name])) {
    const { validRows, rejected } = validateRows(table, tables[table.name], context);
    const orphans = validRows.map((row) => ({ id: row[table.keyField], code: 'parent_missing' }));
    results[table.name] = { accepted: [], superseded: [], rejected: [...rejected, ...orphans] };
  }
  return { results, previousSyncVersion: 0, syncVersion: 0, hasServerChanges: false };
}

async function writeFarmRow(client, { validRows: [farmRow], rejected }, storedFarm, isCreated) {
  if (!farmRow) return { accepted: [], superseded: [], rejected };
  if (isCreated || (await updateFarmIfNewer(client, farmRow))) {
    return { accepted: [farmRow.id], superseded: [], rejected };
  }
  return { accepted: [], superseded: [{ ...storedFarm, syncVersion: undefined }], rejected };
}

/** A written row that a cascade then changed is reported as superseded. */
async function buildTableResult(client, table, outcome, cascadedIds) {
  const overwrittenIds = new Set(cascadedIds);
  const writtenIds = outcome.writtenRows.map((row) => row[table.keyField]);
  const supersededIds = [
    ...outcome.supersededIds,
    ...writtenIds.filter((id) => overwrittenIds.has(id)),
  ];
  return {
    accepted: writtenIds.filter((id) => !overwrittenIds.has(id)),
    superseded: await listRows(client, table, supersededIds),
    rejected: outcome.rejected,
  };
}

async function writeSyncedTables(client, tables, push) {
  const outcomes = new Map();
  for (const table of SYNCED_TABLES.filter(({ name }) => tables[name])) {
    const writtenParents = outcomes.get(table.parent?.table)?.writtenRows ?? [];
    const tablePush = { ...push, writtenParents };
    outcomes.set(table, await writeTable(client, table, tables[table.name], tablePush));
  }
  const cascadedIds = await applyCascades(client, push, outcomes);
  const results = {};
  for (const [table, outcome] of outcomes) {
    results[table.name] = await buildTableResult(client, table, outcome, cascadedIds.get(table));
  }
  const hasCascaded = [...cascadedIds.values()].some((ids) => ids.length > 0);
  return {
    results,
    hasWritten: hasCascaded || [...outcomes.values()].some((outcome) => outcome.writtenRows.length),
    hasServerChanges:
      hasCascaded || [...outcomes.values()].some((outcome) => outcome.hasAlteredRows),
    hasDeletedPhotos:
      cascadedIds.get(PHOTO).length > 0 ||
      Boolean(outcomes.get(PHOTO)?.writtenRows.some((row) => row.deleted)),
  };
}

async function applyPush(client, userId, { farmId, tables, rowCount }) {
  const { serverTime } = await getServerState(client);
  const pushedFarms = tables.Farm ?? [];
  const farmValidation = validateRows(FARM, pushedFarms, { farmId, serverTime });

  let isCreated = false;
  const claimsOwnership = pushedFarms.some((row) => row?.id === farmId && row.ownerId === userId);
  if (claimsOwnership && !(await findFarm(client, farmId))) {
    const [farmRow] = farmValidation.validRows;
    if (!farmRow) {
      return { response: rejectAllRows(tables, farmValidation.rejected, { farmId, serverTime }) };
    }
    isCreated = await createFarm(client, { ...farmRow, ownerId: userId });
  }

  const { farm, memberIds } = await lockFarmAsMember(client, userId, farmId);
  const push = { farmId, memberIds, serverTime, syncVersion: farm.syncVersion + rowCount };
  const farmResult = await writeFarmRow(client, farmValidation, farm, isCreated);
  const { results, hasWritten, hasServerChanges, hasDeletedPhotos } = await writeSyncedTables(
    client,
    tables,
    push,
  );
  const hasChanged = hasWritten || farmResult.accepted.length > 0;
  const response = {
    results: tables.Farm ? { Farm: farmResult, ...results } : results,
    previousSyncVersion: farm.syncVersion,
    syncVersion: hasChanged ? await advanceSyncVersion(client, farmId, rowCount) : farm.syncVersion,
    hasServerChanges,
  };
  return { response, hasDeletedPhotos };
}

/** Writes one farm's rows in one transaction, stamped with one new sync version. */
export async function pushChanges(dependencies, userId, { farmId, tables }) {
  const rowCount = Object.values(tables).reduce((sum, rows) => sum + rows.length, 0);
  if (rowCount > MAXIMUM_ROW_COUNT) throw new ApiError('too_many_rows');

  const { response, hasDeletedPhotos } = await runInTransaction(dependencies.pool, (client) =>
    applyPush(client, userId, { farmId, tables, rowCount }),
  );
  if (hasDeletedPhotos) await removeObsoleteFiles(dependencies);
  return response;
}
