import { isEntitledStatus, type StoreName } from '@weeknight/core/billing/subscription.ts';
import type {
  BillingClient,
  Offering,
  PurchaseResult,
  StorePurchase,
} from '@weeknight/mobile/services/billing-client.ts';
import type { DialogPresenter } from '@weeknight/mobile/services/dialog-presenter.ts';
import { createStore } from 'zustand/vanilla';
import type { DevApi } from '../../dev-api.ts';
import { buildFakeReceipt, type FakeReceipt } from '../fake-receipt.ts';

export type PurchaseOutcome = 'success' | 'canceled' | 'pending' | 'failure';

/** The changes that a store makes to a subscription without the app. */
const STORE_EVENTS = {
  trial: { status: 'trial', willRenew: true, remainingDayCount: 14 },
  renewal: { status: 'active', willRenew: true, remainingDayCount: 30 },
  cancellation: { willRenew: false },
  gracePeriod: { status: 'gracePeriod', willRenew: true, remainingDayCount: 6 },
  billingRetry: { status: 'billingRetry', willRenew: true, remainingDayCount: 0 },
  lapse: { status: 'expired', willRenew: false, remainingDayCount: 0 },
} as const satisfies Record<string, Partial<FakeReceipt>>;

export type StoreEventName = keyof typeof STORE_EVENTS;

const PERIOD_DAY_COUNTS = { annual: 365, monthly: 30 };

interface FakeBillingState {
  isStoreAvailable: boolean;
  isTrialEligible: boolean;
  purchaseOutcome: PurchaseOutcome;
  receipt: FakeReceipt | null;
  pendingReceipt: FakeReceipt | null;
  hasUnfinishedTransaction: boolean;
}

/** One store account with at most one subscription. */
export class FakeBillingClient implements BillingClient {
  readonly store = createStore<FakeBillingState>(() => ({
    isStoreAvailable: true,
    isTrialEligible: true,
    purchaseOutcome: 'success',
    receipt: null,
    pendingReceipt: null,
    hasUnfinishedTransaction: false,
  }));
  storeName: StoreName = 'appStore';
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();
  private readonly devApi: DevApi;
  private readonly dialogPresenter: DialogPresenter;

  constructor(devApi: DevApi, dialogPresenter: DialogPresenter) {
    this.devApi = devApi;
    this.dialogPresenter = dialogPresenter;
  }

  async getOfferings(): Promise<Offering[]> {
    const trialDayCount = this.requireStore().isTrialEligible
      ? STORE_EVENTS.trial.remainingDayCount
      : null;
    return [
      { period: 'annual', displayPrice: '$39.99', price: 39.99, trialDayCount },
      { period: 'monthly', displayPrice: '$4.99', price: 4.99, trialDayCount },
    ];
  }

  async purchase({ period, trialDayCount }: Offering, userId: string): Promise<PurchaseResult> {
    const terms = trialDayCount
      ? STORE_EVENTS.trial
      : { remainingDayCount: PERIOD_DAY_COUNTS[period] };
    const receipt = buildFakeReceipt(userId, { period, ...terms });
    switch (this.requireStore().purchaseOutcome) {
      case 'success':
        return this.completePurchase(receipt);
      case 'canceled':
        return 'canceled';
      case 'pending':
        this.store.setState({ pendingReceipt: receipt });
        return 'pending';
      case 'failure':
        throw new Error('purchaseOutcome is failure');
    }
  }

  restore(): Promise<StorePurchase[]> {
    return this.getCurrentPurchases();
  }

  async getCurrentPurchases(): Promise<StorePurchase[]> {
    const { receipt } = this.requireStore();
    return receipt && isEntitledStatus(receipt.status) ? [this.buildPurchase(receipt)] : [];
  }

  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async openSubscriptionManagement(): Promise<void> {
    const { receipt } = this.requireStore();
    const actions = [
      { label: 'Cancel renewal', value: 'cancellation' as const },
      { label: 'Lapse now', value: 'lapse' as const },
    ];
    const eventName = await this.dialogPresenter.showDialog({
      title: 'Store subscriptions',
      actions: receipt ? actions : [],
      cancelLabel: 'Done',
    });
    if (receipt && eventName) await this.simulateEvent(receipt.userId, eventName);
  }

  approvePendingPurchase(): void {
    const { pendingReceipt } = this.store.getState();
    if (pendingReceipt) this.completePurchase(pendingReceipt);
  }

  /** Changes the subscription and sends the server the store's notification. */
  async simulateEvent(userId: string, eventName: StoreEventName): Promise<void> {
    const previousReceipt = this.store.getState().receipt ?? buildFakeReceipt(userId);
    const receipt = { ...previousReceipt, ...STORE_EVENTS[eventName], userId };
    this.store.setState({ receipt, isTrialEligible: false });
    await this.devApi.requestJson(`/v1/billing/notifications/${this.storeName}`, receipt);
  }

  private requireStore(): FakeBillingState {
    const state = this.store.getState();
    if (!state.isStoreAvailable) throw new Error('isStoreAvailable is false');
    return state;
  }

  private completePurchase(receipt: FakeReceipt): StorePurchase {
    this.store.setState({
      receipt,
      pendingReceipt: null,
      isTrialEligible: false,
      hasUnfinishedTransaction: true,
    });
    const purchase = this.buildPurchase(receipt);
    this.listeners.forEach((listener) => listener(purchase));
    return purchase;
  }

  private buildPurchase(receipt: FakeReceipt): StorePurchase {
    return {
      purchaseToken: JSON.stringify(receipt),
      finishTransaction: async () => this.store.setState({ hasUnfinishedTransaction: false }),
    };
  }
}
