import { ApiError } from '@weeknight/core/api/api-error.ts';
import { ValidationError } from 'yup';

/** No response came from our server. The request may or may not have been applied. */
export class NetworkError extends Error {
  constructor(method: string, path: string, cause: unknown) {
    super(`${method} ${path} received no valid response`, { cause });
    this.name = 'NetworkError';
  }
}

/** Returns the text to show a user for a failed request or validation. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError || ValidationError.isError(error)) return error.message;
  if (error instanceof NetworkError)
    return 'Can’t reach Weeknight. Check your connection and try again.';
  return 'Something went wrong. Please try again.';
}
