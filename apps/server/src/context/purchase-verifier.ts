import type { BillingPeriod, SubscriptionStatus } from '@weeknight/core/billing/subscription.ts';

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription {
  /** Constant across renewals: Apple's original transaction id or Google's purchase token. */
  id: string;
  /** The user id that the app attached to the purchase. Null for one made outside the app. */
  purchaserId: string | null;
  period: BillingPeriod;
  status: SubscriptionStatus;
  willRenew: boolean;
  expiresAt: Date;
  /** The subscription that this one replaces after a plan change or a resubscription. */
  replacedId: string | null;
  /** Present while the store refunds the purchase unless its delivery is acknowledged. */
  acknowledgeDelivery?(): Promise<unknown>;
}

export interface StoreNotification {
  authorizationHeader: string | undefined;
  body: unknown;
}

/**
 * A token or notification only identifies a subscription. Every method reads its current state
 * from the store, so a replayed, duplicate or late message cannot restore an earlier state.
 * Each throws an `ApiError` with status 400 for invalid input and 503 if the store is unreachable.
 */
export interface PurchaseVerifier {
  verifyPurchase(purchaseToken: string): Promise<StoreSubscription>;
  /** Returns null for an authentic notification that concerns no subscription. */
  verifyNotification(notification: StoreNotification): Promise<StoreSubscription | null>;
  /** Returns null if the store no longer has a subscription with this `id`. */
  fetchSubscription(id: string): Promise<StoreSubscription | null>;
}
