import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { sendRequest, startTestServer } from '../../../../test/support/test-server.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

let latestMail = '';
let isSmtpAvailable = true;
let logText = '';

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, callback) =>
    callback(isSmtpAvailable ? null : new Error('Service unavailable')),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address.startsWith('unknown') ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, _session, callback) {
    latestMail = await text(stream);
    callback();
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtpServer.close());

const server = await startTestServer({
  mailer: createSmtpMailer(
    `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    'Weeknight <hello@example.com>',
  ),
  logLevel: 'debug',
  logStream: new PassThrough().on('data', (line) => (logText += line)),
});

beforeEach(() => {
  isSmtpAvailable = true;
  logText = '';
});

function requestMail(email: string) {
  return sendRequest(server, 'POST', '/v1/auth/email', { body: { email } });
}

async function redeemLatestCode(email: string) {
  const code = /^Subject: (\d{6})/m.exec(latestMail)![1]!;
  return {
    code,
    response: await sendRequest(server, 'POST', '/v1/auth/code', { body: { email, code } }),
  };
}

async function signInBySmtp(email: string) {
  await requestMail(email);
  return redeemLatestCode(email);
}

async function failSecondMail(email: string) {
  await requestMail(email);
  isSmtpAvailable = false;
  await requestMail(email);
}

test('the code sent over SMTP signs the user in', async () => {
  const { response } = await signInBySmtp('smtp@example.com');
  expect(response.body.account.user.email).toBe('smtp@example.com');
});

test('an SMTP outage is reported to the user', async () => {
  isSmtpAvailable = false;
  expect(await requestMail('outage@example.com')).toMatchObject({
    statusCode: 503,
    body: { error: { code: 'mail_unavailable' } },
  });
});

test('sign-in succeeds after an SMTP outage that failed five mails', async () => {
  isSmtpAvailable = false;
  for (let index = 0; index < 5; index++) await requestMail('retry@example.com');
  isSmtpAvailable = true;
  expect((await signInBySmtp('retry@example.com')).response.statusCode).toBe(200);
});

test('a code stays valid when the next mail fails', async () => {
  await failSecondMail('first-code@example.com');
  expect((await redeemLatestCode('first-code@example.com')).response.statusCode).toBe(200);
});

test('a link stays valid when the next mail fails', async () => {
  await failSecondMail('first-link@example.com');
  // The body is quoted-printable, which wraps lines with "=" and encodes that sign as "=3D".
  const token = /token=3D([\w-]+)/.exec(latestMail.replaceAll('=\r\n', ''))![1];
  const response = await sendRequest(server, 'POST', '/v1/auth/link', { body: { token } });
  expect(response.statusCode).toBe(200);
});

test('the logs of a sign-in hold no token, code or email address', async () => {
  const { code, response } = await signInBySmtp('private@example.com');
  await sendRequest(server, 'GET', '/v1/account', { token: response.body.token });
  await fetch(`${server.url}/sign-in?token=secret-link-token`);
  await fetch(`${server.url}/invite/ACDE3467`);
  expect(logText).toContain('/v1/auth/code');
  expect(logText).not.toMatch(
    new RegExp(`private@|"${code}"|${response.body.token}|secret-link-token|ACDE3467`),
  );
});

test('an SMTP error is logged without the address that it quotes', async () => {
  await requestMail('unknown@example.com');
  expect(logText).toContain('No mailbox [email]');
  expect(logText).not.toContain('unknown@');
});
