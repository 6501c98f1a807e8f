import { findFoodByName } from '../foods/list-foods.ts';
import { getFoodMeasure } from '../ingredients/get-food-measure.ts';
import { inflectName } from '../ingredients/inflect-name.ts';
import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { getProduct } from '../products/get-product.ts';
import type { Amount, UnitSystem } from '../quantities/amount.ts';
import {
  formatAmount,
  formatExactAmount,
  formatScaledAmount,
} from '../quantities/format-amount.ts';
import { capitalizeText } from '../text/format-text.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { formatCalendarDate } from '../time/format-date.ts';
import { getDatePart } from '../time/local-date-time.ts';
import type { UpcomingNeed } from './demand.ts';
import type { FoodDemand, GroceryItem } from './grocery-item.ts';
import type { ManualItemFields } from './grocery-rows.ts';
import { roundUpCount, sumNeeds } from './item-amount.ts';
import { listPurchaseNotes } from './purchase-notes.ts';
import {
  fromStockQuantity,
  groupByStockUnit,
  QUANTITY_EPSILON,
  sumQuantities,
} from '../products/stock-amount.ts';

export interface FormattedItem {
  name: string;
  /** What to buy: "2 heads". Empty for an item without a quantity. */
  amountText: string;
  /** The need, the package size and the notes: "1½ cans needed, 15 oz each, low-sodium". May be empty. */
  detailText: string;
}

function isSoldInPlural(foodKey: string): boolean {
  return inflectName(foodKey, 1) !== foodKey;
}

export function formatFoodName({ name }: FoodDemand): string {
  return capitalizeText(name);
}

/** True if the recipes count pieces and the item's unit is one piece, as a head of romaine is. */
function isSoldByPiece({ foodKey, needs, amount }: GroceryItem): boolean {
  if (!amount?.unit || needs[0]?.ingredient.unit !== null) return false;
  const { gramsPerUnit } = getProduct(foodKey);
  return gramsPerUnit[amount.unit] === gramsPerUnit.count;
}

/** Returns the number of pieces that `item` asks for, or null if it is in another unit. */
function findPieceCount(item: GroceryItem): number | null {
  const { amount } = item;
  return amount && (amount.unit === null || isSoldByPiece(item)) ? amount.quantity : null;
}

/** "Onions" agrees with its count, while "Tilapia" and a name that the household chose do not. */
function formatName(item: GroceryItem): string {
  const { name, food, isAmountTyped } = item;
  const pieceCount = findPieceCount(item);
  if (pieceCount === null || name !== food.name) return formatFoodName(item);
  // A typed count may be of packages, as in "2 milk" and "1 paper towels".
  const isInflected = isAmountTyped
    ? pieceCount > 1 && isSoldInPlural(food.foodKey)
    : isSoldInPlural(food.foodKey) || !findFoodByName(name);
  return capitalizeText(isInflected ? inflectName(name, pieceCount) : name);
}

/** Lists the ingredients of `item`. Counted ones are named in its number: "romaine hearts" for two. */
function listIngredients(item: GroceryItem): ParsedIngredient[] {
  const pieceCount = findPieceCount(item);
  return item.needs.map(({ ingredient }) =>
    pieceCount !== null && ingredient.unit === null
      ? { ...ingredient, name: inflectName(ingredient.name, pieceCount) }
      : ingredient,
  );
}

/** Formats what recipes take of a food. A part of an egg takes the whole egg. */
function formatFoodAmount(amount: Amount, foodKey: string, unitSystem: UnitSystem): string {
  const measure = getFoodMeasure(foodKey);
  const isWhole = measure.isIndivisible && amount.unit === null;
  return formatAmount(isWhole ? roundUpCount(amount) : amount, unitSystem, {
    ...measure,
    isRatioSensitive: false,
  });
}

function formatItemAmount(
  { amount, isAmountTyped, foodKey }: GroceryItem,
  unitSystem: UnitSystem,
): string {
  if (!amount) return '';
  return isAmountTyped ? formatExactAmount(amount) : formatFoodAmount(amount, foodKey, unitSystem);
}

/** Sums `needs`, which have one stock unit. They are counted in packages if all name the same one. */
function formatNeedSum(needs: UpcomingNeed[], unitSystem: UnitSystem): string {
  const [firstNeed] = needs;
  if (!firstNeed) return '';
  const {
    foodKey,
    ingredient: { unit, packageSize },
  } = firstNeed;
  const product = getProduct(foodKey);
  const sharesPackage =
    packageSize !== null &&
    needs.every((need) => need.ingredient.packageSize?.quantity === packageSize.quantity);
  const amount = sharesPackage
    ? fromStockQuantity(sumQuantities(needs.map((need) => need.amount)), unit, packageSize, product)
    : sumNeeds(needs, product);
  return amount ? formatFoodAmount(amount, foodKey, unitSystem) : '';
}

/** Formats the `needs` of one food in the recipes' own unit: "22 cloves". Empty if none has an amount. */
export function formatNeeds(needs: UpcomingNeed[], unitSystem: UnitSystem): string {
  return groupByStockUnit(needs, (need) => need.amount)
    .map((unitNeeds) => formatNeedSum(unitNeeds, unitSystem))
    .join(' + ');
}

/** Empty where the amount says it all, as it does for 3 limes of which 2½ are needed. */
function describeNeed(item: GroceryItem, amountText: string, unitSystem: UnitSystem): string {
  const { needs, amount, foodKey, name } = item;
  const neededText = formatNeeds(needs, unitSystem);
  if (neededText === '') return '';
  if (item.manualItems.length > 0) return `${neededText} for dinners`;
  if (neededText === amountText) return '';
  if (!amount?.unit) return item.isAmountTyped ? `${neededText} needed` : '';

  const neededAmount = sumNeeds(needs, getProduct(foodKey));
  if (neededAmount?.unit !== null) return `${neededText} needed`;
  if (isSoldByPiece(item) && amountText.startsWith(`${neededText} `)) return '';
  // Beside "1 bunch", a bare count would read as bunches.
  const pieceName = needs[0]?.ingredient.name ?? name;
  return `${neededText} ${inflectName(pieceName, neededAmount.quantity)} needed`;
}

/** The no-break space keeps the month and the day of `date` on one line. */
function formatItemDate(date: CalendarDate): string {
  return formatCalendarDate(date, 'monthAndDay').replace(' ', '\u00a0');
}

/** Explains why `item` asks for a food of which the household has some. */
function describeEarlierLots(item: GroceryItem, unitSystem: UnitSystem): string {
  const { needs, earlierLots, distantDate } = item;
  const firstNeededAt = needs[0]?.group.consumedAt;
  if (!firstNeededAt) return '';
  const expiringLot = earlierLots.findLast(
    ({ purchase, remainingQuantity, availableUntil }) =>
      !purchase.depletedAt &&
      remainingQuantity > QUANTITY_EPSILON &&
      availableUntil < firstNeededAt,
  );
  if (expiringLot) {
    const purchaseDate = getDatePart(expiringLot.details.purchasedAt);
    return `what’s left from ${formatItemDate(purchaseDate)} may not keep`;
  }
  // The date already shows that the stock is for earlier entries.
  if (distantDate) return '';
  const stockNeeds = earlierLots.flatMap((lot) => lot.needs);
  const stockText = formatNeeds(stockNeeds, unitSystem);
  return stockText && `on top of ${stockText} you have`;
}

function formatPackageSize({ amount, packageSize }: GroceryItem, unitSystem: UnitSystem): string {
  if (!packageSize) return '';
  const text = formatScaledAmount(packageSize, { scaleFactor: 1, unitSystem });
  return amount?.quantity === 1 ? text : `${text} each`;
}

export function formatGroceryItem(item: GroceryItem, unitSystem: UnitSystem): FormattedItem {
  const name = formatName(item);
  const amountText = formatItemAmount(item, unitSystem);
  // "Milk" that someone typed must not pass for the 250 ml that a recipe needs.
  const hasUnmeasuredShare =
    Boolean(item.plannedAmount?.amount) &&
    item.manualItems.length > 0 &&
    item.manualItems.every(({ amount }) => amount === null);
  const needText = describeNeed(item, amountText, unitSystem);
  const details = [
    needText,
    formatPackageSize(item, unitSystem),
    ...listPurchaseNotes(listIngredients(item), item.foodKey, `${name} ${needText}`),
    item.note,
    item.distantDate && `for ${formatItemDate(item.distantDate)}`,
    describeEarlierLots(item, unitSystem),
  ];
  return {
    name,
    amountText: hasUnmeasuredShare ? `${amountText} + extra` : amountText,
    detailText: [...new Set(details)].filter(Boolean).join(', '),
  };
}

/** Joins the parts into one line: "Eggs (large), 6". */
export function joinItemText({ name, amountText, detailText }: FormattedItem): string {
  const description = detailText ? `${name} (${detailText})` : name;
  return amountText ? `${description}, ${amountText}` : description;
}

/** Formats a typed item as text that parses to the same item: "2 cans (15 oz) chickpeas (organic)". */
export function formatManualItem({ name, amount, packageSize, note }: ManualItemFields): string {
  return [
    amount && formatExactAmount(amount),
    packageSize && `(${formatExactAmount(packageSize)})`,
    name,
    note && `(${note})`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Formats the unchecked `items`, which are in display order, as plain text with aisle headings. */
export function formatGroceryList(items: GroceryItem[], unitSystem: UnitSystem): string {
  return items
    .filter((item) => !item.checked)
    .map((item, index, uncheckedItems) => {
      const heading = item.aisle === uncheckedItems[index - 1]?.aisle ? '' : `\n${item.aisle}:\n`;
      return `${heading}- ${joinItemText(formatGroceryItem(item, unitSystem))}`;
    })
    .join('\n')
    .trim();
}
