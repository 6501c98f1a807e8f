import { buildClearMutations } from '@weeknight/core/grocery/item-actions.ts';
import { createRecipe, type TestList } from '@weeknight/core/grocery/test/test-list.ts';
import { expect, test } from 'vitest';
import { editList, readList } from '../support/device-list.ts';
import {
  createOwnerDevice,
  createSecondDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/test-device.ts';
import { startTestServer } from '../support/test-server.ts';

const PASTA = createRecipe('pasta', ['340 g orzo', '200 g feta', '4 lemons', '8 eggs', '2 leeks']);
const CURRY = createRecipe('curry', ['500 g chicken thighs']);

const server = await startTestServer({ recipes: [PASTA, CURRY] });

const MEMBERSHIP_CHANGES = {
  create: (device: TestDevice) => device.client.households.createHousehold('Mine', true),
  createWithoutList: (device: TestDevice) =>
    device.client.households.createHousehold('Mine', false),
  join: (device: TestDevice, owner: TestDevice) =>
    device.client.households.joinHousehold(owner.household.inviteCode, true),
  joinWithoutList: (device: TestDevice, owner: TestDevice) =>
    device.client.households.joinHousehold(owner.household.inviteCode, false),
  leave: (device: TestDevice) => device.client.households.leaveHousehold(),
  remove: (device: TestDevice, owner: TestDevice) =>
    owner.client.households.removeMember(device.userId),
  async replaceOwner(device: TestDevice, owner: TestDevice) {
    await owner.client.households.transferOwnership(device.userId);
    await owner.client.households.leaveHousehold();
  },
};

type ChangeName = keyof typeof MEMBERSHIP_CHANGES;

/** The changes before a second device goes offline, and those while it is offline. */
const CHANGE_SEQUENCES: [ChangeName[], ChangeName[]][] = [
  [[], ['join']],
  [[], ['create', 'leave']],
  [[], ['join', 'replaceOwner', 'leave']],
  [[], ['create', 'leave', 'join']],
  [[], ['join', 'remove', 'join']],
  [[], ['joinWithoutList', 'leave']],
  [[], ['createWithoutList', 'leave', 'join']],
  [['create'], ['leave']],
  [['create'], ['leave', 'join']],
  [['create'], ['leave', 'create', 'leave']],
  [['join'], ['leave', 'join']],
];

/** The unlisted entry makes a join merge two plans, and adds nothing to the list. */
async function createOwnerWithPlan() {
  const owner = await createOwnerDevice(server);
  editList(owner, (list) => list.planRecipe(CURRY, 5, { isListed: false }));
  await owner.client.synchronize();
  return owner;
}

/** Returns the list of a second device that queued `edit`, once it has synchronized. */
async function queueListEdit(
  [earlierChanges, laterChanges]: [ChangeName[], ChangeName[]],
  prepare: (list: TestList) => void,
  edit: (list: TestList) => void,
) {
  const [owner, device] = await Promise.all([createOwnerWithPlan(), createSignedInDevice(server)]);
  for (const name of earlierChanges) await MEMBERSHIP_CHANGES[name](device, owner);
  const secondDevice = await createSecondDevice(server, device);
  editList(secondDevice, prepare);
  await secondDevice.client.synchronize();
  secondDevice.disconnect();
  editList(secondDevice, edit);
  for (const name of laterChanges) await MEMBERSHIP_CHANGES[name](device, owner);
  await secondDevice.reconnect();
  return readList(secondDevice);
}

test.each(CHANGE_SEQUENCES)(
  'list edits queued after %j reach their rows through %j',
  async (...changes) => {
    const finalList = await queueListEdit(
      changes,
      (list) => {
        list.planRecipe(PASTA, 2);
        list.addManualItems('foil');
        for (const text of ['Orzo, 340 g', 'Feta, 200 g', 'Lemons, 4']) list.toggleItem(text);
      },
      (list) => {
        list.toggleItem('[x] Orzo, 340 g');
        list.applyMutations(buildClearMutations([list.getItem('[x] Feta, 200 g')]).mutations);
        list.editAmount('[x] Lemons, 4', 6);
        list.toggleItem('Eggs, 8');
        list.editAmount('Leeks, 2', 1);
        list.toggleItem('Foil');
      },
    );
    expect(finalList.describeItems().sort()).toEqual([
      'Leeks, 1',
      'Orzo, 340 g',
      '[x] Eggs, 8',
      '[x] Foil',
      '[x] Lemons, 6',
    ]);
  },
);

test.each(CHANGE_SEQUENCES)(
  'a past entry uses up the purchase that was queued after %j and through %j',
  async (...changes) => {
    const finalList = await queueListEdit(
      changes,
      (list) => list.planRecipe(CURRY, -1),
      (list) => {
        list.advanceDays(-1);
        list.buyAllItems();
      },
    );
    finalList.planRecipe(CURRY, 0);
    expect(finalList.describeItems()).toEqual(['Chicken thighs, 500 g']);
  },
);

test('an amount that was lowered before a join can be edited again', async () => {
  const list = await queueListEdit(
    [[], ['join']],
    (initialList) => {
      initialList.planRecipe(CURRY);
      initialList.editAmount('Chicken thighs, 500 g', 200, 'g');
    },
    () => {},
  );
  list.advanceDays(1);
  list.editAmount('Chicken thighs, 200 g', 500, 'g');
  expect(list.describeStockItems()).toEqual([]);
});
