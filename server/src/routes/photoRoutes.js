import { Router } from 'express';
import { readPhoto, storePhoto } from '../services/photoService.js';

export function createPhotoRouter(dependencies) {
  const router = Router();

  router.put('/photos/:photoId', async ({ userId, params, body }, response) => {
    response.json({ remoteKey: await storePhoto(dependencies, userId, params.photoId, body) });
  });

  router.get('/photos/:photoId', async ({ userId, params }, response) => {
    const content = await readPhoto(dependencies, userId, params.photoId);
    response.type('image/jpeg').send(content);
  });

  return router;
}
