import { DevError } from './services/DevError';

/**
 * Runs `command(addCleanup)`, then its cleanups in reverse order, and exits. A failure, Ctrl-C
 * and SIGTERM run the cleanups too.
 */
export async function runCommand(command) {
  const cleanups = [];
  const interruption = new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve));
  });
  try {
    await Promise.race([command((cleanup) => cleanups.push(cleanup)), interruption]);
  } catch (error) {
    console.error(error instanceof DevError ? error.message : error);
    process.exitCode = 1;
  }
  while (cleanups.length > 0) await cleanups.pop()();
  process.exit();
}
