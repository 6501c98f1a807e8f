export const STORE_NAMES = ['appStore', 'googlePlay'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export const BILLING_PERIODS = ['annual', 'monthly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** Both stores use the same product ids. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  annual: 'weeknight.plus.annual',
  monthly: 'weeknight.plus.monthly',
};

/** The statuses that grant an entitlement until the subscription's expiry. */
export const ENTITLED_STATUSES = ['trial', 'active', 'gracePeriod'] as const;

export type SubscriptionStatus =
  (typeof ENTITLED_STATUSES)[number] | 'billingRetry' | 'paused' | 'expired' | 'revoked';

export interface Subscription {
  store: StoreName;
  period: BillingPeriod;
  status: SubscriptionStatus;
  willRenew: boolean;
  /** ISO 8601 end of the trial, paid period or grace period. */
  expiresAt: string;
}

export function findBillingPeriod(productId: string | null | undefined): BillingPeriod | undefined {
  return BILLING_PERIODS.find((period) => PRODUCT_IDS[period] === productId);
}

export function isEntitledStatus(status: SubscriptionStatus): boolean {
  return ENTITLED_STATUSES.some((entitledStatus) => entitledStatus === status);
}

/** Whether only a new purchase can restore the entitlement. */
export function hasEnded({ status }: Subscription): boolean {
  return status === 'expired' || status === 'revoked';
}
