// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

export function isPlainObject(value) {
  return value !== null && typeof value === 'object' && !Array.isArray(value);
}

/** Removes unstorable characters from the string fields of `record`. Returns whether any changed. */
export function cleanTextFields(record) {
  let hasChanged = false;
  for (const field of Object.keys(record)) {
    const value = record[field];
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      record[field] = value.replace(UNSTORABLE_CHARACTERS, '');
      hasChanged = true;
    }
  }
  return hasChanged;
}

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}
