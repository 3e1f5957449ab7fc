const DAYS_PER_YEAR = 365;
const BATCH_NUMBER_STEP = 8;

/** Adds a yearly cycle, which peaks today, and the variation between batches to the farm's drift. */
function generatePrevalences(farm, daysAgo, random) {
  const season = 1 + 0.12 * Math.cos((2 * Math.PI * daysAgo) / DAYS_PER_YEAR);
  const entries = Object.entries(farm.prevalences).map(([finding, [yearAgo, today]]) => {
    const drift = today + ((yearAgo - today) * daysAgo) / DAYS_PER_YEAR;
    return [finding, drift * season * (0.85 + 0.3 * random.nextFraction())];
  });
  return Object.fromEntries(entries);
}

function planBatches({ batches, lastConclusion }, random) {
  const intervalDays = Math.floor((DAYS_PER_YEAR - batches.lastDaysAgo) / batches.count);
  return Array.from({ length: batches.count }, (_, index) => ({
    batchId: `${batches.prefix}${batches.lastNumber - index * BATCH_NUMBER_STEP}`,
    daysAgo: batches.lastDaysAgo + index * intervalDays,
    pigCount: random.nextInteger(...batches.pigCounts),
    ...(index === 0 && { conclusion: lastConclusion, hasPhotos: true }),
  }));
}

/** Returns a complete description of each session of `farm`, one of DEMO_FARMS. */
export function planSessions(farm, random) {
  return [...planBatches(farm, random), ...farm.otherSessions].map((plan) => ({
    context: 'slaughter',
    status: 'completed',
    organs: farm.organs,
    lungMethod: farm.lungMethod,
    ...plan,
    prevalences: { ...generatePrevalences(farm, plan.daysAgo, random), ...plan.prevalences },
  }));
}
