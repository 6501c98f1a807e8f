import { createRemoteJWKSet, type JWTPayload } from 'jose';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { fetchNonce } from '../../../../test/support/account-requests.ts';
import { sendRequest, startTestServer } from '../../../../test/support/test-server.ts';
import { startIdentityProviderSimulator } from '../../../../test/support/vendors/identity-provider-simulator.ts';
import {
  createTokenSigner,
  type TokenSigner,
} from '../../../../test/support/vendors/token-signer.ts';
import { createGoogleIdentityVerifier } from './google-identity-verifier.ts';

const google = await startIdentityProviderSimulator();
const verifier = createGoogleIdentityVerifier({
  tokenUrl: `${google.url}/auth/token`,
  keySet: createRemoteJWKSet(new URL('/auth/keys', google.url)),
  clientIds: ['ios-client', 'web-client'],
});
const server = await startTestServer({ identityVerifiers: { google: verifier } });

async function signIn(
  claims: JWTPayload,
  { clientId = 'ios-client', signer }: { clientId?: string; signer?: TokenSigner } = {},
) {
  const nonce = await fetchNonce(server);
  const identity = {
    sub: randomUUID(),
    email: 'cook@example.com',
    email_verified: true,
    hd: 'example.com',
  };
  const authorizationCode = await google.issueCode(
    { iss: 'accounts.google.com', aud: clientId, nonce, ...identity, ...claims },
    signer,
  );
  const grant = {
    authorizationCode,
    clientId,
    redirectUri: 'app:/redirect',
    codeVerifier: 'verifier',
  };
  return (
    await sendRequest(server, 'POST', '/v1/auth/platform', {
      body: { provider: 'google', nonce, grant },
    })
  ).body;
}

test('a Workspace address signs in with its given name', async () => {
  const { account } = await signIn({
    email: 'robin@example.com',
    hd: 'example.com',
    given_name: 'Robin',
  });
  expect(account.user).toMatchObject({ email: 'robin@example.com', displayName: 'Robin' });
});

test('a Gmail address signs in', async () => {
  expect((await signIn({ email: 'cook@gmail.com', hd: undefined })).account.user.email).toBe(
    'cook@gmail.com',
  );
});

test('the code exchange carries the PKCE verifier and redirect URI', async () => {
  await signIn({});
  expect(google.tokenRequests.at(-1)).toMatchObject({
    code_verifier: 'verifier',
    redirect_uri: 'app:/redirect',
  });
});

test.each([{ hd: undefined }, { email_verified: false }])(
  'an address with %o is not trusted',
  async (claims) => {
    expect((await signIn(claims)).error.code).toBe('email_unverified');
  },
);

test.each([
  { exp: 1 },
  { aud: 'other-client' },
  { iss: 'https://other.example' },
  { nonce: 'other' },
])('an ID token with %o is rejected', async (claims) => {
  expect((await signIn(claims)).error.code).toBe('grant_invalid');
});

test('a code issued to another app’s client is rejected', async () => {
  expect((await signIn({}, { clientId: 'other-client' })).error.code).toBe('grant_invalid');
});

test('a forged ID token is rejected', async () => {
  expect((await signIn({}, { signer: await createTokenSigner() })).error.code).toBe(
    'grant_invalid',
  );
});

describe('an ID token from Credential Manager', () => {
  async function buildRequestBody(claims: JWTPayload = {}, signer = google.signer) {
    const nonce = await fetchNonce(server);
    const idToken = await signer.signToken({
      iss: 'https://accounts.google.com',
      aud: 'web-client',
      azp: 'android-client',
      sub: randomUUID(),
      email: 'android@gmail.com',
      email_verified: true,
      nonce,
      ...claims,
    });
    return { provider: 'google', nonce, grant: { idToken } };
  }

  async function sendSignIn(body: object) {
    return (await sendRequest(server, 'POST', '/v1/auth/platform', { body })).body;
  }

  test('signs in', async () => {
    const { account } = await sendSignIn(await buildRequestBody());
    expect(account.user.email).toBe('android@gmail.com');
  });

  test.each([
    { exp: 1 },
    { aud: 'other-client' },
    { iss: 'https://other.example' },
    { nonce: 'other' },
    { nonce: undefined },
  ])('is rejected with %o', async (claims) => {
    expect((await sendSignIn(await buildRequestBody(claims))).error.code).toBe('grant_invalid');
  });

  test('is rejected with another signature', async () => {
    const body = await buildRequestBody({}, await createTokenSigner());
    expect((await sendSignIn(body)).error.code).toBe('grant_invalid');
  });

  test('is rejected the second time', async () => {
    const body = await buildRequestBody();
    await sendSignIn(body);
    expect((await sendSignIn(body)).error.code).toBe('grant_invalid');
  });

  test('reports Google as unavailable when its keys cannot be fetched', async () => {
    const verifierWithoutKeys = createGoogleIdentityVerifier({
      tokenUrl: `${google.url}/auth/token`,
      keySet: createRemoteJWKSet(new URL('/missing', google.url)),
      clientIds: ['web-client'],
    });
    const { grant, nonce } = await buildRequestBody();
    await expect(verifierWithoutKeys.verifyGrant(grant, nonce)).rejects.toMatchObject({
      code: 'provider_unavailable',
    });
  });
});
