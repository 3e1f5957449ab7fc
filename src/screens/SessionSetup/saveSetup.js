import { isSameName, normalizeLine } from '../../domain/text';
import { NEW_FARM } from './loadSetup';

/** A name that matches an existing farm, whatever its letter case, means that farm. */
async function findOrCreateFarm(farmRepository, farmName) {
  const name = normalizeLine(farmName);
  const farms = await farmRepository.listFarms();
  const existingFarm = farms.find((farm) => isSameName(farm.name, name));
  return existingFarm?.id ?? farmRepository.createFarm({ name, location: null, notes: null });
}

/** Updates the session `sessionId`, or creates one without it. Returns the session's id. */
export async function saveSetup({ farmRepository, sessionRepository }, sessionId, values) {
  const { context, date, organs } = values;
  const lungMethod = organs.includes('lung') ? values.lungMethod : null;
  const fields = { batchId: normalizeLine(values.batchId), context, date, organs, lungMethod };
  if (sessionId) {
    await sessionRepository.updateSession(sessionId, fields);
    return sessionId;
  }
  const farmId =
    values.farmId === NEW_FARM
      ? await findOrCreateFarm(farmRepository, values.farmName)
      : values.farmId;
  return sessionRepository.createSession({ ...fields, farmId });
}
