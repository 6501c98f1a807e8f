import type { StoreEventName } from '../../../dev/fakes/app/fake-billing-client.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import {
  signInToNewHousehold,
  simulateStoreEvent,
} from '../../../test/acceptance/harness/subscriptions.ts';
import { captureState } from '../capture-state.ts';
import { pressButtons, scrollToText } from '../support/interactions.ts';

async function openSettings(device: Device): Promise<void> {
  await device.signInToSampleAccount();
  await device.navigate('/settings');
  await device.page.getByText('Dinner time').waitFor();
}

async function pressRow(device: Device, name: string): Promise<void> {
  await openSettings(device);
  await pressButtons(device, name);
}

/** Scrolls to `text`, and waits for the toast that announces paid access to disappear. */
async function scrollToSubscription(device: Device, text: string): Promise<void> {
  await scrollToText(device, text);
  await device.page.getByText('You now have Weeknight Plus').waitFor({ state: 'hidden' });
}

captureState('settings--free', ({ device }) => openSettings(device));

captureState('settings--preferences', async ({ device }) => {
  await openSettings(device);
  await scrollToText(device, 'Dinner time');
});

const SUBSCRIPTION_STATES: [string, StoreEventName, string][] = [
  ['trial', 'trial', 'Free trial'],
  ['subscribed', 'renewal', 'Renews'],
  ['canceled', 'cancellation', 'You keep Plus'],
  ['payment-failed', 'gracePeriod', 'Payment due'],
  ['lapsed', 'lapse', 'Your subscription ended'],
];

for (const [stateName, eventName, text] of SUBSCRIPTION_STATES) {
  captureState(`settings--${stateName}`, async ({ device }) => {
    await openSettings(device);
    await simulateStoreEvent(device, eventName);
    await scrollToSubscription(device, text);
  });
}

captureState('settings--covered-by-household', async ({ device, openDevice }) => {
  const subscriber = await openDevice();
  await signInToNewHousehold(device, subscriber);
  await device.navigate('/settings');
  await simulateStoreEvent(subscriber, 'trial');
  await scrollToSubscription(device, 'covers your household');
});

captureState('settings--name', ({ device }) => pressRow(device, 'Alex'));
captureState('settings--sign-out', ({ device }) => pressRow(device, 'Sign out'));

captureState('settings--sign-out-unsent', async ({ device }) => {
  await openSettings(device);
  await device.setOnline(false);
  await pressButtons(device, 'Increase servings', 'Sign out');
});

captureState('settings--export-offline', async ({ device }) => {
  await openSettings(device);
  await device.setOnline(false);
  await pressButtons(device, 'Export my data');
  await device.page.getByRole('alert').waitFor();
  await scrollToText(device, 'Export my data');
});

captureState('delete-account--subscribed-owner', async ({ device }) => {
  await device.signInToSampleAccount({ isSubscribed: true });
  await device.navigate('/delete-account');
  await device.page.getByText('becomes the owner').waitFor();
});

captureState('delete-account--confirmation', async ({ device }) => {
  await device.signIn();
  await device.navigate('/delete-account');
  await pressButtons(device, 'Delete my account');
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('delete-account--offline', async ({ device }) => {
  await device.signIn();
  await device.navigate('/delete-account');
  await device.setOnline(false);
  await device.page.getByText('Connect to delete').waitFor();
});
