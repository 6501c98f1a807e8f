import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import { jwtVerify, type JWTPayload } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fetchNonce } from '../../../../test/support/account-requests.ts';
import {
  createTestSession,
  sendRequest,
  startTestServer,
} from '../../../../test/support/test-server.ts';
import { startIdentityProviderSimulator } from '../../../../test/support/vendors/identity-provider-simulator.ts';
import {
  createTokenSigner,
  type TokenSigner,
} from '../../../../test/support/vendors/token-signer.ts';
import { createAppleIdentityVerifier } from './apple-identity-verifier.ts';

const BUNDLE_ID = 'app.weeknight.test';
const apple = await startIdentityProviderSimulator();
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const verifier = createAppleIdentityVerifier({
  issuer: apple.url,
  bundleId: BUNDLE_ID,
  teamId: 'team-id',
  keyId: 'key-id',
  privateKey,
});
const server = await startTestServer({ identityVerifiers: { apple: verifier } });

async function buildRequestBody(claims: JWTPayload = {}, signer?: TokenSigner) {
  const nonce = await fetchNonce(server);
  const identity = {
    sub: randomUUID(),
    email: `${randomUUID()}@example.com`,
    email_verified: 'true',
  };
  const authorizationCode = await apple.issueCode(
    { iss: apple.url, aud: BUNDLE_ID, nonce, ...identity, ...claims },
    signer,
  );
  return { provider: 'apple', nonce, grant: { authorizationCode, givenName: 'Robin' } };
}

function sendSignIn(body: object) {
  return sendRequest(server, 'POST', '/v1/auth/platform', { body });
}

async function signIn(claims?: JWTPayload, signer?: TokenSigner) {
  return (await sendSignIn(await buildRequestBody(claims, signer))).body;
}

test('the configured provider is reported as available', async () => {
  expect((await sendRequest(server, 'GET', '/v1/config')).body.sign_in_providers).toEqual([
    'apple',
  ]);
});

test('a first sign-in creates an account with the email address and name', async () => {
  const { account } = await signIn({ email: 'Robin@Example.com' });
  expect(account.user).toMatchObject({ email: 'robin@example.com', displayName: 'Robin' });
});

test('the code exchange carries a client secret signed with the team’s key', async () => {
  await signIn();
  const { payload } = await jwtVerify(apple.tokenRequests.at(-1)!.client_secret!, publicKey);
  expect(payload).toMatchObject({ iss: 'team-id', sub: BUNDLE_ID, aud: apple.url });
});

test('a verified address links to the existing account without changing it', async () => {
  const { user } = (await createTestSession(server)).account;
  expect((await signIn({ email: user.email })).account.user).toEqual(user);
});

test('an unverified address does not link to the existing account', async () => {
  const { user } = (await createTestSession(server)).account;
  expect((await signIn({ email: user.email, email_verified: 'false' })).error.code).toBe(
    'email_unverified',
  );
});

test('a known subject keeps its account after its address changes', async () => {
  await signIn({ sub: 'subject-1', email: 'first@example.com' });
  expect((await signIn({ sub: 'subject-1', email: 'second@example.com' })).account.user.email).toBe(
    'first@example.com',
  );
});

test.each([
  { exp: 1 },
  { aud: 'com.example.other' },
  { iss: 'https://other.example' },
  { nonce: 'other' },
  { nonce: undefined },
])('an ID token with %o is rejected', async (claims) => {
  expect((await signIn(claims)).error.code).toBe('grant_invalid');
});

test('a forged ID token is rejected', async () => {
  expect((await signIn({}, await createTokenSigner())).error.code).toBe('grant_invalid');
});

test('a code that Apple does not know is rejected', async () => {
  const body = { ...(await buildRequestBody()), grant: { authorizationCode: 'unknown' } };
  expect((await sendSignIn(body)).body.error.code).toBe('grant_invalid');
});

test('a replayed request is rejected', async () => {
  const body = await buildRequestBody();
  await sendSignIn(body);
  expect((await sendSignIn(body)).body.error.code).toBe('grant_invalid');
});

test('an expired nonce is rejected', async () => {
  const body = await buildRequestBody();
  server.clock.advanceTime(HOUR_MS);
  expect((await sendSignIn(body)).body.error.code).toBe('grant_invalid');
});

test('deleting the account revokes the refresh token', async () => {
  const body = await buildRequestBody();
  const { token } = (await sendSignIn(body)).body;
  await sendRequest(server, 'DELETE', '/v1/account', { token });
  await expect
    .poll(() => apple.revokedTokens, { timeout: 30_000 })
    .toEqual([`refresh-${body.grant.authorizationCode}`]);
});
