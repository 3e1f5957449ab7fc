import { runInTransaction } from '../database.js';
import { ApiError } from '../errors.js';
import { deleteToken, insertToken } from '../repositories/tokenRepository.js';
import {
  findPasswordHash,
  findUserByEmail,
  insertUser,
  lockUser,
} from '../repositories/userRepository.js';
import { generateToken, hashPassword, hashText, verifyPassword } from '../secrets.js';
import { normalizeEmail } from '../text.js';

export async function issueToken(database, user) {
  const token = generateToken();
  await insertToken(database, user.id, hashText(token));
  return { token, user };
}

export async function registerUser({ pool }, { name, email, password, organisation }) {
  const fields = {
    name: name.trim(),
    email: normalizeEmail(email),
    organisation: organisation.trim(),
    passwordHash: await hashPassword(password),
  };
  return runInTransaction(pool, async (client) =>
    issueToken(client, await insertUser(client, fields)),
  );
}

export async function signIn({ pool }, { email, password }) {
  const user = await findUserByEmail(pool, normalizeEmail(email));
  const passwordHash = await findPasswordHash(pool, user?.id);
  if (!(await verifyPassword(passwordHash, password))) throw new ApiError('invalid_credentials');

  return runInTransaction(pool, async (client) => {
    // A password change during the verification must not leave a token for the old password.
    await lockUser(client, user.id);
    if ((await findPasswordHash(client, user.id)) !== passwordHash) {
      throw new ApiError('invalid_credentials');
    }
    return issueToken(client, user);
  });
}

export function signOut({ pool }, tokenHash) {
  return deleteToken(pool, tokenHash);
}
