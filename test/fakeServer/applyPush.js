import { applyMerges } from './applyMerges';
import { KEY_FIELDS } from './ServerState';

const MAX_CLOCK_LEAD_MS = 60_000;
const PIG_CHILD_TABLES = ['LungScore', 'IntestineScore', 'HeartScore', 'LiverScore', 'Photo'];
const TOMBSTONE_FIELDS = ['id', 'sessionId', 'pigId', 'mergedIntoId', 'updatedAt'];
const OPTIONAL_FIELDS = {
  Farm: { location: null, notes: null, deleted: false },
  Session: { lungMethod: null },
  PigRecord: { notes: null },
  HeartScore: { otherNote: null },
};

const addMillisecond = (time) => new Date(Date.parse(time) + 1).toISOString();

function toTombstone(table, row) {
  const entries = Object.entries(row).filter(
    ([field, value]) => table === 'Session' || (TOMBSTONE_FIELDS.includes(field) && value),
  );
  return { ...Object.fromEntries(entries), deleted: true };
}

/** One push to one farm. Rows are not checked against their schemas. */
class Push {
  writeCount = 0;
  writtenRecords = new Set();
  hasServerChanges = false;
  /** The live versions of pigs that lost to a tombstone. */
  displacedPigs = [];

  constructor(state, farm) {
    this.state = state;
    this.farm = farm;
    this.farmId = farm.row.id;
  }

  getRecord(table, id) {
    return table === 'Farm'
      ? this.state.farms.has(id) && { row: this.state.farms.get(id).row, farmId: id }
      : this.state.records[table].get(id);
  }

  getParent(table, row) {
    if (table === 'Farm' || table === 'Session') return { farmId: row.farmId ?? row.id };
    return row.pigId
      ? this.getRecord('PigRecord', row.pigId)
      : this.getRecord('Session', row.sessionId);
  }

  getRejectionCode(table, id, row) {
    const parent = this.getParent(table, row);
    const records = [parent, this.getRecord(table, id)];
    if (table === 'Farm' && row.deleted) return 'invalid_row';
    if (Date.parse(row.updatedAt) - this.state.getTime() > MAX_CLOCK_LEAD_MS) {
      return 'timestamp_in_future';
    }
    if (records.some((record) => record && record.farmId !== this.farmId)) return 'wrong_farm';
    if (!parent && !row.deleted) return 'parent_missing';
    return this.state.rejectionCodesByRowId.get(id);
  }

  /** Returns the fields that a push cannot change. */
  getProtectedFields(table, row, storedRow) {
    if (table === 'Farm') return { ownerId: storedRow.ownerId };
    if (table === 'Photo') return { remoteKey: storedRow?.remoteKey ?? null };
    if (table !== 'Session') return {};
    if (storedRow) return { authorId: storedRow.authorId };
    return { authorId: this.farm.memberIds.has(row.authorId) ? row.authorId : null };
  }

  store(table, row) {
    this.writeCount += 1;
    if (table === 'Farm') {
      this.farm.row = row;
      return;
    }
    const record = { row: row.deleted ? toTombstone(table, row) : row, farmId: this.farmId };
    this.state.records[table].set(row[KEY_FIELDS[table]], record);
    this.writtenRecords.add(record);
  }

  /** Returns whether the row replaced the stored one. */
  writeRow(table, id, row) {
    const storedRow = this.getRecord(table, id)?.row;
    const isNewer = !storedRow?.updatedAt || row.updatedAt > storedRow.updatedAt;
    const wins = table === 'PigRecord' ? !storedRow?.deleted && (row.deleted || isNewer) : isNewer;
    if (table === 'PigRecord' && storedRow && storedRow.deleted !== row.deleted) {
      this.displacedPigs.push(row.deleted ? storedRow : row);
    }
    if (!wins) return false;
    const protectedFields = this.getProtectedFields(table, row, storedRow);
    this.hasServerChanges ||= ['authorId', 'remoteKey'].some(
      (field) => field in protectedFields && protectedFields[field] !== (row[field] ?? null),
    );
    this.store(table, { ...OPTIONAL_FIELDS[table], ...row, ...protectedFields });
    return true;
  }

  overwriteRow(table, row, deleted, fields) {
    this.store(table, { ...row, ...fields, deleted, updatedAt: addMillisecond(row.updatedAt) });
    this.hasServerChanges = true;
  }

  deleteOrphans(table, isCascading = () => true) {
    this.state
      .listLiveRows(table, this.farmId)
      .filter((row) => this.getParent(table, row).row.deleted && isCascading(row))
      .forEach((row) => this.overwriteRow(table, row, true));
  }

  enforceParentRules() {
    PIG_CHILD_TABLES.forEach((table) => this.deleteOrphans(table));
    for (const pig of this.state.listLiveRows('PigRecord', this.farmId)) {
      const session = this.getParent('PigRecord', pig).row;
      if (session.deleted) this.overwriteRow('Session', session, false, { status: 'draft' });
    }
    // A conclusion that arrives after the deletion is kept, since a later pig can restore its session.
    this.deleteOrphans('SessionConclusion', (row) =>
      this.writtenRecords.has(this.getRecord('Session', row.sessionId)),
    );
  }

  applyRow(table, row) {
    const id = row[KEY_FIELDS[table] ?? 'id'];
    const code = this.getRejectionCode(table, id, row);
    return { id, code, row, isWritten: !code && this.writeRow(table, id, row) };
  }

  summarizeOutcomes(table, outcomes) {
    const result = { accepted: [], superseded: [], rejected: [] };
    for (const { id, code, row, isWritten } of outcomes) {
      const storedRow = this.getRecord(table, id)?.row;
      if (code) result.rejected.push({ id, code });
      else if (isWritten && storedRow.updatedAt === row.updatedAt) result.accepted.push(id);
      else result.superseded.push(storedRow);
    }
    return result;
  }
}

/** Writes `tables` to `farm` and returns the body of the push response. */
export function applyPush(state, farm, tables) {
  const push = new Push(state, farm);
  const outcomesByTable = ['Farm', ...Object.keys(KEY_FIELDS)]
    .filter((table) => tables[table])
    .map((table) => [table, tables[table].map((row) => push.applyRow(table, row))]);
  applyMerges(push);
  push.enforceParentRules();

  const previousSyncVersion = farm.syncVersion;
  farm.syncVersion += push.writeCount;
  push.writtenRecords.forEach((record) => (record.syncVersion = farm.syncVersion));
  return {
    results: Object.fromEntries(
      outcomesByTable.map(([table, outcomes]) => [table, push.summarizeOutcomes(table, outcomes)]),
    ),
    previousSyncVersion,
    syncVersion: farm.syncVersion,
    hasServerChanges: push.hasServerChanges,
  };
}
