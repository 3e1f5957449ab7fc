import { addPhoto, createFarm } from '../support/factories';
import { openTestWorkspace } from '../support/openTestWorkspace';
import { addRandomPigs, createRandomBatch } from '../support/randomBatches';
import { printReport } from './printReport';

async function printBatch({ language, farmName = 'Oak Hill', prepare, ...batch }) {
  const workspace = await openTestWorkspace({ language });
  const farmId = await createFarm(workspace, { name: farmName });
  const created = await createRandomBatch(workspace, { farmId, pigCount: 12, ...batch });
  await prepare?.(workspace, created);
  return printReport(workspace, created.sessionId);
}

test('a session without pigs prints on one page that says so', async () => {
  const { pages } = await printBatch({ pigCount: 0 });

  expect(pages.map(({ text }) => text)).toEqual([
    expect.stringMatching('No organ has been scored'),
  ]);
});

test('a draft says so on page one', async () => {
  const { pages } = await printBatch({ status: 'draft' });

  expect(pages[0].text).toContain('Draft. Scoring is not completed');
});

test('three pigs get the small-sample note', async () => {
  const { pages } = await printBatch({ pigCount: 3 });

  expect(pages[0].text).toContain('Small sample');
});

test.each([
  ['Pigs by total score', 'Accessory lobe'],
  ['Pigs by number of findings', 'Liver abscess'],
])('the chart "%s" shares a page with the row "%s"', async (chartTitle, lastRowName) => {
  const { pages } = await printBatch({ pigCount: 300, conclusion: 'Advice.\n'.repeat(30) });

  expect(pages.find(({ text }) => text.includes(chartTitle)).text).toContain(lastRowName);
});

test('a conclusion of 4,000 characters is printed in full', async () => {
  const { text } = await printBatch({ conclusion: 'Ventilate '.repeat(400) });

  expect(text.match(/Ventilate/g)).toHaveLength(400);
});

test('two lung methods each get a lobe map on page one', async () => {
  const { pages } = await printBatch({
    prepare: (workspace, { sessionId }) =>
      addRandomPigs(workspace, sessionId, { pigCount: 5, lungMethod: 'LOBE_PERCENT' }),
  });

  expect(pages[0].text.match(/Pigs affected, by lobe/g)).toHaveLength(2);
});

test('each of 12 photos shares a page with its caption', async () => {
  const { pages } = await printBatch({
    prepare: (workspace, { pigs }) => Promise.all(pigs.map((pig) => addPhoto(workspace, pig))),
  });
  const captionCounts = pages.map(({ text }) => text.match(/Pig \d+ · Lungs/g)?.length ?? 0);

  expect(pages.map(({ imageCount }) => imageCount)).toEqual(captionCounts);
  expect(captionCounts.reduce((sum, count) => sum + count)).toBe(12);
});

test('German has German words, dates and numbers', async () => {
  const { pages } = await printBatch({ language: 'de' });

  expect(pages[0].text).toMatch(/2\. März 2026 .* Kennzahlen .* APP-Index \d,\d\d/);
});

test.each(['=1+1', '<script>', 'Søren "Ø", a/b', '"; } </style><!--', '{{count}} $t(common.back)'])(
  'the farm name and conclusion %s stay text',
  async (name) => {
    const { pages } = await printBatch({ farmName: name, conclusion: `${name}\nSecond line` });

    expect(pages[0].text).toContain(`${name} BATCH ID`);
    expect(pages[0].text).toContain(`conclusion ${name} Second line`);
  },
);
