import { describeSubscription } from './describe-subscription.ts';

test.each([
  ['trial', true, 'Free trial. Your annual plan starts Jan 23, 2027.'],
  ['trial', false, 'Free trial until Jan 23, 2027. You won’t be charged.'],
  ['active', true, 'Annual plan. Renews Jan 23, 2027.'],
  ['active', false, 'Canceled. You keep Plus until Jan 23, 2027.'],
  ['gracePeriod', true, 'Your payment failed. Update it by Jan 23, 2027 to keep Plus.'],
  ['expired', false, 'Your subscription ended Jan 23, 2027.'],
] as const)('status %s with willRenew %s reads "%s"', (status, willRenew, expectedText) => {
  const text = describeSubscription({
    store: 'appStore',
    period: 'annual',
    expiresAt: '2027-01-23T12:00',
    status,
    willRenew,
  });
  expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
});
