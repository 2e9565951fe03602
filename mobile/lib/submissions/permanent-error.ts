import { ApiError, isTransientError } from '../api/errors';

/** True when the server rejected the content itself, so that a retry would fail too. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== 401 &&
    error.code !== 'purchase_pending' &&
    !isTransientError(error)
  );
}
