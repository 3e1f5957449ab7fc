import { findLungMethod, getMethodConflict, sortByDate } from './comparison';
import { LUNG_METHOD_CODES } from './lungMethods';
import { CONTEXTS } from './sessions';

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

/**
 * Returns the contexts and lung methods that `entries` (newest first) offer, and the pair to plot:
 * the `preferred` ones where they occur, or else the commonest context and its newest method.
 */
export function resolveTrendFilters(entries, preferred) {
  const filterByContext = (context) => entries.filter(({ session }) => session.context === context);
  const contexts = CONTEXTS.filter((context) => filterByContext(context).length > 0);
  const [commonestContext] = [...contexts].sort(
    (first, second) => filterByContext(second).length - filterByContext(first).length,
  );
  const context = contexts.includes(preferred.context) ? preferred.context : commonestContext;

  const contextEntries = filterByContext(context);
  const lungMethods = LUNG_METHOD_CODES.filter((method) =>
    contextEntries.some((entry) => findLungMethod([entry]) === method),
  );
  const lungMethod = lungMethods.includes(preferred.lungMethod)
    ? preferred.lungMethod
    : findLungMethod(contextEntries);
  return { contexts, context, lungMethods, lungMethod };
}
