import { Router } from 'express';
import { limitByUser } from '../middleware/rateLimiting.js';
import { deleteAccount, previewAccountDeletion } from '../services/accountDeletionService.js';
import { getAccount, updateAccount } from '../services/accountService.js';
import { changePassword } from '../services/passwordService.js';

export function createAccountRouter(dependencies) {
  const router = Router();
  const limitAccountChanges = limitByUser(dependencies, 'account');

  router.get('/account', async ({ userId }, response) => {
    response.json(await getAccount(dependencies, userId));
  });

  router.patch('/account', limitAccountChanges, async ({ userId, body }, response) => {
    response.json(await updateAccount(dependencies, userId, body));
  });

  router.put('/account/password', limitAccountChanges, async (request, response) => {
    const { userId, tokenHash, body } = request;
    await changePassword(dependencies, { userId, tokenHash }, body);
    response.sendStatus(204);
  });

  router.get('/account/deletion-preview', async ({ userId }, response) => {
    response.json(await previewAccountDeletion(dependencies, userId));
  });

  router.delete('/account', limitAccountChanges, async ({ userId, body }, response) => {
    await deleteAccount(dependencies, userId, body);
    response.sendStatus(204);
  });

  return router;
}
