/** Every error that the API returns: code -> [HTTP status, default message]. */
export const ERRORS = {
  malformed_request: [400, 'The request could not be parsed.'],
  invalid_credentials: [401, 'The e-mail address or password is wrong.'],
  unauthenticated: [401, 'Sign in again to continue.'],
  not_member: [403, 'You are not a member of this farm.'],
  not_owner: [403, 'Only the owner of the farm can do this.'],
  wrong_password: [403, 'The password is wrong.'],
  farm_not_found: [404, 'This farm is not on the server.'],
  invite_not_found: [404, 'This invitation no longer exists.'],
  member_not_found: [404, 'This person is not a member of the farm.'],
  not_found: [404, 'No resource exists at this path.'],
  photo_not_found: [404, 'This photo is not on the server.'],
  method_not_allowed: [405, 'This path does not support the HTTP method.'],
  already_member: [409, 'This person is already a member of the farm.'],
  email_taken: [409, 'An account with this e-mail address already exists.'],
  farm_deleted: [409, 'This farm has been deleted.'],
  farm_has_sessions: [409, 'A farm that has sessions cannot be deleted.'],
  owner_cannot_leave: [409, 'Make another member the owner before you leave the farm.'],
  payload_too_large: [413, 'The request body exceeds the size limit.'],
  too_many_rows: [413, 'A push may hold at most 2,500 rows.'],
  unsupported_media_type: [415, 'The Content-Type or Content-Encoding is not supported.'],
  invalid_code: [422, 'This code is wrong, has expired or was already used.'],
  invalid_photo: [422, 'The photo is not a complete JPEG image.'],
  password_required: [422, 'Enter your password to change the e-mail address.'],
  photo_too_many_pixels: [422, 'The photo has more than 50 megapixels.'],
  recipient_rejected: [422, 'The mail server refused this address. Nothing was sent.'],
  shared_sessions_choice_required: [422, 'Choose what happens to your sessions on other farms.'],
  validation_failed: [422, 'The request does not match the API schema.'],
  rate_limited: [429, 'Too many attempts. Try again in a few minutes.'],
  internal_error: [500, 'The server could not complete the request.'],
  database_unavailable: [503, 'The database is unavailable.'],
  mail_unavailable: [503, 'The mail server is unavailable. Nothing was sent.'],
};

export class ApiError extends Error {
  /** @param {keyof typeof ERRORS} code */
  constructor(code, { message, cause } = {}) {
    const [status, defaultMessage] = ERRORS[code];
    super(message ?? defaultMessage, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}
