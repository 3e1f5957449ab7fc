import { PIG_CHILD_TABLES } from './syncedTables';

// Statements that remove rows from this phone without telling the server. Each `idQuery` is a
// SELECT of ids that must return the same ids after the rows below them are gone.

export function createPhotoPurgeStatements(idQuery, parameters = []) {
  return [
    [`UPDATE PhotoFile SET uploadState = 'purged' WHERE photoId IN (${idQuery})`, parameters],
    [`DELETE FROM Photo WHERE id IN (${idQuery})`, parameters],
  ];
}

export function createPigPurgeStatements(idQuery, parameters = []) {
  return [
    [
      `UPDATE PhotoFile SET uploadState = 'purged'
       WHERE photoId IN (SELECT id FROM Photo WHERE pigId IN (${idQuery}))`,
      parameters,
    ],
    ...PIG_CHILD_TABLES.map(({ name }) => [
      `DELETE FROM ${name} WHERE pigId IN (${idQuery})`,
      parameters,
    ]),
    [`DELETE FROM PigRecord WHERE id IN (${idQuery})`, parameters],
  ];
}

export function createSessionPurgeStatements(idQuery, parameters = []) {
  const pigIdQuery = `SELECT id FROM PigRecord WHERE sessionId IN (${idQuery})`;
  return [
    ...createPigPurgeStatements(pigIdQuery, parameters),
    [`DELETE FROM SessionConclusion WHERE sessionId IN (${idQuery})`, parameters],
    [`DELETE FROM ScoringPosition WHERE sessionId IN (${idQuery})`, parameters],
    [`DELETE FROM Session WHERE id IN (${idQuery})`, parameters],
  ];
}

export function createFarmPurgeStatements(idQuery, parameters = []) {
  const sessionIdQuery = `SELECT id FROM Session WHERE farmId IN (${idQuery})`;
  return [
    ...createSessionPurgeStatements(sessionIdQuery, parameters),
    [`DELETE FROM FarmMember WHERE farmId IN (${idQuery})`, parameters],
    [`DELETE FROM Farm WHERE id IN (${idQuery})`, parameters],
  ];
}
