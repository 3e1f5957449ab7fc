import { Router } from 'express';
import { selectLanguage } from '../mail/messages.js';
import { limitByEmail, limitByNetworkAddress } from '../middleware/rateLimiting.js';
import { registerUser, signIn, signOut } from '../services/authService.js';
import { confirmPasswordReset, requestPasswordReset } from '../services/passwordService.js';

export function createAuthRouter(dependencies) {
  const router = Router();

  router.post(
    '/auth/register',
    limitByNetworkAddress(dependencies, 'register'),
    async (request, response) => {
      response.status(201).json(await registerUser(dependencies, request.body));
    },
  );

  router.post(
    '/auth/login',
    limitByNetworkAddress(dependencies, 'login'),
    limitByEmail(dependencies, 'login'),
    async (request, response) => {
      response.json(await signIn(dependencies, request.body));
    },
  );

  router.post('/auth/logout', async (request, response) => {
    await signOut(dependencies, request.tokenHash);
    response.sendStatus(204);
  });

  router.post(
    '/auth/password-reset',
    limitByNetworkAddress(dependencies, 'reset'),
    limitByEmail(dependencies, 'reset'),
    async (request, response) => {
      await requestPasswordReset(dependencies, request.body.email, selectLanguage(request));
      response.sendStatus(204);
    },
  );

  router.post(
    '/auth/password-reset/confirm',
    limitByNetworkAddress(dependencies, 'resetCode'),
    async (request, response) => {
      response.json(await confirmPasswordReset(dependencies, request.body));
    },
  );

  return router;
}
