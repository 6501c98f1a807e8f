import { beforeEach, describe, expect, it } from 'vitest';
import { buildCheckMutation, buildRemovalMutations } from './item-mutations.ts';
import { TestList } from './test/test-list.ts';

let list: TestList;
beforeEach(() => {
  list = new TestList();
});

describe('checking', () => {
  it('checks every entry of a merged item', () => {
    list.addPlannedItems('1 leek');
    list.addManualItems('3 leeks');
    list.toggleItem('Leeks, 4');
    expect(list.describeItems()).toEqual(['[x] Leeks, 4']);
  });

  it('unchecks an item without a quantity', () => {
    list.addManualItems('foil');
    list.toggleItem('Foil');
    list.toggleItem('[x] Foil');
    expect(list.describeItems()).toEqual(['Foil']);
  });

  it('covers only the quantity that the device saw', () => {
    const planEntryId = list.addPlannedItems('4 eggs');
    const delayedCheck = buildCheckMutation(list.getItem('Eggs, 4'), true);
    list.setServings(planEntryId, 6);
    list.applyMutations([delayedCheck]);
    expect(list.describeItems()).toEqual(['Eggs, 2', '[x] Eggs, 4']);
  });
});

describe('clearing', () => {
  it('removes only the quantity that the device saw checked', () => {
    list.addManualItems('2 lemons');
    list.toggleItem('Lemons, 2');
    const delayedClear = buildRemovalMutations(list.getItem('[x] Lemons, 2').portions);
    list.addManualItems('3 lemons');
    list.toggleItem('Lemons, 3');
    list.applyMutations(delayedClear.mutations);
    expect(list.describeItems()).toEqual(['[x] Lemons, 3']);
  });

  it('lists only the increase of a cleared item', () => {
    const planEntryId = list.addPlannedItems('4 eggs');
    list.toggleItem('Eggs, 4');
    list.removeItem('[x] Eggs, 4');
    list.setServings(planEntryId, 6);
    expect(list.describeItems()).toEqual(['Eggs, 2']);
  });

  it('restores the item as checked on Undo', () => {
    list.addManualItems('foil');
    list.toggleItem('Foil');
    list.applyMutations(list.removeItem('[x] Foil'));
    expect(list.describeItems()).toEqual(['[x] Foil']);
  });
});

describe('deleting', () => {
  it('keeps a deleted item out when the servings change', () => {
    const planEntryId = list.addPlannedItems('4 eggs');
    list.removeItem('Eggs, 4');
    list.setServings(planEntryId, 8);
    expect(list.describeItems()).toEqual([]);
  });

  describe('with 4 checked eggs and a remainder of 2', () => {
    beforeEach(() => {
      const planEntryId = list.addPlannedItems('4 eggs');
      list.toggleItem('Eggs, 4');
      list.setServings(planEntryId, 6);
    });

    it('keeps the remainder when the checked item is deleted', () => {
      list.removeItem('[x] Eggs, 4');
      expect(list.describeItems()).toEqual(['Eggs, 2']);
    });

    it('keeps the checked item when the remainder is deleted', () => {
      list.removeItem('Eggs, 2');
      expect(list.describeItems()).toEqual(['[x] Eggs, 4']);
    });

    it('restores the remainder on Undo', () => {
      list.applyMutations(list.removeItem('Eggs, 2'));
      expect(list.describeItems()).toEqual(['Eggs, 2', '[x] Eggs, 4']);
    });
  });
});
