/** Trims `text` and collapses each run of whitespace to one space. */
export function normalizeLine(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Trims `text`, and returns null when nothing is left. */
export function normalizeOptionalText(text) {
  return text.trim() || null;
}

/** Compares two names without regard to letter case or spacing. */
export function isSameName(firstName, secondName) {
  return normalizeLine(firstName).toLowerCase() === normalizeLine(secondName).toLowerCase();
}

/** Returns the `parts` that are not empty, separated by dots. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
