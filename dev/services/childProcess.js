import { spawn } from 'node:child_process';

/** Starts a Node script. `exited` resolves to its exit code, and `stop()` ends it and waits. */
export function startNodeProcess(parameters, { cwd, env }) {
  const child = spawn(process.execPath, parameters, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);
  const exited = new Promise((resolve) => child.once('close', resolve)).finally(() =>
    process.off('exit', terminateChild),
  );

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }

  return { pid: child.pid, stdout: child.stdout, stderr: child.stderr, exited, stop };
}
