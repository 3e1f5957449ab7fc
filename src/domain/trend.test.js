import { buildTrend, resolveTrendFilters } from './trend';

function buildEntry({
  date = '2026-03-02',
  context = 'slaughter',
  lungMethods = ['LOBE7_0_4'],
  value = 0.5,
}) {
  return { session: { id: date, batchId: 'B-1', date, context }, lungMethods, result: { value } };
}

const buildGradedTrend = (fieldsByEntry) =>
  buildTrend({
    entries: fieldsByEntry.map(buildEntry),
    context: 'slaughter',
    lungMethod: 'LOBE7_0_4',
  });

test('points run from the oldest to the newest', () => {
  const { points } = buildGradedTrend([{ date: '2026-03-02' }, { date: '2025-12-31' }]);
  expect(points.map(({ session }) => session.date)).toEqual(['2025-12-31', '2026-03-02']);
});

test.each([
  ['differentContext', { context: 'postmortem' }],
  ['differentMethod', { lungMethods: ['LOBE_PERCENT'] }],
  ['mixedMethods', { lungMethods: ['LOBE7_0_4', 'LOBE7_0_5'] }],
  ['noValue', { value: null }],
])('sessions are left out and counted as %s', (reason, fields) => {
  expect(buildGradedTrend([fields, fields])).toEqual({
    points: [],
    exclusions: [{ reason, count: 2 }],
  });
});

test('a session without lungs is plotted beside any method', () => {
  expect(buildGradedTrend([{ lungMethods: [] }]).points).toHaveLength(1);
});

test('a value of zero is plotted', () => {
  expect(buildGradedTrend([{ value: 0 }]).points).toHaveLength(1);
});

test('the default filters are the commonest context and its newest method', () => {
  const entries = [{ context: 'farm' }, { lungMethods: ['LOBE_PERCENT'] }, {}].map(buildEntry);
  expect(resolveTrendFilters(entries, {})).toMatchObject({
    context: 'slaughter',
    lungMethod: 'LOBE_PERCENT',
  });
});

test('a preferred context that the sessions lack gives way to one that they have', () => {
  expect(resolveTrendFilters([buildEntry({})], { context: 'farm' }).context).toBe('slaughter');
});
