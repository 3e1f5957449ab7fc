import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { closeDependencies, createDependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { createApiClient } from './apiClient.js';
import { createTestDatabase, runMigrations } from './database.js';
import { buildRegistration, PASSWORD } from './factories.js';
import { startMailbox } from './mailbox.js';

/** Starts the app on its own database, storage directory and mailbox. */
export async function startTestServer(environmentOverrides = {}) {
  const database = await createTestDatabase();
  await runMigrations(database.url);
  const mailbox = await startMailbox();
  const environment = {
    DATABASE_URL: database.url,
    STORAGE_DIRECTORY: await fs.mkdtemp(path.join(os.tmpdir(), 'pluckscore-test-')),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'PluckScore <no-reply@pluckscore.example>',
    RATE_LIMIT_MAX: '100000',
    ...environmentOverrides,
  };
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const dependencies = createDependencies(loadConfig(environment), logger);
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const anonymous = createApiClient(url);

  return {
    ...dependencies,
    url,
    environment,
    database,
    mailbox,
    logLines,
    anonymous,
    createClient: (authentication) => createApiClient(url, authentication),
    sendLogin: (email, password = PASSWORD) => anonymous.post('/auth/login', { email, password }),

    async registerUser(overrides) {
      const registration = buildRegistration(overrides);
      const { body } = await anonymous.post('/auth/register', registration).expect(201);
      return createApiClient(url, body);
    },

    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await closeDependencies(dependencies);
      await mailbox.stop();
      await database.drop();
      await fs.rm(environment.STORAGE_DIRECTORY, { recursive: true, force: true });
    },
  };
}
