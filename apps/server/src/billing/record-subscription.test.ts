import type { Session } from '@weeknight/core/account/account.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fetchAccount } from '../../../../test/support/account-requests.ts';
import { createTestSession, startTestServer } from '../../../../test/support/test-server.ts';
import { deleteAccount } from '../account/delete-account.ts';
import type { StoreSubscription } from '../context/purchase-verifier.ts';
import { recordSubscription } from './record-subscription.ts';

const server = await startTestServer();

function buildSubscription(purchaser: Session | null): StoreSubscription {
  return {
    id: randomUUID(),
    purchaserId: purchaser?.account.user.id ?? null,
    period: 'monthly',
    status: 'active',
    willRenew: true,
    expiresAt: new Date(server.clock.getTime() + 30 * DAY_MS),
    replacedId: null,
  };
}

function recordVerification(
  subscription: StoreSubscription,
  claimant?: Session,
  time = server.clock.getTime(),
) {
  const claimantId = claimant?.account.user.id;
  return recordSubscription(server.context, {
    store: 'appStore',
    subscription,
    verifiedAt: new Date(time),
    claimantId,
  });
}

async function isEntitled(session: Session) {
  return (await fetchAccount(server, session)).entitlementActive;
}

function createTwoSessions() {
  return Promise.all([createTestSession(server), createTestSession(server)]);
}

test('an entitlement expires on time without a notification', async () => {
  const session = await createTestSession(server);
  await recordVerification(buildSubscription(session));
  server.clock.advanceTime(30 * DAY_MS);
  expect(await fetchAccount(server, session)).toMatchObject({
    entitlementActive: false,
    subscription: { status: 'expired' },
  });
});

test('an earlier read from the store does not overwrite a later one', async () => {
  const session = await createTestSession(server);
  const subscription = buildSubscription(session);
  await recordVerification({ ...subscription, status: 'revoked' }, session, 2000);
  await recordVerification(subscription, session, 1000);
  expect(await isEntitled(session)).toBe(false);
});

test('the refund of one subscription leaves the entitlement of another', async () => {
  const session = await createTestSession(server);
  await recordVerification(buildSubscription(session));
  await recordVerification({ ...buildSubscription(session), status: 'revoked' });
  expect(await isEntitled(session)).toBe(true);
});

test('of two concurrent claims of a purchase without a purchaser, one succeeds', async () => {
  const sessions = await createTwoSessions();
  const subscription = buildSubscription(null);
  await Promise.allSettled(sessions.map((session) => recordVerification(subscription, session)));
  expect((await Promise.all(sessions.map(isEntitled))).sort()).toEqual([false, true]);
});

test('a deleted account’s purchase can be restored to a new account', async () => {
  const [deletedSession, newSession] = await createTwoSessions();
  const subscription = buildSubscription(deletedSession);
  await recordVerification(subscription);
  await deleteAccount(server.context, deletedSession.account.user.id);
  await recordVerification(subscription, newSession);
  expect(await isEntitled(newSession)).toBe(true);
});

test('a subscription that another account purchases again moves to that account', async () => {
  const sessions = await createTwoSessions();
  const subscription = buildSubscription(sessions[0]);
  await recordVerification(subscription);
  await recordVerification({ ...subscription, purchaserId: sessions[1].account.user.id });
  expect(await Promise.all(sessions.map(isEntitled))).toEqual([false, true]);
});
