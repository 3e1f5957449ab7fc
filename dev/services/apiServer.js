import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '../paths';
import { startNodeProcess } from './childProcess';
import { DevError } from './DevError';

const MIGRATE_SCRIPT = 'node_modules/node-pg-migrate/bin/node-pg-migrate.js';
const PINO_ERROR_LEVEL = 50;

export function assertServerInstalled() {
  if (!existsSync(join(SERVER_DIRECTORY, MIGRATE_SCRIPT))) {
    throw new DevError("The server's packages are missing. Run: npm ci --prefix server");
  }
}

/** Runs one of the server's command-line scripts to completion. */
export function runServerScript(parameters, env) {
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...env } };
  return promisify(execFile)(process.execPath, parameters, options);
}

export function migrateDatabase(databaseUrl) {
  return runServerScript([MIGRATE_SCRIPT, 'up'], { DATABASE_URL: databaseUrl });
}

export function createServerEnvironment({ databaseUrl, storageDirectory, smtpUrl }) {
  return {
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'PluckScore <no-reply@pluckscore.example>',
    RATE_LIMIT_MAX: '100000',
    LOG_LEVEL: 'info',
  };
}

/** Starts a server process and resolves once it listens. Only its error logs are printed. */
export async function startApiServer({ env, port = 0 }) {
  const child = startNodeProcess(['src/server.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...env, PORT: String(port) },
  });
  child.stderr.pipe(process.stderr, { end: false });

  const listeningPort = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Server listening') resolve(entry.port);
      if (entry.level >= PINO_ERROR_LEVEL) process.stderr.write(`${line}\n`);
    });
    child.exited.then((code) => reject(new DevError(`The server exited with code ${code}.`)));
  });
  return { ...child, port: listeningPort, url: `http://127.0.0.1:${listeningPort}` };
}
