import { ApiError } from '@weeknight/core/api/api-error.ts';

const IDENTITY_ERRORS = {
  grant_invalid: [400, 'That sign-in didn’t go through. Please try again.'],
  email_unverified: [
    400,
    'We can’t confirm that account’s email address. Sign in with an emailed code instead.',
  ],
  provider_unavailable: [
    503,
    'That way of signing in isn’t available right now. Use your email instead.',
  ],
} as const;

export function buildIdentityError(code: keyof typeof IDENTITY_ERRORS, cause?: unknown): ApiError {
  const [statusCode, message] = IDENTITY_ERRORS[code];
  return new ApiError(statusCode, code, message, { cause });
}
