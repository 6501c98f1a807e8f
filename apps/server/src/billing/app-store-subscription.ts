import {
  AutoRenewStatus,
  OfferDiscountType,
  Status,
  type AppStoreServerAPIClient,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import {
  findBillingPeriod,
  type SubscriptionStatus,
} from '@weeknight/core/billing/subscription.ts';
import { buildBillingError } from './billing-errors.ts';
import type { StoreSubscription } from '../context/purchase-verifier.ts';

export interface AppStoreEnvironment {
  dataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

const SUBSCRIPTION_STATUSES: Record<number, SubscriptionStatus> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'gracePeriod',
  [Status.BILLING_RETRY]: 'billingRetry',
  [Status.REVOKED]: 'revoked',
};

/** Reads the current state of the subscription whose original transaction id is `id`. */
export async function fetchAppStoreSubscription(
  { dataVerifier, apiClient }: AppStoreEnvironment,
  id: string,
): Promise<StoreSubscription> {
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(id);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === id);
  if (!latest?.status || !latest.signedTransactionInfo || !latest.signedRenewalInfo)
    throw buildBillingError('purchase_invalid');

  const transaction = await dataVerifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const period = findBillingPeriod(transaction.productId);
  const status = SUBSCRIPTION_STATUSES[latest.status] ?? 'expired';
  const expiryTime =
    status === 'gracePeriod' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  if (!period || !expiryTime) throw buildBillingError('purchase_invalid');

  const isTrial =
    status === 'active' && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
  return {
    id,
    purchaserId: transaction.appAccountToken ?? null,
    period,
    status: isTrial ? 'trial' : status,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    expiresAt: new Date(transaction.revocationDate ?? expiryTime),
    replacedId: null,
  };
}
