import type { Account, Session } from '@weeknight/core/account/account.ts';
import { buildFakeReceipt, type FakeReceipt } from '../../dev/fakes/fake-receipt.ts';
import { sendRequest } from './test-server.ts';

type Server = { url: string };

export async function fetchAccount(server: Server, { token }: Session): Promise<Account> {
  return (await sendRequest(server, 'GET', '/v1/account', { token })).body;
}

export async function fetchNonce(server: Server): Promise<string> {
  return (await sendRequest(server, 'POST', '/v1/auth/nonce')).body.nonce;
}

export function submitPurchase(
  server: Server,
  { token }: Session,
  store: string,
  purchaseToken: string,
) {
  return sendRequest(server, 'POST', '/v1/billing/purchases', {
    token,
    body: { store, purchaseToken },
  });
}

/** Changes the user's subscription through a notification to the fake verifier. */
export function sendFakeNotification(
  server: Server,
  userId: string,
  overrides: Partial<FakeReceipt> = {},
) {
  return sendRequest(server, 'POST', '/v1/billing/notifications/appStore', {
    body: buildFakeReceipt(userId, overrides),
  });
}
