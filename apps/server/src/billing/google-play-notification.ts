import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import { object, string } from 'yup';
import { parseInput } from '../http/parse-input.ts';
import { GOOGLE_ISSUERS } from '../identity/google-identity-verifier.ts';
import { buildBillingError } from './billing-errors.ts';
import type { StoreNotification } from '../context/purchase-verifier.ts';

/** The expected claims of the bearer token that Pub/Sub sends with each push. */
export interface PushAuthentication {
  keySet: JWTVerifyGetKey;
  audience: string;
  serviceAccountEmail: string;
}

const pushSchema = object({ message: object({ data: string().required() }) });
const notificationSchema = object({
  subscriptionNotification: object({ purchaseToken: string() }),
  voidedPurchaseNotification: object({ purchaseToken: string() }),
}).json();

async function authenticatePush(
  token: string,
  { keySet, audience, serviceAccountEmail }: PushAuthentication,
): Promise<void> {
  const { payload } = await jwtVerify(token, keySet, {
    issuer: GOOGLE_ISSUERS,
    audience,
    algorithms: ['RS256'],
  }).catch((error: unknown) => {
    throw buildBillingError('notification_invalid', error);
  });
  // Any Google Cloud project can obtain a token for any audience, so the sender is checked too.
  if (payload.email !== serviceAccountEmail || payload.email_verified !== true)
    throw buildBillingError('notification_invalid');
}

/** Authenticates a Pub/Sub push and returns its purchase token. A test notification has none. */
export async function readNotifiedPurchaseToken(
  { authorizationHeader = '', body }: StoreNotification,
  authentication: PushAuthentication,
): Promise<string | undefined> {
  await authenticatePush(authorizationHeader.replace(/^Bearer /, ''), authentication);
  const { message } = parseInput(pushSchema, body);
  const { subscriptionNotification, voidedPurchaseNotification } = parseInput(
    notificationSchema,
    Buffer.from(message.data, 'base64').toString(),
  );
  return subscriptionNotification.purchaseToken ?? voidedPurchaseNotification.purchaseToken;
}
