import * as fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import type { Mutation } from '../sync/mutation.ts';
import { getAisleOrder } from './aisle-order.ts';
import { createManualGroceryEntry } from './create-grocery-entries.ts';
import { TestList } from './test/test-list.ts';

interface Check {
  deviceId: string;
  editedAt: number;
  checked: boolean;
}

const ADD_TOFU: Mutation = {
  type: 'addGroceryEntries',
  entries: [createManualGroceryEntry('tofu', parseIngredientLine('400 g tofu'))],
};
const DELETE_TOFU: Mutation = { type: 'setGroceryEntriesDeleted', ids: ['tofu'], deleted: true };

function applyChecks(list: TestList, checks: Check[]) {
  for (const { checked, ...context } of checks) {
    const entries = [{ id: 'tofu', checkedQuantity: checked ? 400 : 0 }];
    list.applyMutations([{ type: 'setGroceryEntriesChecked', entries }], context);
  }
}

function isCheckedAfter(checks: Check[]) {
  const list = new TestList();
  list.applyMutations([ADD_TOFU]);
  applyChecks(list, checks);
  return list.listItems()[0]?.checked;
}

describe('the five-second rule', () => {
  const check = { deviceId: 'a', editedAt: 10_000, checked: true };

  it.each([
    ['an earlier uncheck on another device', 'b', 9000, true],
    ['an uncheck 5 s later on another device', 'b', 15_000, true],
    ['an uncheck 5.001 s later on another device', 'b', 15_001, false],
    ['an uncheck 1 s later on the same device', 'a', 11_000, false],
  ])(
    'resolves a check and %s in either arrival order',
    (_description, deviceId, editedAt, expected) => {
      const uncheck = { deviceId, editedAt, checked: false };
      expect(isCheckedAfter([check, uncheck])).toBe(expected);
      expect(isCheckedAfter([uncheck, check])).toBe(expected);
    },
  );

  it('gives the same result for any arrival order', async () => {
    const checkArbitrary = fc.record({
      deviceId: fc.constantFrom('a', 'b', 'c'),
      editedAt: fc.integer({ min: 1, max: 20 }).map((seconds) => seconds * 1000),
      checked: fc.boolean(),
    });
    const ordersArbitrary = fc
      .uniqueArray(checkArbitrary, {
        minLength: 2,
        selector: ({ deviceId, editedAt }) => deviceId + editedAt,
      })
      .chain((checks) =>
        fc.tuple(fc.constant(checks), fc.shuffledSubarray(checks, { minLength: checks.length })),
      );
    await fc.assert(
      fc.property(ordersArbitrary, ([checks, shuffledChecks]) => {
        expect(isCheckedAfter(shuffledChecks)).toBe(isCheckedAfter(checks));
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});

describe('late and repeated mutations', () => {
  let list: TestList;
  beforeEach(() => {
    list = new TestList();
    list.applyMutations([ADD_TOFU]);
  });

  it('keeps one checked item when its add is replayed', () => {
    list.toggleItem('Tofu, 400 g');
    list.applyMutations([ADD_TOFU]);
    expect(list.describeItems()).toEqual(['[x] Tofu, 400 g']);
  });

  it('restores a deleted entry with a later add', () => {
    list.applyMutations([DELETE_TOFU, ADD_TOFU]);
    expect(list.describeItems()).toEqual(['Tofu, 400 g']);
  });

  it('does not restore a deleted entry with an earlier add', () => {
    list.applyMutations([DELETE_TOFU], { editedAt: 200 });
    list.applyMutations([ADD_TOFU], { editedAt: 100 });
    expect(list.describeItems()).toEqual([]);
  });

  it('does not restore a deleted entry with a later check', () => {
    list.applyMutations([DELETE_TOFU], { editedAt: 100 });
    applyChecks(list, [{ deviceId: 'b', editedAt: 200, checked: true }]);
    expect(list.describeItems()).toEqual([]);
  });

  it('ignores a check of an unknown entry', () => {
    list.applyMutations([
      { type: 'setGroceryEntriesChecked', entries: [{ id: 'unknown', checkedQuantity: 1 }] },
    ]);
    expect(list.describeItems()).toEqual(['Tofu, 400 g']);
  });

  it('keeps the later of two aisle corrections', () => {
    const { foodKey } = list.getItem('Tofu, 400 g');
    list.applyMutations([{ type: 'setFoodAisle', foodKey, aisle: 'Frozen' }], { editedAt: 200 });
    list.applyMutations([{ type: 'setFoodAisle', foodKey, aisle: 'Bakery' }], { editedAt: 100 });
    expect(list.getItem('Tofu, 400 g').aisle).toBe('Frozen');
  });

  it('keeps the later of two aisle orders', () => {
    list.applyMutations([{ type: 'setAisleOrder', aisleOrder: ['Frozen'] }], { editedAt: 200 });
    list.applyMutations([{ type: 'setAisleOrder', aisleOrder: ['Bakery'] }], { editedAt: 100 });
    expect(getAisleOrder(list.rows)[0]).toBe('Frozen');
  });
});
