import type { Amount, UnitSystem } from './amount.ts';
import { convertAmount, toBaseAmount } from './units.ts';

/** US volumes that name what is bought, so they are kept rather than turned into cups. */
const RETAIL_VOLUME_UNITS = new Set<string | null>(['fl oz', 'pint', 'quart', 'gallon']);
/** An amount this close to a threshold rounds up to it, so 998 g is "1 kg" and not "1000 g". */
const ROUNDING_MARGIN = 0.995;

function isAtLeast(amount: Amount, quantity: number, unit: string): boolean {
  return convertAmount(amount, unit).quantity >= quantity * ROUNDING_MARGIN;
}

/** Below two tablespoons, "4 tsp" is easier to measure than "1⅓ tbsp". */
function selectSpoon(amount: Amount): string {
  if (isAtLeast(amount, 2, 'tbsp')) return 'tbsp';
  const halfTablespoons = convertAmount(amount, 'tbsp').quantity * 2;
  const isMultipleOfHalf = Math.abs(halfTablespoons - Math.round(halfTablespoons)) < 0.1;
  return isAtLeast(amount, 1, 'tbsp') && isMultipleOfHalf ? 'tbsp' : 'tsp';
}

function selectMassUnit(amount: Amount, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return isAtLeast(amount, 1, 'kg') ? 'kg' : 'g';
  return isAtLeast(amount, 1, 'lb') ? 'lb' : 'oz';
}

function selectVolumeUnit(amount: Amount, unitSystem: UnitSystem): string | null {
  if (amount.unit === 'tsp' || amount.unit === 'tbsp') return selectSpoon(amount);
  if (unitSystem === 'metric') return isAtLeast(amount, 1, 'l') ? 'l' : 'ml';
  if (RETAIL_VOLUME_UNITS.has(amount.unit)) return amount.unit;
  if (isAtLeast(amount, 1, 'gallon')) return 'gallon';
  return isAtLeast(amount, 1 / 4, 'cup') ? 'cup' : selectSpoon(amount);
}

/** Returns the unit of `unitSystem` in which a cook would measure `amount`. A count keeps its unit. */
export function selectPracticalUnit(amount: Amount, unitSystem: UnitSystem): string | null {
  const baseUnit = toBaseAmount(amount).unit;
  if (baseUnit === 'g') return selectMassUnit(amount, unitSystem);
  if (baseUnit === 'ml') return selectVolumeUnit(amount, unitSystem);
  return amount.unit;
}
