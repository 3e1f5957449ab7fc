import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { SCORE_TABLES } from '../../src/database/syncedTables';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { ORGAN_DEFINITIONS } from '../../src/domain/organs';
import { generateScore } from './generateScore';

const PHOTO_NOTE = 'Sample sent to the laboratory.';

/** Photographs the worst finding of each organ. */
function generatePhotos(organs, tables) {
  return organs.flatMap((organ) => {
    const { getValue } = ORGAN_DEFINITIONS[organ];
    const [worstScore] = tables[SCORE_TABLES[organ].name].toSorted(
      (first, second) => getValue(second) - getValue(first),
    );
    const { pigId, updatedAt } = worstScore;
    const photo = { id: randomUUID(), pigId, organ, takenAt: updatedAt, updatedAt, deleted: false };
    return getValue(worstScore) > 0 ? photo : [];
  });
}

/** Returns the `tables` of a push that creates the session that `plan` describes. */
export function generateSessionRows({ plan, farmId, authorId, random }) {
  const { batchId, context, organs, status } = plan;
  const sessionId = randomUUID();
  const time = subDays(new Date(), plan.daysAgo);
  const syncFields = { updatedAt: time.toISOString(), deleted: false };
  const lungMethod = organs.includes('lung') ? plan.lungMethod : null;
  const session = { farmId, authorId, batchId, context, organs, lungMethod, status };
  const pigs = Array.from({ length: plan.pigCount }, (_, index) => ({
    id: randomUUID(),
    sessionId,
    pigNo: index + 1,
    ...syncFields,
  }));

  const tables = {
    Session: [{ id: sessionId, ...session, date: toCalendarDate(time), ...syncFields }],
    SessionConclusion: plan.conclusion ? [{ sessionId, text: plan.conclusion, ...syncFields }] : [],
    PigRecord: pigs,
  };
  for (const organ of organs) {
    tables[SCORE_TABLES[organ].name] = pigs.map((pig) => ({
      pigId: pig.id,
      ...generateScore({ ...plan, organ, random }),
      ...syncFields,
    }));
  }
  tables.Photo = plan.hasPhotos ? generatePhotos(organs, tables) : [];
  if (tables.Photo.length > 0) {
    pigs.find((pig) => pig.id === tables.Photo[0].pigId).notes = PHOTO_NOTE;
  }
  return tables;
}
