import type { Aisle } from '../foods/aisles.ts';
import { findFood } from '../foods/find-food.ts';
import type { Amount } from '../quantities/amount.ts';
import { buildAmountEditMutations } from './edit-amount.ts';
import { listManualItemIds, type GroceryItem } from './grocery-item.ts';
import { omitEmptyMutations, type GroceryMutation } from './grocery-mutations.ts';
import { buildSettingsMutation } from './item-actions.ts';
import { getListedFood } from './recipe-needs.ts';
import type { ActionContext } from './record-purchase.ts';

/** The fields that a user changed. Only an item without a `plannedAmount` may get a null `amount`. */
export interface ItemEdit {
  name?: string;
  amount?: Amount | null;
  note?: string | null;
  /** The item's note when the user began to edit it. */
  seenNote?: string;
  aisle?: Aisle;
}

/**
 * A new name makes a typed item another food, while a recipe's food keeps its key. A note and an
 * aisle stay with the food, and the note replaces those that were typed with its manual items.
 */
export function buildItemEditMutations(
  item: GroceryItem,
  { name, amount, note, seenNote, aisle }: ItemEdit,
  context: ActionContext,
): GroceryMutation[] {
  const ids = listManualItemIds(item);
  const mutations = amount ? buildAmountEditMutations(item, amount, context) : [];
  if (amount === null)
    mutations.push({ type: 'updateManualItems', ids, changes: { amount, packageSize: null } });

  let { food } = item;
  if (name !== undefined && (item.plannedAmount || item.name !== food.name)) {
    mutations.push(buildSettingsMutation(food, { displayName: name }));
  } else if (name !== undefined) {
    food = getListedFood({ name, aisle: findFood(name)?.aisle ?? item.aisle });
    mutations.push({ type: 'updateManualItems', ids, changes: { ...food, note: item.note } });
  }
  if (note !== undefined) {
    mutations.push({
      type: 'updateFoodSettings',
      foodKey: food.foodKey,
      changes: { note },
      seenNote,
    });
    mutations.push({ type: 'updateManualItems', ids, changes: { note: null } });
  }
  if (aisle !== undefined) mutations.push(buildSettingsMutation(food, { aisle }));
  return omitEmptyMutations(mutations);
}
