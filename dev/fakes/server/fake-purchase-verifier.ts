import type { Clock } from '@weeknight/core/time/clock.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import type {
  PurchaseVerifier,
  StoreNotification,
  StoreSubscription,
} from '@weeknight/server/context/purchase-verifier.ts';
import type { FakeReceipt } from '../fake-receipt.ts';

export function convertFakeReceipt(
  { userId, remainingDayCount, ...state }: FakeReceipt,
  clock: Clock,
): StoreSubscription {
  const expiresAt = new Date(clock.getTime() + remainingDayCount * DAY_MS);
  return { ...state, id: `fake-${userId}`, purchaserId: userId, expiresAt, replacedId: null };
}

/** Accepts every `FakeReceipt` without contacting a store. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async verifyPurchase(purchaseToken: string): Promise<StoreSubscription> {
    return convertFakeReceipt(JSON.parse(purchaseToken) as FakeReceipt, this.clock);
  }

  async verifyNotification({ body }: StoreNotification): Promise<StoreSubscription> {
    return convertFakeReceipt(body as FakeReceipt, this.clock);
  }

  async fetchSubscription(): Promise<null> {
    return null;
  }
}
