import { ApiError } from '@weeknight/core/api/api-error.ts';
import { ValidationError } from 'yup';

/** An ended session, an ended membership and the rate limit. */
const TRANSIENT_STATUS_CODES = [401, 403, 429];

/** No response came from our server. The request may or may not have been applied. */
export class NetworkError extends Error {
  constructor(method: string, path: string, cause: unknown) {
    super(`${method} ${path} received no valid response`, { cause });
    this.name = 'NetworkError';
  }
}

/** Returns whether `error` results from the network's or the server's state, not from a defect in the app. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof NetworkError;
  return error.statusCode >= 500 || TRANSIENT_STATUS_CODES.includes(error.statusCode);
}

/** Returns the text to show a user for a failed request or validation. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError || ValidationError.isError(error)) return error.message;
  if (error instanceof NetworkError)
    return 'Can’t reach Weeknight. Check your connection and try again.';
  return 'Something went wrong. Please try again.';
}
