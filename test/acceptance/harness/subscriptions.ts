import type { StoreEventName } from '../../../dev/fakes/app/fake-billing-client.ts';
import type { Device } from './device.ts';

/** Signs in two free users, Alex and Blair, as the owner and a member of one household. */
export async function signInToNewHousehold(owner: Device, member: Device): Promise<void> {
  await Promise.all([owner.signIn(), member.signIn({ profile: { displayName: 'Blair' } })]);
  const inviteCode = await owner.page.evaluate(async () => {
    const { client } = window.preview;
    await client.households.createHousehold('Home', false);
    return client.store.getState().account!.household!.inviteCode;
  });
  await member.page.evaluate(
    (code) => window.preview.client.households.joinHousehold(code, false),
    inviteCode,
  );
}

export function simulateStoreEvent({ page }: Device, eventName: StoreEventName): Promise<void> {
  return page.evaluate((name) => {
    const { client, fakes } = window.preview;
    return fakes.billingClient.simulateEvent(client.store.getState().account!.user.id, name);
  }, eventName);
}
