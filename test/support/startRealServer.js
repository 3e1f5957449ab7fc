import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  assertServerInstalled,
  createServerEnvironment,
  migrateDatabase,
  runServerScript,
  startApiServer,
} from '../../dev/services/apiServer';
import { startMailbox } from '../../dev/services/mailbox';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/services/postgres';

/**
 * Starts `processCount` server processes that share a temporary database, storage directory and
 * mailbox. `env` adds to their environment. `stop()` removes all of it.
 */
export async function startRealServer({ processCount = 1, env: extraEnv } = {}) {
  assertServerInstalled();
  const databaseName = `pluckscore_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'pluckscore-storage-'));
  const mailbox = await startMailbox();
  const env = {
    ...createServerEnvironment({ databaseUrl, storageDirectory, smtpUrl: mailbox.smtpUrl }),
    ...extraEnv,
  };
  const processes = [];

  async function stop() {
    await Promise.all(processes.map((server) => server.stop('SIGKILL')));
    await mailbox.stop();
    await dropDatabase(databaseName);
    await rm(storageDirectory, { recursive: true });
  }

  /** Kills the process at `index` and starts another on its port. */
  async function restartProcess(index = 0) {
    await processes[index].stop('SIGKILL');
    processes[index] = await startApiServer({ env, port: processes[index].port });
  }

  try {
    await migrateDatabase(databaseUrl);
    while (processes.length < processCount) processes.push(await startApiServer({ env }));
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    url: processes[0].url,
    urls: processes.map((server) => server.url),
    databaseUrl,
    storageDirectory,
    mailbox,
    rotateEpoch: () => runServerScript(['src/cli/rotateEpoch.js'], env),
    restartProcess,
    stop,
  };
}
