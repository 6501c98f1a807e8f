import { describe, expect, test } from 'vitest';
import { createRecipe, TestList, TODAY } from '../grocery/test/test-list.ts';
import { transferGroceryRows } from '../grocery/transfer-grocery-rows.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '../sync/scope-rows.ts';
import { addCalendarDays } from '../time/calendar-date.ts';
import { HOUR_MS } from '../time/durations.ts';
import {
  convertQueue,
  convertScopeRows,
  EMPTY_FORMAT_1_ROWS,
  getEarliestDate,
  type Format1QueuedMutation,
} from './convert-scope.ts';
import type { Format1GroceryEntry } from './list-rows.ts';

/** A list in format 1, which `upgradeServer` converts. */
class Format1List extends TestList {
  readonly scopeId = crypto.randomUUID();
  readonly format1Rows = structuredClone(EMPTY_FORMAT_1_ROWS);

  addGroceryEntry(
    fields: Pick<Format1GroceryEntry, 'id' | 'name' | 'source'> & Partial<Format1GroceryEntry>,
  ) {
    this.format1Rows.groceryEntries.push({
      deleted: false,
      updatedBy: null,
      createdAt: 0,
      editedAt: {},
      foodKey: fields.name,
      aisle: 'Produce',
      unit: null,
      packageSize: null,
      checkedQuantity: 0,
      clearedQuantity: 0,
      ...fields,
    });
    return fields.id;
  }

  /** Plans a recipe whose id and only ingredient is `line`. Returns the id of its grocery entry. */
  planLine(line: string, dayOffset: number, changes: Partial<Format1GroceryEntry> = {}) {
    const recipe = createRecipe(line, [line]);
    const planEntryId = this.planRecipe(recipe, dayOffset);
    const planEntry = this.rows.planEntries.get(planEntryId)!;
    this.format1Rows.planEntries.push({ ...planEntry, date: planEntry.date! });
    const { key, name, quantity, unit } = recipe.ingredients[0]!;
    const source = { type: 'plan', planEntryId, quantityPerServing: quantity! / 4 } as const;
    return this.addGroceryEntry({ id: `${planEntryId}/${key}`, name, unit, source, ...changes });
  }

  upgradeServer() {
    const conversion = { scopeId: this.scopeId, today: getEarliestDate(this.time) };
    this.rows = applyRowChanges(EMPTY_SCOPE_ROWS, convertScopeRows(this.format1Rows, conversion));
  }

  upgradeDevice(queue: Format1QueuedMutation[] = []) {
    for (const { mutations, editedAt } of convertQueue(this.format1Rows, queue, this))
      this.applyMutations(mutations, { editedAt });
  }
}

test.each([
  { changes: {}, expected: ['Lemons, 2'] },
  { changes: { checkedQuantity: 6 }, expected: ['[x] Lemons, 2'] },
  { changes: { deleted: true }, expected: [] },
])('planned lemon juice with $changes becomes $expected', ({ changes, expected }) => {
  const list = new Format1List();
  list.planLine('6 tbsp lemon juice', 1, changes);
  list.upgradeServer();
  expect(list.describeItems()).toEqual(expected);
});

test('a join keeps the items and purchases that had one id in both scopes', () => {
  const [source, target] = [new Format1List(), new Format1List()];
  for (const list of [source, target]) {
    list.addGroceryEntry({
      id: 'pie/apples',
      name: 'apples',
      source: { type: 'recipe', quantity: 3 },
    });
    list.planLine('4 eggs', 1, { checkedQuantity: 4 });
    list.upgradeServer();
  }
  target.rows = applyRowChanges(
    target.rows,
    transferGroceryRows(source.rows, target.rows, source.now),
  );
  expect(target.describeItems()).toEqual(['Apples, 6', '[x] Eggs, 8']);
});

const UPGRADE_TIMES = [-10, -8, -5, 0, 1, 8, 11].flatMap((utcOffsetHours) =>
  ['01:00', '08:00', '17:30', '21:00'].map((localTime) => ({ utcOffsetHours, localTime })),
);

describe.each(UPGRADE_TIMES)('at $localTime and UTC offset $utcOffsetHours', (upgradeTime) => {
  function createList() {
    const list = new Format1List();
    list.utcOffsetMs = upgradeTime.utcOffsetHours * HOUR_MS;
    list.time = Date.parse(`${TODAY}T${upgradeTime.localTime}Z`) - list.utcOffsetMs;
    return list;
  }

  test('the unchecked items of past and upcoming entries are listed once', () => {
    const list = createList();
    for (const dayOffset of [-2, -1, 0, 1]) list.planLine('2 lemons', dayOffset);
    list.upgradeServer();
    list.upgradeDevice();
    expect(list.describeItems()).toEqual(['Lemons, 8']);
  });

  test('an unchecked item of yesterday is listed once beside a purchase for tomorrow', () => {
    const list = createList();
    list.planLine('2 lemons', -1);
    list.planLine('3 lemons', 1, { checkedQuantity: 3 });
    list.upgradeServer();
    list.upgradeDevice();
    expect(list.describeItems()).toEqual(['[x] Lemons, 3', 'Lemons, 2']);
  });

  test('an item of yesterday keeps its edited amount', () => {
    const list = createList();
    list.planLine('2 lemons', -1);
    list.addGroceryEntry({
      id: 'adjustment/0/lemons',
      name: 'lemons',
      source: { type: 'adjustment', quantity: 4, typedAmount: { quantity: 6, unit: null } },
    });
    list.upgradeServer();
    list.upgradeDevice();
    expect(list.describeItems()).toEqual(['Lemons, 6']);
  });

  test('a queued deletion of an item of yesterday applies', () => {
    const list = createList();
    const ids = [list.planLine('2 lemons', -1)];
    list.upgradeServer();
    list.upgradeDevice([
      { editedAt: list.time, mutation: { type: 'setGroceryEntriesDeleted', ids, deleted: true } },
    ]);
    expect(list.describeItems()).toEqual([]);
  });

  test.each([
    { type: 'setGroceryEntriesChecked', expected: ['Lemons, 2'] },
    { type: 'setGroceryEntriesCleared', expected: [] },
  ] as const)('a queued $type of a checked item of yesterday applies', ({ type, expected }) => {
    const list = createList();
    const id = list.planLine('2 lemons', -1, { checkedQuantity: 2 });
    const mutation =
      type === 'setGroceryEntriesChecked'
        ? { type, entries: [{ id, checkedQuantity: 0 }] }
        : { type, entries: [{ id, clearedQuantity: 2 }] };
    list.upgradeServer();
    list.upgradeDevice([{ editedAt: list.time, mutation }]);
    expect(list.describeItems()).toEqual(expected);
  });

  test('a second device’s later upgrade does not ask again for what was bought meanwhile', () => {
    const list = createList();
    list.planLine('2 lemons', 0);
    list.upgradeServer();
    list.upgradeDevice();
    list.buyAllItems();
    list.advanceDays(2);
    list.upgradeDevice();
    expect(list.describeItems()).toEqual([]);
  });

  test('what the last cooked entry used is not stock', () => {
    const list = createList();
    const dayOffset = upgradeTime.localTime > '18:00' ? 0 : -1;
    list.planLine('2 lemons', dayOffset, { checkedQuantity: 2, clearedQuantity: 2 });
    list.upgradeServer();
    // The entry that `convertCookingHistory` adds.
    list.planRecipe(createRecipe('2 lemons', ['2 lemons']), dayOffset, {
      isListed: false,
      cookedAt: `${addCalendarDays(TODAY, dayOffset)}T18:00:00`,
    });
    list.planIngredients(['2 lemons'], 1);
    expect(list.describeItems()).toEqual(['Lemons, 2']);
  });
});
