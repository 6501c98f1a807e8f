import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { beforeEach, expect, test } from 'vitest';
import { fetchAccount, sendFakeNotification } from '../../../../test/support/account-requests.ts';
import { sendRequest, startTestServer } from '../../../../test/support/test-server.ts';

const REVIEW_ACCOUNT = { email: 'review@example.com', code: '048213' };
const server = await startTestServer({ reviewAccount: REVIEW_ACCOUNT });
const defaultServer = await startTestServer();

// Resets the attempt limits.
beforeEach(() => server.clock.advanceTime(DAY_MS));

function redeemCode(body = REVIEW_ACCOUNT, targetServer = server) {
  return sendRequest(targetServer, 'POST', '/v1/auth/code', { body });
}

async function signIn(body = REVIEW_ACCOUNT, targetServer = server) {
  await sendRequest(targetServer, 'POST', '/v1/auth/email', { body });
  return (await redeemCode(body, targetServer)).body;
}

test('the configured code signs in with paid access', async () => {
  expect((await signIn()).account).toMatchObject({ entitlementActive: true, subscription: null });
});

test('the code is reusable', async () => {
  const [first, second] = [await signIn(), await signIn()];
  expect(second.account.user.id).toBe(first.account.user.id);
});

test('no mail is sent', async () => {
  await signIn();
  expect(server.mailer.findLatestMail(REVIEW_ACCOUNT.email)).toBeNull();
});

test('the account works again after a reviewer deletes it', async () => {
  await sendRequest(server, 'DELETE', '/v1/account', { token: (await signIn()).token });
  expect((await signIn()).account.entitlementActive).toBe(true);
});

test('access outlasts an expired Sandbox purchase', async () => {
  const session = await signIn();
  await sendFakeNotification(server, session.account.user.id, { status: 'expired' });
  expect((await fetchAccount(server, session)).entitlementActive).toBe(true);
});

test('access ends 90 days after the last sign-in', async () => {
  const session = await signIn();
  server.clock.advanceTime(90 * DAY_MS);
  expect((await fetchAccount(server, session)).entitlementActive).toBe(false);
});

test('the code does not sign in another address', async () => {
  const { error } = await signIn({ ...REVIEW_ACCOUNT, email: 'other@example.com' });
  expect(error.code).toBe('code_incorrect');
});

test('the code does not work on a server without the configuration', async () => {
  expect((await signIn(REVIEW_ACCOUNT, defaultServer)).error.code).toBe('code_incorrect');
});

test('25 incorrect attempts block the code for the day', async () => {
  for (let index = 0; index < 25; index++) await redeemCode({ ...REVIEW_ACCOUNT, code: '111111' });
  expect((await signIn()).error.code).toBe('too_many_attempts');
});
