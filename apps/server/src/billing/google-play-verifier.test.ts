import type { Session } from '@weeknight/core/account/account.ts';
import { PRODUCT_IDS } from '@weeknight/core/billing/subscription.ts';
import { expect, test } from 'vitest';
import { fetchAccount, submitPurchase } from '../../../../test/support/account-requests.ts';
import {
  createTestSession,
  sendRequest,
  startTestServer,
} from '../../../../test/support/test-server.ts';
import {
  buildLineItem,
  PUSH_CLAIMS,
  startGooglePlaySimulator,
} from '../../../../test/support/vendors/google-play-simulator.ts';
import { createTokenSigner } from '../../../../test/support/vendors/token-signer.ts';

const googlePlay = await startGooglePlaySimulator();
const server = await startTestServer({
  purchaseVerifiers: { googlePlay: googlePlay.verifier },
  logLevel: 'silent',
});
const validPushToken = await googlePlay.signToken(PUSH_CLAIMS);
const TEST_NOTIFICATION = { testNotification: { version: '1.0' } };

function submitToken(session: Session, purchaseToken: string) {
  return submitPurchase(server, session, 'googlePlay', purchaseToken);
}

function pushMessage(notification: object, token = validPushToken) {
  const body = { message: { data: btoa(JSON.stringify(notification)) } };
  return sendRequest(server, 'POST', '/v1/billing/notifications/googlePlay', { token, body });
}

function sendNotification(purchaseToken: string) {
  return pushMessage({ subscriptionNotification: { purchaseToken } });
}

/** Creates a user and their purchase in the store, without telling the server. */
async function createPurchase(overrides = {}) {
  const session = await createTestSession(server);
  return { session, purchaseToken: googlePlay.createPurchase(session.account.user.id, overrides) };
}

test.each([
  ['ACTIVE', 'active', true],
  ['CANCELED', 'active', true],
  ['IN_GRACE_PERIOD', 'gracePeriod', true],
  ['ON_HOLD', 'billingRetry', false],
  ['PAUSED', 'paused', false],
  ['EXPIRED', 'expired', false],
])(
  'state %s gives status %s and entitlementActive %s',
  async (state, status, entitlementActive) => {
    const { session, purchaseToken } = await createPurchase({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });
    expect((await submitToken(session, purchaseToken)).body).toMatchObject({
      entitlementActive,
      subscription: { status },
    });
  },
);

test('a free trial is reported as a trial', async () => {
  const { session, purchaseToken } = await createPurchase({
    lineItems: [{ ...buildLineItem(14), offerPhase: { freeTrial: {} } }],
  });
  expect((await submitToken(session, purchaseToken)).body.subscription.status).toBe('trial');
});

test('a canceled subscription grants nothing after its expiry', async () => {
  const { session, purchaseToken } = await createPurchase({
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    lineItems: [buildLineItem(-1)],
  });
  expect((await submitToken(session, purchaseToken)).body.entitlementActive).toBe(false);
});

test('an unpaid purchase grants nothing', async () => {
  const { session, purchaseToken } = await createPurchase({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  });
  await sendNotification(purchaseToken);
  expect((await fetchAccount(server, session)).entitlementActive).toBe(false);
});

test('a token that Google does not know is rejected', async () => {
  const response = await submitToken(await createTestSession(server), 'forged');
  expect(response.body.error.code).toBe('purchase_invalid');
});

test('another account’s token is rejected', async () => {
  const { purchaseToken } = await createPurchase();
  const response = await submitToken(await createTestSession(server), purchaseToken);
  expect(response.body.error.code).toBe('purchase_owned_by_other_account');
});

test('a rejection of the server’s credentials gives status 503', async () => {
  expect((await submitToken(await createTestSession(server), 'unauthorized')).statusCode).toBe(503);
});

test('a purchase is acknowledged once', async () => {
  const { session, purchaseToken } = await createPurchase();
  await sendNotification(purchaseToken);
  await submitToken(session, purchaseToken);
  expect(googlePlay.acknowledgedTokens.filter((token) => token === purchaseToken)).toHaveLength(1);
});

test('a purchase that belongs to no account is not acknowledged', async () => {
  const purchaseToken = googlePlay.createPurchase(null);
  await sendNotification(purchaseToken);
  expect(googlePlay.acknowledgedTokens).not.toContain(purchaseToken);
});

test('a refund ends the entitlement', async () => {
  const { session, purchaseToken } = await createPurchase();
  await submitToken(session, purchaseToken);
  googlePlay.updatePurchase(purchaseToken, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
  await pushMessage({ voidedPurchaseNotification: { purchaseToken } });
  expect((await fetchAccount(server, session)).entitlementActive).toBe(false);
});

test('a replaced token grants nothing, even if it arrives after its replacement', async () => {
  const { session, purchaseToken } = await createPurchase({
    lineItems: [buildLineItem(365, PRODUCT_IDS.annual)],
  });
  await sendNotification(
    googlePlay.createPurchase(session.account.user.id, { linkedPurchaseToken: purchaseToken }),
  );
  expect((await submitToken(session, purchaseToken)).body.subscription.period).toBe('monthly');
});

test('a resubscription in the Play Store belongs to the earlier subscription’s account', async () => {
  const { session, purchaseToken } = await createPurchase({
    subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
  });
  await submitToken(session, purchaseToken);
  await sendNotification(
    googlePlay.createPurchase(null, {
      outOfAppPurchaseContext: { expiredPurchaseToken: purchaseToken },
    }),
  );
  expect((await fetchAccount(server, session)).entitlementActive).toBe(true);
});

test('a test notification is accepted', async () => {
  expect((await pushMessage(TEST_NOTIFICATION)).statusCode).toBe(204);
});

test.each([
  { exp: 1 },
  { aud: 'https://other.example' },
  { iss: 'https://other.example' },
  { email: 'push@other.example' },
  { email_verified: false },
])('a push whose token has %o is rejected', async (claims) => {
  const token = await googlePlay.signToken({ ...PUSH_CLAIMS, ...claims });
  expect((await pushMessage(TEST_NOTIFICATION, token)).body.error.code).toBe(
    'notification_invalid',
  );
});

test('a push with a forged token is rejected', async () => {
  const token = await (await createTokenSigner()).signToken(PUSH_CLAIMS);
  expect((await pushMessage(TEST_NOTIFICATION, token)).body.error.code).toBe(
    'notification_invalid',
  );
});
