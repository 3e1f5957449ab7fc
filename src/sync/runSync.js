import { listPendingUnits } from '../database/pushQueries';
import { isConnectionFailure } from './isConnectionFailure';
import { pullFarm } from './pullFarm';
import { pullFarmList } from './pullFarmList';
import { purgeLocalData } from './purgeLocalData';
import { pushFarm } from './pushFarm';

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

  for (const farm of farms) {
    try {
      const farmUnits = units.filter((unit) => unit.farmId === farm.id);
      await pullFarm(context, await pushFarm(context, farm, farmUnits));
    } catch (error) {
      if (isConnectionFailure(error) || error.kind === 'timeout') throw error;
      errors.push(error);
    }
  }

  await purgeLocalData(context);
  if (errors.length > 0) throw errors[0];
  context.batchSize.reset();
}
