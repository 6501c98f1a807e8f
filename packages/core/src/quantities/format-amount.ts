import type { Amount, AmountRange, UnitSystem } from './amount.ts';
import type { FoodMeasure } from './food-measure.ts';
import { formatDecimal, formatFraction, isKitchenFraction } from './format-number.ts';
import { MAX_FRACTIONAL_OUNCES, roundAmount, type RoundedAmount } from './round-amount.ts';
import { type DisplayOptions, scaleAmount } from './scale.ts';
import { pluralizeUnit } from './unit-names.ts';
import { convertAmount, getUnitSystem, toBaseAmount } from './units.ts';

type QuantityFormatter = (amount: Amount) => string;

const ROUNDED_FIGURES = 2;
const EXACT_FIGURES = 9;
/** A scale or a jug measures any part of an amount, but these units have only fixed sizes. */
const FIXED_SIZE_UNITS = [null, 'cup', 'tbsp', 'tsp'];

/** Packages print ounces as decimals (13.5 oz); recipes write small weights as fractions (1½ oz). */
function isDecimalAmount({ quantity, unit }: Amount): boolean {
  if (unit?.endsWith('oz')) return quantity > MAX_FRACTIONAL_OUNCES;
  return getUnitSystem(unit) === 'metric';
}

function formatRoundedQuantity(amount: Amount): string {
  return isDecimalAmount(amount)
    ? formatDecimal(amount.quantity, ROUNDED_FIGURES)
    : formatFraction(amount.quantity);
}

function formatExactQuantity(amount: Amount): string {
  const { quantity } = amount;
  if (!isDecimalAmount(amount) && isKitchenFraction(quantity)) return formatFraction(quantity);
  const decimal = formatDecimal(quantity, EXACT_FIGURES);
  // Four or more decimal places come from a division, not from the recipe's author.
  return /\.\d{4}/.test(decimal) ? formatRoundedQuantity(amount) : decimal;
}

function formatSum(amounts: Amount[], formatQuantity: QuantityFormatter): string {
  return amounts
    .map((amount) => {
      const { quantity, unit } = amount;
      if (unit === null) return formatQuantity(amount);
      // A lowercase "l" reads as the digit 1.
      if (unit === 'l') return `${formatQuantity(amount)} L`;
      return `${formatQuantity(amount)} ${quantity > 1 ? pluralizeUnit(unit) : unit}`;
    })
    .join(' + ');
}

function formatBounds(
  lowerBound: RoundedAmount,
  upperBound: RoundedAmount,
  formatQuantity: QuantityFormatter,
): string {
  const lowerText = formatSum(lowerBound, formatQuantity);
  const upperText = formatSum(upperBound, formatQuantity);
  if (lowerText === upperText) return lowerText;
  const sharesUnit = lowerBound[0].unit === upperBound[0].unit;
  return `${sharesUnit ? formatQuantity(lowerBound[0]) : lowerText}–${upperText}`;
}

/** Formats the amount nearest to `amount` that a cook can measure in `unitSystem`. */
export function formatAmount(
  { quantity, quantityMax, unit }: AmountRange,
  unitSystem: UnitSystem,
  food: FoodMeasure = {},
): string {
  if (!quantityMax)
    return formatSum(roundAmount({ quantity, unit }, unitSystem, food), formatRoundedQuantity);
  const roundBound = (bound: number): RoundedAmount =>
    roundAmount({ quantity: bound, unit }, unitSystem, { ...food, isRatioSensitive: false });
  return formatBounds(roundBound(quantity), roundBound(quantityMax), formatRoundedQuantity);
}

/** Formats `amount` as written, without rounding. Less than 1 l or 1 kg is shown in ml or g. */
export function formatExactAmount(amount: AmountRange): string {
  const isMetricFraction = getUnitSystem(amount.unit) === 'metric' && amount.quantity < 1;
  const { unit } = isMetricFraction ? toBaseAmount(amount) : amount;
  const convertBound = (quantity: number): RoundedAmount => [
    convertAmount({ quantity, unit: amount.unit }, unit),
  ];
  return formatBounds(
    convertBound(amount.quantity),
    convertBound(amount.quantityMax ?? amount.quantity),
    formatExactQuantity,
  );
}

/** Whether a recipe's amount in `unit` needs no rounding. */
export function isShownAsWritten(
  unit: string | null,
  { scaleFactor, unitSystem, isPortion }: DisplayOptions,
): boolean {
  if (isPortion && FIXED_SIZE_UNITS.includes(unit)) return false;
  return scaleFactor === 1 && (getUnitSystem(unit) ?? unitSystem) === unitSystem;
}

/** Formats a recipe's `amount`: as written if neither scaled nor converted, otherwise rounded. */
export function formatScaledAmount(
  amount: AmountRange,
  options: DisplayOptions,
  food: FoodMeasure = {},
): string {
  if (isShownAsWritten(amount.unit, options)) return formatExactAmount(amount);
  const { scaleFactor, unitSystem } = options;
  const quantityMax = amount.quantityMax ? amount.quantityMax * scaleFactor : null;
  return formatAmount({ ...scaleAmount(amount, scaleFactor), quantityMax }, unitSystem, food);
}
