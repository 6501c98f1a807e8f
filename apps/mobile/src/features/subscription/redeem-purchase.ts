import { PURCHASE_ENDPOINT } from '@weeknight/core/account/purchase-endpoint.ts';
import type { StorePurchase } from '../../services/billing-client.ts';
import type { Services } from '../../services/services.ts';

/** Has the server verify `purchase` and reloads the account. Resolves with whether the user is entitled. */
export async function redeemPurchase(
  { client, billingClient }: Services,
  { purchaseToken, finishTransaction }: StorePurchase,
): Promise<boolean> {
  const body = { store: billingClient.storeName, purchaseToken };
  const account = await client.api.requestJson(PURCHASE_ENDPOINT, { body });
  await Promise.all([finishTransaction(), client.synchronize()]);
  return account.entitlementActive;
}
