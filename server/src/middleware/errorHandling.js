import { ApiError } from '../errors.js';

const ERROR_CODE_BY_STATUS = {
  400: 'malformed_request',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

/** Express and its body parsers mark a client's mistake with a 4xx `status`. */
function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  return new ApiError(ERROR_CODE_BY_STATUS[error.status] ?? 'internal_error', { cause: error });
}

export function rejectUnknownPath() {
  throw new ApiError('not_found');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const apiError = convertToApiError(error);
  const { status, code, message } = apiError;
  response.locals.errorCode = code;
  if (status >= 500) response.err = apiError; // Read by pino-http.
  response.status(status).json({ code, message });
}
