import type { Product } from '../products/product.ts';
import type { Amount } from '../quantities/amount.ts';
import { isMeasuringUnit, toBaseAmount } from '../quantities/units.ts';
import type { UpcomingNeed } from './demand.ts';
import {
  findStockAmount,
  fromStockQuantity,
  QUANTITY_EPSILON,
  sumQuantities,
  toStockAmount,
  type PackagedAmount,
} from '../products/stock-amount.ts';

export interface ItemAmount extends PackagedAmount {
  /** Whether a user typed `amount`, in which case it is neither converted nor rounded for display. */
  isAmountTyped: boolean;
}

type MeasuredNeed = Pick<UpcomingNeed, 'amount' | 'ingredient'>;

const SPOON_UNITS = new Set<string | null>(['tsp', 'tbsp']);

/** Returns the most specific unit that all of `units` convert to without a weight. */
function findCommonUnit(units: (string | null)[], stockUnit: string | null): string | null {
  const [firstUnit = null] = units;
  if (units.every((unit) => unit === firstUnit)) return firstUnit;
  if (units.every((unit) => SPOON_UNITS.has(unit))) return 'tsp';
  const isVolume = units.every((unit) => toBaseAmount({ quantity: 1, unit }).unit === 'ml');
  return isVolume ? 'ml' : stockUnit;
}

export function roundUpCount({ quantity, unit }: Amount): Amount {
  if (isMeasuringUnit(unit)) return { quantity, unit };
  return { quantity: Math.max(1, Math.ceil(quantity - QUANTITY_EPSILON)), unit };
}

/** Sums `needs`, which have one stock unit, in the recipes' own unit: "22 cloves". */
export function sumNeeds(needs: MeasuredNeed[], product: Product): Amount | null {
  const measuredNeeds = needs.filter((need) => need.amount !== null);
  const stockUnit = measuredNeeds[0]?.amount?.unit;
  if (stockUnit === undefined) return null;
  const units = measuredNeeds.map(({ ingredient }) => (ingredient.packageSize ?? ingredient).unit);
  const stockQuantity = sumQuantities(needs.map((need) => need.amount));
  return fromStockQuantity(stockQuantity, findCommonUnit(units, stockUnit), null, product);
}

/** Selects the largest package that a recipe names, or else the unit in which the food is sold. */
function selectPurchaseUnit(
  needs: MeasuredNeed[],
  totalNeed: Amount,
  product: Product,
): { unit: string | null; packageSize: Amount | null } {
  const [largestPackage] = needs
    .flatMap(({ amount, ingredient: { unit, packageSize } }) =>
      amount && packageSize ? { unit, packageSize } : [],
    )
    .sort(
      (left, right) =>
        toBaseAmount(right.packageSize).quantity - toBaseAmount(left.packageSize).quantity,
    );
  if (largestPackage) return largestPackage;

  const isWeighable = toStockAmount(totalNeed, null, product).unit === 'g';
  if (!isWeighable) return { unit: totalNeed.unit, packageSize: null };
  if (product.purchaseUnit) return { unit: getPurchaseUnit(product), packageSize: null };
  if (!isMeasuringUnit(totalNeed.unit)) return { unit: totalNeed.unit, packageSize: null };
  return { unit: product.isLiquid && product.gramsPerUnit.cup ? 'ml' : 'g', packageSize: null };
}

function getPurchaseUnit({ purchaseUnit = 'count' }: Product): string | null {
  return purchaseUnit === 'count' ? null : purchaseUnit;
}

/** Returns what to buy for `needs`, which have one stock unit: "2 heads". */
export function getAmountToBuy(needs: MeasuredNeed[], product: Product): ItemAmount {
  const totalNeed = sumNeeds(needs, product);
  if (!totalNeed) {
    const amount = product.purchaseUnit ? { quantity: 1, unit: getPurchaseUnit(product) } : null;
    return { amount, packageSize: null, isAmountTyped: false };
  }
  const { unit, packageSize } = selectPurchaseUnit(needs, totalNeed, product);
  const stockQuantity = sumQuantities(needs.map((need) => need.amount));
  const amount = roundUpCount(fromStockQuantity(stockQuantity, unit, packageSize, product));
  return { amount, packageSize, isAmountTyped: false };
}

/**
 * Sums `parts`, which have one stock unit. The sum is in the unit of the plan's part, or else in that
 * of the largest typed one. A count is rounded up.
 */
export function sumItemAmounts(parts: ItemAmount[], product: Product): ItemAmount {
  const getQuantity = (part: ItemAmount): number => findStockAmount(part, product)?.quantity ?? 0;
  const measuredParts = parts
    .filter((part) => part.amount !== null)
    .sort((left, right) => getQuantity(right) - getQuantity(left));
  const mainPart =
    measuredParts.find((part) => !part.isAmountTyped) ?? measuredParts[0] ?? parts[0];
  const { amount = null, packageSize = null, isAmountTyped = false } = mainPart ?? {};
  if (!amount || measuredParts.length === 1) return { amount, packageSize, isAmountTyped };

  const stockQuantity = sumQuantities(measuredParts.map((part) => findStockAmount(part, product)));
  const sum = fromStockQuantity(stockQuantity, amount.unit, packageSize, product);
  return { amount: roundUpCount(sum), packageSize, isAmountTyped };
}
