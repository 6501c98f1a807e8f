import { ApiError } from '@weeknight/core/api/api-error.ts';

const BILLING_ERRORS = {
  purchase_invalid: [400, 'The store couldn’t confirm this purchase.'],
  notification_invalid: [400, 'The notification is not signed by the store.'],
  purchase_owned_by_other_account: [
    409,
    'This subscription belongs to another Weeknight account. Sign in to that account, or join its household.',
  ],
  store_not_configured: [503, 'Subscriptions aren’t available right now.'],
  store_unreachable: [503, 'We couldn’t reach the store to confirm your purchase. Try again soon.'],
} as const;

export function buildBillingError(code: keyof typeof BILLING_ERRORS, cause?: unknown): ApiError {
  const [statusCode, message] = BILLING_ERRORS[code];
  return new ApiError(statusCode, code, message, { cause });
}
