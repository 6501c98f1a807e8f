import { Status, type JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import type { Session } from '@weeknight/core/account/account.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { expect, test } from 'vitest';
import { fetchAccount, submitPurchase } from '../../../../test/support/account-requests.ts';
import {
  createTestSession,
  sendRequest,
  startTestServer,
} from '../../../../test/support/test-server.ts';
import { createAppStoreSigner } from '../../../../test/support/vendors/app-store-signer.ts';
import {
  buildTransaction,
  startAppStoreSimulator,
} from '../../../../test/support/vendors/app-store-simulator.ts';

const appStore = await startAppStoreSimulator();
const unresponsiveAppStore = await startAppStoreSimulator({ isResponding: false, timeoutMs: 50 });
const server = await startTestServer({
  purchaseVerifiers: { appStore: appStore.verifier },
  logLevel: 'silent',
});
const untrustedSigner = createAppStoreSigner();
const YESTERDAY = Date.now() - DAY_MS;

function submitToken(session: Session, purchaseToken: string) {
  return submitPurchase(server, session, 'appStore', purchaseToken);
}

async function sendNotification(...parameters: Parameters<typeof appStore.buildNotification>) {
  const body = await appStore.buildNotification(...parameters);
  return sendRequest(server, 'POST', '/v1/billing/notifications/appStore', { body });
}

/** Creates a user and their purchase in the store, without telling the server. */
async function createPurchase(overrides: JWSTransactionDecodedPayload = {}) {
  const session = await createTestSession(server);
  const transaction = buildTransaction({ appAccountToken: session.account.user.id, ...overrides });
  return { session, transaction, purchaseToken: await appStore.setSubscription(transaction) };
}

test.each(['Production', 'Sandbox'])('a %s purchase grants an entitlement', async (environment) => {
  const { session, purchaseToken } = await createPurchase({ environment });
  expect((await submitToken(session, purchaseToken)).body).toMatchObject({
    entitlementActive: true,
    subscription: { store: 'appStore', period: 'annual', status: 'active', willRenew: true },
  });
});

test('a free trial is reported as a trial', async () => {
  const { session, purchaseToken } = await createPurchase({ offerDiscountType: 'FREE_TRIAL' });
  expect((await submitToken(session, purchaseToken)).body.subscription.status).toBe('trial');
});

test('a token signed under another root certificate is rejected', async () => {
  const { session, transaction } = await createPurchase();
  const response = await submitToken(session, await untrustedSigner.signPayload(transaction));
  expect(response.body.error.code).toBe('purchase_invalid');
});

test.each([
  { bundleId: 'com.example.other' },
  { productId: 'other.product' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
])('a token with %o is rejected', async (overrides) => {
  const { session, purchaseToken } = await createPurchase(overrides);
  expect((await submitToken(session, purchaseToken)).body.error.code).toBe('purchase_invalid');
});

test('a malformed token is rejected', async () => {
  const response = await submitToken(await createTestSession(server), 'not-a-jws');
  expect(response.body.error.code).toBe('purchase_invalid');
});

test('another account’s token is rejected', async () => {
  const { purchaseToken } = await createPurchase();
  const response = await submitToken(await createTestSession(server), purchaseToken);
  expect(response.body.error.code).toBe('purchase_owned_by_other_account');
});

test('an expired token grants nothing', async () => {
  const { session, transaction } = await createPurchase({ expiresDate: YESTERDAY });
  const response = await submitToken(
    session,
    await appStore.setSubscription(transaction, Status.EXPIRED),
  );
  expect(response.body.entitlementActive).toBe(false);
});

test('a token that was signed before a refund grants nothing', async () => {
  const { session, transaction, purchaseToken } = await createPurchase();
  await appStore.setSubscription({ ...transaction, revocationDate: Date.now() }, Status.REVOKED);
  expect((await submitToken(session, purchaseToken)).body.entitlementActive).toBe(false);
});

test('a failure of the App Store Server API gives status 503', async () => {
  const purchaseToken = await appStore.signTransaction(buildTransaction({}));
  expect((await submitToken(await createTestSession(server), purchaseToken)).statusCode).toBe(503);
});

test('a request that the App Store Server API never answers times out', async () => {
  const purchaseToken = await unresponsiveAppStore.setSubscription(buildTransaction({}));
  await expect(unresponsiveAppStore.verifier.verifyPurchase(purchaseToken)).rejects.toMatchObject({
    code: 'store_unreachable',
  });
});

test.each(['Production', 'Sandbox'])(
  'a %s notification grants an entitlement before the app submits the purchase',
  async (environment) => {
    const { session, transaction } = await createPurchase({ environment });
    await sendNotification('SUBSCRIBED', transaction);
    expect((await fetchAccount(server, session)).entitlementActive).toBe(true);
  },
);

test('a renewal extends the expiry', async () => {
  const { session, transaction, purchaseToken } = await createPurchase();
  await submitToken(session, purchaseToken);
  const renewal = { ...transaction, expiresDate: Date.parse('2040-01-01') };
  await appStore.setSubscription(renewal);
  await sendNotification('DID_RENEW', renewal);
  expect((await fetchAccount(server, session)).subscription?.expiresAt).toBe(
    '2040-01-01T00:00:00.000Z',
  );
});

test('a grace period keeps the entitlement after the paid period', async () => {
  const { session, transaction } = await createPurchase({ expiresDate: YESTERDAY });
  await appStore.setSubscription(transaction, Status.BILLING_GRACE_PERIOD, {
    gracePeriodExpiresDate: Date.now() + DAY_MS,
  });
  await sendNotification('DID_FAIL_TO_RENEW', transaction);
  expect(await fetchAccount(server, session)).toMatchObject({
    entitlementActive: true,
    subscription: { status: 'gracePeriod' },
  });
});

test('a cancellation keeps the entitlement until the expiry', async () => {
  const { session, transaction } = await createPurchase();
  await appStore.setSubscription(transaction, Status.ACTIVE, { autoRenewStatus: 0 });
  await sendNotification('DID_CHANGE_RENEWAL_STATUS', transaction);
  expect(await fetchAccount(server, session)).toMatchObject({
    entitlementActive: true,
    subscription: { willRenew: false },
  });
});

test.each([
  ['REFUND', Status.REVOKED, 'revoked'],
  ['GRACE_PERIOD_EXPIRED', Status.BILLING_RETRY, 'billingRetry'],
  ['EXPIRED', Status.EXPIRED, 'expired'],
])('a %s notification ends the entitlement', async (notificationType, storeStatus, status) => {
  const { session, transaction, purchaseToken } = await createPurchase();
  await submitToken(session, purchaseToken);
  await appStore.setSubscription(transaction, storeStatus);
  await sendNotification(notificationType, transaction);
  expect(await fetchAccount(server, session)).toMatchObject({
    entitlementActive: false,
    subscription: { status },
  });
});

test('a purchase notification that arrives after the refund’s grants nothing', async () => {
  const { session, transaction } = await createPurchase();
  const refund = { ...transaction, revocationDate: Date.now() };
  await appStore.setSubscription(refund, Status.REVOKED);
  await sendNotification('REFUND', refund);
  await sendNotification('SUBSCRIBED', transaction);
  expect((await fetchAccount(server, session)).entitlementActive).toBe(false);
});

test('concurrent duplicates of a notification all succeed', async () => {
  const { transaction } = await createPurchase();
  const responses = await Promise.all(
    [1, 2, 3].map(() => sendNotification('SUBSCRIBED', transaction)),
  );
  expect(responses.map((response) => response.statusCode)).toEqual([204, 204, 204]);
});

test('a forged notification is rejected', async () => {
  const { transaction } = await createPurchase();
  expect(
    (await sendNotification('SUBSCRIBED', transaction, untrustedSigner.signPayload)).statusCode,
  ).toBe(400);
});

test('a test notification is accepted', async () => {
  expect((await sendNotification('TEST')).statusCode).toBe(204);
});
