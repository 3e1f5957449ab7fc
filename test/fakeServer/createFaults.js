import { HttpError } from './HttpError';
import { OPERATION_NAMES } from './routes';

const ANY_OPERATION = '*';

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

function failNetwork() {
  throw new TypeError('Network request failed');
}

/**
 * A fault applies to the next `count` requests of one operation, or of any for '*'. The default
 * count is 1; a fault with `count: Infinity` lasts until `clearFaults()`.
 */
export function createFaults() {
  let faults = [];

  function addFault(operation, { count = 1 } = {}, intercept) {
    if (operation !== ANY_OPERATION && !OPERATION_NAMES.includes(operation)) {
      throw new Error(`Unknown operation "${operation}"`);
    }
    faults.push({ operation, remainingCount: count, intercept });
  }

  /** Returns `arrival`, which resolves once a request is blocked, and `release()`. */
  function addDelay(operation, intercept) {
    const arrival = createDeferred();
    const release = createDeferred();
    const waitForRelease = () => {
      arrival.resolve();
      return release.promise;
    };
    addFault(operation, {}, (handleRequest) => intercept(handleRequest, waitForRelease));
    return { arrival: arrival.promise, release: release.resolve };
  }

  const controls = {
    /** Blocks the next request before the server handles it. */
    delayRequest: (operation) =>
      addDelay(operation, (handleRequest, waitForRelease) => waitForRelease().then(handleRequest)),

    /** Handles the next request and blocks its response. */
    delayResponse: (operation) =>
      addDelay(operation, (handleRequest, waitForRelease) => {
        const response = handleRequest();
        return waitForRelease().then(() => response);
      }),

    dropRequest: (operation, options) => addFault(operation, options, failNetwork),

    dropResponse: (operation, options) =>
      addFault(operation, options, (handleRequest) => {
        handleRequest();
        failNetwork();
      }),

    refuse: (operation, { status = 500, code = 'internal_error', message, ...options } = {}) =>
      addFault(operation, options, () => new HttpError(status, code, message).toResponse()),

    /** Answers every request with an HTML page until `clearFaults()`. */
    startCaptivePortal({ status = 200 } = {}) {
      const init = { status, headers: { 'Content-Type': 'text/html' } };
      addFault(
        ANY_OPERATION,
        { count: Infinity },
        () => new Response('<h1>Guest Wi-Fi</h1>', init),
      );
    },

    clearFaults() {
      faults = [];
    },
  };

  async function applyFault(operation, handleRequest) {
    const fault = faults.find(
      (other) => other.remainingCount > 0 && [operation, ANY_OPERATION].includes(other.operation),
    );
    if (!fault) return handleRequest();
    fault.remainingCount -= 1;
    return fault.intercept(handleRequest);
  }

  return { controls, applyFault };
}
