import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';
import { incrementHitCount } from '../repositories/rateLimitRepository.js';
import { hashText } from '../secrets.js';
import { normalizeEmail } from '../text.js';

const WINDOW_MS = 15 * 60 * 1000;
// One network address may serve a whole team; one account or mailbox belongs to one person.
const ACCOUNTS_PER_NETWORK_ADDRESS = 5;

function createLimiter({ pool, logger }, counterName, options) {
  return rateLimit({
    windowMs: WINDOW_MS,
    legacyHeaders: false,
    standardHeaders: true,
    logger,
    handler: (request, response, next) => next(new ApiError('rate_limited')),
    store: {
      prefix: counterName,
      increment: (key) => incrementHitCount(pool, hashText(`${counterName}:${key}`), WINDOW_MS),
      // Required by the Store interface, and called only by options that are not in use.
      decrement() {},
      resetKey() {},
    },
    ...options,
  });
}

/** Counts requests per network address. Limiters with the same `action` share their counters. */
export function limitByNetworkAddress(dependencies, action) {
  return createLimiter(dependencies, `${action}:address`, {
    limit: dependencies.config.rateLimitMax,
  });
}

/** Counts requests per `email` of the body, from whichever network address they come. */
export function limitByEmail(dependencies, action) {
  return createLimiter(dependencies, `${action}:email`, {
    limit: Math.ceil(dependencies.config.rateLimitMax / ACCOUNTS_PER_NETWORK_ADDRESS),
    keyGenerator: (request) => normalizeEmail(request.body.email),
  });
}

/** Counts requests per signed-in user. */
export function limitByUser(dependencies, action) {
  return createLimiter(dependencies, `${action}:user`, {
    limit: dependencies.config.rateLimitMax,
    keyGenerator: (request) => request.userId,
  });
}
