import { Router } from 'express';
import { selectLanguage } from '../mail/messages.js';
import { limitByEmail, limitByNetworkAddress, limitByUser } from '../middleware/rateLimiting.js';
import {
  acceptInvite,
  createInvite,
  listInvites,
  previewInvite,
  revokeInvite,
} from '../services/inviteService.js';

export function createInviteRouter(dependencies) {
  const router = Router();
  const limitCodeEntry = limitByNetworkAddress(dependencies, 'inviteCode');

  router.get('/farms/:farmId/invites', async ({ userId, params }, response) => {
    response.json({ invites: await listInvites(dependencies, userId, params.farmId) });
  });

  router.post(
    '/farms/:farmId/invites',
    limitByNetworkAddress(dependencies, 'invite'),
    limitByUser(dependencies, 'invite'),
    limitByEmail(dependencies, 'invite'),
    async (request, response) => {
      const invite = await createInvite(dependencies, request.userId, {
        farmId: request.params.farmId,
        email: request.body.email,
        language: selectLanguage(request),
      });
      response.status(201).json(invite);
    },
  );

  router.delete('/farms/:farmId/invites/:inviteId', async ({ userId, params }, response) => {
    await revokeInvite(dependencies, userId, params.farmId, params.inviteId);
    response.sendStatus(204);
  });

  router.post('/invites/preview', limitCodeEntry, async ({ userId, body }, response) => {
    response.json(await previewInvite(dependencies, userId, body.code));
  });

  router.post('/invites/accept', limitCodeEntry, async ({ userId, body }, response) => {
    response.json(await acceptInvite(dependencies, userId, body.code));
  });

  return router;
}
