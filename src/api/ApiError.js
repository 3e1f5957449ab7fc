/**
 * @typedef {'offline' | 'timeout' | 'aborted' | 'unauthorized' | 'forbidden' | 'conflict'
 *   | 'invalid' | 'notFound' | 'rateLimited' | 'server'} ApiErrorKind
 */

/** A failed API request. `status` and `code` are null without a server response. */
export class ApiError extends Error {
  /** @param {ApiErrorKind} kind */
  constructor(kind, { status = null, code = null, message, cause } = {}) {
    super(message ?? `API request failed: kind=${kind}, status=${status}`, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}
