import { ACCOUNT_KEY } from '@weeknight/client/account/account-cache.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { expect, test } from 'vitest';
import {
  buildAddItem,
  buildCheckItem,
  buildCreateCollection,
  buildSaveRecipe,
  isItemChecked,
  listImportTitles,
  listItemIds,
} from '../support/mutations.ts';
import {
  createMemberDevice,
  createOwnerDevice,
  createSecondDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

const ALL_EDITS = { titles: ['Pea toast'], itemIds: ['foil', 'milk'], isMilkChecked: true };

/** Adds milk, and then queues a recipe, a check of the milk and an item on a second, offline device. */
async function queueEditsOnSecondDevice(device: TestDevice) {
  await device.commitMutations(buildAddItem('milk'));
  const secondDevice = await createSecondDevice(server, device);
  secondDevice.disconnect();
  secondDevice.client.applyMutationGroups([
    [buildSaveRecipe('Pea toast')],
    [buildCheckItem('milk')],
    [buildAddItem('foil')],
  ]);
  return secondDevice;
}

async function readEdits(device: TestDevice) {
  await device.client.synchronize();
  return {
    titles: listImportTitles(device),
    itemIds: listItemIds(device),
    isMilkChecked: isItemChecked(device, 'milk'),
  };
}

async function joinWithQueuedEdits(includesListAndPlan: boolean) {
  const owner = await createOwnerDevice(server);
  const device = await createSignedInDevice(server, { isSubscribed: true });
  const secondDevice = await queueEditsOnSecondDevice(device);
  await device.client.households.joinHousehold(owner.household.inviteCode, includesListAndPlan);
  return { owner, secondDevice };
}

async function createMemberWithQueuedEdits() {
  const owner = await createOwnerDevice(server);
  const member = await createMemberDevice(server, owner, { isSubscribed: true });
  return { owner, member, secondDevice: await queueEditsOnSecondDevice(member) };
}

test('edits queued before a join with the list reach the household', async () => {
  const { owner, secondDevice } = await joinWithQueuedEdits(true);
  await secondDevice.reconnect();
  expect(await readEdits(owner)).toEqual(ALL_EDITS);
});

test('edits reach the household even if their device has not learned of the join', async () => {
  const { owner, secondDevice } = await joinWithQueuedEdits(true);
  secondDevice.stallRequests('/account');
  secondDevice.network.setMode('online');
  await expect.poll(() => secondDevice.state.pendingGroupCount).toBe(0);
  expect(await readEdits(owner)).toEqual(ALL_EDITS);
});

test('after a join without the list, only the queued recipe reaches the household', async () => {
  const { owner, secondDevice } = await joinWithQueuedEdits(false);
  await secondDevice.reconnect();
  expect(await readEdits(owner)).toEqual({
    titles: ['Pea toast'],
    itemIds: [],
    isMilkChecked: false,
  });
});

test('after a join without the list, the user is told where the list edits are', async () => {
  const { secondDevice } = await joinWithQueuedEdits(false);
  await secondDevice.reconnect();
  expect(secondDevice.notices).toEqual([expect.stringContaining('stayed with your own list')]);
});

test('after a join without the list, the list edits return on leaving', async () => {
  const { secondDevice } = await joinWithQueuedEdits(false);
  await secondDevice.reconnect();
  await secondDevice.client.households.leaveHousehold();
  expect(await readEdits(secondDevice)).toEqual(ALL_EDITS);
});

test('a collection queued before a join stays personal', async () => {
  const { secondDevice } = await joinWithQueuedEdits(true);
  secondDevice.client.applyMutations([buildCreateCollection('Mine')]);
  await secondDevice.reconnect();
  const { personalRows, sharedRows } = secondDevice.state;
  expect([personalRows, sharedRows].map((rows) => listActiveRows(rows.collections))).toMatchObject([
    [{ name: 'Mine' }],
    [],
  ]);
});

test.each<{ mutation: Mutation; expected: object }>([
  {
    mutation: { type: 'setCollectionRecipe', id: 'Soups', recipeId: 'dal', isIncluded: true },
    expected: { recipeIds: ['dal'] },
  },
  {
    mutation: { type: 'setCollectionDeleted', id: 'Soups', deleted: true },
    expected: { deleted: false },
  },
])(
  'a $mutation.type queued before a collection is shared leaves the household’s with $expected',
  async ({ mutation, expected }) => {
    const device = await createSignedInDevice(server);
    await device.commitMutations(buildCreateCollection('Soups'));
    const secondDevice = await createSecondDevice(server, device);
    secondDevice.disconnect();
    secondDevice.client.applyMutations([mutation]);

    await device.client.households.createHousehold('Home', true);
    await device.commitMutations(buildCreateCollection('Soups'));
    await secondDevice.reconnect();

    expect(secondDevice.state.sharedRows.collections.get('Soups')).toMatchObject(expected);
  },
);

test('a queued check reaches the item that an earlier join moved, after a join without the list', async () => {
  const { owner, secondDevice } = await joinWithQueuedEdits(true);
  const { households } = (await createSecondDevice(server, secondDevice)).client;
  await households.leaveHousehold();
  await households.joinHousehold(owner.household.inviteCode, false);
  await secondDevice.reconnect();
  expect(await readEdits(owner)).toMatchObject({ itemIds: ['milk'], isMilkChecked: true });
});

test('additions queued before leaving arrive in the user’s own scope', async () => {
  const { member, secondDevice } = await createMemberWithQueuedEdits();
  await member.client.households.leaveHousehold();
  await secondDevice.reconnect();
  expect(await readEdits(member)).toMatchObject({ titles: ['Pea toast'], itemIds: ['foil'] });
});

test('additions queued in one household follow the user to the next', async () => {
  const { member, secondDevice } = await createMemberWithQueuedEdits();
  await member.client.households.leaveHousehold();
  await member.client.households.createHousehold('New home', true);
  await secondDevice.reconnect();
  expect(await readEdits(member)).toMatchObject({ titles: ['Pea toast'], itemIds: ['foil'] });
});

test('edits queued before the last member leaves apply to the rows that they keep', async () => {
  const owner = await createOwnerDevice(server, { isSubscribed: true });
  const secondDevice = await queueEditsOnSecondDevice(owner);
  await owner.client.households.leaveHousehold();
  await secondDevice.reconnect();
  expect(await readEdits(owner)).toEqual(ALL_EDITS);
});

test('a removed member’s queued edits do not reach the household', async () => {
  const { owner, member, secondDevice } = await createMemberWithQueuedEdits();
  await owner.client.households.removeMember(member.userId);
  await secondDevice.reconnect();
  expect(await readEdits(owner)).toEqual({ titles: [], itemIds: ['milk'], isMilkChecked: false });
});

test('a removed member’s additions stay visible until they are sent', async () => {
  const { owner, member, secondDevice } = await createMemberWithQueuedEdits();
  await owner.client.households.removeMember(member.userId);
  secondDevice.stallRequests('/mutation-groups');
  secondDevice.network.setMode('online');
  await expect.poll(() => secondDevice.state.account!.household).toBeNull();
  expect(listItemIds(secondDevice)).toEqual(['foil']);
});

test('a removed member gets one notice', async () => {
  const { owner, member, secondDevice } = await createMemberWithQueuedEdits();
  await owner.client.households.removeMember(member.userId);
  await secondDevice.reconnect();
  expect(secondDevice.notices).toEqual([expect.stringContaining('You’re no longer in Home.')]);
});

test('a device that pulls an ended household’s collections before its account keeps them', async () => {
  const device = await createOwnerDevice(server);
  await device.commitMutations(buildCreateCollection('Soups'));
  const secondDevice = await createSecondDevice(server, device);
  secondDevice.stallRequests('/account');

  await device.client.households.leaveHousehold();
  await expect.poll(() => secondDevice.state.personalRows.collections.size).toBe(1);
  secondDevice.fetch.mockReset();
  await secondDevice.reconnect();

  expect(listActiveRows(secondDevice.state.personalRows.collections)).toHaveLength(1);
});

test('a removed member’s device stores the removal only once the household’s rows are gone', async () => {
  const { owner, member } = await createMemberWithQueuedEdits();
  const householdId = member.household.id;
  const keysAtRemoval = new Promise((resolve) =>
    member.client.storage.subscribe(ACCOUNT_KEY, () => {
      if (!member.client.storage.read(ACCOUNT_KEY)?.household) resolve(member.storage.getAllKeys());
    }),
  );

  await owner.client.households.removeMember(member.userId);

  expect(String(await keysAtRemoval)).not.toContain(householdId);
});
