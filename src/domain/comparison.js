import { listMetricIds } from './metrics';
import { ORGANS } from './organs';
import { findMetricResult } from './sessionSummary';

export const MINIMUM_COMPARED_SESSIONS = 2;
export const MAXIMUM_COMPARED_SESSIONS = 6;

/** Returns the method of the first entry that has exactly one, or null. */
export function findLungMethod(entries) {
  return entries.find(({ lungMethods }) => lungMethods.length === 1)?.lungMethods[0] ?? null;
}

/**
 * Returns why a session with `lungMethods` cannot stand beside sessions scored with `lungMethod`,
 * or null if it can. No lungs, on either side, match any method.
 */
export function getMethodConflict(lungMethods, lungMethod) {
  if (lungMethods.length > 1) {
    return 'mixedMethods';
  }
  const isDifferent = lungMethod !== null && lungMethods.some((method) => method !== lungMethod);
  return isDifferent ? 'differentMethod' : null;
}

/** Returns why `entry` cannot be added to `selectedEntries`, or null if it can. */
export function getSelectionConflict(entry, selectedEntries) {
  const methodConflict = getMethodConflict(entry.lungMethods, findLungMethod(selectedEntries));
  const isFull = selectedEntries.length >= MAXIMUM_COMPARED_SESSIONS;
  return methodConflict ?? (isFull ? 'selectionFull' : null);
}

/**
 * Returns the entries of `sessionIds` that can be compared, first choice first. A session that was
 * deleted or rescored with another method since it was selected is dropped.
 */
export function resolveSelection(entries, sessionIds) {
  const selectedEntries = [];
  for (const sessionId of sessionIds) {
    const entry = entries.find(({ session }) => session.id === sessionId);
    if (entry && getSelectionConflict(entry, selectedEntries) === null) {
      selectedEntries.push(entry);
    }
  }
  return selectedEntries;
}

/** Orders entries oldest first. Sessions of one day have no time, so the batch ID orders them. */
export function sortByDate(entries) {
  const getSortKey = ({ session }) => `${session.date} ${session.batchId} ${session.id}`;
  return entries
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

/** Returns a column per session, oldest first, and a row per metric of each organ with scores. */
export function buildComparison(summaries) {
  const columns = sortByDate(summaries);
  const isScored = (organ) =>
    columns.some(({ sections }) =>
      sections.some((section) => section.organ === organ && section.scoredCount > 0),
    );
  const buildRow = (metricId) => ({
    metricId,
    results: columns.map((summary) => findMetricResult(summary, metricId)),
  });
  return {
    sessions: columns.map(({ session }) => session),
    lungMethod: findLungMethod(columns),
    groups: ORGANS.filter(isScored).map((organ) => ({
      organ,
      rows: listMetricIds(organ).map(buildRow),
    })),
  };
}
