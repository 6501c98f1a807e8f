import { STORE_NAMES, type StoreName } from '@weeknight/core/billing/subscription.ts';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { getAccount } from '../account/get-account.ts';
import type { ServerContext } from '../dependencies.ts';
import { parseInput } from '../http/parse-input.ts';
import { buildBillingError } from './billing-errors.ts';
import type { PurchaseVerifier } from './purchase-verifier.ts';
import { recordSubscription } from './record-subscription.ts';

export const NOTIFICATIONS_PATH = '/v1/billing/notifications';

/** Apple's token contains a certificate chain and has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

const storeSchema = object({ store: string().oneOf(STORE_NAMES).required() });
const purchaseSchema = storeSchema.shape({
  purchaseToken: string().max(MAX_PURCHASE_TOKEN_LENGTH).required(),
});

function getVerifier({ purchaseVerifiers }: ServerContext, store: StoreName): PurchaseVerifier {
  const verifier = purchaseVerifiers[store];
  if (!verifier) throw buildBillingError('store_not_configured');
  return verifier;
}

export function registerPurchaseRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/v1/billing/purchases', async ({ userId, body }) => {
    const { store, purchaseToken } = parseInput(purchaseSchema, body);
    const verifiedAt = new Date(context.clock.getTime());
    const subscription = await getVerifier(context, store).verifyPurchase(purchaseToken);
    await recordSubscription(context, { store, subscription, verifiedAt, claimantId: userId });
    return getAccount(context, userId);
  });
}

/** Both stores send a notification again after any status other than 2xx. */
export function registerStoreNotificationRoutes(
  server: FastifyInstance,
  context: ServerContext,
): void {
  server.post(`${NOTIFICATIONS_PATH}/:store`, async ({ params, headers, body }, reply) => {
    const { store } = parseInput(storeSchema, params);
    const verifiedAt = new Date(context.clock.getTime());
    const subscription = await getVerifier(context, store).verifyNotification({
      authorizationHeader: headers.authorization,
      body,
    });
    if (subscription) await recordSubscription(context, { store, subscription, verifiedAt });
    return reply.status(204).send();
  });
}
