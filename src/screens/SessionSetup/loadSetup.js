import { getToday } from '../../domain/calendarDate';
import { ORGANS } from '../../domain/organs';

/** The farm picker's value for a farm that is created together with the session. */
export const NEW_FARM = 'new';

async function loadEditedSession({ sessionRepository, statisticsRepository }, sessionId) {
  const session = await sessionRepository.getSession(sessionId);
  if (session === null) {
    return null;
  }
  const [{ sections, lungMethods }] = await statisticsRepository.listSummaries([session]);
  const scoredOrgans = sections
    .filter((section) => section.scoredCount > 0)
    .map((section) => section.organ);
  // A colleague may have scored offline with the organs or the method that the session had before.
  const organs = sections.map((section) => section.organ);
  const template = {
    ...session,
    organs: ORGANS.filter((organ) => organs.includes(organ)),
    lungMethod: lungMethods.includes(session.lungMethod) ? session.lungMethod : lungMethods[0],
  };
  return { template, scoredOrgans };
}

/** A new session starts like the given template, or like the latest session (of `farmId`). */
async function loadTemplate({ sessionRepository }, { templateSessionId, farmId }) {
  const [template] = templateSessionId
    ? [await sessionRepository.getSession(templateSessionId)]
    : await sessionRepository.listSessions({ farmId, limit: 1 });
  return { template, scoredOrgans: [] };
}

function getInitialFarmId(farms, preferredFarmId) {
  if (farms.length === 0) {
    return NEW_FARM;
  }
  if (farms.length === 1) {
    return farms[0].id;
  }
  // The vet chooses: a batch filed under the previous batch's farm could not be moved later.
  return farms.some((farm) => farm.id === preferredFarmId) ? preferredFarmId : '';
}

/** Returns `{ farms, scoredOrgans, initialValues }`, or null if the session to edit is gone. */
export async function loadSetup(workspace, { sessionId, templateSessionId, farmId }) {
  const farms = await workspace.farmRepository.listFarms();
  const source = sessionId
    ? await loadEditedSession(workspace, sessionId)
    : await loadTemplate(workspace, { templateSessionId, farmId });
  if (source === null) {
    return null;
  }
  const { template, scoredOrgans } = source;
  const keepsMethod = Boolean(sessionId ?? templateSessionId);
  const initialValues = {
    farmId: sessionId ? template.farmId : getInitialFarmId(farms, farmId),
    farmName: '',
    batchId: sessionId ? template.batchId : '',
    date: sessionId ? template.date : getToday(),
    context: template?.context ?? 'slaughter',
    organs: template?.organs ?? ORGANS,
    lungMethod: (keepsMethod && template?.lungMethod) || workspace.getUser().defaultLungMethod,
  };
  return { farms, scoredOrgans, initialValues };
}
