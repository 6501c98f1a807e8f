import type { BillingPeriod, SubscriptionStatus } from '@weeknight/core/billing/subscription.ts';

/** The state of a user's one fake subscription. Its JSON is the purchase token and the notification body. */
export interface FakeReceipt {
  userId: string;
  period: BillingPeriod;
  status: SubscriptionStatus;
  willRenew: boolean;
  /** Relative, because the app's fake clock may differ from the server's. */
  remainingDayCount: number;
}

export function buildFakeReceipt(
  userId: string,
  overrides: Partial<FakeReceipt> = {},
): FakeReceipt {
  return {
    userId,
    period: 'monthly',
    status: 'active',
    willRenew: true,
    remainingDayCount: 30,
    ...overrides,
  };
}
