import { calculateMetric, MAIN_FIGURES, METRICS } from '../domain/metrics';
import { ORGAN_DEFINITIONS, ORGANS } from '../domain/organs';
import {
  addPreviousBatch,
  getHeadline,
  listLungMethods,
  summarizeSession,
} from '../domain/sessionSummary';
import { createPlaceholders, MAXIMUM_VARIABLE_COUNT, splitIntoChunks } from './sql';
import { decodeFields, SCORE_TABLES, TABLES } from './syncedTables';

const SELECT_LUNG_SCORES = `
  SELECT 1 FROM PigRecord CROSS JOIN LungScore ON LungScore.pigId = PigRecord.id
  WHERE PigRecord.sessionId = Session.id AND PigRecord.deleted = 0 AND LungScore.deleted = 0`;

const HAS_ONLY_LUNG_METHOD = `
  EXISTS (${SELECT_LUNG_SCORES}) AND NOT EXISTS (${SELECT_LUNG_SCORES} AND LungScore.method <> ?)`;

const HAS_PIGS = 'EXISTS (SELECT 1 FROM PigRecord WHERE sessionId = Session.id AND deleted = 0)';

const getAllFields = (organ) => ORGAN_DEFINITIONS[organ].fields;
const getHeadlineFields = (organ) => METRICS[MAIN_FIGURES[organ].prevalenceId].fields;

/** Returns the organ's table, narrowed to `fieldNames`. Lung counts always keep their method. */
function projectScoreTable(organ, fieldNames) {
  const { name, fields } = SCORE_TABLES[organ];
  const isSelected = (field) => field.name === 'method' || fieldNames.includes(field.name);
  return { name, fields: fields.filter(isSelected) };
}

function createCountQuery({ name, fields }, sessionCount) {
  const columns = fields.flatMap((field) => field.columns).join(', ');
  return `
    SELECT sessionId, ${columns}, COUNT(*) AS count
    FROM PigRecord CROSS JOIN ${name} ON ${name}.pigId = PigRecord.id
    WHERE sessionId IN (${createPlaceholders(sessionCount)})
      AND PigRecord.deleted = 0 AND ${name}.deleted = 0
    GROUP BY sessionId, ${columns}`;
}

/** Reads how many pigs have each score; src/domain derives every statistic from those counts. */
export function createStatisticsRepository({ database }) {
  /** Returns a Map from session id to `[{ score, count }]`, with only `fieldNames` in `score`. */
  async function countScores(sessions, organ, fieldNames) {
    const table = projectScoreTable(organ, fieldNames);
    const sessionIds = sessions.map(({ id }) => id);
    const countsBySession = new Map(sessionIds.map((id) => [id, []]));
    for (const chunk of splitIntoChunks(sessionIds, MAXIMUM_VARIABLE_COUNT)) {
      for (const row of await database.queryRows(createCountQuery(table, chunk.length), chunk)) {
        const score = decodeFields(table, row);
        countsBySession.get(row.sessionId).push({ score, count: row.count });
      }
    }
    return countsBySession;
  }

  /** Returns `derive(session, scoreCountsByOrgan)` for each session. */
  async function mapScoreCounts(sessions, getFields, derive) {
    const counts = await Promise.all(
      ORGANS.map((organ) => countScores(sessions, organ, getFields(organ))),
    );
    return sessions.map((session) => {
      const entries = ORGANS.map((organ, index) => [organ, counts[index].get(session.id)]);
      return derive(session, Object.fromEntries(entries));
    });
  }

  const listSummaries = (sessions) => mapScoreCounts(sessions, getAllFields, summarizeSession);

  /** Finds the farm's latest earlier completed session with the same context and lung method. */
  async function findPreviousSession({ session, lungMethods }) {
    if (lungMethods.length > 1) {
      return null;
    }
    const [row] = await database.queryRows(
      `SELECT * FROM Session
       WHERE farmId = ? AND deleted = 0 AND date < ? AND context = ? AND status = 'completed'
         AND ${lungMethods.length === 1 ? HAS_ONLY_LUNG_METHOD : HAS_PIGS}
       ORDER BY date DESC, batchId DESC, id DESC LIMIT 1`,
      [session.farmId, session.date, session.context, ...lungMethods],
    );
    return row ? { id: row.id, ...decodeFields(TABLES.Session, row) } : null;
  }

  return {
    listSummaries,

    /** Returns the summary of `session`, with each figure's change from the previous batch. */
    async getSessionResults(session) {
      const [summary] = await listSummaries([session]);
      const previousSession = await findPreviousSession(summary);
      const [previousSummary] = previousSession ? await listSummaries([previousSession]) : [null];
      return addPreviousBatch(summary, previousSummary);
    },

    /** Returns each session's headline, or null, by session id. */
    async listHeadlines(sessions) {
      const headlines = await mapScoreCounts(sessions, getHeadlineFields, getHeadline);
      return Object.fromEntries(sessions.map(({ id }, index) => [id, headlines[index]]));
    },

    /** Returns `{ session, lungMethods, result }` for each session, reading only what it needs. */
    async listMetricEntries(sessions, metricId) {
      const { organ, fields } = METRICS[metricId];
      const counts = await countScores(sessions, organ, fields);
      const lungCounts = organ === 'lung' ? counts : await countScores(sessions, 'lung', []);
      return sessions.map((session) => {
        const lungMethods = listLungMethods(session, lungCounts.get(session.id));
        const result = calculateMetric(metricId, counts.get(session.id), lungMethods[0]);
        return { session, lungMethods, result };
      });
    },
  };
}
