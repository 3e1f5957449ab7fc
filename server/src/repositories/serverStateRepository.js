import { queryRow } from '../database.js';

/** `serverTime` is the database's clock, which every server process shares. */
export function getServerState(database) {
  return queryRow(database, 'SELECT epoch, clock_timestamp() AS "serverTime" FROM server_state');
}

export async function replaceEpoch(database) {
  const sql = 'UPDATE server_state SET epoch = gen_random_uuid() RETURNING epoch';
  return (await queryRow(database, sql)).epoch;
}
