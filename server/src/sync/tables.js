function defineTable({ keyField, parent, fields, deletionFields = {}, ...table }) {
  const columnTypes = {
    ...fields,
    ...deletionFields,
    updatedAt: 'timestamptz',
    deleted: 'boolean',
  };
  const tombstoneFields = parent
    ? [...new Set([keyField, parent.field]), ...Object.keys(deletionFields), 'updatedAt', 'deleted']
    : Object.keys(columnTypes);
  const liveFields = Object.keys(columnTypes).filter((field) => !(field in deletionFields));
  return { ...table, keyField, parent, columnTypes, liveFields, tombstoneFields };
}

// A session has no parent here, and its tombstone keeps every field so that it can be restored.
export const SESSION = defineTable({
  name: 'Session',
  sqlName: 'sessions',
  tombstoneSchema: 'Session',
  keyField: 'id',
  fields: {
    id: 'uuid',
    farmId: 'uuid',
    authorId: 'uuid',
    batchId: 'text',
    context: 'text',
    date: 'date',
    organs: 'text[]',
    lungMethod: 'text',
    status: 'text',
  },
});

export const SESSION_CONCLUSION = defineTable({
  name: 'SessionConclusion',
  sqlName: 'session_conclusions',
  tombstoneSchema: 'SessionConclusionTombstone',
  keyField: 'sessionId',
  parent: { table: SESSION, field: 'sessionId' },
  fields: { sessionId: 'uuid', text: 'text' },
});

export const PIG_RECORD = defineTable({
  name: 'PigRecord',
  sqlName: 'pig_records',
  tombstoneSchema: 'PigRecordTombstone',
  keyField: 'id',
  parent: { table: SESSION, field: 'sessionId' },
  fields: { id: 'uuid', sessionId: 'uuid', pigNo: 'smallint', notes: 'text' },
  deletionFields: { mergedIntoId: 'uuid' },
});

function defineScoreTable(name, sqlName, fields) {
  return defineTable({
    name,
    sqlName,
    tombstoneSchema: 'ScoreTombstone',
    keyField: 'pigId',
    parent: { table: PIG_RECORD, field: 'pigId' },
    fields: { pigId: 'uuid', ...fields },
  });
}

export const SCORE_TABLES = [
  defineScoreTable('LungScore', 'lung_scores', {
    method: 'text',
    lobes: 'jsonb',
    pleurisy: 'smallint',
    scar: 'boolean',
    total: 'double precision',
    percentAffected: 'double precision',
  }),
  defineScoreTable('IntestineScore', 'intestine_scores', {
    ileitisGrade: 'smallint',
    segment: 'text',
  }),
  defineScoreTable('HeartScore', 'heart_scores', {
    pericarditis: 'boolean',
    myocarditis: 'boolean',
    other: 'boolean',
    otherNote: 'text',
    severity: 'smallint',
  }),
  defineScoreTable('LiverScore', 'liver_scores', {
    milkSpotBand: 'text',
    discoloration: 'boolean',
    abscess: 'boolean',
  }),
];

export const PHOTO = defineTable({
  name: 'Photo',
  sqlName: 'photos',
  tombstoneSchema: 'PhotoTombstone',
  keyField: 'id',
  parent: { table: PIG_RECORD, field: 'pigId' },
  fields: { id: 'uuid', pigId: 'uuid', organ: 'text', takenAt: 'timestamptz', remoteKey: 'text' },
});

export const PIG_CHILD_TABLES = [...SCORE_TABLES, PHOTO];

/** The tables that a pull pages through, parents first. A column is its field's name in snake case. */
export const SYNCED_TABLES = [SESSION, SESSION_CONCLUSION, PIG_RECORD, ...PIG_CHILD_TABLES];

/** Farms are pushed like other rows, but pulled as a complete list. */
export const FARM = { name: 'Farm', tombstoneSchema: 'Farm', keyField: 'id' };

export function pickFields(row, fields) {
  const pickedFields = {};
  for (const field of fields) pickedFields[field] = row[field];
  return pickedFields;
}

/** Returns the fields that `row` has on the wire: a tombstone has no content. */
export function pickWireFields(table, row) {
  if (!row.deleted) return table === PIG_RECORD ? pickFields(row, table.liveFields) : row;
  const tombstone = pickFields(row, table.tombstoneFields);
  if (tombstone.mergedIntoId === null) delete tombstone.mergedIntoId;
  return tombstone;
}
