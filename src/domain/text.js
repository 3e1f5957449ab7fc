/** Trims `text` and collapses each run of whitespace to one space. */
export function normalizeLine(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Trims `text`, and returns null when nothing is left. */
export function normalizeOptionalText(text) {
  return text.trim() || null;
}
