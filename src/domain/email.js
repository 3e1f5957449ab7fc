const normalizeEmail = (email) => email.trim().toLowerCase();

/** Compares two addresses as the server does: trimmed, and without letter case. */
export function isSameEmail(firstEmail, secondEmail) {
  return normalizeEmail(firstEmail) === normalizeEmail(secondEmail);
}
