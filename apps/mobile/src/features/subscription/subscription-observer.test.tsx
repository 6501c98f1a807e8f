import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderApp } from '../../test/render-app.tsx';
import { createUnredeemedPurchase } from './test/create-unredeemed-purchase.ts';

function renderOfflineWithPurchase() {
  return renderApp({
    prepare: (app) => {
      createUnredeemedPurchase(app);
      app.fakes.networkMonitor.setOnline(false);
    },
  });
}

test('a pending purchase that is approved after the Paywall closed grants access', async () => {
  const { fakes } = await renderApp({ path: '/paywall' });
  fakes.billingClient.store.setState({ purchaseOutcome: 'pending' });
  await pressControl('button', 'Start 14-day free trial');
  await pressControl('button', 'Close');

  fakes.billingClient.approvePendingPurchase();

  expect(await screen.findByText('You now have Weeknight Plus.')).toBeOnTheScreen();
});

test('a purchase from before the launch is redeemed and then finished', async () => {
  const { client, fakes } = await renderApp({ prepare: createUnredeemedPurchase });

  await waitFor(() => {
    expect(client.store.getState().account?.entitlementActive).toBe(true);
    expect(fakes.billingClient.store.getState().hasUnfinishedTransaction).toBe(false);
  });
});

test('a purchase stays unfinished while the server is unreachable', async () => {
  const app = await renderApp({
    path: '/paywall',
    prepare: ({ fakes }) => fakes.networkMonitor.setOnline(false),
  });
  createUnredeemedPurchase(app);

  await pressControl('button', 'Restore');
  await screen.findByText(/^Your purchase is safe/);

  expect(app.fakes.billingClient.store.getState().hasUnfinishedTransaction).toBe(true);
});

test('a purchase is redeemed when the connection returns', async () => {
  const { fakes } = await renderOfflineWithPurchase();

  await act(() => fakes.networkMonitor.setOnline(true));

  expect(await screen.findByText('You now have Weeknight Plus.')).toBeOnTheScreen();
});
