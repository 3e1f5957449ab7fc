import fc from 'fast-check';
import { createPigs, createSession } from '../../test/support/factories';
import { openTestWorkspace } from '../../test/support/openTestWorkspace';
import { LOBE_CODES } from '../domain/lungMethods';
import { METRICS } from '../domain/metrics';
import { findMetricResult } from '../domain/sessionSummary';

const MAXIMUM_LOBE_VALUES = { LOBE7_0_4: 4, LOBE7_0_5: 5, LOBE_PERCENT: 100 };
const LOBE_SHARES = [0.1, 0.1, 0.1, 0.1, 0.25, 0.25, 0.1];
const SEED = 20270111;

function createScoresArbitrary(lungMethod) {
  const lobes = fc.array(fc.nat(MAXIMUM_LOBE_VALUES[lungMethod]), { maxLength: 7 });
  const createOrgan = (fields) => fc.option(fc.record(fields));
  return fc.record({
    lung: createOrgan({ lobes: fc.option(lobes), pleurisy: fc.nat(4), scar: fc.boolean() }),
    intestine: createOrgan({
      ileitisGrade: fc.nat(3),
      segment: fc.constantFrom('ileum', 'jejunum', 'colon'),
    }),
    heart: createOrgan({
      pericarditis: fc.boolean(),
      myocarditis: fc.boolean(),
      other: fc.boolean(),
      otherNote: fc.constantFrom(null, 'Endocarditis'),
      severity: fc.nat(2),
    }),
    liver: createOrgan({
      milkSpotBand: fc.constantFrom('none', 'low', 'high'),
      discoloration: fc.boolean(),
      abscess: fc.boolean(),
    }),
  });
}

const batchArbitrary = fc.constantFrom(...Object.keys(MAXIMUM_LOBE_VALUES)).chain((lungMethod) =>
  fc.record({
    lungMethod: fc.constant(lungMethod),
    scoresByPig: fc.array(createScoresArbitrary(lungMethod), { maxLength: 45, size: 'max' }),
  }),
);

// The reference calculation works on lists of pigs and shares no formula with src/domain.

const sum = (values) => values.reduce((total, value) => total + value, 0);
const getMean = (values) => (values.length === 0 ? null : sum(values) / values.length);

function getMedian(values) {
  const sorted = values.toSorted((first, second) => first - second);
  return getMean(sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1));
}

function listValues(pigs, lungMethod) {
  const listScores = (organ) => pigs.map(({ scores }) => scores[organ]).filter(Boolean);
  const [lungs, intestines, hearts, livers] = ['lung', 'intestine', 'heart', 'liver'].map(
    listScores,
  );
  const lobeLists = lungs
    .filter(({ lobes }) => lobes)
    .map(({ lobes }) => LOBE_CODES.map((code) => lobes[code]));
  const isPercent = lungMethod === 'LOBE_PERCENT';
  const toPercent = (value) =>
    isPercent || value === 0 ? value : ((2 * value - 1) * 50) / MAXIMUM_LOBE_VALUES[lungMethod];
  const percents = lobeLists.map((lobes) =>
    Number(sum(lobes.map((value, index) => toPercent(value) * LOBE_SHARES[index])).toFixed(6)),
  );
  return {
    ...{ lungs, intestines, hearts, livers, lobeLists, percents },
    totals: isPercent ? percents : lobeLists.map(sum),
    pleurisyGrades: lungs.map(({ pleurisy }) => pleurisy),
    ileitisGrades: intestines.map(({ ileitisGrade }) => ileitisGrade),
    severities: hearts.map(({ severity }) => severity),
    liverScores: livers.map(
      (liver) => (liver.milkSpotBand !== 'none') + liver.discoloration + liver.abscess,
    ),
  };
}

function calculateExpectedMetrics(values) {
  const { lungs, intestines, hearts, livers, totals, pleurisyGrades, ileitisGrades } = values;
  const expectValue = (value, items) => ({
    value: value === null ? null : expect.closeTo(value, 5),
    scoredCount: items.length,
  });
  const expectMean = (items) => expectValue(getMean(items), items);
  const expectPrevalence = (items, isAffected = (value) => value > 0) => ({
    ...expectMean(items.map((item) => (isAffected(item) ? 1 : 0))),
    affectedCount: items.filter(isAffected).length,
  });
  const expectSegment = (name) => expectPrevalence(intestines, ({ segment }) => segment === name);
  const lobeEntries = LOBE_CODES.map((code, index) => [
    code,
    expectPrevalence(values.lobeLists.map((lobes) => lobes[index])),
  ]);
  return {
    pneumonia: expectPrevalence(totals),
    meanLungTotal: expectMean(totals),
    medianLungTotal: expectValue(getMedian(totals), totals),
    meanAffectedLungTotal: expectValue(getMean(totals.filter((total) => total > 0)), totals),
    meanPercentAffected: expectMean(values.percents),
    pleurisy: expectPrevalence(pleurisyGrades),
    dorsocaudalPleurisy: expectPrevalence(pleurisyGrades, (grade) => grade > 1),
    meanPleurisyGrade: expectMean(pleurisyGrades),
    appIndex: expectMean(pleurisyGrades.map((grade) => [0, 0, 2, 3, 4][grade])),
    scars: expectPrevalence(lungs, ({ scar }) => scar),
    ...Object.fromEntries(lobeEntries),
    ileitis: expectPrevalence(ileitisGrades),
    meanIleitisGrade: expectMean(ileitisGrades),
    ileum: expectSegment('ileum'),
    jejunum: expectSegment('jejunum'),
    colon: expectSegment('colon'),
    heartFinding: expectPrevalence(
      hearts,
      (heart) => heart.pericarditis || heart.myocarditis || heart.other,
    ),
    meanHeartSeverity: expectMean(values.severities),
    pericarditis: expectPrevalence(hearts, ({ pericarditis }) => pericarditis),
    myocarditis: expectPrevalence(hearts, ({ myocarditis }) => myocarditis),
    otherHeartFinding: expectPrevalence(hearts, ({ other }) => other),
    liverFinding: expectPrevalence(values.liverScores),
    meanLiverFindings: expectMean(values.liverScores),
    milkSpots: expectPrevalence(livers, ({ milkSpotBand }) => milkSpotBand !== 'none'),
    discoloration: expectPrevalence(livers, ({ discoloration }) => discoloration),
    abscess: expectPrevalence(livers, ({ abscess }) => abscess),
  };
}

function calculateExpectedDistributions(values, lungMethod) {
  const percentLimits = [0, 5, 10, 25, 100];
  const gradedLimits = { LOBE7_0_4: [0, 2, 5, 9, 28], LOBE7_0_5: [0, 3, 6, 11, 35] };
  const countBins = (items, limits) =>
    limits.map(
      (limit) => items.filter((item) => limits.find((each) => item <= each) === limit).length,
    );
  const bands = values.livers.map(
    ({ milkSpotBand }) => ({ none: 0, low: 1, high: 2 })[milkSpotBand],
  );
  return {
    lungTotal: countBins(values.totals, gradedLimits[lungMethod] ?? percentLimits),
    percentAffected: countBins(values.percents, percentLimits),
    pleurisyGrade: countBins(values.pleurisyGrades, [0, 1, 2, 3, 4]),
    ileitisGrade: countBins(values.ileitisGrades, [0, 1, 2, 3]),
    heartSeverity: countBins(values.severities, [0, 1, 2]),
    liverFindings: countBins(values.liverScores, [0, 1, 2, 3]),
    milkSpotBand: countBins(bands, [0, 1, 2]),
  };
}

/** Stores each generated batch in one database, and passes it to `check` with its results. */
async function checkBatches(check, numRuns = 30) {
  const workspace = await openTestWorkspace();
  const property = fc.asyncProperty(batchArbitrary, async ({ lungMethod, scoresByPig }) => {
    const sessionId = await createSession(workspace, { lungMethod });
    const pigs = await createPigs(
      workspace,
      sessionId,
      scoresByPig.map((scores) => ({ scores, notes: 'Seen' })),
    );
    const session = await workspace.sessionRepository.getSession(sessionId);
    const { statisticsRepository } = workspace;
    const results = await statisticsRepository.getSessionResults(session);
    await check({ statisticsRepository, session, results, values: listValues(pigs, lungMethod) });
  });
  await fc.assert(property, { seed: SEED, numRuns });
}

const collectFigures = ({ sections }, name) =>
  Object.assign({}, ...sections.map((section) => section[name]));

test('every metric equals a direct calculation over the pigs', () =>
  checkBatches(({ results, values }) => {
    const expected = calculateExpectedMetrics(values);
    expect(Object.keys(expected)).toEqual(Object.keys(METRICS));
    expect(collectFigures(results, 'metrics')).toMatchObject(expected);
  }));

test('every distribution equals a direct count of the pigs', () =>
  checkBatches(({ session, results, values }) => {
    const distributions = Object.entries(collectFigures(results, 'distributions'));
    const counts = distributions.map(([id, { bins }]) => [id, bins.map(({ count }) => count)]);
    expect(Object.fromEntries(counts)).toEqual(
      calculateExpectedDistributions(values, session.lungMethod),
    );
  }));

test('the limits of every prevalence solve the score equation', () =>
  checkBatches(({ results }) => {
    const prevalences = Object.values(collectFigures(results, 'metrics')).filter(
      ({ unit, scoredCount }) => unit === 'proportion' && scoredCount > 0,
    );
    for (const { value, scoredCount, interval } of prevalences) {
      const getMargin = (limit) => 1.959964 * Math.sqrt((limit * (1 - limit)) / scoredCount);
      expect(interval.lower + getMargin(interval.lower)).toBeCloseTo(value, 6);
      expect(interval.upper - getMargin(interval.upper)).toBeCloseTo(value, 6);
    }
  }));

test('a metric read alone for a trend equals that of the full summary', () =>
  checkBatches(async ({ statisticsRepository, session, results }) => {
    for (const metricId of Object.keys(METRICS)) {
      const [{ result }] = await statisticsRepository.listMetricEntries([session], metricId);
      const { previous, change, ...expected } = findMetricResult(results, metricId);
      expect(result).toEqual(expected);
    }
  }, 6));
