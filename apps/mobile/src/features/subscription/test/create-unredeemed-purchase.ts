import { buildFakeReceipt } from '../../../../../../dev/fakes/fake-receipt.ts';
import type { TestApp } from '../../../test/render-app.tsx';

/** Gives the fake store a paid purchase by the client's user, of which no listener is told. */
export function createUnredeemedPurchase({ client, fakes }: TestApp) {
  const receipt = buildFakeReceipt(client.store.getState().account!.user.id);
  fakes.billingClient.store.setState({ receipt, hasUnfinishedTransaction: true });
}
