import fc from 'fast-check';
import { exportText, parseCsv } from '../../../test/support/exports';
import { createPigs, createSession } from '../../../test/support/factories';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { LUNG_METHOD_CODES, LUNG_METHODS } from '../../domain/lungMethods';
import { AFFECTED_SEGMENTS, MILK_SPOT_BANDS, ORGANS } from '../../domain/organs';

const unit = fc.constantFrom(...'a Ø🐖=+-@\'",;.0\\\t\r\n');
const textArbitrary = fc.string({ unit, minLength: 1, maxLength: 6 });

const lungArbitrary = fc.constantFrom(...LUNG_METHOD_CODES).chain((method) => {
  const lobeValue = fc.nat(LUNG_METHODS[method].maximumLobeValue);
  return fc.record({
    method: fc.constant(method),
    lobes: fc.option(fc.array(lobeValue, { minLength: 7, maxLength: 7 })),
    pleurisy: fc.nat(4),
    scar: fc.boolean(),
  });
});

const optionalRecord = (fields) => fc.option(fc.record(fields));

const pigArbitrary = fc.record({
  notes: textArbitrary,
  scores: fc.record({
    lung: fc.option(lungArbitrary),
    intestine: optionalRecord({
      ileitisGrade: fc.nat(3),
      segment: fc.constantFrom(...AFFECTED_SEGMENTS),
    }),
    heart: optionalRecord({ other: fc.boolean(), otherNote: textArbitrary, severity: fc.nat(2) }),
    liver: optionalRecord({
      milkSpotBand: fc.constantFrom(...MILK_SPOT_BANDS),
      abscess: fc.boolean(),
    }),
  }),
});

/** Calls `check(workspace, savedPigs)` for random sessions, some of them empty. */
function checkRandomSessions(check) {
  const sessionsArbitrary = fc.array(fc.array(pigArbitrary, { maxLength: 5 }), { maxLength: 3 });
  const property = fc.asyncProperty(sessionsArbitrary, async (pigsBySession) => {
    const workspace = await openTestWorkspace();
    const savedPigs = [];
    for (const [index, pigs] of pigsBySession.entries()) {
      const sessionId = await createSession(workspace, { date: `2026-03-0${9 - index}` });
      savedPigs.push(...(await createPigs(workspace, sessionId, pigs)));
    }
    await check(workspace, savedPigs);
  });
  return fc.assert(property, { seed: 20270111, numRuns: 30 });
}

/** Returns the pig's values by `organ_field`, with booleans as numbers and without nulls. */
function flattenPig({ notes, scores }) {
  const entries = ORGANS.flatMap((organ) => {
    const { lobes, ...fields } = scores[organ] ?? {};
    return Object.entries({ ...fields, ...lobes })
      .filter(([, value]) => value !== null)
      .map(([field, value]) => [`${organ}_${field}`, typeof value === 'boolean' ? +value : value]);
  });
  return Object.fromEntries([...entries, ['pig_notes', notes]]);
}

/** Reads `[name, cell]` pairs as the codebook describes. */
function decodeCells(entries) {
  const decodeCell = (name, cell) =>
    /(method|segment|Band|Note|notes)$/.test(name)
      ? cell.replace(/^'(?=['\s]*[=+\-@\t\r])/, '')
      : Number(cell.replace(',', '.'));
  return Object.fromEntries(
    entries.filter(([, cell]) => cell !== '').map(([name, cell]) => [name, decodeCell(name, cell)]),
  );
}

test('the JSON restores every pig', () =>
  checkRandomSessions(async (workspace, savedPigs) => {
    const { sessions } = JSON.parse(await exportText(workspace, { format: 'json' }));

    expect(sessions.flatMap(({ pigs }) => pigs)).toEqual(
      savedPigs.map(({ id, pigNo, notes, scores }) => ({ id, pigNo, notes, ...scores })),
    );
  }));

test('the long CSV restores every pig', () =>
  checkRandomSessions(async (workspace, savedPigs) => {
    const rows = parseCsv(await exportText(workspace, { format: 'longCsv' }));
    const listCells = (pigId) =>
      rows
        .filter((row) => row.pigId === pigId)
        .map((row) => [`${row.organ}_${row.field}`, row.value]);
    const pigIds = [...new Set(rows.map((row) => row.pigId))];

    expect(pigIds.map(listCells).map(decodeCells)).toEqual(savedPigs.map(flattenPig));
  }));

test.each([
  ['en', ','],
  ['de', ';'],
])('the CSV with one row per pig restores every pig in %s', (language, delimiter) =>
  checkRandomSessions(async (workspace, savedPigs) => {
    const rows = parseCsv(await exportText(workspace, { format: 'wideCsv', language }), delimiter);
    const listCells = (row) => Object.entries(row).filter(([name]) => name.includes('_'));

    expect(rows.map(listCells).map(decodeCells)).toEqual(savedPigs.map(flattenPig));
  }),
);
