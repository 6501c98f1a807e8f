import type { BillingPeriod } from '@weeknight/core/billing/subscription.ts';
import type {
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap';
import type { Offering } from '../services/billing-client.ts';

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };
const MICROS_PER_UNIT = 1_000_000;

function getTrialDayCount(offer: SubscriptionOffer | undefined): number | null {
  if (offer?.paymentMode !== 'free-trial' || !offer.period || offer.period.unit === 'unknown')
    return null;
  return DAYS_PER_UNIT[offer.period.unit] * offer.period.value * (offer.periodCount ?? 1);
}

/** The App Store lists the introductory offer whether or not the user is eligible. */
export function convertAppStoreProduct(
  period: BillingPeriod,
  product: Pick<ProductSubscriptionIOS, 'displayPrice' | 'price' | 'subscriptionOffers'>,
  isTrialEligible: boolean,
): Offering {
  const introductoryOffer = product.subscriptionOffers?.find(
    (offer) => offer.type === 'introductory',
  );
  return {
    period,
    displayPrice: product.displayPrice,
    price: product.price ?? 0,
    trialDayCount: isTrialEligible ? getTrialDayCount(introductoryOffer) : null,
  };
}

/** Google Play lists the base plan, which has one pricing phase, and the offers that the user is eligible for. */
export function convertGooglePlayProduct(
  period: BillingPeriod,
  { subscriptionOffers: offers }: Pick<ProductSubscriptionAndroid, 'subscriptionOffers'>,
): Offering | null {
  const offer =
    offers.find((candidate) => getTrialDayCount(candidate) !== null) ??
    offers.find((candidate) => candidate.pricingPhasesAndroid?.pricingPhaseList.length === 1);
  const recurringPhase = offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  if (!offer?.offerTokenAndroid || !recurringPhase) return null;
  return {
    period,
    displayPrice: recurringPhase.formattedPrice,
    price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
    trialDayCount: getTrialDayCount(offer),
    offerToken: offer.offerTokenAndroid,
  };
}
