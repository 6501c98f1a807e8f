import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { expect, test } from 'vitest';
import { sendRequest, startTestServer } from '../../../../test/support/test-server.ts';

const server = await startTestServer();

function requestMail(email: string) {
  return sendRequest(server, 'POST', '/v1/auth/email', { body: { email } });
}

async function receiveMail(email: string) {
  await requestMail(email);
  const mail = server.mailer.findLatestMail(email)!;
  return { ...mail, incorrectCode: mail.code === '000000' ? '111111' : '000000' };
}

function redeemCode(email: string, code: string) {
  return sendRequest(server, 'POST', '/v1/auth/code', { body: { email, code } });
}

function redeemLink(token: string) {
  return sendRequest(server, 'POST', '/v1/auth/link', { body: { token } });
}

test('a code yields a session that reads the account', async () => {
  const { email, code } = await receiveMail('code@example.com');
  const { token } = (await redeemCode(email, code)).body;
  const response = await sendRequest(server, 'GET', '/v1/account', { token });
  expect(response.body.user.email).toBe('code@example.com');
});

test('a link yields a session', async () => {
  const { linkToken } = await receiveMail('link@example.com');
  expect((await redeemLink(linkToken)).body.account.user.email).toBe('link@example.com');
});

test('a second sign-in returns the same user', async () => {
  const first = await redeemLink((await receiveMail('again@example.com')).linkToken);
  const second = await redeemLink((await receiveMail('again@example.com')).linkToken);
  expect(second.body.account.user.id).toBe(first.body.account.user.id);
});

test('letter case and spaces in the address and the code are ignored', async () => {
  const { code } = await receiveMail('typed@example.com');
  const response = await redeemCode(' Typed@Example.COM ', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(response.statusCode).toBe(200);
});

test.each([
  '',
  'cook',
  'cook@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('the address %j is rejected with a message', async (email) => {
  expect((await requestMail(email)).body.error.message).toBe(
    'Enter an email address like name@example.com.',
  );
});

test('concurrent redemptions of one code yield one session', async () => {
  const { email, code } = await receiveMail('once@example.com');
  const responses = await Promise.all([1, 2, 3].map(() => redeemCode(email, code)));
  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400, 400]);
});

test('redeeming the code invalidates the link', async () => {
  const { email, code, linkToken } = await receiveMail('both@example.com');
  await redeemCode(email, code);
  expect((await redeemLink(linkToken)).body.error.code).toBe('link_expired');
});

test('opening the link with GET does not redeem it', async () => {
  const { linkToken } = await receiveMail('scanner@example.com');
  await fetch(`${server.url}/sign-in?token=${linkToken}`);
  expect((await redeemLink(linkToken)).statusCode).toBe(200);
});

test('reading a link’s address does not redeem it', async () => {
  const { linkToken: token } = await receiveMail('owner@example.com');
  const { body } = await sendRequest(server, 'POST', '/v1/auth/link/email', { body: { token } });
  expect(body).toEqual({ email: 'owner@example.com' });
  expect((await redeemLink(token)).statusCode).toBe(200);
});

test('a code and its link expire after 15 minutes', async () => {
  const { email, code, linkToken } = await receiveMail('expired@example.com');
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await redeemCode(email, code)).body.error.code).toBe('code_expired');
  expect((await redeemLink(linkToken)).body.error.code).toBe('link_expired');
});

test('five incorrect attempts invalidate the code', async () => {
  const { email, code, incorrectCode } = await receiveMail('attempts@example.com');
  for (let index = 0; index < 5; index++) await redeemCode(email, incorrectCode);
  expect((await redeemCode(email, code)).body.error.code).toBe('code_expired');
});

test('the sixth mail to one address within 15 minutes is rejected', async () => {
  for (let index = 0; index < 5; index++) await requestMail('limit@example.com');
  expect((await requestMail('limit@example.com')).statusCode).toBe(429);
});

test('the mail limit resets after 15 minutes', async () => {
  for (let index = 0; index < 6; index++) await requestMail('reset@example.com');
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await requestMail('reset@example.com')).statusCode).toBe(204);
});

test('the code and the link token are stored hashed', async () => {
  const { email, code, linkToken } = await receiveMail('hashed@example.com');
  const row = await server.context.database
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  expect(Object.values(row)).not.toContain(code);
  expect(Object.values(row)).not.toContain(linkToken);
});
