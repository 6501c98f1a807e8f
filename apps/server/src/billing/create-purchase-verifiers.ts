import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createRemoteJWKSet } from 'jose';
import { readFileSync } from 'node:fs';
import type { ServerDependencies } from '../context/server-context.ts';
import { GOOGLE_KEY_SET_URL } from '../identity/google-identity-verifier.ts';
import { VENDOR_TIMEOUT_MS, type VendorConfig } from '../config/vendor-config.ts';
import type { AppStoreEnvironment } from './app-store-subscription.ts';
import { createAppStoreVerifier } from './app-store-verifier.ts';
import { NOTIFICATIONS_PATH } from './billing-routes.ts';
import { createGooglePlayVerifier } from './google-play-verifier.ts';
import type { PurchaseVerifier } from '../context/purchase-verifier.ts';

const ENABLE_ONLINE_CHECKS = true;
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

function configureAppStore({
  APP_IDENTIFIER: bundleId,
  APP_STORE_KEY_FILE: keyFile,
  APP_STORE_KEY_ID: keyId,
  APP_STORE_ISSUER_ID: issuerId,
  APP_STORE_APP_ID: appId,
  APP_STORE_ROOT_CERTIFICATE_FILES: certificateFiles,
}: VendorConfig): PurchaseVerifier | undefined {
  if (!keyFile || !keyId || !issuerId || !certificateFiles) return undefined;
  const privateKey = readFileSync(keyFile, 'utf8');
  const rootCertificates = certificateFiles.map((file) => readFileSync(file));
  const createEnvironment = (environment: Environment): AppStoreEnvironment => ({
    dataVerifier: new SignedDataVerifier(
      rootCertificates,
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appId,
    ),
    apiClient: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
  });
  return createAppStoreVerifier({
    production: createEnvironment(Environment.PRODUCTION),
    sandbox: createEnvironment(Environment.SANDBOX),
    timeoutMs: VENDOR_TIMEOUT_MS,
  });
}

function configureGooglePlay(
  config: VendorConfig,
  publicUrl: string,
): PurchaseVerifier | undefined {
  const { GOOGLE_PLAY_KEY_FILE: keyFile, GOOGLE_PLAY_PUSH_ACCOUNT: serviceAccountEmail } = config;
  if (!keyFile || !serviceAccountEmail) return undefined;
  const authClient = new auth.JWT({
    scopes: [PUBLISHER_SCOPE],
    transporterOptions: { timeout: VENDOR_TIMEOUT_MS },
  });
  authClient.fromJSON(JSON.parse(readFileSync(keyFile, 'utf8')));
  return createGooglePlayVerifier({
    publisher: androidpublisher({ version: 'v3', auth: authClient }),
    packageName: config.APP_IDENTIFIER,
    pushAuthentication: {
      keySet: createRemoteJWKSet(GOOGLE_KEY_SET_URL),
      audience: `${publicUrl}${NOTIFICATIONS_PATH}/googlePlay`,
      serviceAccountEmail,
    },
  });
}

/** Creates a verifier for each store whose credentials `config` contains. */
export function createPurchaseVerifiers(
  config: VendorConfig,
  publicUrl: string,
): ServerDependencies['purchaseVerifiers'] {
  return {
    appStore: configureAppStore(config),
    googlePlay: configureGooglePlay(config, publicUrl),
  };
}
