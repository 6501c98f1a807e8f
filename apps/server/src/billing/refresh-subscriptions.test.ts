import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { expect, test, vi } from 'vitest';
import { fetchAccount, submitPurchase } from '../../../../test/support/account-requests.ts';
import { createTestSession, startTestServer } from '../../../../test/support/test-server.ts';
import {
  buildTransaction,
  startAppStoreSimulator,
} from '../../../../test/support/vendors/app-store-simulator.ts';
import {
  buildLineItem,
  startGooglePlaySimulator,
} from '../../../../test/support/vendors/google-play-simulator.ts';
import { refreshExpiringSubscriptions } from './refresh-subscriptions.ts';

const appStore = await startAppStoreSimulator();
const prereleaseAppStore = await startAppStoreSimulator({ isAppReleased: false });
const prereleaseServer = await startTestServer({
  purchaseVerifiers: { appStore: prereleaseAppStore.verifier },
});
const googlePlay = await startGooglePlaySimulator();
const server = await startTestServer({
  purchaseVerifiers: { appStore: appStore.verifier, googlePlay: googlePlay.verifier },
});
const logger = { warn: vi.fn() };

/** Records a subscription that expired yesterday, then renews it in the store only. */
async function createUnreportedRenewal(environment = 'Production') {
  const session = await createTestSession(server);
  const transaction = buildTransaction({ environment, expiresDate: Date.now() - DAY_MS });
  await submitPurchase(server, session, 'appStore', await appStore.setSubscription(transaction));
  await appStore.setSubscription({ ...transaction, expiresDate: Date.now() + 30 * DAY_MS });
  return session;
}

test.each(['Production', 'Sandbox'])(
  'an App Store renewal in %s is recorded without a notification',
  async (environment) => {
    const session = await createUnreportedRenewal(environment);
    await refreshExpiringSubscriptions(server.context, logger);
    expect((await fetchAccount(server, session)).entitlementActive).toBe(true);
  },
);

test('a Sandbox renewal is recorded while Production answers 401 for an unreleased app', async () => {
  const session = await createTestSession(prereleaseServer);
  const transaction = buildTransaction({
    environment: 'Sandbox',
    expiresDate: Date.now() - DAY_MS,
  });
  const purchaseToken = await prereleaseAppStore.setSubscription(transaction);
  await submitPurchase(prereleaseServer, session, 'appStore', purchaseToken);
  await prereleaseAppStore.setSubscription({ ...transaction, expiresDate: Date.now() + DAY_MS });
  await refreshExpiringSubscriptions(prereleaseServer.context, logger);
  expect((await fetchAccount(prereleaseServer, session)).entitlementActive).toBe(true);
});

test('a Google Play renewal is recorded without a notification', async () => {
  const session = await createTestSession(server);
  const purchaseToken = googlePlay.createPurchase(null, { lineItems: [buildLineItem(-1)] });
  await submitPurchase(server, session, 'googlePlay', purchaseToken);
  googlePlay.updatePurchase(purchaseToken, { lineItems: [buildLineItem(30)] });
  await refreshExpiringSubscriptions(server.context, logger);
  expect((await fetchAccount(server, session)).entitlementActive).toBe(true);
});

test('a failed read of one subscription does not stop the refresh of the next', async () => {
  const sessions = [await createUnreportedRenewal(), await createUnreportedRenewal()];
  vi.spyOn(appStore.verifier, 'fetchSubscription').mockRejectedValueOnce(new Error('Timeout'));
  await refreshExpiringSubscriptions(server.context, logger);
  const accounts = await Promise.all(sessions.map((session) => fetchAccount(server, session)));
  expect(accounts.map((account) => account.entitlementActive).sort()).toEqual([false, true]);
});
