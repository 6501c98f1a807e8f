import type { Profile } from '@weeknight/core/account/account.ts';
import type { DevSessionRequest } from '../../../../../../dev/dev-api.ts';
import { startClient, type TestApp } from '../../../test/render-app.tsx';

export function getHousehold({ client }: TestApp) {
  return client.store.getState().account!.household!;
}

/** Creates "Our kitchen", with the members Alex and Blair, and returns its invite code. */
export async function createSampleHousehold() {
  return getHousehold(await startClient({ sampleStartDate: true })).inviteCode;
}

/** Creates a household whose only member has `ownerSession`, and returns its invite code. */
export async function createHousehold(ownerSession: DevSessionRequest) {
  const owner = await startClient(ownerSession);
  await owner.client.households.createHousehold('Home', false);
  return getHousehold(owner).inviteCode;
}

export async function addMember(inviteCode: string, profile: Partial<Profile> = {}) {
  const { client } = await startClient({ profile });
  await client.households.joinHousehold(inviteCode, false);
}
