import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import {
  findBillingPeriod,
  isEntitledStatus,
  PRODUCT_IDS,
  type SubscriptionStatus,
} from '@weeknight/core/billing/subscription.ts';
import { buildBillingError } from './billing-errors.ts';
import { readNotifiedPurchaseToken, type PushAuthentication } from './google-play-notification.ts';
import type { PurchaseVerifier, StoreSubscription } from '../context/purchase-verifier.ts';

interface GooglePlayOptions {
  publisher: androidpublisher_v3.Androidpublisher;
  packageName: string;
  pushAuthentication: PushAuthentication;
}

/** Omits the states of a purchase that was never paid, which must not replace its predecessor. */
const SUBSCRIPTION_STATUSES: Record<string, SubscriptionStatus> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A canceled subscription is paid for until its expiry.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'gracePeriod',
  SUBSCRIPTION_STATE_ON_HOLD: 'billingRetry',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

/** The responses to a token that is malformed, unknown, or more than 60 days past its expiry. */
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

function getExpiryTime({
  expiryTime,
}: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

function convertPurchase(
  purchaseToken: string,
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
): StoreSubscription | null {
  // A deferred plan change has an item for each plan. The current one has the latest expiry.
  const item = purchase.lineItems?.toSorted(
    (first, second) => getExpiryTime(second) - getExpiryTime(first),
  )[0];
  const period = findBillingPeriod(item?.productId);
  const status = SUBSCRIPTION_STATUSES[purchase.subscriptionState ?? ''];
  if (!item || !period || !status) return null;

  const resubscription = purchase.outOfAppPurchaseContext;
  const identifiers =
    purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
  return {
    id: purchaseToken,
    purchaserId: identifiers?.obfuscatedExternalAccountId ?? null,
    period,
    status: status === 'active' && item.offerPhase?.freeTrial ? 'trial' : status,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    expiresAt: new Date(getExpiryTime(item)),
    replacedId: purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? null,
  };
}

export function createGooglePlayVerifier({
  publisher: { purchases },
  packageName,
  pushAuthentication,
}: GooglePlayOptions): PurchaseVerifier {
  async function fetchSubscription(token: string): Promise<StoreSubscription | null> {
    const response = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch((error: { status?: number }) => {
        if (UNKNOWN_TOKEN_STATUS_CODES.includes(error.status ?? 0)) return null;
        throw buildBillingError('store_unreachable', error);
      });
    const subscription = response && convertPurchase(token, response.data);
    if (!subscription) return null;

    const isUnacknowledged = response.data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    if (!isUnacknowledged || !isEntitledStatus(subscription.status)) return subscription;
    const subscriptionId = PRODUCT_IDS[subscription.period];
    return {
      ...subscription,
      acknowledgeDelivery: () =>
        purchases.subscriptions.acknowledge({ packageName, subscriptionId, token }),
    };
  }

  return {
    fetchSubscription,

    async verifyPurchase(purchaseToken): Promise<StoreSubscription> {
      const subscription = await fetchSubscription(purchaseToken);
      if (!subscription) throw buildBillingError('purchase_invalid');
      return subscription;
    },

    async verifyNotification(notification): Promise<StoreSubscription | null> {
      const purchaseToken = await readNotifiedPurchaseToken(notification, pushAuthentication);
      return purchaseToken ? fetchSubscription(purchaseToken) : null;
    },
  };
}
