import path from 'node:path';
import { parse } from 'yaml';
import { assertNoProblems, CatalogueError } from './CatalogueError.js';
import { CONDITIONS, LOBE_CODES } from './conditions.js';
import { LANGUAGES, validateEntry, validateManifest } from './manifestSchema.js';

const IMAGE_EXTENSION = /\.(jpe?g|png|webp|tiff?)$/i;

/** An id is a file name without its image extension, in lower case and with hyphens. */
const normalizeId = (name) =>
  path
    .basename(name)
    .replace(IMAGE_EXTENSION, '')
    .toLowerCase()
    .replace(/[\s_]+/g, '-');

/** Returns the one of `codes` that `text` spells in any letter case and spacing, or else `text`. */
function normalizeCode(text, codes) {
  const removeSpelling = (value) => value.toLowerCase().replace(/[\s_-]/g, '');
  return codes.find((code) => removeSpelling(code) === removeSpelling(text)) ?? text;
}

/** A YAML reviver. A field or list item that is left empty counts as absent. */
function normalizeValue(key, value) {
  if (Array.isArray(value)) return value.filter((item) => item !== undefined);
  if (typeof value === 'object') return value ?? undefined;
  // Every scalar becomes text, and the schema alone decides which are numbers and flags.
  const text = String(value)
    .normalize('NFC')
    .replace(/[\s\0]+/g, ' ')
    .trim();
  if (text === '') return undefined;
  if (key === 'condition') return normalizeCode(text, Object.keys(CONDITIONS));
  if (key === 'lobeCode') return normalizeCode(text, LOBE_CODES);
  if (key === 'label' || key === 'caption') return { en: text };
  return text;
}

function parseYaml(text) {
  try {
    // Shared captions use many aliases; the limit only has to stop exponential expansion.
    return parse(text, normalizeValue, { maxAliasCount: 2000 });
  } catch (error) {
    throw new CatalogueError([`manifest: ${error.message}`]);
  }
}

/** A language that an entry leaves out shows the first one that it has. */
function fillLanguages(text) {
  const fallback = LANGUAGES.map((language) => text[language]).find(Boolean);
  return Object.fromEntries(LANGUAGES.map((language) => [language, text[language] ?? fallback]));
}

function createImage({ id, label, caption, ...fields }) {
  const { organ, formatScore } = CONDITIONS[fields.condition];
  return {
    ...fields,
    id: normalizeId(id ?? fields.file),
    organ,
    score: formatScore(fields.trueValues),
    label: fillLanguages(label),
    caption: fillLanguages(caption),
  };
}

export const formatEntryName = (entry, index) => `image ${index + 1} (${entry.file ?? 'no file'})`;

function findIdConflicts(images, removedIds) {
  const ids = images.map((image) => image.id);
  return images.flatMap((image, index) => {
    const prefix = `${formatEntryName(image, index)}: id "${image.id}"`;
    const firstIndex = ids.indexOf(image.id);
    if (firstIndex < index) return [`${prefix} is already used by image ${firstIndex + 1}`];
    return removedIds.includes(image.id) ? [`${prefix} is also listed under remove`] : [];
  });
}

/** Parses a YAML or JSON manifest into `{ images, removedIds }`, or throws a CatalogueError. */
export function parseManifest(text) {
  const manifest = parseYaml(text) ?? {};
  assertNoProblems(validateManifest(manifest).map((problem) => `manifest: ${problem}`));
  if (manifest.images.length + manifest.remove.length === 0) {
    throw new CatalogueError(['manifest: has no entry under images or remove']);
  }

  const { credit, isIllustration = false } = manifest;
  const entries = manifest.images.map((entry) => ({ credit, isIllustration, ...entry }));
  assertNoProblems(
    entries.flatMap((entry, index) =>
      validateEntry(entry).map((problem) => `${formatEntryName(entry, index)}: ${problem}`),
    ),
  );

  const images = entries.map(createImage);
  const removedIds = [...new Set(manifest.remove.map(normalizeId))];
  assertNoProblems(findIdConflicts(images, removedIds));
  return { images, removedIds };
}
