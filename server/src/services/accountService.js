import { runInTransaction } from '../database.js';
import { ApiError } from '../errors.js';
import { deletePasswordReset } from '../repositories/passwordResetRepository.js';
import { findUser, lockUser, updateUser } from '../repositories/userRepository.js';
import { normalizeEmail } from '../text.js';
import { checkPassword } from './passwordService.js';

export async function getAccount({ pool }, userId) {
  const user = await findUser(pool, userId);
  if (!user) throw new ApiError('unauthenticated');
  return user;
}

export async function updateAccount({ pool }, userId, changes) {
  const user = await getAccount({ pool }, userId);
  const email = normalizeEmail(changes.email ?? user.email);
  const isEmailChanged = email !== user.email;
  if (isEmailChanged) {
    if (!changes.password) throw new ApiError('password_required');
    await checkPassword(pool, userId, changes.password);
  }
  return runInTransaction(pool, async (client) => {
    await lockUser(client, userId);
    // A reset code in the old mailbox must stop working.
    if (isEmailChanged) await deletePasswordReset(client, userId);
    return updateUser(client, userId, {
      email: isEmailChanged ? email : undefined,
      name: changes.name?.trim(),
      organisation: changes.organisation?.trim(),
      defaultLungMethod: changes.defaultLungMethod,
    });
  });
}
