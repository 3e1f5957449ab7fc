const CONNECTION_FAILURE_KINDS = ['offline', 'aborted', 'unauthorized', 'rateLimited'];

/** Whether `error` would fail any other request too, whatever farm or photo it is for. */
export function isConnectionFailure(error) {
  return CONNECTION_FAILURE_KINDS.includes(error.kind);
}
