import { buildClearMutations } from '@weeknight/core/grocery/item-actions.ts';
import { createRecipe } from '@weeknight/core/grocery/test/test-list.ts';
import { getImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import { describe, expect, test } from 'vitest';
import { editList, readList } from '../support/device-list.ts';
import { buildCreateRecipe } from '../support/imported-recipes.ts';
import {
  createHouseholdDevices,
  createOwnerDevice,
  createSecondDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const SHAKSHUKA = createRecipe('shakshuka', ['1 onion', '8 eggs']);
const PASTA = createRecipe('pasta', ['340 g orzo']);

const server = await startTestServer({ recipes: [SHAKSHUKA, PASTA] });

async function synchronizeDevices(...devices: TestDevice[]) {
  for (const device of [...devices, ...devices]) await device.reconnect();
}

async function joinHousehold(device: TestDevice, owner: TestDevice) {
  await owner.client.synchronize();
  await device.client.households.joinHousehold(owner.household.inviteCode, true);
  await synchronizeDevices(device, owner);
}

describe('two devices', () => {
  test('keep both recipes that they planned for one date, one of them offline and already listed', async () => {
    const { owner, member } = await createHouseholdDevices(server);
    editList(owner, (list) => list.planRecipe(SHAKSHUKA, null));
    await synchronizeDevices(owner, member);
    member.disconnect();
    editList(member, (list) => list.planRecipe(SHAKSHUKA, 2));
    editList(owner, (list) => list.planRecipe(PASTA, 2));
    await synchronizeDevices(owner, member);
    expect(readList(member).describeItems()).toEqual(['Onion, 1', 'Eggs, 8', 'Orzo, 340 g']);
  });

  test('need nothing after both planned one recipe for one date and one bought it offline', async () => {
    const { owner, member } = await createHouseholdDevices(server);
    member.disconnect();
    editList(member, (list) => list.planRecipe(SHAKSHUKA, 2));
    editList(member, (list) => list.checkAllItems());
    editList(owner, (list) => list.planRecipe(SHAKSHUKA, 2));
    await synchronizeDevices(owner, member);
    expect(readList(owner).describeItems()).toEqual(['[x] Onion, 1', '[x] Eggs, 8']);
  });
});

describe('joining', () => {
  test('adds the member’s recipe and edited item to a household that once bought the same', async () => {
    const [owner, member] = [await createOwnerDevice(server), await createSignedInDevice(server)];
    editList(owner, (list) => {
      list.advanceDays(-20);
      list.planRecipe(SHAKSHUKA, null);
      list.buyAllItems();
      list.addManualItems('1 apple');
      list.editAmount('Apple, 1', 3);
    });
    editList(member, (list) => {
      list.planRecipe(SHAKSHUKA);
      list.addManualItems('4 apples');
      list.editAmount('Apples, 4', 12);
    });
    await joinHousehold(member, owner);
    expect(readList(owner).describeItems()).toEqual(['Onion, 1', 'Apples, 15', 'Eggs, 8']);
  });

  test('keeps both entries of a date, and what was bought for each', async () => {
    const [owner, member] = [await createOwnerDevice(server), await createSignedInDevice(server)];
    editList(owner, (list) => list.planRecipe(SHAKSHUKA));
    editList(member, (list) => list.planRecipe(PASTA));
    editList(member, (list) => list.checkAllItems());
    await joinHousehold(member, owner);
    expect(readList(owner).describeItems()).toEqual(['Onion, 1', 'Eggs, 8', '[x] Orzo, 340 g']);
  });

  test('does not let the member’s past entries use the household’s stock', async () => {
    const [owner, member] = [await createOwnerDevice(server), await createSignedInDevice(server)];
    editList(owner, (list) => {
      list.advanceDays(-5);
      list.planRecipe(PASTA, 6);
      list.buyAllItems();
    });
    editList(member, (list) => list.planRecipe(PASTA, -3));
    await joinHousehold(member, owner);
    expect(readList(owner).describeItems()).toEqual([]);
  });

  test('does not let an entry that was cooked just before use the household’s stock', async () => {
    const [owner, member] = [await createOwnerDevice(server), await createSignedInDevice(server)];
    editList(owner, (list) => {
      list.advanceDays(-5);
      list.planRecipe(PASTA, 6);
      list.buyAllItems();
    });
    editList(member, (list) => list.planRecipe(PASTA, 0, { cookedAt: list.now }));
    await joinHousehold(member, owner);
    expect(readList(owner).describeItems()).toEqual([]);
  });

  test('applies a second device’s queued uncheck to the member’s purchase, not to the household’s', async () => {
    const [owner, member] = [await createOwnerDevice(server), await createSignedInDevice(server)];
    editList(owner, (list) => list.planRecipe(PASTA, 1, { servings: 8 }));
    editList(owner, (list) => list.checkAllItems());
    editList(member, (list) => list.planRecipe(PASTA));
    await member.client.synchronize();
    const secondDevice = await createSecondDevice(server, member);
    editList(secondDevice, (list) => list.checkAllItems());
    await secondDevice.client.synchronize();
    secondDevice.disconnect();
    editList(secondDevice, (list) => list.toggleItem('[x] Orzo, 340 g'));
    await joinHousehold(member, owner);
    await synchronizeDevices(secondDevice, owner);
    expect(readList(owner).describeItems()).toEqual(['[x] Orzo, 680 g']);
  });
});

test('the last member leaves with the household’s entry and their own for the same date', async () => {
  const device = await createSignedInDevice(server);
  editList(device, (list) => list.planRecipe(SHAKSHUKA));
  await device.client.households.createHousehold('Home', false);
  await device.reconnect();
  editList(device, (list) => list.planRecipe(PASTA));
  editList(device, (list) => list.checkAllItems());
  await device.client.households.leaveHousehold();
  await device.reconnect();
  expect(readList(device).describeItems()).toEqual(['Onion, 1', 'Eggs, 8', '[x] Orzo, 340 g']);
});

test('"Clear checked" is accepted after 15 weeks without clearing', async () => {
  const { owner, member } = await createHouseholdDevices(server);
  for (let weekCount = 14; weekCount >= 0; weekCount--) {
    editList(owner, (list) => {
      list.advanceDays(-7 * weekCount);
      list.addManualItems(...Array.from({ length: 80 }, (_, index) => `item x${index}`));
      list.checkAllItems();
    });
  }
  editList(owner, (list) => list.applyMutations(buildClearMutations(list.list.items).mutations));
  await synchronizeDevices(owner, member);
  expect(readList(member).describeItems()).toEqual([]);
});

test('what a past import used stays used after the other device deletes it', async () => {
  const device = await createSignedInDevice(server, { isSubscribed: true });
  const creation = buildCreateRecipe({ ingredients: ['340 g orzo'] });
  await device.commitMutations(creation);
  editList(device, (list) => {
    list.advanceDays(-4);
    list.planRecipe(getImportedRecipe(list.rows.importedRecipes.get(creation.id)!));
    list.buyAllItems();
  });
  await device.client.synchronize();
  const secondDevice = await createSecondDevice(server, device);
  await secondDevice.commitMutations({ type: 'setRecipeDeleted', id: creation.id, deleted: true });
  const thirdDevice = await createSecondDevice(server, device);
  editList(thirdDevice, (list) => list.planRecipe(PASTA));
  expect(readList(thirdDevice).describeItems()).toEqual(['Orzo, 340 g']);
});
