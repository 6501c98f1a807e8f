import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadRecipe } from '@weeknight/server/catalog/load-content.ts';
import { expect, test } from 'vitest';
import { sendFakeNotification } from '../support/account-requests.ts';
import {
  createHouseholdDevices,
  createMemberDevice,
  createOwnerDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { createTestSession, sendRequest, startTestServer } from '../support/test-server.ts';

const signatureRecipe = await loadRecipe(CONTENT_DIRECTORY, 'steak-au-poivre');
const server = await startTestServer({ recipes: [signatureRecipe] });

function isRecipeRestricted(device: TestDevice) {
  return device.state.catalog[0]!.requiresEntitlement;
}

async function createEntitledHousehold() {
  const freeMember = await createOwnerDevice(server);
  return {
    freeMember,
    subscriber: await createMemberDevice(server, freeMember, { isSubscribed: true }),
  };
}

test('a free user’s request gets no signature steps, ingredients or technique', async () => {
  const { token } = await createTestSession(server);
  const { body } = await sendRequest(server, 'GET', '/v1/recipes', { token });
  expect(body.recipes[0].title).toBe(signatureRecipe.title);
  expect(JSON.stringify(body)).not.toMatch(/"(steps|ingredients|technique)"/);
});

test('a subscription reaches another member’s device live', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await sendFakeNotification(server, owner.userId);
  await expect.poll(() => member.state.catalog).toEqual([signatureRecipe]);
});

test('access ends when the subscription lapses', async () => {
  const { freeMember, subscriber } = await createEntitledHousehold();
  await sendFakeNotification(server, subscriber.userId, { status: 'expired' });
  await expect.poll(() => isRecipeRestricted(freeMember)).toBe(true);
});

test('access ends when the subscriber leaves', async () => {
  const { freeMember, subscriber } = await createEntitledHousehold();
  await subscriber.client.households.leaveHousehold();
  await expect.poll(() => isRecipeRestricted(freeMember)).toBe(true);
});

test('access ends when the subscriber deletes their account', async () => {
  const { freeMember, subscriber } = await createEntitledHousehold();
  await subscriber.client.deleteAccount();
  await expect.poll(() => isRecipeRestricted(freeMember)).toBe(true);
});

test('access ends at the next sync after the expiry, without a notification', async () => {
  const { freeMember } = await createEntitledHousehold();
  server.clock.advanceTime(31 * DAY_MS);
  await freeMember.client.synchronize();
  expect(isRecipeRestricted(freeMember)).toBe(true);
});

test('access continues while a second subscriber remains', async () => {
  const { freeMember, subscriber } = await createEntitledHousehold();
  await createMemberDevice(server, freeMember, { isSubscribed: true });
  await subscriber.client.households.leaveHousehold();
  await freeMember.client.synchronize();
  expect(isRecipeRestricted(freeMember)).toBe(false);
});

test('access survives a restart while offline', async () => {
  const { freeMember } = await createEntitledHousehold();
  freeMember.disconnect();
  await freeMember.restart();
  expect(isRecipeRestricted(freeMember)).toBe(false);
});
