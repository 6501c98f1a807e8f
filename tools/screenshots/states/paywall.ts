import type { PurchaseOutcome } from '../../../dev/fakes/app/fake-billing-client.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import {
  signInToNewHousehold,
  simulateStoreEvent,
} from '../../../test/acceptance/harness/subscriptions.ts';
import { captureState } from '../capture-state.ts';
import { scrollToText } from '../support/interactions.ts';

async function openPaywall(device: Device): Promise<void> {
  await device.signIn();
  await device.navigate('/paywall?destination=/plan-week');
}

async function startTrial({ page }: Device, outcome: PurchaseOutcome): Promise<void> {
  await page.evaluate(
    (purchaseOutcome) => window.preview.fakes.billingClient.store.setState({ purchaseOutcome }),
    outcome,
  );
  await page.getByRole('button', { name: 'Start 14-day free trial' }).click();
}

captureState('paywall--trial', async ({ device }) => {
  await openPaywall(device);
  await device.page.getByText('Save 33%').waitFor();
});

captureState('paywall--without-trial', async ({ device }) => {
  await device.page.evaluate(() =>
    window.preview.fakes.billingClient.store.setState({ isTrialEligible: false }),
  );
  await openPaywall(device);
  await device.page.getByRole('radio', { name: 'Monthly' }).click();
});

captureState('paywall--loading', async ({ device }) => {
  await device.page.evaluate(() => {
    window.preview.fakes.billingClient.getOfferings = () => new Promise(() => {});
  });
  await openPaywall(device);
  await device.page.getByLabel('Loading prices').waitFor();
});

captureState('paywall--store-unavailable', async ({ device }) => {
  await device.page.evaluate(() =>
    window.preview.fakes.billingClient.store.setState({ isStoreAvailable: false }),
  );
  await openPaywall(device);
  await scrollToText(device, 'The store isn’t available');
});

captureState('paywall--offline', async ({ device }) => {
  await openPaywall(device);
  await device.setOnline(false);
  await scrollToText(device, 'Connect to see the plans');
});

const OUTCOME_TEXTS: [PurchaseOutcome, string][] = [
  ['success', 'Welcome to Plus'],
  ['canceled', 'Purchase canceled'],
  ['pending', 'Waiting for approval'],
  ['failure', 'didn’t go through'],
];

for (const [outcome, text] of OUTCOME_TEXTS) {
  captureState(`paywall--${outcome}`, async ({ device }) => {
    await openPaywall(device);
    await startTrial(device, outcome);
    await scrollToText(device, text);
  });
}

captureState('paywall--verifying', async ({ device }) => {
  await device.page.route('**/v1/billing/purchases', () => {});
  await openPaywall(device);
  await startTrial(device, 'success');
});

captureState('paywall--unverified', async ({ device }) => {
  await device.page.route('**/v1/billing/purchases', (route) =>
    route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
  );
  await openPaywall(device);
  await startTrial(device, 'success');
  await scrollToText(device, 'Your purchase is safe');
});

captureState('paywall--payment-on-hold', async ({ device }) => {
  await openPaywall(device);
  await simulateStoreEvent(device, 'billingRetry');
  await scrollToText(device, 'Your payment failed');
});

captureState('paywall--covered-by-household', async ({ device, openDevice }) => {
  const subscriber = await openDevice();
  await signInToNewHousehold(device, subscriber);
  await device.navigate('/paywall');
  await simulateStoreEvent(subscriber, 'trial');
  await device.page.getByText('Covered by your household').waitFor();
});

captureState('paywall--nothing-to-restore', async ({ device }) => {
  await openPaywall(device);
  await device.page.getByRole('button', { name: 'Restore' }).click();
  await scrollToText(device, 'no active subscription');
});
