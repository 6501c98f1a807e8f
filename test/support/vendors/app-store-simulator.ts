import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import { PRODUCT_IDS } from '@weeknight/core/billing/subscription.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { createAppStoreVerifier } from '@weeknight/server/billing/app-store-verifier.ts';
import { VENDOR_TIMEOUT_MS } from '@weeknight/server/config/vendor-config.ts';
import nodeFetch from 'node-fetch';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createAppStoreSigner } from './app-store-signer.ts';
import { startLoopbackServer } from './loopback-server.ts';

const BUNDLE_ID = 'app.weeknight.test';
const APP_ID = 1234;

export function buildTransaction(overrides: Transaction): Transaction {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    environment: Environment.PRODUCTION,
    productId: PRODUCT_IDS.annual,
    expiresDate: Date.now() + 30 * DAY_MS,
    ...overrides,
  };
}

/** Creates Apple's verifier and API client, with the client's requests sent to `serverUrl`. */
function createEnvironment(environment: Environment, rootCertificate: Buffer, serverUrl: string) {
  class LoopbackApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path: string) {
      return nodeFetch(`${serverUrl}/${environment}${path}`);
    }
  }
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const apiKey = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return {
    dataVerifier: new SignedDataVerifier([rootCertificate], false, environment, BUNDLE_ID, APP_ID),
    apiClient: new LoopbackApiClient(apiKey, 'key-id', 'issuer-id', BUNDLE_ID, environment),
  };
}

/** Simulates the App Store Server API, and returns the real verifier connected to it. */
export async function startAppStoreSimulator({
  isResponding = true,
  isAppReleased = true,
  timeoutMs = VENDOR_TIMEOUT_MS,
} = {}) {
  const { rootCertificate, signPayload } = createAppStoreSigner();
  const responses = new Map<string, object>();
  const url = await startLoopbackServer(async (path) => {
    if (!isResponding) await new Promise(() => {});
    if (!isAppReleased && path.startsWith(`/${Environment.PRODUCTION}/`))
      return { statusCode: 401 };
    return responses.has(path) ? { body: responses.get(path) } : { statusCode: 404 };
  });

  return {
    verifier: createAppStoreVerifier({
      production: createEnvironment(Environment.PRODUCTION, rootCertificate, url),
      sandbox: createEnvironment(Environment.SANDBOX, rootCertificate, url),
      timeoutMs,
    }),
    signTransaction: signPayload,

    /** Sets the subscription's current state, and returns the transaction's purchase token. */
    async setSubscription(
      transaction: Transaction,
      status = Status.ACTIVE,
      renewal: JWSRenewalInfoDecodedPayload = {},
    ) {
      const { originalTransactionId, environment } = transaction;
      const signedTransactionInfo = await signPayload(transaction);
      const signedRenewalInfo = await signPayload({ environment, autoRenewStatus: 1, ...renewal });
      responses.set(`/${environment}/inApps/v1/subscriptions/${originalTransactionId}`, {
        data: [
          {
            lastTransactions: [
              { originalTransactionId, status, signedTransactionInfo, signedRenewalInfo },
            ],
          },
        ],
      });
      return signedTransactionInfo;
    },

    async buildNotification(
      notificationType: string,
      transaction?: Transaction,
      sign = signPayload,
    ) {
      const environment = transaction?.environment ?? Environment.PRODUCTION;
      const data = {
        environment,
        bundleId: BUNDLE_ID,
        appAppleId: environment === Environment.PRODUCTION ? APP_ID : undefined,
        signedTransactionInfo: transaction && (await signPayload(transaction)),
      };
      return { signedPayload: await sign({ notificationType, data }) };
    },
  };
}
