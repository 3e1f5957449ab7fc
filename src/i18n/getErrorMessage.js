import { ApiError } from '../api/ApiError';

/** Returns the text that tells the user about `error`, which may be any thrown value. */
export function getErrorMessage(t, error) {
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  if (error.code === null) return t(`errors.kinds.${error.kind}`);
  // A newer server can send a code that this version has no translation for.
  return t(`errors.codes.${error.code}`, { defaultValue: '' }) || error.message;
}
