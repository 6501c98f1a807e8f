import {
  AutoRenewStatus,
  OfferDiscountType,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import {
  findBillingPeriod,
  type SubscriptionStatus,
} from '@weeknight/core/billing/subscription.ts';
import { object, string } from 'yup';
import { parseInput } from '../http/parse-input.ts';
import { buildBillingError } from './billing-errors.ts';
import type { PurchaseVerifier, StoreSubscription } from './purchase-verifier.ts';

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

/** A Sandbox notification has no `appAppleId`, which Production reports as a wrong app. */
const ENVIRONMENT_MISMATCHES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const notificationSchema = object({ signedPayload: string().required() });

function throwBillingError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw buildBillingError(isRetryable ? 'store_unreachable' : 'purchase_invalid', error);
}

async function fetchSubscription(
  { dataVerifier, apiClient }: AppStoreEnvironment,
  signedTransaction: string,
): Promise<StoreSubscription> {
  const { originalTransactionId: id = '' } =
    await dataVerifier.verifyAndDecodeTransaction(signedTransaction);
  const { data: groups = [] } = await apiClient
    .getAllSubscriptionStatuses(id)
    .catch((error: unknown) => {
      throw buildBillingError('store_unreachable', error);
    });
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

/** App Review and TestFlight purchase in Sandbox, so a production server accepts both environments. */
export function createAppStoreVerifier(
  production: AppStoreEnvironment,
  sandbox: AppStoreEnvironment,
): PurchaseVerifier {
  function verifyInEitherEnvironment<Result>(
    verify: (environment: AppStoreEnvironment) => Promise<Result>,
  ): Promise<Result> {
    return verify(production)
      .catch((error: unknown) => {
        if (error instanceof VerificationException && ENVIRONMENT_MISMATCHES.includes(error.status))
          return verify(sandbox);
        throw error;
      })
      .catch(throwBillingError);
  }

  return {
    verifyPurchase: (purchaseToken) =>
      verifyInEitherEnvironment((environment) => fetchSubscription(environment, purchaseToken)),

    verifyNotification: ({ body }) =>
      verifyInEitherEnvironment(async (environment) => {
        const { signedPayload } = parseInput(notificationSchema, body);
        const { data } = await environment.dataVerifier.verifyAndDecodeNotification(signedPayload);
        return data?.signedTransactionInfo
          ? fetchSubscription(environment, data.signedTransactionInfo)
          : null;
      }),
  };
}
