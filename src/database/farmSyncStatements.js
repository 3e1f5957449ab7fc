import { createMemberStatement } from './farmRepository';
import { createListedFarmStatements } from './serverRowStatements';
import { TABLES } from './syncedTables';

export async function getEpoch(database) {
  const [{ epoch }] = await database.queryRows('SELECT epoch FROM ServerState');
  return epoch;
}

export function listFarmCursors(database) {
  return database.queryRows(
    "SELECT id, pullCursor, isSynced FROM Farm WHERE accessStatus = 'active'",
  );
}

export function createServerStateStatement({ epoch, clockOffset }) {
  return ['UPDATE ServerState SET epoch = ?, clockOffset = ?', [epoch, clockOffset]];
}

/** Records that the server may have the farm, even if the response to the push is lost. */
export function createPushStartStatement(farmId) {
  return ['UPDATE Farm SET isPushStarted = 1 WHERE id = ?', [farmId]];
}

/** Also records that the server has the farm, unless `cursor` is 0, as after a rejected Farm row. */
export function createCursorStatement(farmId, cursor) {
  return [
    'UPDATE Farm SET pullCursor = ?, isSynced = MAX(isSynced, ?) WHERE id = ?',
    [cursor, cursor > 0 ? 1 : 0, farmId],
  ];
}

/** Returns the statements for one entry of the farm list. */
export function createFarmStatements(farm) {
  if (farm.accessStatus !== 'active') {
    return [
      [
        'UPDATE Farm SET accessStatus = ?, pullCursor = 0 WHERE id = ?',
        [farm.accessStatus, farm.id],
      ],
    ];
  }
  // The owner and the members change without a new updatedAt, and only on the server.
  return [
    ...createListedFarmStatements(farm),
    [
      "UPDATE Farm SET accessStatus = 'active', isSynced = 1, ownerId = ? WHERE id = ?",
      [farm.ownerId, farm.id],
    ],
    ['DELETE FROM FarmMember WHERE farmId = ?', [farm.id]],
    ...farm.members.map((member) => createMemberStatement(farm.id, member)),
  ];
}

/** Ends access to a farm whose rows the server may lack. Pending sessions survive the purge. */
export function createLostMembershipStatements(farmId) {
  return [
    ['UPDATE Session SET isPending = 1 WHERE farmId = ?', [farmId]],
    ...createFarmStatements({ id: farmId, accessStatus: 'not_member' }),
  ];
}

/** Resets the cursors and marks every row and photo file as pending. */
export function createResendStatements() {
  return [
    ...Object.values(TABLES).map(({ name }) => [`UPDATE ${name} SET isPending = 1`, []]),
    ['UPDATE Farm SET pullCursor = 0', []],
    [
      "UPDATE PhotoFile SET uploadState = 'pending', failureCount = 0 WHERE uploadState = 'uploaded'",
      [],
    ],
  ];
}

export function createTimestampLimitStatements(maximumTime) {
  return Object.values(TABLES).map(({ name }) => [
    `UPDATE ${name} SET updatedAt = ? WHERE isPending = 1 AND updatedAt > ?`,
    [maximumTime, maximumTime],
  ]);
}
