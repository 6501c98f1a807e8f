import { describe, expect, test } from 'vitest';
import {
  buildClearMutations,
  buildInStockMutations,
  buildOutOfStockMutations,
  buildSettingsMutation,
  buildToggleMutations,
} from './item-actions.ts';
import { createRecipe, TestList } from './test/test-list.ts';

const OTHER_DEVICE = { userId: 'user-b', deviceId: 'device-b' };

function createList(...ingredientLines: string[]) {
  const list = new TestList();
  return { list, entryId: list.planIngredients(ingredientLines) };
}

describe('checking', () => {
  test('an item keeps its id', () => {
    const { list } = createList('8 eggs');
    const { id } = list.getItem('Eggs, 8');
    list.toggleItem('Eggs, 8');
    expect(list.getItem('[x] Eggs, 8').id).toBe(id);
  });

  test('unchecking a second purchase keeps the first', () => {
    const { list, entryId } = createList('8 eggs');
    list.checkAllItems();
    list.updateEntry(entryId, { servings: 6 });
    list.checkAllItems();
    list.toggleItem('[x] Eggs, 4');
    expect(list.describeItems()).toEqual(['[x] Eggs, 8', 'Eggs, 4']);
  });

  test('of two devices that check one item, the larger quantity counts', () => {
    const { list, entryId } = createList('8 eggs');
    const offlineCheck = buildToggleMutations(list.getItem('Eggs, 8'), list);
    list.updateEntry(entryId, { servings: 6 });
    list.checkAllItems();
    list.applyMutations(offlineCheck, OTHER_DEVICE);
    expect(list.describeItems()).toEqual(['[x] Eggs, 12']);
  });

  test('two devices that buy one food for different entries keep both purchases', () => {
    const list = new TestList();
    const otherDevice = list.clone();
    const omelet = createRecipe('omelet', ['6 eggs']);
    otherDevice.planRecipe(omelet, 2);
    list.planIngredients(['8 eggs']);
    list.checkAllItems();
    list.planRecipe(omelet, 2);
    list.applyMutations(
      buildToggleMutations(otherDevice.getItem('Eggs, 6'), otherDevice),
      OTHER_DEVICE,
    );
    expect(list.describeItemsToBuy()).toEqual([]);
  });

  test.each([
    { delayMs: 5000, isReversed: false, expected: true },
    { delayMs: 5000, isReversed: true, expected: true },
    { delayMs: 5001, isReversed: false, expected: false },
    { delayMs: 5001, isReversed: true, expected: false },
  ])(
    'another device’s uncheck after $delayMs ms leaves checked $expected (reversed arrival: $isReversed)',
    ({ delayMs, isReversed, expected }) => {
      const { list } = createList('8 eggs');
      const check = buildToggleMutations(list.getItem('Eggs, 8'), list);
      list.applyMutations(check);
      const uncheck = buildToggleMutations(list.getItem('[x] Eggs, 8'), list);
      const edits = [
        { mutations: check, context: { editedAt: list.time } },
        { mutations: uncheck, context: { ...OTHER_DEVICE, editedAt: list.time + delayMs } },
      ];
      for (const edit of isReversed ? edits.reverse() : edits)
        list.applyMutations(edit.mutations, edit.context);
      expect(list.list.items).toMatchObject([{ checked: expected }]);
    },
  );

  test.each(['Eggs, 8', 'Foil'])(
    'an offline check and uncheck of "%s" keep what another device bought and cleared',
    (description) => {
      const { list } = createList('8 eggs');
      list.addManualItems('foil');
      const offlineDevice = list.clone();
      offlineDevice.deviceId = OTHER_DEVICE.deviceId;
      offlineDevice.toggleItem(description);
      offlineDevice.toggleItem(`[x] ${description}`);
      list.buyAllItems();
      list.applyMutations(offlineDevice.appliedMutations, OTHER_DEVICE);
      expect(list.describeItems()).toEqual([]);
    },
  );

  test('an uncheck of a device’s own check applies although another device cleared it', () => {
    const { list } = createList('8 eggs');
    list.checkAllItems();
    const uncheck = buildToggleMutations(list.getItem('[x] Eggs, 8'), list);
    list.applyMutations(buildClearMutations(list.list.items).mutations, OTHER_DEVICE);
    list.applyMutations(uncheck);
    expect(list.describeItems()).toEqual(['Eggs, 8']);
  });

  test('a device can undo its own check at once', () => {
    const { list } = createList('8 eggs');
    const editedAt = list.time;
    list.toggleItem('Eggs, 8');
    list.applyMutations(buildToggleMutations(list.getItem('[x] Eggs, 8'), list), {
      editedAt: editedAt + 1,
    });
    expect(list.describeItems()).toEqual(['Eggs, 8']);
  });

  test('checked items leave the list after two days', () => {
    const { list } = createList('8 eggs');
    list.addManualItems('foil');
    list.checkAllItems();
    list.advanceDays(3);
    expect(list.describeItems()).toEqual([]);
  });

  test('clearing hides only what the device saw checked', () => {
    const { list } = createList('8 eggs', '1 onion');
    list.toggleItem('Eggs, 8');
    const { mutations } = buildClearMutations(list.list.items);
    list.toggleItem('Onion, 1');
    list.applyMutations(mutations);
    expect(list.describeItems()).toEqual(['[x] Onion, 1']);
  });
});

describe('manual items', () => {
  test('a manual item shares the item of its food', () => {
    const { list } = createList('1 1/2 lemons');
    list.addManualItems('2 lemons');
    expect(list.describeItems()).toEqual(['Lemons, 4']);
  });

  test('stock does not cover a manual item', () => {
    const { list } = createList('2 cloves garlic');
    list.buyAllItems();
    list.addManualItems('garlic');
    expect(list.describeItems()).toEqual(['Garlic']);
  });

  test('the share of a manual item does not become stock', () => {
    const { list, entryId } = createList('8 eggs');
    list.addManualItems('12 eggs');
    list.checkAllItems();
    list.updateEntry(entryId, { servings: 6 });
    expect(list.describeItems()).toEqual(['[x] Eggs, 20', 'Eggs, 4']);
  });

  test.each([
    { line: 'ice cream', expected: [] },
    { line: '2 tubs ice cream', expected: ['Ice cream, 2 tubs'] },
  ])(
    '"$line", typed offline before another device bought the food, leaves $expected',
    ({ line, expected }) => {
      const list = new TestList();
      const offlineDevice = list.clone();
      const editedAt = list.time;
      offlineDevice.addManualItems(line);
      list.addManualItems('ice cream');
      list.buyAllItems();
      list.applyMutations(offlineDevice.appliedMutations, { ...OTHER_DEVICE, editedAt });
      expect(list.describeItems()).toEqual(expected);
    },
  );

  test('a food that is typed again after it was bought is listed', () => {
    const list = new TestList();
    list.addManualItems('ice cream');
    list.buyAllItems();
    list.addManualItems('ice cream');
    expect(list.describeItems()).toEqual(['Ice cream']);
  });

  test('a typed amount is shown as typed', () => {
    const list = new TestList();
    list.addManualItems('1 gallon milk');
    expect(list.describeItems('metric')).toEqual(['Milk, 1 gallon']);
  });
});

describe('deleting', () => {
  test('a deleted food stays excluded after rescaling', () => {
    const { list, entryId } = createList('8 eggs', '1 onion');
    list.deleteItem('Onion, 1');
    list.updateEntry(entryId, { servings: 8 });
    expect(list.describeItems()).toEqual(['Eggs, 16']);
  });

  test('a deleted food is not stock for another entry', () => {
    const { list, entryId } = createList('8 eggs');
    list.deleteItem('Eggs, 8');
    list.updateEntry(entryId, { deleted: true });
    list.planIngredients(['2 eggs']);
    expect(list.describeItems()).toEqual(['Eggs, 2']);
  });

  test('an entry still uses what was bought for it after the rest of its need is deleted', () => {
    const { list, entryId } = createList('8 eggs');
    list.buyAllItems();
    list.updateEntry(entryId, { servings: 6 });
    list.deleteItem('Eggs, 4');
    list.advanceDays(2);
    list.planIngredients(['6 eggs']);
    expect(list.describeItems()).toEqual(['Eggs, 6']);
  });

  test('Undo restores the deleted rest of a need', () => {
    const { list, entryId } = createList('8 eggs');
    list.buyAllItems();
    list.updateEntry(entryId, { servings: 6 });
    list.applyMutations(list.deleteItem('Eggs, 4'));
    expect(list.describeItems()).toEqual(['Eggs, 4']);
  });

  test('Undo restores both the planned and the manual share', () => {
    const { list } = createList('8 eggs');
    list.addManualItems('4 eggs');
    list.applyMutations(list.deleteItem('Eggs, 12'));
    expect(list.describeItems()).toEqual(['Eggs, 12']);
  });
});

describe('stock actions', () => {
  test('"I have this" moves an item into stock', () => {
    const { list } = createList('8 eggs');
    list.applyMutations(buildInStockMutations(list.getItem('Eggs, 8'), list).mutations);
    expect(list.list).toMatchObject({ items: [], stockItems: [{ name: 'eggs' }] });
  });

  test('"Need it" lists the need again', () => {
    const { list } = createList('8 eggs');
    list.buyAllItems();
    list.applyMutations(buildOutOfStockMutations(list.list.stockItems[0]!, 'id', list).mutations);
    expect(list.describeItems()).toEqual(['Eggs, 8']);
  });

  test('"Need it" lists a food that is always in stock once', () => {
    const { list } = createList('1 tsp salt');
    list.applyMutations(buildOutOfStockMutations(list.list.stockItems[0]!, 'id', list).mutations);
    expect(list.list).toMatchObject({ items: [{ name: 'salt' }], stockItems: [] });
  });

  test('"Need it" keeps the qualifier of a recipe as a note', () => {
    const { list } = createList('1 tsp kosher salt');
    list.applyMutations(buildOutOfStockMutations(list.list.stockItems[0]!, 'id', list).mutations);
    expect(list.list.items).toMatchObject([{ name: 'salt', note: 'kosher' }]);
  });

  test('"I always have this" keeps a food off later lists', () => {
    const { list } = createList('8 eggs');
    list.applyMutations([
      buildSettingsMutation(list.getItem('Eggs, 8'), { isAlwaysInStock: true }),
    ]);
    list.advanceDays(200);
    list.planIngredients(['6 eggs']);
    expect(list.describeItems()).toEqual([]);
  });
});
