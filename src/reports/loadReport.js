import { subYears } from 'date-fns/subYears';
import { parseCalendarDate, toCalendarDate } from '../domain/calendarDate';
import { findLungMethod } from '../domain/comparison';
import { LUNG_METHODS } from '../domain/lungMethods';
import { MAIN_FIGURES, METRICS } from '../domain/metrics';
import { buildTrend } from '../domain/trend';

/** The figures of the first page. */
const KEY_METRIC_IDS = {
  lung: ['pneumonia', 'meanLungTotal', 'pleurisy', 'appIndex'],
  intestine: ['ileitis'],
  heart: ['heartFinding'],
  liver: ['liverFinding'],
};

/** Returns `{ name, organisation, email }`. Of a former member only the name is known. */
async function findAssessor({ userId, getUser, farmRepository }, session) {
  if (session.authorId === userId) {
    return getUser();
  }
  const members = await farmRepository.listMembers(session.farmId);
  const member = members.find((candidate) => candidate.userId === session.authorId);
  return member ?? { name: session.authorName, organisation: null, email: null };
}

/** The trend ends at the session, so that a report created again later shows the same batches. */
function listTrendSessions({ sessionRepository }, { farmId, date }) {
  const fromDate = toCalendarDate(subYears(parseCalendarDate(date), 1));
  return sessionRepository.listSessions({ farmId, fromDate, toDate: date });
}

/** A mean of graded lobes says little without its `scale`, such as "0–28". */
function listKeyFigures({ organ, lungMethod, metrics }) {
  const method = LUNG_METHODS[lungMethod];
  return KEY_METRIC_IDS[organ].map((metricId) => {
    const hasScale = METRICS[metricId].isLungTotal && method.isGraded;
    return { ...metrics[metricId], scale: hasScale ? `0–${method.maximumTotal}` : null };
  });
}

async function extendSection({ statisticsRepository }, { section, results, trendSessions }) {
  const metricId = MAIN_FIGURES[section.organ].prevalenceId;
  const trend = buildTrend({
    entries: await statisticsRepository.listMetricEntries(trendSessions, metricId),
    context: results.session.context,
    lungMethod: section.lungMethod ?? findLungMethod([results]),
  });
  return { ...section, keyFigures: listKeyFigures(section), trend: { metricId, ...trend } };
}

/**
 * Returns the session's results with its `farm`, `assessor` and `photos`, and with `keyFigures` and
 * `trend` on each section. Returns null if the session no longer exists.
 */
export async function loadReport(workspace, sessionId) {
  const session = await workspace.sessionRepository.getSession(sessionId);
  if (session === null) {
    return null;
  }
  const [results, farm, assessor, photos, trendSessions] = await Promise.all([
    workspace.statisticsRepository.getSessionResults(session),
    workspace.farmRepository.getFarm(session.farmId),
    findAssessor(workspace, session),
    workspace.photoRepository.listSessionPhotos(sessionId),
    listTrendSessions(workspace, session),
  ]);
  const sections = await Promise.all(
    results.sections.map((section) =>
      extendSection(workspace, { section, results, trendSessions }),
    ),
  );
  return { ...results, sections, farm, assessor, photos };
}
