import { Router } from 'express';
import { deleteFarm, removeMember, transferOwnership } from '../services/farmService.js';

export function createFarmRouter(dependencies) {
  const router = Router();

  router.delete('/farms/:farmId', async ({ userId, params }, response) => {
    await deleteFarm(dependencies, userId, params.farmId);
    response.sendStatus(204);
  });

  router.put('/farms/:farmId/owner', async ({ userId, params, body }, response) => {
    await transferOwnership(dependencies, userId, params.farmId, body.userId);
    response.sendStatus(204);
  });

  router.delete('/farms/:farmId/members/:userId', async ({ userId, params }, response) => {
    await removeMember(dependencies, userId, params.farmId, params.userId);
    response.sendStatus(204);
  });

  return router;
}
