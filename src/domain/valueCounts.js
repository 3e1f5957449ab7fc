/**
 * Converts score counts, `[{ score, count }]`, to the value counts of one metric or distribution.
 * A score whose value is null, such as a lung whose lobes are not assessable, is left out.
 */
export function countValues(scoreCounts, getValue) {
  const countsByValue = new Map();
  for (const { score, count } of scoreCounts) {
    const value = getValue(score);
    if (value !== null) {
      countsByValue.set(value, (countsByValue.get(value) ?? 0) + count);
    }
  }
  return Array.from(countsByValue, ([value, count]) => ({ value, count })).sort(
    (first, second) => first.value - second.value,
  );
}
