import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

function resolveScript(scriptPath) {
  return fileURLToPath(new URL(`../../${scriptPath}`, import.meta.url));
}

/** Runs a script of this package, and resolves to `{ exitCode, stdout, stderr }`. */
export function runScript(scriptPath, environment) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [resolveScript(scriptPath)],
      { env: environment },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts `src/server.js` on a free port. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [resolveScript('src/server.js')], {
    env: { ...environment, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines = createInterface({ input: child.stdout });

  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => {
        const entry = JSON.parse(line);
        if (entry.msg === message) resolve(entry);
      });
      logLines.on('close', () => reject(new Error(`The server exited before "${message}"`)));
    });
  }

  const { port } = await waitForLogEntry('Server listening');
  return {
    url: `http://127.0.0.1:${port}`,
    waitForLogEntry,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
