import { Router } from 'express';
import { ApiError } from '../errors.js';
import { getServerState } from '../repositories/serverStateRepository.js';

export function createHealthRouter({ pool }) {
  return Router().get('/health', async (request, response) => {
    await getServerState(pool).catch((cause) => {
      throw new ApiError('database_unavailable', { cause });
    });
    response.json({ status: 'ok' });
  });
}
