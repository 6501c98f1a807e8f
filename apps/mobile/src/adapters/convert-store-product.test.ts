import type { SubscriptionOffer } from 'expo-iap';
import { convertAppStoreProduct, convertGooglePlayProduct } from './convert-store-product.ts';

const TRIAL_OFFER: SubscriptionOffer = {
  id: 'trial',
  type: 'introductory',
  paymentMode: 'free-trial',
  period: { unit: 'week', value: 2 },
  displayPrice: 'Free',
  price: 0,
};
const APP_STORE_PRODUCT = {
  displayPrice: '$39.99',
  price: 39.99,
  subscriptionOffers: [TRIAL_OFFER],
};

const RECURRING_PHASE = {
  billingCycleCount: 0,
  billingPeriod: 'P1Y',
  formattedPrice: '39,99 €',
  priceAmountMicros: '39990000',
  priceCurrencyCode: 'EUR',
  recurrenceMode: 1,
};
const FREE_PHASE = { ...RECURRING_PHASE, formattedPrice: 'Free', priceAmountMicros: '0' };
const PLAY_BASE_PLAN: SubscriptionOffer = {
  ...TRIAL_OFFER,
  paymentMode: null,
  offerTokenAndroid: 'base-token',
  pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] },
};
const PLAY_TRIAL_OFFER = {
  ...TRIAL_OFFER,
  offerTokenAndroid: 'trial-token',
  pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, RECURRING_PHASE] },
};

test('an eligible App Store user gets a two-week trial as 14 days', () => {
  expect(convertAppStoreProduct('annual', APP_STORE_PRODUCT, true).trialDayCount).toBe(14);
});

test('an ineligible App Store user gets no trial', () => {
  expect(convertAppStoreProduct('annual', APP_STORE_PRODUCT, false).trialDayCount).toBeNull();
});

test('a Google Play trial offer is preferred, with its recurring price', () => {
  expect(
    convertGooglePlayProduct('annual', { subscriptionOffers: [PLAY_BASE_PLAN, PLAY_TRIAL_OFFER] }),
  ).toEqual({
    period: 'annual',
    displayPrice: '39,99 €',
    price: 39.99,
    trialDayCount: 14,
    offerToken: 'trial-token',
  });
});

test('without a Google Play trial offer the base plan is used', () => {
  expect(
    convertGooglePlayProduct('annual', { subscriptionOffers: [PLAY_BASE_PLAN] }),
  ).toMatchObject({
    trialDayCount: null,
    offerToken: 'base-token',
  });
});
