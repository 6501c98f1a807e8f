import type { BillingPeriod, StoreName } from '@weeknight/core/billing/subscription.ts';

export interface Offering {
  period: BillingPeriod;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  price: number;
  /** Null if this store account is not eligible for a free trial. */
  trialDayCount: number | null;
  /** Google Play's id of the offer to purchase. */
  offerToken?: string;
}

export interface StorePurchase {
  purchaseToken: string;
  /** Call it only after the server has verified the purchase. Until then the store delivers it again. */
  finishTransaction(): Promise<void>;
}

/** `pending` awaits a parent's approval or a slow payment, and completes through `subscribeToPurchases`. */
export type PurchaseResult = StorePurchase | 'pending' | 'canceled';

export interface BillingClient {
  storeName: StoreName;
  /** Rejects if the store is unavailable. */
  getOfferings(): Promise<Offering[]>;
  /** Shows the store's payment sheet. The store attaches `userId` to the purchase. */
  purchase(offering: Offering, userId: string): Promise<PurchaseResult>;
  /** Like `getCurrentPurchases`, after a refresh that may ask for the store account's password. */
  restore(): Promise<StorePurchase[]>;
  getCurrentPurchases(): Promise<StorePurchase[]>;
  /** Calls `listener` for each completed purchase. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionManagement(period: BillingPeriod): Promise<void>;
}
