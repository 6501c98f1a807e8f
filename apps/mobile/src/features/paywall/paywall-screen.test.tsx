import { screen } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp, startClient, type TestApp } from '../../test/render-app.tsx';
import { createHousehold } from '../household/test/test-household.ts';
import { createUnredeemedPurchase } from '../subscription/test/create-unredeemed-purchase.ts';

type BillingState = ReturnType<TestApp['fakes']['billingClient']['store']['getState']>;

function renderPaywall(billingState: Partial<BillingState> = {}) {
  return renderApp({
    path: '/paywall',
    prepare: ({ fakes }) => fakes.billingClient.store.setState(billingState),
  });
}

function startTrial() {
  return pressControl('button', 'Start 14-day free trial');
}

test('the annual plan is preselected, with the store’s price and its savings', async () => {
  await renderPaywall();

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    'AnnualSave 33%$39.99 a year',
  );
});

test('starting the trial confirms when the plan begins', async () => {
  await renderPaywall();

  await startTrial();

  expect(await screen.findByText(/^Free trial\. Your annual plan starts/)).toBeOnTheScreen();
});

test('a user who is not eligible subscribes without a trial', async () => {
  await renderPaywall({ isTrialEligible: false });

  await pressControl('radio', /Monthly/);
  await pressControl('button', 'Subscribe');

  expect(await screen.findByText(/^Monthly plan\. Renews/)).toBeOnTheScreen();
});

test('a purchase ends on the signature recipe that the user tried to open', async () => {
  await renderApp({ path: '/paywall?destination=/recipe/steak-au-poivre' });

  await startTrial();
  await pressControl('button', 'Continue');

  expect(await screen.findByRole('button', { name: 'Start cooking' })).toBeOnTheScreen();
});

test('a destination outside the app is ignored', async () => {
  await renderApp({ path: '/paywall?destination=//example.com', session: { isSubscribed: true } });

  await pressControl('button', 'Continue');

  expect(await screen.findByText('Plan your first dinner')).toBeOnTheScreen();
});

test.each([
  ['canceled', 'Purchase canceled. You weren’t charged.'],
  ['pending', /^Waiting for approval/],
  ['failure', /^The purchase didn’t go through/],
] as const)('the outcome %s is explained', async (purchaseOutcome, expectedText) => {
  await renderPaywall({ purchaseOutcome });

  await startTrial();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the plans load on a retry after the store was unavailable', async () => {
  const { fakes } = await renderPaywall({ isStoreAvailable: false });
  await screen.findByText(/^The store isn’t available/);

  fakes.billingClient.store.setState({ isStoreAvailable: true });
  await pressControl('button', 'Try again');

  expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();
});

test('no plan is offered if the server cannot verify this store’s purchases', async () => {
  await renderApp({
    path: '/paywall',
    prepare: ({ client }) =>
      client.store.setState(({ config }) => ({ config: { ...config, purchase_stores: [] } })),
  });

  expect(await screen.findByText(/^The store isn’t available/)).toBeOnTheScreen();
});

test('no plan is offered while offline', async () => {
  await renderApp({
    path: '/paywall',
    prepare: ({ fakes }) => fakes.networkMonitor.setOnline(false),
  });

  expect(await screen.findByText('You’re offline. Connect to see the plans.')).toBeOnTheScreen();
});

test('Restore grants access for a purchase that the server has not seen', async () => {
  const app = await renderPaywall();
  await screen.findByText('$4.99 a month');
  createUnredeemedPurchase(app);

  await pressControl('button', 'Restore');

  expect(await screen.findByText('Welcome to Plus')).toBeOnTheScreen();
});

test('Restore reports a store account without a subscription', async () => {
  await renderPaywall();

  await pressControl('button', 'Restore');

  expect(
    await screen.findByText('This store account has no active subscription.'),
  ).toBeOnTheScreen();
});

test('Restore reports a purchase that belongs to another account', async () => {
  const { fakes } = await renderPaywall();
  createUnredeemedPurchase({ fakes, client: (await startClient()).client });

  await pressControl('button', 'Restore');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /belongs to another Weeknight account/,
  );
});

test('a member whose household has a subscriber is told that they are covered', async () => {
  const inviteCode = await createHousehold({
    isSubscribed: true,
    profile: { displayName: 'Blair' },
  });

  await renderApp({
    path: '/paywall',
    prepare: ({ client }) => client.households.joinHousehold(inviteCode, false),
  });

  expect(await screen.findByText(/^Blair subscribes/)).toBeOnTheScreen();
});

test.each([
  ['Terms', '/terms'],
  ['Privacy', '/privacy'],
])('%s opens the server’s page', async (label, path) => {
  const { fakes } = await renderPaywall();

  await pressControl('button', label);

  expect(fakes.linkOpener.getOpenedUrl()).toBe(fakes.apiUrl + path);
});

describe('a subscription whose payment failed', () => {
  function renderSuspendedPaywall() {
    return renderApp({
      path: '/paywall',
      prepare: async ({ client, fakes }) => {
        await fakes.billingClient.simulateEvent(
          client.store.getState().account!.user.id,
          'billingRetry',
        );
        await client.synchronize();
      },
    });
  }

  test('is offered in place of the plans', async () => {
    await renderSuspendedPaywall();

    await screen.findByRole('button', { name: 'Manage subscription' });

    expect(screen.queryByLabelText(/^(Plan|Loading prices)$/)).not.toBeOnTheScreen();
  });

  test('does not prevent a new one', async () => {
    await renderSuspendedPaywall();

    await pressControl('button', 'Start a new one instead');

    expect(await screen.findByRole('radio', { checked: true })).toBeOnTheScreen();
  });
});
