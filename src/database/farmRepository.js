import { createInsertStatement, createUpdateStatement } from './editStatements';
import { createFarmPurgeStatements } from './purgeStatements';
import { decodeFields, TABLES } from './syncedTables';

const SELECT_FARMS = `
  SELECT Farm.*,
    (SELECT COUNT(*) FROM Session WHERE farmId = Farm.id AND deleted = 0) AS sessionCount,
    (SELECT MAX(date) FROM Session WHERE farmId = Farm.id AND deleted = 0) AS lastSessionDate,
    (SELECT COUNT(*) FROM FarmMember WHERE farmId = Farm.id AND role <> 'former') AS memberCount
  FROM Farm`;

const { compare: compareText } = new Intl.Collator(undefined, { numeric: true });
const compareNames = (first, second) => compareText(first.name ?? '', second.name ?? '');

function toFarm(row) {
  const { id, accessStatus, sessionCount, lastSessionDate, memberCount } = row;
  return {
    id,
    ...decodeFields(TABLES.Farm, row),
    accessStatus,
    isSynced: row.isSynced === 1,
    sessionCount,
    lastSessionDate,
    memberCount,
  };
}

export function createMemberStatement(farmId, { userId, name, email, organisation, role }) {
  return [
    `INSERT OR REPLACE INTO FarmMember (farmId, userId, name, email, organisation, role)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [farmId, userId, name ?? null, email ?? null, organisation ?? null, role],
  ];
}

export function createFarmRepository({ database, platform, userId, getUser, getTime = Date.now }) {
  return {
    /** Returns the farms that the user can access, by name. */
    async listFarms() {
      const rows = await database.queryRows(`${SELECT_FARMS} WHERE accessStatus = 'active'`);
      return rows.map(toFarm).sort(compareNames);
    },

    async getFarm(id) {
      const [row] = await database.queryRows(`${SELECT_FARMS} WHERE id = ?`, [id]);
      return row ? toFarm(row) : null;
    },

    /** Returns the owner, then the other current members by name. */
    async listMembers(farmId) {
      const members = await database.queryRows(
        `SELECT userId, name, email, organisation, role FROM FarmMember
         WHERE farmId = ? AND role <> 'former'`,
        [farmId],
      );
      const getRank = (member) => (member.role === 'owner' ? 0 : 1);
      return members.sort(
        (first, second) => getRank(first) - getRank(second) || compareNames(first, second),
      );
    },

    async createFarm(fields) {
      const id = platform.createUuid();
      await database.executeBatch([
        createInsertStatement(TABLES.Farm, id, { ...fields, ownerId: userId }, getTime()),
        // Names the author in reports until the server's member list replaces it.
        createMemberStatement(id, { ...getUser?.(), userId, role: 'owner' }),
      ]);
      return id;
    },

    updateFarm(id, { name, location, notes }) {
      return database.executeBatch([
        createUpdateStatement(TABLES.Farm, id, { name, location, notes }, getTime()),
      ]);
    },

    /** Removes the farm and everything on it from this phone, pending work included. */
    purgeFarm(id) {
      return database.executeBatch(createFarmPurgeStatements('?', [id]));
    },
  };
}
