import { ApiError, NetworkError } from '../api/errors';

/** Returns the translation key that explains a failed request or a failed save on the phone. */
export function getErrorMessageKey(error) {
  if (error instanceof NetworkError) return 'common:errors.network';
  if (!(error instanceof ApiError)) return 'common:errors.storage';
  if (error.status === 429) return 'common:errors.rateLimited';
  if (error.status === 403) return 'common:errors.forbidden';
  return error.status >= 500 ? 'common:errors.server' : 'common:errors.refused';
}
