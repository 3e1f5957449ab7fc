import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { identifyUser } from './middleware/authentication.js';
import { parseBody } from './middleware/bodyParsing.js';
import { handleError, rejectUnknownPath } from './middleware/errorHandling.js';
import { logRequests } from './middleware/requestLogging.js';
import { validateRequest } from './middleware/requestValidation.js';
import { createAccountRouter } from './routes/accountRoutes.js';
import { createAuthRouter } from './routes/authRoutes.js';
import { createFarmRouter } from './routes/farmRoutes.js';
import { createHealthRouter } from './routes/healthRoutes.js';
import { createInviteRouter } from './routes/inviteRoutes.js';
import { createPhotoRouter } from './routes/photoRoutes.js';
import { createReferenceImageRouter } from './routes/referenceImageRoutes.js';
import { createSyncRouter } from './routes/syncRoutes.js';

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApp(dependencies) {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(logRequests(dependencies), helmet(), compression(), disableCaching);
  app.use(identifyUser(dependencies), parseBody(), validateRequest());

  app.use(createHealthRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createFarmRouter(dependencies));
  app.use(createInviteRouter(dependencies));
  app.use(createSyncRouter(dependencies));
  app.use(createPhotoRouter(dependencies));
  app.use(createReferenceImageRouter(dependencies));

  app.use(rejectUnknownPath, handleError);
  return app;
}
