import { PURCHASE_ENDPOINT, storeSchema } from '@weeknight/core/account/purchase-endpoint.ts';
import type { StoreName } from '@weeknight/core/billing/subscription.ts';
import type { FastifyInstance } from 'fastify';
import { getAccount } from '../users/get-account.ts';
import type { ServerContext } from '../context/server-context.ts';
import { parseInput } from '../http/parse-input.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { buildBillingError } from './billing-errors.ts';
import type { PurchaseVerifier } from '../context/purchase-verifier.ts';
import { recordSubscription } from './record-subscription.ts';

export const NOTIFICATIONS_PATH = '/v1/billing/notifications';

function getVerifier({ purchaseVerifiers }: ServerContext, store: StoreName): PurchaseVerifier {
  const verifier = purchaseVerifiers[store];
  if (!verifier) throw buildBillingError('store_not_configured');
  return verifier;
}

export function registerPurchaseRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, PURCHASE_ENDPOINT, async ({ userId, body }) => {
    const { store, purchaseToken } = body;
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
