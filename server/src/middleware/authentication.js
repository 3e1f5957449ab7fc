import { ApiError } from '../errors.js';
import { findUserIdByToken } from '../repositories/tokenRepository.js';
import { hashText } from '../secrets.js';

/** Sets `request.userId` and `request.tokenHash` if the request has a valid bearer token. */
export function identifyUser({ pool }) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) {
      request.tokenHash = hashText(token);
      request.userId = await findUserIdByToken(pool, request.tokenHash);
    }
    next();
  };
}

export function requireUser(request, response, next) {
  if (!request.userId) throw new ApiError('unauthenticated');
  next();
}
