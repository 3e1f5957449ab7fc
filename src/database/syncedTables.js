import { LOBE_CODES } from '../domain/lungMethods';

// A field type maps a wire field to its columns: `encode` returns the column values. Without
// `columns`, the field has one column of its own name.
const SCALAR = {
  encode: (value) => [value ?? null],
  decode: (row, name) => row[name],
};

const BOOLEAN = {
  encode: (value) => [value ? 1 : 0],
  decode: (row, name) => row[name] === 1,
};

const LIST = {
  encode: (values) => [values.join(',')],
  decode: (row, name) => row[name].split(','),
};

const LOBES = {
  columns: LOBE_CODES,
  encode: (value) => LOBE_CODES.map((lobeCode) => value?.[lobeCode] ?? null),
  decode: (row) =>
    row[LOBE_CODES[0]] === null
      ? null
      : Object.fromEntries(LOBE_CODES.map((lobeCode) => [lobeCode, row[lobeCode]])),
};

function defineTable(name, key, fieldTypes) {
  const fields = Object.entries(fieldTypes).map(([fieldName, fieldType]) => ({
    name: fieldName,
    columns: [fieldName],
    ...fieldType,
  }));
  return { name, key, fields, columns: fields.flatMap((field) => field.columns) };
}

/** Every synced table also has `updatedAt` and `deleted`, and the local `isPending` and `rejectionCode`. */
export const TABLES = {
  Farm: defineTable('Farm', 'id', {
    ownerId: SCALAR,
    name: SCALAR,
    location: SCALAR,
    notes: SCALAR,
  }),
  Session: defineTable('Session', 'id', {
    farmId: SCALAR,
    authorId: SCALAR,
    batchId: SCALAR,
    context: SCALAR,
    date: SCALAR,
    organs: LIST,
    lungMethod: SCALAR,
    status: SCALAR,
  }),
  SessionConclusion: defineTable('SessionConclusion', 'sessionId', { text: SCALAR }),
  PigRecord: defineTable('PigRecord', 'id', {
    sessionId: SCALAR,
    pigNo: SCALAR,
    notes: SCALAR,
    mergedIntoId: SCALAR,
  }),
  LungScore: defineTable('LungScore', 'pigId', {
    method: SCALAR,
    lobes: LOBES,
    pleurisy: SCALAR,
    scar: BOOLEAN,
    total: SCALAR,
    percentAffected: SCALAR,
  }),
  IntestineScore: defineTable('IntestineScore', 'pigId', { ileitisGrade: SCALAR, segment: SCALAR }),
  HeartScore: defineTable('HeartScore', 'pigId', {
    pericarditis: BOOLEAN,
    myocarditis: BOOLEAN,
    other: BOOLEAN,
    otherNote: SCALAR,
    severity: SCALAR,
  }),
  LiverScore: defineTable('LiverScore', 'pigId', {
    milkSpotBand: SCALAR,
    discoloration: BOOLEAN,
    abscess: BOOLEAN,
  }),
  Photo: defineTable('Photo', 'id', {
    pigId: SCALAR,
    organ: SCALAR,
    remoteKey: SCALAR,
    takenAt: SCALAR,
  }),
};

export const SCORE_TABLES = {
  lung: TABLES.LungScore,
  intestine: TABLES.IntestineScore,
  heart: TABLES.HeartScore,
  liver: TABLES.LiverScore,
};

/** The tables with a `pigId` column. */
export const PIG_CHILD_TABLES = [...Object.values(SCORE_TABLES), TABLES.Photo];

/** The tables that a pull by cursor returns. Farms arrive in the farm list. */
export const PULLED_TABLES = Object.values(TABLES).filter((table) => table !== TABLES.Farm);

/** Returns the values of `table.columns`. */
export function encodeFields(table, fieldValues) {
  const values = [];
  for (const field of table.fields) {
    values.push(...field.encode(fieldValues[field.name]));
  }
  return values;
}

export function decodeFields(table, row) {
  const fieldValues = {};
  for (const field of table.fields) {
    fieldValues[field.name] = field.decode(row, field.name);
  }
  return fieldValues;
}

export function toWireRow(table, row) {
  // Only the tombstone of a merged pig has mergedIntoId.
  const { mergedIntoId, ...fieldValues } = decodeFields(table, row);
  return {
    [table.key]: row[table.key],
    ...fieldValues,
    ...(mergedIntoId && { mergedIntoId }),
    updatedAt: new Date(row.updatedAt).toISOString(),
    deleted: row.deleted === 1,
  };
}
