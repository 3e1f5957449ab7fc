import { LOBE_CODES } from '../domain/lungMethods';

// A field type maps a wire field to its columns: `encode` returns the column values.
const scalar = (name) => ({
  columns: [name],
  encode: (value) => [value ?? null],
  decode: (row) => row[name],
});

const boolean = (name) => ({
  columns: [name],
  encode: (value) => [value ? 1 : 0],
  decode: (row) => row[name] === 1,
});

const list = (name) => ({
  columns: [name],
  encode: (values) => [values.join(',')],
  decode: (row) => row[name].split(','),
});

const lobes = () => ({
  columns: LOBE_CODES,
  encode: (value) => LOBE_CODES.map((lobeCode) => value?.[lobeCode] ?? null),
  decode: (row) =>
    row[LOBE_CODES[0]] === null
      ? null
      : Object.fromEntries(LOBE_CODES.map((lobeCode) => [lobeCode, row[lobeCode]])),
});

function defineTable(name, key, fieldTypes) {
  const fields = Object.entries(fieldTypes).map(([fieldName, createField]) => ({
    name: fieldName,
    ...createField(fieldName),
  }));
  return { name, key, fields, columns: fields.flatMap((field) => field.columns) };
}

/** Every synced table also has `updatedAt` and `deleted`, and the local `isPending` and `rejectionCode`. */
export const TABLES = {
  Farm: defineTable('Farm', 'id', {
    ownerId: scalar,
    name: scalar,
    location: scalar,
    notes: scalar,
  }),
  Session: defineTable('Session', 'id', {
    farmId: scalar,
    authorId: scalar,
    batchId: scalar,
    context: scalar,
    date: scalar,
    organs: list,
    lungMethod: scalar,
    status: scalar,
  }),
  SessionConclusion: defineTable('SessionConclusion', 'sessionId', { text: scalar }),
  PigRecord: defineTable('PigRecord', 'id', {
    sessionId: scalar,
    pigNo: scalar,
    notes: scalar,
    mergedIntoId: scalar,
  }),
  LungScore: defineTable('LungScore', 'pigId', {
    method: scalar,
    lobes,
    pleurisy: scalar,
    scar: boolean,
    total: scalar,
    percentAffected: scalar,
  }),
  IntestineScore: defineTable('IntestineScore', 'pigId', { ileitisGrade: scalar, segment: scalar }),
  HeartScore: defineTable('HeartScore', 'pigId', {
    pericarditis: boolean,
    myocarditis: boolean,
    other: boolean,
    otherNote: scalar,
    severity: scalar,
  }),
  LiverScore: defineTable('LiverScore', 'pigId', {
    milkSpotBand: scalar,
    discoloration: boolean,
    abscess: boolean,
  }),
  Photo: defineTable('Photo', 'id', {
    pigId: scalar,
    organ: scalar,
    remoteKey: scalar,
    takenAt: scalar,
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
    fieldValues[field.name] = field.decode(row);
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
