import { LIMITS } from '../api/limits.ts';
import { getProduct } from '../products/get-product.ts';
import { listCheckingDeviceIds } from './check-state.ts';
import type { UpcomingNeed } from './demand.ts';
import {
  listItemPurchases,
  listManualItemIds,
  listPurchaseIds,
  type GroceryItem,
  type GroceryList,
  type StockItem,
} from './grocery-item.ts';
import { omitEmptyMutations, type GroceryMutation } from './grocery-mutations.ts';
import type { FoodSettingsFields, ListedFood } from './grocery-rows.ts';
import { sumNeeds } from './item-amount.ts';
import { listPurchaseNotes } from './purchase-notes.ts';
import { buildPurchaseMutation, type ActionContext } from './record-purchase.ts';
import { getUncheckedItemCount } from './shopping-trip.ts';

export interface CheckContext extends ActionContext {
  /** The list that the device shows. */
  list: GroceryList;
}

export interface UndoableMutations {
  mutations: GroceryMutation[];
  undoMutations: GroceryMutation[];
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
function buildCheckMutations(item: GroceryItem, context: CheckContext): GroceryMutation[] {
  const { plannedAmount } = item;
  const mutations: GroceryMutation[] = [
    { type: 'setManualItemsChecked', ids: listManualItemIds(item), checkedAt: context.now },
  ];
  if (!plannedAmount) return mutations;

  const purchase = buildPurchaseMutation(item, plannedAmount, 'checked', context);
  const uncheckedItemCount = getUncheckedItemCount(item, context.list, context.now);
  mutations.push({ ...purchase, details: { ...purchase.details, uncheckedItemCount } });
  if (plannedAmount.isAmountTyped)
    mutations.push(buildSettingsMutation(item, { minimumQuantity: null }));
  return mutations;
}

/** Reverses `buildCheckMutations`. */
function buildUncheckMutations(item: GroceryItem): GroceryMutation[] {
  const seenDeviceIds = listCheckingDeviceIds([...item.manualItems, ...listItemPurchases(item)]);
  return [
    { type: 'setManualItemsChecked', ids: listManualItemIds(item), checkedAt: null, seenDeviceIds },
    { type: 'voidPurchases', ids: listPurchaseIds(item), seenDeviceIds },
    ...item.lots.flatMap(({ details: { amount, packageSize, isAmountTyped, lastNeededDate } }) =>
      amount && isAmountTyped
        ? buildSettingsMutation(item, { minimumQuantity: { amount, packageSize, lastNeededDate } })
        : [],
    ),
  ];
}

export function buildToggleMutations(item: GroceryItem, context: CheckContext): GroceryMutation[] {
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

/** Takes an unchecked item off the list. `ownedNeeds` become stock, and its other needs are excluded. */
function buildRemovalMutations(
  item: GroceryItem,
  ownedNeeds: UpcomingNeed[],
  context: ActionContext,
): UndoableMutations {
  const { foodKey, food } = item;
  const amount = sumNeeds(ownedNeeds, getProduct(foodKey));
  const ownedAmount = { amount, packageSize: null, isAmountTyped: false };
  const purchases =
    ownedNeeds.length > 0
      ? [buildPurchaseMutation({ food, needs: ownedNeeds }, ownedAmount, 'owned', context)]
      : [];
  const voidMutation: GroceryMutation = {
    type: 'voidPurchases',
    ids: purchases.map(({ id }) => id),
    seenDeviceIds: [],
  };
  const excludedNeeds = item.needs.filter((need) => !ownedNeeds.includes(need));
  const entryIds = [...new Set(excludedNeeds.flatMap((need) => need.group.ids))];
  return buildUndoable((deleted) => [
    ...(deleted ? purchases : [voidMutation]),
    { type: 'setFoodExcluded', ids: entryIds, foodKey, isExcluded: deleted },
    { type: 'updateManualItems', ids: listManualItemIds(item), changes: { deleted } },
  ]);
}

/**
 * Clears a checked item, and excludes an unchecked one from its entries. An entry that has a part of
 * the food in stock counts as having the rest, because an exclusion would free the part that it uses.
 */
export function buildDeleteMutations(item: GroceryItem, context: ActionContext): UndoableMutations {
  if (item.checked) return buildClearMutations([item]);
  const stockedGroups = item.earlierLots.flatMap((lot) => lot.needs).map((need) => need.group);
  const ownedNeeds = item.needs.filter((need) => stockedGroups.includes(need.group));
  return buildRemovalMutations(item, ownedNeeds, context);
}

/** "I have this": the need of an unchecked item becomes stock without showing as checked. */
export function buildInStockMutations(
  item: GroceryItem,
  context: ActionContext,
): UndoableMutations {
  return buildRemovalMutations(item, item.needs, context);
}

/**
 * "Need it": the food's stock ends now, so what earlier entries drew is unchanged. A food that is
 * always in stock is added once, as a manual item with `manualItemId`.
 */
export function buildOutOfStockMutations(
  { food, needs, isAlwaysInStock, purchaseIds }: StockItem,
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
  const ingredients = needs.map((need) => need.ingredient);
  const noteText = listPurchaseNotes(ingredients, food.foodKey, food.name).join(', ');
  const note = noteText.slice(0, LIMITS.itemNameLength) || null;
  const manualItem = { id: manualItemId, ...food, amount: null, packageSize: null, note };
  return {
    mutations: [{ type: 'addManualItems', items: [manualItem] }],
    undoMutations: [{ type: 'updateManualItems', ids: [manualItemId], changes: { deleted: true } }],
  };
}
