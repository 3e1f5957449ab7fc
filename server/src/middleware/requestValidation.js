import * as OpenApiValidator from 'express-openapi-validator';
import { ApiError } from '../errors.js';
import { openApiDocument } from '../openapi.js';

const ERROR_CODE_BY_STATUS = {
  401: 'unauthenticated',
  404: 'not_found',
  405: 'method_not_allowed',
  415: 'unsupported_media_type',
};

function convertValidationError(error, request, response, next) {
  if (!Array.isArray(error.errors) || !(error.status < 500)) return next(error);
  const code = ERROR_CODE_BY_STATUS[error.status];
  next(code ? new ApiError(code) : new ApiError('validation_failed', { message: error.message }));
}

// The validator converts the query value "Infinity" to a number that passes every range check.
function rejectInfiniteNumbers(request, response, next) {
  const [name] =
    Object.entries(request.query).find(([, value]) => Math.abs(value) === Infinity) ?? [];
  if (!name) return next();
  throw new ApiError('validation_failed', { message: `request/query/${name} must be finite` });
}

/** Enforces openapi.yaml, including which operations need a bearer token. */
export function validateRequest() {
  const validator = OpenApiValidator.middleware({
    apiSpec: structuredClone(openApiDocument),
    fileUploader: false,
    validateSecurity: { handlers: { bearerAuth: (request) => Boolean(request.userId) } },
  });
  return [...validator, convertValidationError, rejectInfiniteNumbers];
}
