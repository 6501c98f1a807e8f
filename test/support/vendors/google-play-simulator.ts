import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { PRODUCT_IDS } from '@weeknight/core/billing/subscription.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { createGooglePlayVerifier } from '@weeknight/server/billing/google-play-verifier.ts';
import { createLocalJWKSet } from 'jose';
import { randomUUID } from 'node:crypto';
import { startLoopbackServer } from './loopback-server.ts';
import { createTokenSigner } from './token-signer.ts';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

export const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'https://weeknight.example/notifications',
  email: 'push@project.example',
  email_verified: true,
};

export function buildLineItem(remainingDayCount: number, productId = PRODUCT_IDS.monthly) {
  const expiryTime = new Date(Date.now() + remainingDayCount * DAY_MS).toISOString();
  return { productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: true } };
}

/** Simulates the Google Play Developer API, and returns the real verifier connected to it. */
export async function startGooglePlaySimulator() {
  const { publicKeySet, signToken } = await createTokenSigner();
  const purchases = new Map<string, Purchase>();
  const acknowledgedTokens: string[] = [];

  const rootUrl = await startLoopbackServer(async (path) => {
    const [token = '', action] = path.split('/').at(-1)!.split(':');
    if (token === 'unauthorized') return { statusCode: 401 };
    const purchase = purchases.get(token);
    if (!purchase) return { statusCode: 400 };
    if (action === 'acknowledge') {
      acknowledgedTokens.push(token);
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    }
    return { body: purchase };
  });

  return {
    verifier: createGooglePlayVerifier({
      publisher: androidpublisher({ version: 'v3', rootUrl, noProxy: [new URL(rootUrl)] }),
      packageName: 'app.weeknight.test',
      pushAuthentication: {
        keySet: createLocalJWKSet(publicKeySet),
        audience: PUSH_CLAIMS.aud,
        serviceAccountEmail: PUSH_CLAIMS.email,
      },
    }),
    signToken,
    acknowledgedTokens,

    /** Creates an active, unacknowledged subscription and returns its purchase token. */
    createPurchase(userId: string | null, overrides: Purchase = {}) {
      const token = randomUUID();
      purchases.set(token, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: userId ? { obfuscatedExternalAccountId: userId } : undefined,
        lineItems: [buildLineItem(30)],
        ...overrides,
      });
      return token;
    },

    updatePurchase(token: string, changes: Purchase) {
      Object.assign(purchases.get(token)!, changes);
    },
  };
}
