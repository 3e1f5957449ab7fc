import { once } from 'node:events';
import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { closeDependencies, createDependencies } from './dependencies.js';
import { createLogger } from './logger.js';
import { getServerState } from './repositories/serverStateRepository.js';
import { prepareCatalogue } from './services/catalogueImportService.js';
import { deleteExpiredData } from './services/maintenanceService.js';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
// Longer than the idle timeout of common reverse proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const UNDEFINED_TABLE = '42P01';

async function checkDatabase(pool) {
  try {
    await getServerState(pool);
  } catch (error) {
    const message =
      error.code === UNDEFINED_TABLE
        ? 'The database at DATABASE_URL has no schema. Run "npm run migrate".'
        : `Cannot query the database at DATABASE_URL: ${error.message || error.code}`;
    throw new Error(message, { cause: error });
  }
}

function scheduleMaintenance(dependencies) {
  const startMaintenance = () =>
    dependencies.backgroundTasks.startTask('maintenance', () => deleteExpiredData(dependencies));
  startMaintenance();
  return setInterval(startMaintenance, MAINTENANCE_INTERVAL_MS);
}

/** Stops accepting connections and resolves when the requests in progress have their responses. */
async function closeServer(server) {
  server.close();
  // `close` ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server, 'close');
  clearInterval(idleTimer);
  clearTimeout(timeout);
}

function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer() {
  const config = loadConfig();
  const logger = createLogger(config.logLevel);
  const dependencies = createDependencies(config, logger);
  await checkDatabase(dependencies.pool);
  await dependencies.storage.prepareDirectory();
  await prepareCatalogue(dependencies);

  const server = createApp(dependencies).listen(config.port);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  const maintenanceTimer = scheduleMaintenance(dependencies);
  const stopSignal = waitForStopSignal();
  logger.info({ port: server.address().port }, 'Server listening');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  clearInterval(maintenanceTimer);
  await closeServer(server);
  await closeDependencies(dependencies);
  logger.info('Server stopped');
}

try {
  await runServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
