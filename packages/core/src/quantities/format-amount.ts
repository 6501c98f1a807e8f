import type { AmountRange, UnitSystem } from './amount.ts';
import { formatDecimal, formatFraction, isKitchenFraction } from './format-number.ts';
import { parseNumber } from './parse-number.ts';
import { selectPracticalUnit } from './practical-unit.ts';
import { type DisplayOptions, scaleAmount } from './scale.ts';
import { pluralizeUnit } from './unit-names.ts';
import { convertAmount, getUnitSystem } from './units.ts';

type QuantityFormatter = (quantity: number, unit: string | null) => string;

const US_DECIMAL_UNITS = new Set<string | null>(['oz', 'lb', 'fl oz']);
const MAX_FRACTIONAL_OUNCES = 3;
const ROUNDED_FIGURES = 2;
const EXACT_FIGURES = 9;

function formatRoundedQuantity(quantity: number, unit: string | null): string {
  const isDecimal = getUnitSystem(unit) === 'metric' || US_DECIMAL_UNITS.has(unit);
  return isDecimal ? formatDecimal(quantity, ROUNDED_FIGURES) : formatFraction(quantity);
}

function formatExactQuantity(quantity: number, unit: string | null): string {
  // Packages print ounces as decimals (13.5 oz); recipes write small weights as fractions (1½ oz).
  const isDecimal =
    getUnitSystem(unit) === 'metric' || (unit?.endsWith('oz') && quantity > MAX_FRACTIONAL_OUNCES);
  if (!isDecimal && isKitchenFraction(quantity)) return formatFraction(quantity);
  const decimal = formatDecimal(quantity, EXACT_FIGURES);
  // Four or more decimal places come from a division, not from the recipe's author.
  return /\.\d{4}/.test(decimal) ? formatRoundedQuantity(quantity, unit) : decimal;
}

function formatInUnit(
  amount: AmountRange,
  unit: string | null,
  formatQuantity: QuantityFormatter,
): string {
  const formatBound = (quantity: number): string =>
    formatQuantity(convertAmount({ quantity, unit: amount.unit }, unit).quantity, unit);
  const lowerBound = formatBound(amount.quantity);
  const upperBound = amount.quantityMax ? formatBound(amount.quantityMax) : lowerBound;
  const quantityText = lowerBound === upperBound ? lowerBound : `${lowerBound}–${upperBound}`;
  if (unit === null) return quantityText;
  return `${quantityText} ${parseNumber(upperBound) > 1 ? pluralizeUnit(unit) : unit}`;
}

/**
 * Formats `amount` in a practical unit of `unitSystem`. Cups, spoons and counts are rounded to the
 * nearest kitchen fraction, and other units to two significant figures.
 */
export function formatAmount(amount: AmountRange, unitSystem: UnitSystem): string {
  return formatInUnit(amount, selectPracticalUnit(amount, unitSystem), formatRoundedQuantity);
}

/** Formats `amount` as written, without rounding. Less than 1 l or 1 kg is shown in ml or g. */
export function formatExactAmount(amount: AmountRange): string {
  const isMetricFraction = getUnitSystem(amount.unit) === 'metric' && amount.quantity < 1;
  const unit = isMetricFraction ? selectPracticalUnit(amount, 'metric') : amount.unit;
  return formatInUnit(amount, unit, formatExactQuantity);
}

/** Formats a recipe's `amount`: as written if neither scaled nor converted, otherwise rounded. */
export function formatScaledAmount(
  amount: AmountRange,
  { scaleFactor, unitSystem }: DisplayOptions,
): string {
  const isInUnitSystem = (getUnitSystem(amount.unit) ?? unitSystem) === unitSystem;
  if (scaleFactor === 1 && isInUnitSystem) return formatExactAmount(amount);
  const quantityMax = amount.quantityMax ? amount.quantityMax * scaleFactor : null;
  return formatAmount({ ...scaleAmount(amount, scaleFactor), quantityMax }, unitSystem);
}
