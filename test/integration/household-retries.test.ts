import { NetworkError } from '@weeknight/client/api/errors.ts';
import { expect, test } from 'vitest';
import {
  createHouseholdDevices,
  createOwnerDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

/** Sends a household change whose response is lost, and then sends it again. */
async function retryAfterLostResponse(device: TestDevice, sendChange: () => Promise<void>) {
  await device.fetch.withImplementation(
    async (url, init) => {
      const response = await fetch(url, init);
      if (url.includes('/v1/household')) throw new TypeError('The response was lost');
      return response;
    },
    async () => void (await expect(sendChange()).rejects.toThrow(NetworkError)),
  );
  await sendChange();
}

test('a retried creation yields the household', async () => {
  const device = await createSignedInDevice(server);
  await retryAfterLostResponse(device, () =>
    device.client.households.createHousehold('Home', true),
  );
  expect(device.household.name).toBe('Home');
});

test('a retried join yields the household', async () => {
  const { id, inviteCode } = (await createOwnerDevice(server)).household;
  const device = await createSignedInDevice(server);
  await retryAfterLostResponse(device, () =>
    device.client.households.joinHousehold(inviteCode, true),
  );
  expect(device.household.id).toBe(id);
});

test('a retried departure succeeds', async () => {
  const { member } = await createHouseholdDevices(server);
  await retryAfterLostResponse(member, () => member.client.households.leaveHousehold());
  expect(member.state.account?.household).toBeNull();
});

test('a retried removal succeeds', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await retryAfterLostResponse(owner, () => owner.client.households.removeMember(member.userId));
  expect(owner.household.members).toHaveLength(1);
});

test('a retried transfer of ownership succeeds', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await retryAfterLostResponse(owner, () =>
    owner.client.households.transferOwnership(member.userId),
  );
  expect(owner.household.ownerId).toBe(member.userId);
});

test('creating a second household with another name is rejected', async () => {
  const owner = await createOwnerDevice(server);
  await expect(owner.client.households.createHousehold('Cabin', true)).rejects.toMatchObject({
    code: 'already_in_household',
  });
});
