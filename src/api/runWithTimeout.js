import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Runs `operation(signal)` and rejects with an ApiError as soon as the timeout elapses or
 * `callerSignal` aborts, even if the operation is blocked reading a response body.
 */
export function runWithTimeout(operation, callerSignal) {
  if (callerSignal?.aborted) return Promise.reject(new ApiError('aborted'));

  const controller = new AbortController();
  let rejectInterruption;
  const interruption = new Promise((resolve, reject) => {
    rejectInterruption = reject;
  });
  const interrupt = (kind) => {
    rejectInterruption(new ApiError(kind));
    controller.abort();
  };
  const handleAbort = () => interrupt('aborted');
  const timer = setTimeout(() => interrupt('timeout'), REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', handleAbort);

  return Promise.race([interruption, operation(controller.signal)]).finally(() => {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', handleAbort);
  });
}
