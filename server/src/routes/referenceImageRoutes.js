import { Router } from 'express';
import { listReferenceImages, readReferenceImage } from '../services/referenceImageService.js';

export function createReferenceImageRouter(dependencies) {
  const router = Router();

  router.get('/ref-images', async (request, response) => {
    const sinceVersion = Number(request.query.sinceVersion ?? 0);
    response.json(await listReferenceImages(dependencies, sinceVersion));
  });

  router.get('/ref-images/files/:remoteKey', async (request, response) => {
    const content = await readReferenceImage(dependencies, request.params.remoteKey);
    // remoteKey is a digest of the content, so the response never becomes stale.
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    response.type('image/webp').send(content);
  });

  return router;
}
