import { expect, test } from 'vitest';
import {
  createTestSession,
  sendRequest,
  startTestServer,
} from '../../../../test/support/test-server.ts';

const server = await startTestServer({
  site: {
    appIdentifier: 'app.test',
    developerName: 'Example & Sons',
    supportEmail: 'help@example.com',
    appleTeamId: 'TEAM',
    androidCertificateFingerprints: ['AB:CD'],
  },
});

async function fetchPage(path: string, form?: Record<string, string>) {
  const response = await fetch(
    server.url + path,
    form && { method: 'POST', body: new URLSearchParams(form) },
  );
  return response.text();
}

/** Submits `form`, then loads the resulting address again, as a browser's reload does. */
async function submitAndReload(path: string, form: Record<string, string>) {
  const { url } = await fetch(server.url + path, {
    method: 'POST',
    body: new URLSearchParams(form),
  });
  return (await fetch(url)).text();
}

async function requestDeletionCode(email: string) {
  await fetchPage('/delete-account', { email });
  return server.mailer.findLatestMail(email)!.code;
}

test('the sign-in page passes the token to the app', async () => {
  expect(await fetchPage('/sign-in?token=abc-123')).toContain(
    'href="weeknight://sign-in?token=abc-123"',
  );
});

test('opening the sign-in page does not redeem the token', async () => {
  await sendRequest(server, 'POST', '/v1/auth/email', { body: { email: 'link@example.com' } });
  const token = server.mailer.findLatestMail('link@example.com')!.linkToken;
  await fetchPage(`/sign-in?token=${token}`);
  expect((await sendRequest(server, 'POST', '/v1/auth/link', { body: { token } })).statusCode).toBe(
    200,
  );
});

test('the invite page passes the normalized code to the app', async () => {
  expect(await fetchPage('/invite/acde-3467')).toContain('href="weeknight://invite/ACDE3467"');
});

test.each(['/sign-in', '/sign-in?token=a&token=b', '/sign-in?token=%22%3E', '/invite/%3Cb%3E'])(
  '%s is reported as incomplete',
  async (path) => {
    expect(await fetchPage(path)).toContain('This link is incomplete');
  },
);

test('the Apple app-link file names the app and its paths', async () => {
  const { body } = await sendRequest(server, 'GET', '/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    { appIDs: ['TEAM.app.test'], components: [{ '/': '/sign-in' }, { '/': '/invite/*' }] },
  ]);
});

test('the Android app-link file names the package and its certificate', async () => {
  const { body } = await sendRequest(server, 'GET', '/.well-known/assetlinks.json');
  expect(body[0].target).toMatchObject({
    package_name: 'app.test',
    sha256_cert_fingerprints: ['AB:CD'],
  });
});

test.each([
  '/privacy',
  '/terms',
  '/assets/site.css',
  '/assets/sign-in.webp',
  '/assets/invitation.webp',
  '/assets/missing-page.webp',
  '/assets/Fraunces_600SemiBold.ttf',
])('%s needs no session', async (path) => {
  expect((await fetch(server.url + path, { method: 'HEAD' })).status).toBe(200);
});

test.each([
  '<h1>Privacy policy</h1>',
  'Example &amp; Sons',
  'mailto:help@example.com',
  'How we protect your data',
])('the privacy policy contains %s, which Google Play requires', async (markup) => {
  expect(await fetchPage('/privacy')).toContain(markup);
});

test('the emailed code deletes the account', async () => {
  const { token } = await createTestSession(server, { email: 'delete@example.com' });
  const code = await requestDeletionCode('delete@example.com');
  await fetchPage('/delete-account/confirm', { email: 'delete@example.com', code });
  expect((await sendRequest(server, 'GET', '/v1/account', { token })).statusCode).toBe(401);
});

test('reloading the page after a deletion shows the same page', async () => {
  const email = 'reload@example.com';
  await createTestSession(server, { email });
  const code = await requestDeletionCode(email);
  expect(await submitAndReload('/delete-account/confirm', { email, code })).toContain(
    '<h1>Your account is deleted</h1>',
  );
});

test('reloading the code page keeps the address', async () => {
  expect(await submitAndReload('/delete-account', { email: 'a+b@example.com' })).toContain(
    '<strong>a+b@example.com</strong>',
  );
});

test('a code for another address deletes nothing', async () => {
  const { token } = await createTestSession(server, { email: 'keep@example.com' });
  const code = await requestDeletionCode('other@example.com');
  await fetchPage('/delete-account/confirm', { email: 'keep@example.com', code });
  expect((await sendRequest(server, 'GET', '/v1/account', { token })).statusCode).toBe(200);
});

test('an address without an account is reported after its code is confirmed', async () => {
  const code = await requestDeletionCode('unknown@example.com');
  expect(
    await fetchPage('/delete-account/confirm', { email: 'unknown@example.com', code }),
  ).toContain('No account uses this address.');
});

test.each(['/delete-account', '/delete-account/confirm'])(
  '%s escapes the entered address',
  async (path) => {
    expect(await fetchPage(path, { email: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"');
  },
);

test('the deletion form rejects a JSON body', async () => {
  const response = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":[[[]]]}',
  });
  expect(response.status).toBe(415);
});
