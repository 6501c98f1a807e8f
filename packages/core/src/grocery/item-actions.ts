import { findFood } from '../foods/find-food.ts';
import type { Aisle } from '../foods/aisles.ts';
import type { GroceryItem, StockItem } from './grocery-item.ts';
import {
  omitEmptyMutations,
  type GroceryMutation,
  type UndoableMutations,
} from './grocery-mutations.ts';
import type { FoodSettingsFields, ListedFood } from './grocery-rows.ts';
import { getListedFood } from './recipe-needs.ts';
import { buildPurchaseMutation, type ActionContext } from './record-purchase.ts';

function listManualItemIds(item: GroceryItem): string[] {
  return item.manualItems.map(({ id }) => id);
}

function listPurchaseIds(item: GroceryItem): string[] {
  return item.lots.map(({ purchase }) => purchase.id);
}

export function buildSettingsMutation(
  { foodKey }: Pick<ListedFood, 'foodKey'>,
  changes: Partial<FoodSettingsFields>,
): GroceryMutation {
  return { type: 'updateFoodSettings', foodKey, changes };
}

/** `buildMutations` returns the action for true, and its Undo for false. */
function buildUndoable(
  buildMutations: (isApplied: boolean) => GroceryMutation[],
): UndoableMutations {
  return {
    mutations: omitEmptyMutations(buildMutations(true)),
    undoMutations: omitEmptyMutations(buildMutations(false)),
  };
}

/** The plan's share of the item becomes stock, and a raised amount ends. */
function buildCheckMutations(item: GroceryItem, context: ActionContext): GroceryMutation[] {
  const { plannedAmount } = item;
  return [
    { type: 'setManualItemsChecked', ids: listManualItemIds(item), checkedAt: context.now },
    ...(plannedAmount ? [buildPurchaseMutation(item, plannedAmount, 'checked', context)] : []),
    ...(plannedAmount?.isAmountTyped
      ? [buildSettingsMutation(item, { minimumQuantity: null })]
      : []),
  ];
}

/** Reverses `buildCheckMutations`. */
function buildUncheckMutations(item: GroceryItem): GroceryMutation[] {
  return [
    { type: 'setManualItemsChecked', ids: listManualItemIds(item), checkedAt: null },
    { type: 'voidPurchases', ids: listPurchaseIds(item) },
    ...item.lots.flatMap(({ details: { amount, packageSize, isAmountTyped, lastNeededDate } }) =>
      amount && isAmountTyped
        ? buildSettingsMutation(item, { minimumQuantity: { amount, packageSize, lastNeededDate } })
        : [],
    ),
  ];
}

export function buildToggleMutations(item: GroceryItem, context: ActionContext): GroceryMutation[] {
  return omitEmptyMutations(
    item.checked ? buildUncheckMutations(item) : buildCheckMutations(item, context),
  );
}

/** Hides the checked ones among `items`. What was bought remains stock. */
export function buildClearMutations(items: GroceryItem[]): UndoableMutations {
  const checkedItems = items.filter((item) => item.checked);
  return buildUndoable((isCleared) => [
    { type: 'updatePurchases', ids: checkedItems.flatMap(listPurchaseIds), changes: { isCleared } },
    {
      type: 'updateManualItems',
      ids: checkedItems.flatMap(listManualItemIds),
      changes: { isCleared },
    },
  ]);
}

/** Clears a checked item. An unchecked one is excluded from its entries, and does not become stock. */
export function buildDeleteMutations(item: GroceryItem): UndoableMutations {
  if (item.checked) return buildClearMutations([item]);
  const entryIds = [...new Set(item.needs.flatMap((need) => need.group.ids))];
  return buildUndoable((deleted) => [
    { type: 'setFoodExcluded', ids: entryIds, foodKey: item.foodKey, isExcluded: deleted },
    { type: 'updateManualItems', ids: listManualItemIds(item), changes: { deleted } },
  ]);
}

/** "I have this": the need of an unchecked item becomes stock without showing as checked. */
export function buildInStockMutations(
  item: GroceryItem,
  context: ActionContext,
): UndoableMutations {
  const ownedAmount = { amount: item.neededAmount, packageSize: null, isAmountTyped: false };
  const purchases = item.plannedAmount
    ? [buildPurchaseMutation(item, ownedAmount, 'owned', context)]
    : [];
  const voidMutation = { type: 'voidPurchases', ids: purchases.map(({ id }) => id) } as const;
  return buildUndoable((isInStock) => [
    ...(isInStock ? purchases : [voidMutation]),
    { type: 'updateManualItems', ids: listManualItemIds(item), changes: { deleted: isInStock } },
  ]);
}

/**
 * "Need it": the food's stock ends now, so what earlier entries drew is unchanged. A food that is
 * always in stock is added once, as a manual item with `manualItemId`.
 */
export function buildOutOfStockMutations(
  { food, isAlwaysInStock, purchaseIds }: StockItem,
  manualItemId: string,
  { now }: ActionContext,
): UndoableMutations {
  if (!isAlwaysInStock) {
    return buildUndoable((isDepleted) => [
      {
        type: 'updatePurchases',
        ids: purchaseIds,
        changes: { depletedAt: isDepleted ? now : null },
      },
    ]);
  }
  const manualItem = { id: manualItemId, ...food, amount: null, packageSize: null, note: null };
  return {
    mutations: [{ type: 'addManualItems', items: [manualItem] }],
    undoMutations: [{ type: 'updateManualItems', ids: [manualItemId], changes: { deleted: true } }],
  };
}

/** Renaming a typed item makes it another food. A recipe's food keeps its key under the new name. */
export function buildRenameMutation(item: GroceryItem, name: string): GroceryMutation {
  if (item.plannedAmount || item.name !== item.food.name)
    return buildSettingsMutation(item, { displayName: name });
  const changes = getListedFood({ name, aisle: findFood(name)?.aisle ?? item.aisle });
  return {
    type: 'updateManualItems',
    ids: listManualItemIds(item),
    changes: { ...changes, note: item.note },
  };
}

/** The note stays with the food, and replaces the notes that were typed with its manual items. */
export function buildNoteMutations(item: GroceryItem, note: string | null): GroceryMutation[] {
  return omitEmptyMutations([
    buildSettingsMutation(item, { note }),
    { type: 'updateManualItems', ids: listManualItemIds(item), changes: { note: null } },
  ]);
}

export function buildAisleMutation(item: GroceryItem, aisle: Aisle): GroceryMutation {
  return buildSettingsMutation(item, { aisle });
}
