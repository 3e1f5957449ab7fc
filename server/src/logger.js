import pino from 'pino';

/** Leaves out the message: PostgreSQL and SMTP errors quote addresses and row values in it. */
export function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
