import { REJECTION_MESSAGES } from '@weeknight/core/rows/rejection.ts';
import { expect, test } from 'vitest';
import { sendFakeNotification } from '../support/account-requests.ts';
import { buildCreateRecipe, buildUpdateRecipe } from '../support/imported-recipes.ts';
import {
  buildAddItem,
  buildCheckItem,
  buildClearItem,
  buildCreateCollection,
  listImportTitles,
  listItemIds,
} from '../support/mutations.ts';
import {
  createHouseholdDevices,
  createMemberDevice,
  createOwnerDevice,
  createSecondDevice,
  createSignedInDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

function buildInclusion(id: string, recipeId: string) {
  return { type: 'setCollectionRecipe', id, recipeId, isIncluded: true } as const;
}

/** Saves a recipe offline, and reconnects after a restart and the end of the subscription. */
async function createDeviceWithRejectedRecipe() {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  const creation = buildCreateRecipe({ title: 'Grandma’s stew' });
  device.disconnect();
  device.client.applyMutations([creation]);
  await sendFakeNotification(server, device.userId, { status: 'expired' });
  await device.restart();
  await device.reconnect();
  return { device, creation };
}

test('the caller learns that its group was accepted', async () => {
  const { client } = await createSignedInDevice(server);
  expect(await client.applyMutations([buildAddItem('milk')]).outcome).toEqual({
    status: 'accepted',
  });
});

test('the caller learns why the server rejected its group', async () => {
  const { client } = await createSignedInDevice(server);
  expect(await client.applyMutations([buildCreateRecipe()]).outcome).toMatchObject({
    status: 'rejected',
    code: 'entitlement_required',
  });
});

test('a group that the server rejects is reverted as a whole', async () => {
  const device = await createSignedInDevice(server);
  await device.commitMutations(buildAddItem('peas'), buildCreateRecipe());
  expect([listItemIds(device), listImportTitles(device)]).toEqual([[], []]);
});

test('a group that the device rejects is neither queued nor shown in part', async () => {
  const device = await createSignedInDevice(server);
  const { isQueued } = device.client.applyMutations([
    buildAddItem('peas'),
    buildInclusion('Missing', 'pho'),
  ]);
  expect([isQueued, listItemIds(device)]).toEqual([false, []]);
});

test('a recipe that is rejected after the subscription ends is kept across restarts', async () => {
  const { device, creation } = await createDeviceWithRejectedRecipe();
  await device.restart();
  expect(device.state.rejectedGroups).toMatchObject([
    { code: 'entitlement_required', mutations: [creation] },
  ]);
});

test('a rejected recipe comes with the edits that were queued behind it', async () => {
  const device = await createSignedInDevice(server);
  const creation = buildCreateRecipe();
  const edit = buildUpdateRecipe(creation.id, { title: 'Minted pea toast' });
  device.client.applyMutationGroups([[creation], [buildAddItem('mint')], [edit]]);
  await device.client.synchronize();
  expect(device.state.rejectedGroups).toMatchObject([{ laterMutations: [edit] }]);
});

test('a dismissed rejection does not return after a restart', async () => {
  const { device } = await createDeviceWithRejectedRecipe();
  device.client.dismissRejectedGroup(device.state.rejectedGroups[0]!.id);
  await device.restart();
  expect(device.state.rejectedGroups).toEqual([]);
});

test('recipes added offline to a collection that was deleted give one notice', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  await member.commitMutations(buildCreateCollection('Soups'));
  member.disconnect();
  member.client.applyMutations([buildInclusion('Soups', 'pho')]);
  member.client.applyMutations([buildInclusion('Soups', 'ramen')]);
  await owner.commitMutations({ type: 'setCollectionDeleted', id: 'Soups', deleted: true });
  await member.reconnect();
  expect([member.notices, owner.notices]).toEqual([[REJECTION_MESSAGES.collection_deleted], []]);
});

test('a replaced ingredient and a later rename on another device are both kept', async () => {
  const owner = await createOwnerDevice(server, { isSubscribed: true });
  const openedFields = { title: 'Stew', ingredients: ['500 g beef'] };
  const creation = buildCreateRecipe(openedFields);
  await owner.commitMutations(creation);
  const member = await createMemberDevice(server, owner);
  await owner.commitMutations(
    buildUpdateRecipe(creation.id, { ingredients: ['500 g tofu'] }, openedFields),
  );
  await member.commitMutations(buildUpdateRecipe(creation.id, { title: 'Our stew' }, openedFields));
  expect(member.state.sharedRows.importedRecipes.get(creation.id)).toMatchObject({
    title: 'Our stew',
    ingredients: [{ text: '500 g tofu' }],
  });
});

test('one group clears 2,000 checked items on both devices', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  const ids = Array.from({ length: 2000 }, (_, index) => `item${index}`);
  owner.client.applyMutationGroups(ids.map((id) => [buildAddItem(id), buildCheckItem(id)]));
  await owner.commitMutations(...ids.map((id) => buildClearItem(id)), buildAddItem('milk'));
  await member.client.synchronize();
  expect([listItemIds(owner), listItemIds(member)]).toEqual([['milk'], ['milk']]);
});

test('1,000 recipes that were saved offline reach another device after a restart', async () => {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  device.disconnect();
  device.client.applyMutationGroups(Array.from({ length: 1000 }, () => [buildCreateRecipe()]));
  await device.restart();
  await device.reconnect();
  expect(listImportTitles(await createSecondDevice(server, device))).toHaveLength(1000);
});

test('a queued row keeps its identity when another member’s edit arrives', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  owner.stallRequests('/mutation-groups');
  owner.client.applyMutations([buildCreateCollection('Soups')]);
  const row = owner.state.sharedRows.collections.get('Soups');
  await member.commitMutations(buildCreateCollection('Tacos'));
  await expect.poll(() => owner.state.sharedRows.collections.size).toBe(2);
  expect(owner.state.sharedRows.collections.get('Soups')).toBe(row);
});
