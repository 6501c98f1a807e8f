import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { fetchNonce, submitPurchase } from '../../../../test/support/account-requests.ts';
import {
  createTestSession,
  sendRequest,
  startTestServer,
} from '../../../../test/support/test-server.ts';
import { createAppStoreSigner } from '../../../../test/support/vendors/app-store-signer.ts';
import { createPurchaseVerifiers } from '../billing/create-purchase-verifiers.ts';
import { createIdentityVerifiers } from '../identity/create-identity-verifiers.ts';
import { vendorConfigSchema } from './vendor-config.ts';

function createVerifiers(environment: Record<string, string>) {
  const config = vendorConfigSchema.validateSync(environment);
  return {
    purchaseVerifiers: createPurchaseVerifiers(config, 'https://weeknight.example'),
    identityVerifiers: createIdentityVerifiers(config),
  };
}

function writeTemporaryFile(content: string | Buffer) {
  const directory = mkdtempSync(path.join(tmpdir(), 'weeknight-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'file'), content);
  return path.join(directory, 'file');
}

const server = await startTestServer(createVerifiers({}));

test('a server without credentials reports no store and no provider', async () => {
  expect((await sendRequest(server, 'GET', '/v1/config')).body).toMatchObject({
    purchase_stores: [],
    sign_in_providers: [],
  });
});

test.each(['appStore', 'googlePlay'])(
  'a server without credentials rejects a purchase from %s',
  async (store) => {
    const response = await submitPurchase(server, await createTestSession(server), store, 'token');
    expect(response.body.error.code).toBe('store_not_configured');
  },
);

test.each(['apple', 'google'])(
  'a server without credentials rejects a sign-in with %s',
  async (provider) => {
    const body = {
      provider,
      nonce: await fetchNonce(server),
      grant: { authorizationCode: 'code' },
    };
    expect((await sendRequest(server, 'POST', '/v1/auth/platform', { body })).body.error.code).toBe(
      'provider_unavailable',
    );
  },
);

test('a partial setup names the missing variable', () => {
  expect(() => createVerifiers({ GOOGLE_PLAY_KEY_FILE: 'key.json' })).toThrow(
    'GOOGLE_PLAY_PUSH_ACCOUNT is required when GOOGLE_PLAY_KEY_FILE is set',
  );
});

test('a complete setup creates every verifier', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const verifiers = createVerifiers({
    APP_STORE_KEY_FILE: writeTemporaryFile(key),
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ROOT_CERTIFICATE_FILES: writeTemporaryFile(createAppStoreSigner().rootCertificate),
    GOOGLE_PLAY_KEY_FILE: writeTemporaryFile(
      JSON.stringify({ client_email: 'api@project.example', private_key: key }),
    ),
    GOOGLE_PLAY_PUSH_ACCOUNT: 'push@project.example',
    APPLE_SIGN_IN_KEY_FILE: writeTemporaryFile(key),
    APPLE_SIGN_IN_KEY_ID: 'key-id',
    APPLE_TEAM_ID: 'team-id',
    GOOGLE_SIGN_IN_CLIENT_IDS: 'ios-client, android-client',
  });
  expect(verifiers).toEqual({
    purchaseVerifiers: { appStore: expect.any(Object), googlePlay: expect.any(Object) },
    identityVerifiers: { apple: expect.any(Object), google: expect.any(Object) },
  });
});
