import { getProduct } from '../products/get-product.ts';
import {
  findStockAmount,
  fromStockQuantity,
  QUANTITY_EPSILON,
  sumQuantities,
  toStockAmount,
} from '../products/stock-amount.ts';
import type { Amount } from '../quantities/amount.ts';
import { listManualItemIds, listPurchaseIds, type GroceryItem } from './grocery-item.ts';
import { omitEmptyMutations, type GroceryMutation } from './grocery-mutations.ts';
import { buildSettingsMutation } from './item-actions.ts';
import { coversNeeds } from './purchase-details.ts';
import { buildPurchaseMutation, getNextPurchaseId, type ActionContext } from './record-purchase.ts';
import { listPurchasedLots, type PurchasedLot } from './stock.ts';

interface TypedAmount {
  amount: Amount;
  packageSize: Amount | null;
}

/** "3 cans" on an item of 15 oz cans means three of those. */
function addPackageSize(item: GroceryItem, amount: Amount): TypedAmount {
  return { amount, packageSize: amount.unit === item.amount?.unit ? item.packageSize : null };
}

/** An amount that recipes state must stay comparable, so its item accepts only convertible units. */
export function canEditInUnit(item: GroceryItem, unit: string | null): boolean {
  const typedAmount = findStockAmount(
    addPackageSize(item, { quantity: 1, unit }),
    getProduct(item.foodKey),
  );
  return item.needs.every(({ amount }) => amount === null || amount.unit === typedAmount?.unit);
}

/** Gives the first manual item `share` and deletes the others. A null `share` deletes all. */
function buildManualShareMutations(
  item: GroceryItem,
  share: TypedAmount | null,
): GroceryMutation[] {
  const ids = listManualItemIds(item);
  const keptIds = share ? ids.slice(0, 1) : [];
  return [
    { type: 'updateManualItems', ids: keptIds, changes: { ...share } },
    { type: 'updateManualItems', ids: ids.slice(keptIds.length), changes: { deleted: true } },
  ];
}

/** Replaces the purchase, because another device's larger check of the same row would win. */
function buildCorrectionMutations(
  item: GroceryItem,
  share: TypedAmount,
  { rows }: ActionContext,
): GroceryMutation[] {
  const [firstLot] = item.lots;
  if (!firstLot?.purchase) return [];
  return [
    { type: 'voidPurchases', ids: listPurchaseIds(item) },
    {
      type: 'recordPurchase',
      id: getNextPurchaseId(rows, firstLot.purchase.id),
      food: item.food,
      details: { ...firstLot.details, ...share, isAmountTyped: true },
      isCleared: false,
    },
  ];
}

/** Returns the stock that the previous edit of `item` recorded, unless it has been depleted since. */
function findRemainderLot(item: GroceryItem, { rows }: ActionContext): PurchasedLot | undefined {
  const id = rows.foodSettings.get(item.foodKey)?.minimumQuantity?.remainderPurchaseId;
  const purchase = rows.purchases.get(id ?? '');
  if (!item.plannedAmount?.isAmountTyped || purchase?.depletedAt !== null) return undefined;
  return listPurchasedLots([purchase], getProduct(item.foodKey))[0];
}

/** A `share` below the need means that the rest is in stock. That replaces a previous edit's rest. */
function buildPlannedShareMutations(
  item: GroceryItem,
  share: TypedAmount,
  context: ActionContext,
): GroceryMutation[] {
  if (item.checked) return buildCorrectionMutations(item, share, context);
  const product = getProduct(item.foodKey);
  const previousLot = findRemainderLot(item, context);
  const neededQuantity =
    sumQuantities(item.needs.map((need) => need.amount)) + (previousLot?.quantity ?? 0);
  const { quantity, unit } = toStockAmount(share.amount, share.packageSize, product);
  const amount = { quantity: neededQuantity - quantity, unit };
  const ownedAmount = { amount, packageSize: null, isAmountTyped: false };
  const purchase = buildPurchaseMutation(item, ownedAmount, 'owned', context);
  const hasRemainder = previousLot
    ? amount.quantity > QUANTITY_EPSILON
    : !coversNeeds({ ...purchase.details, ...share }, item.needs, product);

  // Entries that were consumed since the previous edit keep drawing on it.
  const { purchasedAt } = previousLot?.details ?? purchase.details;
  const minimumQuantity = {
    ...share,
    lastNeededDate: purchase.details.lastNeededDate,
    remainderPurchaseId: hasRemainder ? purchase.id : undefined,
  };
  return [
    { type: 'voidPurchases', ids: previousLot ? [previousLot.purchase.id] : [] },
    buildSettingsMutation(item, { minimumQuantity }),
    ...(hasRemainder ? [{ ...purchase, details: { ...purchase.details, purchasedAt } }] : []),
  ];
}

/**
 * Sets the total of `item` to `amount`, for whose unit `canEditInUnit` must be true. Manual items
 * take the part above the plan's share, and otherwise the plan's share changes.
 */
export function buildAmountEditMutations(
  item: GroceryItem,
  amount: Amount,
  context: ActionContext,
): GroceryMutation[] {
  const total = addPackageSize(item, amount);
  if (!item.plannedAmount) return omitEmptyMutations(buildManualShareMutations(item, total));

  const product = getProduct(item.foodKey);
  const manualQuantity =
    sumQuantities([findStockAmount(total, product)]) -
    sumQuantities([findStockAmount(item.plannedAmount, product)]);
  if (item.manualItems.length > 0 && manualQuantity > QUANTITY_EPSILON) {
    const manualAmount = fromStockQuantity(manualQuantity, amount.unit, total.packageSize, product);
    return omitEmptyMutations(buildManualShareMutations(item, { ...total, amount: manualAmount }));
  }
  return omitEmptyMutations([
    ...buildManualShareMutations(item, null),
    ...buildPlannedShareMutations(item, total, context),
  ]);
}
