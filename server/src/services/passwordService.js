import { runInTransaction } from '../database.js';
import { ApiError } from '../errors.js';
import { buildPasswordResetMessage } from '../mail/messages.js';
import {
  deletePasswordReset,
  findPasswordResetUserId,
  RESET_VALIDITY_MINUTES,
  savePasswordReset,
} from '../repositories/passwordResetRepository.js';
import { deleteTokensOfUser } from '../repositories/tokenRepository.js';
import {
  findPasswordHash,
  findUserByEmail,
  lockUser,
  updateUser,
} from '../repositories/userRepository.js';
import { generateCode, hashCode, hashPassword, verifyPassword } from '../secrets.js';
import { normalizeEmail } from '../text.js';
import { issueToken } from './authService.js';

export async function checkPassword(pool, userId, password) {
  const passwordHash = await findPasswordHash(pool, userId);
  if (!(await verifyPassword(passwordHash, password))) throw new ApiError('wrong_password');
}

async function replacePassword(client, userId, passwordHash, keptTokenHash) {
  const user = await updateUser(client, userId, { passwordHash });
  await deleteTokensOfUser(client, userId, keptTokenHash);
  await deletePasswordReset(client, userId);
  return user;
}

export async function changePassword({ pool }, { userId, tokenHash }, passwords) {
  await checkPassword(pool, userId, passwords.currentPassword);
  const passwordHash = await hashPassword(passwords.newPassword);
  await runInTransaction(pool, (client) =>
    replacePassword(client, userId, passwordHash, tokenHash),
  );
}

async function sendResetCode({ pool, mailer }, email, language) {
  const user = await findUserByEmail(pool, email);
  if (!user) return;
  const code = generateCode();
  await savePasswordReset(pool, user.id, hashCode(code));
  const values = { code, validityMinutes: RESET_VALIDITY_MINUTES };
  await mailer.sendMessage(user.email, buildPasswordResetMessage(language, values));
}

/** Neither the result nor the duration depends on whether `email` is registered. */
export async function requestPasswordReset(dependencies, email, language) {
  await dependencies.mailer.checkConnection();
  dependencies.backgroundTasks.startTask('sendResetCode', () =>
    sendResetCode(dependencies, normalizeEmail(email), language),
  );
}

async function getResetUserId(database, code) {
  const userId = await findPasswordResetUserId(database, hashCode(code));
  if (!userId) throw new ApiError('invalid_code');
  return userId;
}

export async function confirmPasswordReset({ pool }, { code, password }) {
  const userId = await getResetUserId(pool, code);
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async (client) => {
    await lockUser(client, userId);
    // The code may have been used while the lock was awaited.
    await getResetUserId(client, code);
    return issueToken(client, await replacePassword(client, userId, passwordHash));
  });
}
