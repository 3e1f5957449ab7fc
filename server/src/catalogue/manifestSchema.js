import Ajv from 'ajv';
import { CONDITIONS } from './conditions.js';

export const LANGUAGES = ['en', 'es', 'de'];
export const MAXIMUM_IMAGE_COUNT = 500;

const ajv = new Ajv({ allErrors: true, coerceTypes: true, useDefaults: true });

const createText = (maxLength) => ({ type: 'string', minLength: 1, maxLength });

const createLocalizedText = (maxLength) => ({
  type: 'object',
  additionalProperties: false,
  minProperties: 1,
  properties: Object.fromEntries(LANGUAGES.map((language) => [language, createText(maxLength)])),
});

const ORIGIN_PROPERTIES = { credit: createText(200), isIllustration: { type: 'boolean' } };

const MANIFEST_SCHEMA = {
  type: 'object',
  additionalProperties: false,
  properties: {
    ...ORIGIN_PROPERTIES,
    images: {
      type: 'array',
      maxItems: MAXIMUM_IMAGE_COUNT,
      items: { type: 'object' },
      default: [],
    },
    remove: { type: 'array', maxItems: MAXIMUM_IMAGE_COUNT, items: createText(200), default: [] },
  },
};

const ENTRY_SCHEMA = {
  type: 'object',
  additionalProperties: false,
  required: ['file', 'condition', 'label', 'caption', 'credit'],
  properties: {
    ...ORIGIN_PROPERTIES,
    id: createText(200),
    file: createText(200),
    condition: { enum: Object.keys(CONDITIONS) },
    trueValues: { type: 'object', default: {} },
    isThumbnail: { type: 'boolean', default: false },
    label: createLocalizedText(60),
    caption: createLocalizedText(500),
  },
};

function describeError({ instancePath, keyword, params, message }, parentFields) {
  const field = [...parentFields, ...instancePath.split('/').slice(1)].join('.');
  const descriptions = {
    additionalProperties: `has the unknown field "${params.additionalProperty}"`,
    enum: `must be one of ${params.allowedValues?.join(', ')}`,
    const: `must be ${params.allowedValue}`,
  };
  return `${field} ${descriptions[keyword] ?? message}`.trim();
}

/** Returns the problems of `value`. Converts its numbers and flags, and fills in defaults. */
function validateValue(schema, value, parentFields = []) {
  // Ajv does not check the limits of "Infinity" in the pass that converts it to a number.
  if (ajv.validate(schema, value) && ajv.validate(schema, value)) return [];
  return ajv.errors.map((error) => describeError(error, parentFields));
}

export const validateManifest = (manifest) => validateValue(MANIFEST_SCHEMA, manifest);

export function validateEntry(entry) {
  const problems = validateValue(ENTRY_SCHEMA, entry);
  if (problems.length > 0) return problems;
  return validateValue(CONDITIONS[entry.condition].schema, entry.trueValues, ['trueValues']);
}
