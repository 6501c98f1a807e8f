import type { CheckableRow } from '../grocery/check-state.ts';
import type {
  FoodSettingsFields,
  ManualGroceryItem,
  Purchase,
  PurchaseDetails,
} from '../grocery/grocery-rows.ts';
import { roundUpCount } from '../grocery/item-amount.ts';
import { getListedFood } from '../grocery/recipe-needs.ts';
import { QUANTITY_EPSILON, sumQuantities } from '../products/stock-amount.ts';
import { getExpiryDate } from '../grocery/purchase-details.ts';
import { getProduct } from '../products/get-product.ts';
import type { Amount } from '../quantities/amount.ts';
import { toBaseAmount } from '../quantities/units.ts';
import { getLatestEditTime } from '../rows/synced-row.ts';
import { getDatePart, type LocalDateTime } from '../time/local-date-time.ts';
import type { Portion } from './list-portions.ts';
import type { Format1GroceryEntry } from './list-rows.ts';

export interface ConvertedItem {
  foodKey: string;
  purchases: Purchase[];
  manualItems: ManualGroceryItem[];
  minimumQuantity: FoodSettingsFields['minimumQuantity'];
}

function sumPortions(portions: Portion[]): number {
  return sumQuantities(
    portions.map(({ entry, quantity }) =>
      toBaseAmount({ quantity: quantity ?? 0, unit: entry.unit }),
    ),
  );
}

/** The fields and the check have time 0, so that every edit that a device still has queued applies. */
function createCheckableRow<Value>(
  id: string,
  entry: Format1GroceryEntry,
  value: Value | null,
): Omit<CheckableRow<Value>, 'isCleared'> {
  return {
    id,
    checks: value === null ? [] : [{ deviceId: 'format-1', editedAt: 0, value }],
    deleted: false,
    updatedBy: entry.updatedBy,
    createdAt: 0,
    editedAt: { checks: getLatestEditTime(entry) },
  };
}

function createManualItem(
  { entry, state }: Portion,
  amount: Amount | null,
  now: LocalDateTime,
): ManualGroceryItem {
  const { source, packageSize, checkedQuantity, clearedQuantity } = entry;
  const isRemainder =
    state !== 'cleared' && (clearedQuantity > 0 || (state === 'unchecked' && checkedQuantity > 0));
  return {
    ...createCheckableRow(
      isRemainder ? `${entry.id}/${state}` : entry.id,
      entry,
      state === 'unchecked' ? null : now,
    ),
    ...getListedFood(entry),
    amount: amount && source.type !== 'manual' ? roundUpCount(amount) : amount,
    packageSize,
    note: source.type === 'manual' ? source.note : null,
    isCleared: state === 'cleared',
  };
}

/**
 * Converts one item of the list. Its share for upcoming entries is derived in format 2, so only what
 * was bought or edited of it is kept. Every other share becomes a manual item.
 */
export function convertGroceryItem(
  itemKey: string,
  portions: [Portion, ...Portion[]],
  now: LocalDateTime,
): ConvertedItem {
  const [{ entry, state }] = portions;
  const food = getListedFood(entry);
  const { packageSize } = entry;
  const { unit } = toBaseAmount({ quantity: 1, unit: entry.unit });
  const plannedPortions = portions.filter(
    ({ planEntry }) => planEntry && planEntry.date >= getDatePart(now),
  );
  const otherPortions = portions.filter((portion) => !plannedPortions.includes(portion));
  const manualPortions = otherPortions.filter(({ entry: { source } }) =>
    state === 'cleared' ? source.type === 'manual' : source.type !== 'adjustment',
  );
  const typedAmount = portions
    .flatMap(({ entry: { source } }) => (source.type === 'adjustment' ? source.typedAmount : []))
    .at(-1);
  const lastNeededDate = plannedPortions
    .flatMap(({ planEntry }) => planEntry?.date ?? [])
    .sort()
    .at(-1);
  /** The part of the item's total that is above the need of upcoming entries. */
  const extraQuantity = sumPortions(otherPortions);

  function getAmount(quantity: number): Amount | null {
    if (quantity <= QUANTITY_EPSILON) return null;
    const isTyped =
      typedAmount && Math.abs(toBaseAmount(typedAmount).quantity - quantity) <= QUANTITY_EPSILON;
    return isTyped ? typedAmount : { quantity, unit };
  }

  function listManualItems(): ManualGroceryItem[] {
    if (!typedAmount)
      return manualPortions.map((portion) =>
        createManualItem(
          portion,
          portion.quantity ? { quantity: portion.quantity, unit: portion.entry.unit } : null,
          now,
        ),
      );
    const portion =
      lastNeededDate || state === 'cleared'
        ? manualPortions[0]
        : (manualPortions[0] ?? portions[0]);
    const amount = getAmount(extraQuantity);
    return portion && amount ? [createManualItem(portion, amount, now)] : [];
  }

  const manualItems = listManualItems();
  const item: ConvertedItem = {
    foodKey: food.foodKey,
    manualItems,
    purchases: [],
    minimumQuantity: null,
  };
  if (!lastNeededDate) return item;

  const editedQuantity = manualItems.length > 0 || !typedAmount ? 0 : extraQuantity;
  const plannedAmount = getAmount(sumPortions(plannedPortions) + Math.max(0, editedQuantity));
  const purchasedAmount =
    state === 'unchecked'
      ? getAmount(-editedQuantity)
      : plannedAmount && roundUpCount(plannedAmount);
  if (state !== 'unchecked' || purchasedAmount) {
    const expiryDate = getExpiryDate(now, lastNeededDate, getProduct(food.foodKey));
    const isAmountTyped = purchasedAmount === typedAmount;
    const details: PurchaseDetails = {
      origin: state === 'unchecked' ? 'owned' : 'checked',
      amount: purchasedAmount,
      packageSize,
      isAmountTyped,
      purchasedAt: now,
      lastNeededDate,
      expiryDate,
    };
    item.purchases.push({
      ...createCheckableRow(itemKey, entry, details),
      ...food,
      isCleared: state !== 'checked',
      depletedAt: null,
    });
  } else if (plannedAmount && editedQuantity > 0) {
    item.minimumQuantity = { amount: plannedAmount, packageSize, lastNeededDate };
  }
  return item;
}
