import { getMethodConflict, sortByDate } from './comparison';

function getExclusionReason({ session, lungMethods, result }, { context, lungMethod }) {
  if (session.context !== context) {
    return 'differentContext';
  }
  return getMethodConflict(lungMethods, lungMethod) ?? (result.value === null ? 'noValue' : null);
}

/**
 * Keeps the `entries` (`{ session, lungMethods, result }`) of one context and lung method.
 * Returns them as `points`, oldest first, and `exclusions`: `[{ reason, count }]` for the others.
 */
export function buildTrend({ entries, context, lungMethod }) {
  const points = [];
  const countsByReason = new Map();
  for (const entry of entries) {
    const reason = getExclusionReason(entry, { context, lungMethod });
    if (reason === null) {
      points.push(entry);
    } else {
      countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
    }
  }
  return {
    points: sortByDate(points),
    exclusions: Array.from(countsByReason, ([reason, count]) => ({ reason, count })),
  };
}
