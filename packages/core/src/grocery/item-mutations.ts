import type { Mutation } from '../sync/mutation.ts';
import { getMutationTargets } from '../sync/mutation-targets.ts';
import type { EntryPortion, GroceryItem } from './grocery-item.ts';

interface UndoableMutations {
  mutations: Mutation[];
  undoMutations: Mutation[];
}

export function omitEmptyMutations(mutations: Mutation[]): Mutation[] {
  return mutations.filter((mutation) => getMutationTargets(mutation).ids.length > 0);
}

/** A check covers only the quantity that `item` shows, so a later increase appears unchecked. */
export function buildCheckMutation(item: GroceryItem, checked: boolean): Mutation {
  return {
    type: 'setGroceryEntriesChecked',
    entries: item.portions.map(({ entry, cumulativeQuantity }) => ({
      id: entry.id,
      checkedQuantity: checked ? cumulativeQuantity : 0,
    })),
  };
}

/** Whether `portion` is the unchecked part of an entry whose checked part is also on the list. */
function isRemainder({ entry, checked }: EntryPortion): boolean {
  return !checked && entry.checkedQuantity > entry.clearedQuantity;
}

function getQuantityAfterClear(portion: EntryPortion): number {
  if (portion.checked) return portion.cumulativeQuantity;
  return portion.entry.clearedQuantity + (portion.quantity ?? 0);
}

/**
 * Removes exactly `portions` from the list, for both "Delete" and "Clear checked". A checked portion
 * is cleared and an unchecked one is deleted. A remainder is checked and cleared by its own size
 * instead, which leaves the checked part of its entry unchanged.
 */
export function buildRemovalMutations(portions: EntryPortion[]): UndoableMutations {
  const remainders = portions.filter(isRemainder);
  const clearedPortions = portions.filter((portion) => portion.checked || isRemainder(portion));
  const deletedIds = portions
    .filter((portion) => !portion.checked && !isRemainder(portion))
    .map(({ entry }) => entry.id);

  return {
    mutations: omitEmptyMutations([
      { type: 'setGroceryEntriesDeleted', ids: deletedIds, deleted: true },
      {
        type: 'setGroceryEntriesChecked',
        entries: remainders.map(({ entry, cumulativeQuantity }) => ({
          id: entry.id,
          checkedQuantity: cumulativeQuantity,
        })),
      },
      {
        type: 'setGroceryEntriesCleared',
        entries: clearedPortions.map((portion) => ({
          id: portion.entry.id,
          clearedQuantity: getQuantityAfterClear(portion),
        })),
      },
    ]),
    undoMutations: omitEmptyMutations([
      { type: 'setGroceryEntriesDeleted', ids: deletedIds, deleted: false },
      {
        type: 'setGroceryEntriesChecked',
        entries: remainders.map(({ entry: { id, checkedQuantity } }) => ({ id, checkedQuantity })),
      },
      {
        type: 'setGroceryEntriesCleared',
        entries: clearedPortions.map(({ entry: { id, clearedQuantity } }) => ({
          id,
          clearedQuantity,
        })),
      },
    ]),
  };
}
