import fc from 'fast-check';
import { getFileStem } from './fileNames';

const session = { farmId: 'oak', farmName: 'Oak Hill', batchId: 'B-2417', date: '2026-03-02' };

test('names the farm, batch and date of one session', () => {
  expect(getFileStem([session])).toBe('PluckScore_Oak-Hill_B-2417_2026-03-02');
});

test('names the farm and date range of several sessions', () => {
  expect(getFileStem([session, { ...session, date: '2026-01-15' }])).toBe(
    'PluckScore_Oak-Hill_2026-01-15_2026-03-02',
  );
});

test('names no farm when the sessions come from several', () => {
  expect(getFileStem([session, { ...session, farmId: 'brook' }])).toBe('PluckScore_2026-03-02');
});

test.each([
  ['=1+1', 'PluckScore_1-1_B-2417_2026-03-02'],
  ['<script>', 'PluckScore_script_B-2417_2026-03-02'],
  ['Søren "Ø", a/b', 'PluckScore_Søren-Ø-a-b_B-2417_2026-03-02'],
  ['../..', 'PluckScore_B-2417_2026-03-02'],
])('keeps only the letters and digits of the farm %s', (farmName, expectedStem) => {
  expect(getFileStem([{ ...session, farmName }])).toBe(expectedStem);
});

test('has no character that a file system or URI reserves, for any names', () => {
  const text = fc.string({ unit: 'binary-ascii', maxLength: 80 });
  const isSafe = (farmName, batchId) =>
    /^PluckScore[\w-]+$/.test(getFileStem([{ ...session, farmName, batchId }]));

  fc.assert(fc.property(text, text, isSafe), { seed: 1 });
});

test('leaves room for a suffix in 255 bytes when the names are longest', () => {
  const stem = getFileStem([{ ...session, farmName: '𠮷'.repeat(80), batchId: '𠮷'.repeat(40) }]);

  expect(Buffer.byteLength(`${stem}_long.csv.partial`)).toBeLessThanOrEqual(255);
});
