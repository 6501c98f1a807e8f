import type { Aisle } from '../foods/aisles.ts';
import type { Amount } from '../quantities/amount.ts';
import { buildAmountEditMutations } from './edit-amount.ts';
import type { GroceryItem } from './grocery-item.ts';
import type { GroceryMutation } from './grocery-mutations.ts';
import { buildAisleMutation, buildNoteMutations, buildRenameMutation } from './item-actions.ts';
import type { ActionContext } from './record-purchase.ts';

/** The fields that a user changed. Only an item without a `plannedAmount` may get a null `amount`. */
export interface ItemEdit {
  name?: string;
  amount?: Amount | null;
  note?: string | null;
  aisle?: Aisle;
}

function buildAmountMutations(
  item: GroceryItem,
  amount: Amount | null,
  context: ActionContext,
): GroceryMutation[] {
  if (amount) return buildAmountEditMutations(item, amount, context);
  const ids = item.manualItems.map(({ id }) => id);
  return [{ type: 'updateManualItems', ids, changes: { amount: null, packageSize: null } }];
}

/** A new name may make a typed item another food, which then gets the note and the aisle. */
export function buildItemEditMutations(
  item: GroceryItem,
  { name, amount, note, aisle }: ItemEdit,
  context: ActionContext,
): GroceryMutation[] {
  const renameMutation = name === undefined ? undefined : buildRenameMutation(item, name);
  const renamedFood = renameMutation?.type === 'updateManualItems' ? renameMutation.changes : item;
  const renamedItem = { ...item, foodKey: renamedFood.foodKey ?? item.foodKey };
  return [
    ...(amount === undefined ? [] : buildAmountMutations(item, amount, context)),
    ...(renameMutation ? [renameMutation] : []),
    ...(note === undefined ? [] : buildNoteMutations(renamedItem, note)),
    ...(aisle === undefined ? [] : [buildAisleMutation(renamedItem, aisle)]),
  ];
}
