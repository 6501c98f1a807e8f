import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../time/durations.ts';
import { buildInStockMutations, buildOutOfStockMutations } from './item-actions.ts';
import { createRecipe, TestList } from './test/test-list.ts';

const SHAKSHUKA = createRecipe('shakshuka', ['8 eggs']);

type ListEdit = (list: TestList) => void;

/** Applies `edit`, and then the `offlineEdit` of a device that has not seen it. */
function editConcurrently(list: TestList, edit: ListEdit, offlineEdit = edit) {
  const offlineDevice = list.clone();
  edit(list);
  offlineEdit(offlineDevice);
  const { appliedMutations, time } = offlineDevice;
  list.applyMutations(appliedMutations, { deviceId: 'device-b', editedAt: time });
  list.time += MINUTE_MS;
}

describe.each([1, null])('two devices that each plan one recipe at day offset %s', (dayOffset) => {
  function planAndCheck(list: TestList, servings = 4) {
    list.planRecipe(SHAKSHUKA, dayOffset, { servings });
    list.checkAllItems();
  }

  test('count the larger of their checks', () => {
    const list = new TestList();
    editConcurrently(list, planAndCheck, (device) => planAndCheck(device, 6));
    expect(list.describeItems()).toEqual(['[x] Eggs, 12']);
  });

  test('have no stock for a later entry after both chose "I have this"', () => {
    const list = new TestList();
    editConcurrently(list, (device) => {
      device.planRecipe(SHAKSHUKA, dayOffset);
      device.applyMutations(buildInStockMutations(device.getItem('Eggs, 8'), device).mutations);
    });
    list.planIngredients(['6 eggs'], 3);
    expect(list.describeItems()).toEqual(['Eggs, 6']);
  });

  test('void both checks with one uncheck', () => {
    const list = new TestList();
    editConcurrently(list, planAndCheck);
    list.toggleItem('[x] Eggs, 8');
    expect(list.describeItems()).toEqual(['Eggs, 8']);
  });

  test('have no stock after "Need it", although the larger check arrives later', () => {
    const list = new TestList();
    function buyAndDeplete(device: TestList) {
      device.planRecipe(SHAKSHUKA, dayOffset);
      device.buyAllItems();
      const { mutations } = buildOutOfStockMutations(device.list.stockItems[0]!, 'unused', device);
      device.applyMutations(mutations);
    }
    editConcurrently(list, buyAndDeplete, (device) => {
      device.planRecipe(SHAKSHUKA, dayOffset);
      device.editAmount('Eggs, 8', 12);
      device.checkAllItems();
    });
    expect(list.describeItemsToBuy()).toEqual(['Eggs, 8']);
  });

  test('add a later check of further demand', () => {
    const list = new TestList();
    editConcurrently(list, planAndCheck);
    list.updateEntry(list.list.listedGroups[0]!.id, { servings: 6 });
    list.checkAllItems();
    expect(list.describeItems()).toEqual(['[x] Eggs, 8', '[x] Eggs, 4']);
  });
});

test('two checks of one item count once if one device had removed and planned its entry again', () => {
  const list = new TestList();
  const entryId = list.planRecipe(SHAKSHUKA);
  function replanAndCheck(device: TestList) {
    device.updateEntry(entryId, { deleted: true });
    device.planRecipe(SHAKSHUKA);
    device.checkAllItems();
  }
  editConcurrently(list, replanAndCheck, (device) => device.checkAllItems());
  expect(list.describeItems()).toEqual(['[x] Eggs, 8']);
});

test('a check from another scope is no duplicate of a past check of the same undated recipe', () => {
  const [list, offlineDevice] = [new TestList(), new TestList()];
  list.planRecipe(SHAKSHUKA, null, { servings: 6 });
  list.buyAllItems();
  for (const device of [list, offlineDevice]) device.advanceDays(20);
  offlineDevice.planRecipe(SHAKSHUKA, null);
  offlineDevice.checkAllItems();
  list.applyMutations(offlineDevice.appliedMutations, { deviceId: 'device-b' });
  expect(list.describeItems()).toEqual(['[x] Eggs, 8']);
});
