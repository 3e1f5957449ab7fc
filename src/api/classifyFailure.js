import { ApiError } from './ApiError';

const KINDS_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  410: 'notFound',
  429: 'rateLimited',
};

const NETWORK_AUTHENTICATION_REQUIRED = 511;

function getKind(status) {
  return status >= 500 ? 'server' : (KINDS_BY_STATUS[status] ?? 'invalid');
}

function isReverseProxyStatus(status) {
  const isServerFailure = status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED;
  return isServerFailure || status === 413 || status === 429;
}

/**
 * Returns the ApiError for an unsuccessful response. The API's errors always have a coded body, so
 * a 401 or 403 without one is a captive portal's and must not count as a loss of access.
 *
 * @param {number} status
 * @param {unknown} body The parsed JSON body, or any other value if it is not JSON.
 */
export function classifyFailure(status, body) {
  if (typeof body?.code === 'string' && typeof body.message === 'string') {
    return new ApiError(getKind(status), { status, code: body.code, message: body.message });
  }
  return new ApiError(isReverseProxyStatus(status) ? getKind(status) : 'offline', { status });
}

/** Returns the ApiError for a failed download, whose body is in a file and is not parsed. */
export function classifyDownloadFailure(status, contentType) {
  const isApiError = status >= 400 && contentType?.startsWith('application/json');
  return isApiError ? new ApiError(getKind(status), { status }) : classifyFailure(status, null);
}
