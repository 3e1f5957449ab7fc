import { createHash, randomBytes, randomInt } from 'node:crypto';
import argon2 from 'argon2';

// Crockford's base 32, which has no I, L, O or U. 12 characters hold 60 bits.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 12;

// The minimum of the OWASP Password Storage Cheat Sheet.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashText(text) {
  return createHash('sha256').update(text).digest();
}

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns a code for a person to type, such as `7KQ2-M9XD-04RT`. */
export function generateCode() {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return characters.join('').match(/.{4}/g).join('-');
}

/** Ignores letter case, spaces and dashes, and reads O as 0 and I or L as 1. */
export function hashCode(code) {
  const characters = code.toUpperCase().replace(/[\s\p{Dash}]/gu, '');
  return hashText(characters.replaceAll('O', '0').replace(/[IL]/g, '1'));
}

// Keyboards differ in how they compose accented letters, so passwords are normalized.
export function hashPassword(password) {
  return argon2.hash(password.normalize(), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash`, so the duration does not reveal an unknown address. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, password.normalize());
  await hashPassword(password);
  return false;
}
