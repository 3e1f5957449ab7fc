import { exportText, parseCsv } from '../../../test/support/exports';
import { createFarm, createPig, createSession } from '../../../test/support/factories';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';

const LUNG = { lobes: [2, 1, 0, 3, 0, 0, 1], pleurisy: 2, scar: true };

async function exportPig({ farmName = 'Oak Hill', pig = { scores: { lung: LUNG } }, ...options }) {
  const workspace = await openTestWorkspace();
  const farmId = await createFarm(workspace, { name: farmName });
  await createPig(workspace, { sessionId: await createSession(workspace, { farmId }), ...pig });
  return exportText(workspace, options);
}

const getValuesByField = (rows) => Object.fromEntries(rows.map((row) => [row.field, row.value]));

describe('long CSV', () => {
  const format = 'longCsv';

  test('starts with a byte order mark and the documented columns', async () => {
    const [header] = (await exportPig({ format })).split('\r\n');

    expect(header).toBe(
      '\uFEFFsessionId,batchId,pigNo,organ,field,value,farm,date,context,assessor,pigId',
    );
  });

  test('has a row for each field of a scored organ and none for the others', async () => {
    expect(getValuesByField(parseCsv(await exportPig({ format })))).toEqual({
      method: 'LOBE7_0_4',
      cranialLeft: '2',
      cranialRight: '1',
      middleLeft: '0',
      middleRight: '3',
      caudalLeft: '0',
      caudalRight: '0',
      accessory: '1',
      pleurisy: '2',
      scar: '1',
      total: '7',
      percentAffected: '12.5',
    });
  });

  test('leaves lobes that are not assessable empty and keeps the pleurisy grade', async () => {
    const pig = { scores: { lung: { lobes: null, pleurisy: 4 } } };

    const values = getValuesByField(parseCsv(await exportPig({ format, pig })));

    expect(values).toMatchObject({ cranialLeft: '', total: '', pleurisy: '4' });
  });

  test('keeps the comma and the decimal point in German', async () => {
    expect(await exportPig({ format, language: 'de' })).toContain(',lung,percentAffected,12.5,');
  });
});

describe('CSV with one row per pig', () => {
  const format = 'wideCsv';

  test.each([
    ['en', ',', '12.5'],
    ['es', ';', '12,5'],
    ['de', ';', '12,5'],
  ])('in %s separates cells with "%s" and writes %s', async (language, delimiter, expected) => {
    const [row] = parseCsv(await exportPig({ format, language }), delimiter);

    expect(row.lung_percentAffected).toBe(expected);
  });

  test('leaves the cells of an unscored organ empty', async () => {
    const [row] = parseCsv(await exportPig({ format }));

    expect(row).toMatchObject({ intestine_ileitisGrade: '', heart_pericarditis: '' });
  });
});

describe('JSON', () => {
  test('has null for an unscored organ', async () => {
    const { formatVersion, sessions } = JSON.parse(await exportPig({ format: 'json' }));

    expect(formatVersion).toBe(1);
    expect(sessions[0].pigs[0]).toMatchObject({ lung: { total: 7 }, intestine: null, liver: null });
  });
});

describe.each([
  ['=1+1', "'=1+1"],
  ['<script>', '<script>'],
  ['Søren "Ø", a/b', 'Søren "Ø", a/b'],
  ['+1;2', "'+1;2"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['First line\nsecond\r\nthird', 'First line\nsecond\r\nthird'],
  ['-1\n=2', "'-1\n=2"],
  [' =1+1', "' =1+1"],
])('the text %j', (text, expectedCell) => {
  const options = { farmName: text, pig: { notes: text, scores: {} } };

  test('stays text in the long CSV', async () => {
    expect(parseCsv(await exportPig({ ...options, format: 'longCsv' }))).toMatchObject([
      { farm: expectedCell, organ: 'pig', field: 'notes', value: expectedCell },
    ]);
  });

  test('stays text in the CSV with one row per pig', async () => {
    const csv = await exportPig({ ...options, format: 'wideCsv', language: 'de' });

    expect(parseCsv(csv, ';')).toMatchObject([{ farm: expectedCell, pig_notes: expectedCell }]);
  });

  test('is unchanged in the JSON', async () => {
    const { sessions } = JSON.parse(await exportPig({ ...options, format: 'json' }));

    expect(sessions).toMatchObject([{ farm: text, pigs: [{ notes: text }] }]);
  });
});
