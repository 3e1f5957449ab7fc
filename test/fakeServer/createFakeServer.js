import { gunzipSync } from 'node:zlib';

import { accountHandlers } from './accountHandlers';
import { createFaults } from './createFaults';
import { createFixtures } from './createFixtures';
import { fileHandlers } from './fileHandlers';
import { HttpError } from './HttpError';
import { matchRoute } from './routes';
import { ServerState } from './ServerState';
import { syncHandlers } from './syncHandlers';
import { teamHandlers } from './teamHandlers';

/** A handler returns a Response, a value to send as JSON, or nothing for 204. */
const HANDLERS = {
  getHealth: () => ({ status: 'ok' }),
  ...accountHandlers,
  ...teamHandlers,
  ...syncHandlers,
  ...fileHandlers,
};

async function readBody(request) {
  const bytes = Buffer.from(await request.arrayBuffer());
  if (request.headers.get('Content-Type') !== 'application/json') return bytes;
  const isCompressed = request.headers.get('Content-Encoding') === 'gzip';
  return JSON.parse(isCompressed ? gunzipSync(bytes) : bytes);
}

function handleRequest(state, call) {
  try {
    const token = call.headers.authorization?.replace('Bearer ', '');
    const user = state.users.get(state.userIdsByToken.get(token));
    if (!user && !call.isPublic) throw new HttpError(401, 'unauthenticated');
    const result = HANDLERS[call.operation]({ ...call, state, token, user });
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  } catch (error) {
    if (error instanceof HttpError) return error.toResponse();
    // The client reports a rejected fetch as "offline", which would hide a defect in a handler.
    console.error(error);
    throw error;
  }
}

function rejectOnAbort(responsePromise, signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    responsePromise.then(resolve, reject);
  });
}

/**
 * An in-memory implementation of server/openapi.yaml. test/contract checks that it behaves as the
 * real server does. `requests` lists { operation, params, query, headers, body } in arrival order.
 */
export function createFakeServer() {
  const state = new ServerState();
  const { controls, applyFault } = createFaults();
  const requests = [];

  async function fetch(input, init) {
    const request = input instanceof Request ? input : new Request(input, init);
    const headers = Object.fromEntries(request.headers);
    const call = { ...matchRoute(request), headers, body: await readBody(request) };
    request.signal.throwIfAborted();
    requests.push(call);
    const responsePromise = applyFault(call.operation, () => handleRequest(state, call));
    return rejectOnAbort(responsePromise, request.signal);
  }

  return {
    fetch,
    state,
    requests,
    listRequests: (operation) => requests.filter((call) => call.operation === operation),
    ...controls,
    ...createFixtures(state),
  };
}
