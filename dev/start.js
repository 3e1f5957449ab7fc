import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DEMO_PASSWORD, DEMO_USERS } from './demo/demoUsers';
import { loadDemoData } from './demo/loadDemoData';
import { DEV_DATA_DIRECTORY } from './paths';
import { startSourcePreview } from './preview/previewServer';
import { runCommand } from './runCommand';
import {
  assertServerInstalled,
  createServerEnvironment,
  migrateDatabase,
  startApiServer,
} from './services/apiServer';
import { DevError } from './services/DevError';
import { startMailbox } from './services/mailbox';
import { startMetro } from './services/metro';
import { assertPortIsFree } from './services/ports';
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from './services/postgres';

const DATABASE_NAME = 'pluckscore_dev';
const STORAGE_DIRECTORY = join(DEV_DATA_DIRECTORY, 'storage');
const API_PORT = 3000;
const PREVIEW_PORT = 5173;
const METRO_PORT = 8081;

const OPTIONS = {
  reset: { type: 'boolean' },
  'no-metro': { type: 'boolean' },
  'no-reload': { type: 'boolean' },
};

async function removeDevData() {
  await dropDatabase(DATABASE_NAME);
  await rm(STORAGE_DIRECTORY, { recursive: true, force: true });
}

/** Starts the server. A new database gets the demo data, and is dropped if that is interrupted. */
async function startBackend({ mailbox, addCleanup }) {
  let isPopulated = await hasDatabase(DATABASE_NAME);
  if (!isPopulated) {
    await createDatabase(DATABASE_NAME);
    addCleanup(() => isPopulated || removeDevData());
  }
  const databaseUrl = getDatabaseUrl(DATABASE_NAME);
  await migrateDatabase(databaseUrl);
  const env = createServerEnvironment({
    databaseUrl,
    storageDirectory: STORAGE_DIRECTORY,
    smtpUrl: mailbox.smtpUrl,
  });
  const server = await startApiServer({ env, port: API_PORT });
  addCleanup(server.stop);

  if (!isPopulated) {
    console.log('Loading the demo data...');
    await loadDemoData({ apiUrl: server.url, mailbox });
    mailbox.clear();
    isPopulated = true;
  }
  return server;
}

function printSummary({ preview, server, mailbox, hasMetro }) {
  const lines = [
    `Preview   ${preview.url}`,
    `Server    ${server.url}`,
    `Mailbox   ${mailbox.smtpUrl}, shown in the preview`,
    ...(hasMetro ? [`Metro     http://127.0.0.1:${METRO_PORT}`] : []),
    '',
    `Test logins, with the password ${DEMO_PASSWORD}`,
    ...Object.values(DEMO_USERS).map(({ name, email }) => `  ${email.padEnd(30)}${name}`),
    '',
    'Ctrl-C stops everything.',
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

runCommand(async (addCleanup) => {
  const { values: options } = parseArgs({ options: OPTIONS });
  const hasMetro = !options['no-metro'];
  assertServerInstalled();
  for (const port of [API_PORT, PREVIEW_PORT, ...(hasMetro ? [METRO_PORT] : [])]) {
    await assertPortIsFree(port);
  }
  if (options.reset) await removeDevData();

  const mailbox = await startMailbox();
  addCleanup(mailbox.stop);
  const server = await startBackend({ mailbox, addCleanup });
  const isLiveReload = !options['no-reload'];
  const preview = await startSourcePreview({
    apiUrl: server.url,
    mailbox,
    port: PREVIEW_PORT,
    isLiveReload,
  });
  addCleanup(preview.stop);
  if (hasMetro) addCleanup(startMetro(METRO_PORT).stop);
  printSummary({ preview, server, mailbox, hasMetro });

  throw new DevError(`The server exited with code ${await server.exited}.`);
});
