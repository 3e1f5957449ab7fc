import { Router } from 'express';
import { ApiError } from '../errors.js';
import { pullFarmList, pullRows } from '../services/pullService.js';
import { pushChanges } from '../services/pushService.js';

export function createSyncRouter(dependencies) {
  const router = Router();

  router.get('/sync/pull', async ({ userId, query }, response) => {
    const { table, farmId, since = 0 } = query;
    if (table === 'Farm') return response.json(await pullFarmList(dependencies, userId));
    if (!farmId) {
      throw new ApiError('validation_failed', {
        message: 'The query parameter farmId is required unless table is Farm.',
      });
    }
    const pageRequest = { farmId, tableNames: table.split(','), since: Number(since) };
    response.json(await pullRows(dependencies, userId, pageRequest));
  });

  router.post('/sync/push', async ({ userId, body }, response) => {
    response.json(await pushChanges(dependencies, userId, body));
  });

  return router;
}
