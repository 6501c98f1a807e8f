import {
  BILLING_PERIODS,
  PRODUCT_IDS,
  type BillingPeriod,
} from '@weeknight/core/billing/subscription.ts';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type {
  BillingClient,
  Offering,
  PurchaseResult,
  StorePurchase,
} from '../services/billing-client.ts';
import { convertAppStoreProduct, convertGooglePlayProduct } from './convert-store-product.ts';

/** The outcomes that the stores report as errors. */
const RESULTS_BY_ERROR_CODE: Record<string, PurchaseResult> = {
  [ErrorCode.UserCancelled]: 'canceled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

async function findOffering(
  products: ProductOrSubscription[],
  period: BillingPeriod,
): Promise<Offering | null> {
  const product = products.find(({ id }) => id === PRODUCT_IDS[period]);
  if (product?.type !== 'subs') return null;
  if (product.platform === 'android') return convertGooglePlayProduct(period, product);
  const groupId = product.subscriptionGroupIdIOS;
  return convertAppStoreProduct(
    period,
    product,
    groupId ? await isEligibleForIntroOfferIOS(groupId) : false,
  );
}

async function getOfferings(): Promise<Offering[]> {
  await initConnection();
  const products = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' });
  const offerings = await Promise.all(
    BILLING_PERIODS.map((period) => findOffering(products ?? [], period)),
  );
  return offerings.filter((offering) => offering !== null);
}

/** Returns null for a purchase that is not paid yet. */
function convertPurchase(purchase: Purchase): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    purchaseToken: purchase.purchaseToken,
    finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function showPaymentSheet({ period, offerToken }: Offering, userId: string): Promise<unknown> {
  const sku = PRODUCT_IDS[period];
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: userId },
      google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers },
    },
  });
}

function purchaseOffering(offering: Offering, userId: string): Promise<PurchaseResult> {
  const listeners: { remove(): void }[] = [];
  return new Promise<PurchaseResult>((resolve, reject) => {
    function handlePurchase(purchase: Purchase): void {
      if (purchase.productId === PRODUCT_IDS[offering.period])
        resolve(convertPurchase(purchase) ?? 'pending');
    }
    function handleError(error: { code?: string }): void {
      const result = RESULTS_BY_ERROR_CODE[error.code ?? ''];
      if (result) resolve(result);
      else reject(error);
    }
    // For a product that the user already owns, iOS delivers the earlier transaction again.
    listeners.push(purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }));
    listeners.push(purchaseErrorListener(handleError));
    showPaymentSheet(offering, userId).catch(handleError);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function getCurrentPurchases(): Promise<StorePurchase[]> {
  await initConnection();
  return (await getAvailablePurchases()).flatMap((purchase) => convertPurchase(purchase) ?? []);
}

export const nativeBillingClient: BillingClient = {
  storeName: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
  getOfferings,
  purchase: purchaseOffering,
  getCurrentPurchases,

  async restore() {
    await initConnection();
    await restorePurchases();
    return getCurrentPurchases();
  },

  subscribeToPurchases(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      const paidPurchase = convertPurchase(purchase);
      if (paidPurchase) listener(paidPurchase);
    });
    return () => subscription.remove();
  },

  openSubscriptionManagement: (period) =>
    deepLinkToSubscriptions({
      skuAndroid: PRODUCT_IDS[period],
      packageNameAndroid: Constants.expoConfig?.android?.package,
    }),
};
