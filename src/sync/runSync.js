import { createLostMembershipStatements } from '../database/farmSyncStatements';
import { SYNC_ORIGIN } from '../database/openUserDatabase';
import { listPendingUnits } from '../database/pushQueries';
import { isConnectionFailure } from './isConnectionFailure';
import { pullFarm } from './pullFarm';
import { pullFarmList } from './pullFarmList';
import { purgeLocalData } from './purgeLocalData';
import { pushFarm } from './pushFarm';

const NO_ACCESS_CODES = ['not_member', 'farm_not_found'];

async function syncFarm(context, farm, units) {
  try {
    await pullFarm(context, await pushFarm(context, farm, units));
  } catch (error) {
    // A backup from before the user joined has no membership that the farm list could report.
    if (!(farm.isMissing && NO_ACCESS_CODES.includes(error.code))) throw error;
    await context.database.executeBatch(createLostMembershipStatements(farm.id), SYNC_ORIGIN);
  }
}

/**
 * Syncs the rows of every farm once. A failure on one farm does not stop the others, and is thrown
 * at the end. The caller runs one sync at a time.
 *
 * @param context `{ api, database, platform, batchSize, getTime, isScoring, signal }`
 */
export async function runSync(context) {
  const farms = await pullFarmList(context);
  const units = await listPendingUnits(context.database);
  const errors = [];

  // Farms with pending rows go first, so that a pull too slow for the link cannot block their push.
  const pendingFarmIds = new Set(units.map((unit) => unit.farmId));
  farms.sort((first, second) => pendingFarmIds.has(second.id) - pendingFarmIds.has(first.id));

  for (const farm of farms) {
    try {
      const farmUnits = units.filter((unit) => unit.farmId === farm.id);
      await syncFarm(context, farm, farmUnits);
    } catch (error) {
      if (isConnectionFailure(error) || error.kind === 'timeout') throw error;
      errors.push(error);
    }
  }

  await purgeLocalData(context);
  if (errors.length > 0) throw errors[0];
  context.batchSize.reset();
}
