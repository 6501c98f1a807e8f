import { createRemoteJWKSet } from 'jose';
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { ServerDependencies } from '../context/server-context.ts';
import type { VendorConfig } from '../config/vendor-config.ts';
import { createAppleIdentityVerifier } from './apple-identity-verifier.ts';
import { createGoogleIdentityVerifier, GOOGLE_KEY_SET_URL } from './google-identity-verifier.ts';
import type { IdentityVerifier } from '../context/identity-verifier.ts';

const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

function configureApple({
  APP_IDENTIFIER: bundleId,
  APPLE_SIGN_IN_KEY_FILE: keyFile,
  APPLE_SIGN_IN_KEY_ID: keyId,
  APPLE_TEAM_ID: teamId,
}: VendorConfig): IdentityVerifier | undefined {
  if (!keyFile || !keyId || !teamId) return undefined;
  const privateKey = createPrivateKey(readFileSync(keyFile));
  return createAppleIdentityVerifier({ issuer: APPLE_ISSUER, bundleId, teamId, keyId, privateKey });
}

function configureGoogle({
  GOOGLE_SIGN_IN_CLIENT_IDS: clientIds,
}: VendorConfig): IdentityVerifier | undefined {
  if (!clientIds) return undefined;
  const keySet = createRemoteJWKSet(GOOGLE_KEY_SET_URL);
  return createGoogleIdentityVerifier({ tokenUrl: GOOGLE_TOKEN_URL, keySet, clientIds });
}

/** Creates a verifier for each provider whose credentials `config` contains. */
export function createIdentityVerifiers(
  config: VendorConfig,
): ServerDependencies['identityVerifiers'] {
  return { apple: configureApple(config), google: configureGoogle(config) };
}
