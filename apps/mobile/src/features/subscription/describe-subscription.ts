import type { BillingPeriod, Subscription } from '@weeknight/core/billing/subscription.ts';
import { format } from 'date-fns/format';

export const PERIOD_LABELS: Record<BillingPeriod, string> = {
  annual: 'Annual',
  monthly: 'Monthly',
};

export function describeSubscription({
  status,
  period,
  willRenew,
  expiresAt,
}: Subscription): string {
  const date = format(expiresAt, 'MMM\u00a0d,\u00a0yyyy');
  switch (status) {
    case 'trial':
      return willRenew
        ? `Free trial. Your ${period} plan starts ${date}.`
        : `Free trial until ${date}. You won’t be charged.`;
    case 'active':
      return willRenew
        ? `${PERIOD_LABELS[period] ?? 'Plus'} plan. Renews ${date}.`
        : `Canceled. You keep Plus until ${date}.`;
    case 'gracePeriod':
      return `Your payment failed. Update it by ${date} to keep Plus.`;
    case 'billingRetry':
      return 'Your payment failed. Update it to resume your subscription.';
    case 'paused':
      return 'Your subscription is paused.';
    case 'expired':
    case 'revoked':
      return `Your subscription ended ${date}.`;
    // A status that only a newer server knows.
    default:
      return 'Your store account has the details.';
  }
}
