import { createBackgroundTasks } from './backgroundTasks.js';
import { createPool } from './database.js';
import { createMailer } from './mail/mailer.js';
import { createStorage } from './storage.js';

/** Builds the object that routers and services receive as their first argument. */
export function createDependencies(config, logger) {
  return {
    config,
    logger,
    pool: createPool(config.databaseUrl, { size: config.databasePoolSize, logger }),
    storage: createStorage(config.storageDirectory),
    mailer: createMailer(config),
    backgroundTasks: createBackgroundTasks(logger),
  };
}

export async function closeDependencies({ backgroundTasks, pool }) {
  await backgroundTasks.waitUntilIdle();
  await pool.end();
}
