import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseManifest } from '../src/catalogue/parseManifest.js';
import { buildEntry, formatManifest } from './support/catalogue.js';

function parseEntry(overrides) {
  return parseManifest(formatManifest({ images: [buildEntry(overrides)] })).images[0];
}

test('the organ and score follow from the condition and true values', () => {
  const { organ, score } = parseEntry({
    condition: 'pneumonia',
    trueValues: { lobes: { middleLeft: 50, caudalRight: 10 } },
  });
  assert.deepEqual({ organ, score }, { organ: 'lung', score: '7.5%' });
});

test('true values that are left out are normal', () => {
  const { trueValues } = parseEntry({ condition: 'abscess', trueValues: undefined });
  assert.deepEqual(trueValues, { milkSpotCount: 0, discoloration: false, abscess: true });
});

test('the id is the file name in lower case, without its extension', () => {
  assert.equal(parseEntry({ file: 'photos/Liver Spots_4.JPG' }).id, 'liver-spots-4');
});

test('a language that is left out takes the text of another', () => {
  const { label } = parseEntry({ label: { de: 'Vier Flecken', es: '' } });
  assert.deepEqual(label, { en: 'Vier Flecken', es: 'Vier Flecken', de: 'Vier Flecken' });
});

test('a label that YAML reads as a number stays text', () => {
  assert.equal(parseEntry({ label: 10 }).label.en, '10');
});

test('letter case, spacing and quoted numbers give the same image as clean input', () => {
  assert.deepEqual(
    parseEntry({ condition: ' Lobe ', trueValues: { lobeCode: 'Middle right', percent: '30 ' } }),
    parseEntry({ condition: 'lobe', trueValues: { lobeCode: 'middleRight', percent: 30 } }),
  );
});

test('JSON gives the same result as YAML', () => {
  const manifest = { credit: 'Demo Practice', images: [buildEntry()] };
  assert.deepEqual(
    parseManifest(JSON.stringify(manifest)),
    parseManifest(formatManifest(manifest)),
  );
});

test('empty list items are ignored', () => {
  assert.deepEqual(parseManifest('remove:\n  -\n  - Old.webp\n').removedIds, ['old']);
});

for (const [title, overrides, expectedProblem] of [
  ['an unknown condition', { condition: 'rash' }, /condition must be one of pneumonia, lobe/],
  ['a misspelt field', { captoin: 'Text' }, /has the unknown field "captoin"/],
  ['a blank caption', { caption: '  ' }, /required property 'caption'/],
  ['a long label', { label: 'x'.repeat(61) }, /label.en must NOT have more than 60 characters/],
  ['an unknown language', { label: { fr: 'Taches' } }, /label has the unknown field "fr"/],
  ['a missing true value', { trueValues: {} }, /required property 'milkSpotCount'/],
  ['a fractional count', { trueValues: { milkSpotCount: 1.5 } }, /milkSpotCount must be integer/],
  ['an infinite count', { trueValues: { milkSpotCount: Infinity } }, /must be integer/],
  ['a flag as a count', { trueValues: { milkSpotCount: true } }, /milkSpotCount must be integer/],
  [
    'a grade outside its scale',
    { condition: 'ileitis', trueValues: { ileitisGrade: 4 } },
    /trueValues.ileitisGrade must be <= 3/,
  ],
  [
    'a true value that contradicts the condition',
    { condition: 'abscess', trueValues: { abscess: false } },
    /trueValues.abscess must be true/,
  ],
]) {
  test(`${title} is refused with the name of the entry`, () => {
    assert.throws(
      () => parseEntry(overrides),
      ({ message }) => message.startsWith('image 1 (spots.jpg): ') && expectedProblem.test(message),
    );
  });
}

for (const [title, text, expectedProblem] of [
  ['an empty manifest', '', /has no entry under images or remove/],
  ['a syntax error', 'images:\n  - file: a.jpg\n   label: b\n', /line 3/],
  [
    'an image without a credit',
    formatManifest({ credit: undefined, images: [buildEntry()] }),
    /required property 'credit'/,
  ],
  [
    'an id that is used twice',
    formatManifest({ images: [buildEntry(), buildEntry({ file: 'SPOTS.png' })] }),
    /image 2 \(SPOTS.png\): id "spots" is already used by image 1/,
  ],
  [
    'an image that is both added and removed',
    formatManifest({ images: [buildEntry()], remove: ['spots'] }),
    /id "spots" is also listed under remove/,
  ],
]) {
  test(`${title} is refused`, () => {
    assert.throws(() => parseManifest(text), expectedProblem);
  });
}
