import { once } from 'node:events';
import { createServer } from 'node:net';
import { DevError } from './DevError';

export async function assertPortIsFree(port) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new DevError(
      `Cannot listen on port ${port} (${error.code}). Is npm run dev already running?`,
    );
  }
  await once(server.close(), 'close');
}
