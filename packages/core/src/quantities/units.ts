import type { Amount, UnitSystem } from './amount.ts';

interface MeasuringUnit {
  baseUnit: 'g' | 'ml';
  /** The size of one unit, in `baseUnit`. */
  baseQuantity: number;
  /** Null for spoons, which belong to both systems. */
  system: UnitSystem | null;
}

const CUP_ML = 236.588;
const OUNCE_G = 28.349523125;

const MEASURING_UNITS = new Map<string | null, MeasuringUnit>([
  ['g', { baseUnit: 'g', baseQuantity: 1, system: 'metric' }],
  ['kg', { baseUnit: 'g', baseQuantity: 1000, system: 'metric' }],
  ['oz', { baseUnit: 'g', baseQuantity: OUNCE_G, system: 'us' }],
  ['lb', { baseUnit: 'g', baseQuantity: OUNCE_G * 16, system: 'us' }],
  ['ml', { baseUnit: 'ml', baseQuantity: 1, system: 'metric' }],
  ['cl', { baseUnit: 'ml', baseQuantity: 10, system: 'metric' }],
  ['dl', { baseUnit: 'ml', baseQuantity: 100, system: 'metric' }],
  ['l', { baseUnit: 'ml', baseQuantity: 1000, system: 'metric' }],
  ['tsp', { baseUnit: 'ml', baseQuantity: CUP_ML / 48, system: null }],
  ['tbsp', { baseUnit: 'ml', baseQuantity: CUP_ML / 16, system: null }],
  ['fl oz', { baseUnit: 'ml', baseQuantity: CUP_ML / 8, system: 'us' }],
  ['cup', { baseUnit: 'ml', baseQuantity: CUP_ML, system: 'us' }],
  ['pint', { baseUnit: 'ml', baseQuantity: CUP_ML * 2, system: 'us' }],
  ['quart', { baseUnit: 'ml', baseQuantity: CUP_ML * 4, system: 'us' }],
  ['gallon', { baseUnit: 'ml', baseQuantity: CUP_ML * 16, system: 'us' }],
]);

/** True for units of mass and volume, false for counts such as `clove` and null. */
export function isMeasuringUnit(unit: string | null): boolean {
  return MEASURING_UNITS.has(unit);
}

/** Returns null for spoons and counts, which both systems use. */
export function getUnitSystem(unit: string | null): UnitSystem | null {
  return MEASURING_UNITS.get(unit)?.system ?? null;
}

/** Converts a mass to `g` and a volume to `ml`. A count is returned unchanged. */
export function toBaseAmount({ quantity, unit }: Amount): Amount {
  const definition = MEASURING_UNITS.get(unit);
  if (!definition) return { quantity, unit };
  return { quantity: quantity * definition.baseQuantity, unit: definition.baseUnit };
}

/** Converts `amount` to `unit` without rounding. Throws if their base units differ. */
export function convertAmount(amount: Amount, unit: string | null): Amount {
  if (amount.unit === unit) return amount;
  const source = toBaseAmount(amount);
  const target = toBaseAmount({ quantity: 1, unit });
  if (source.unit !== target.unit) {
    throw new RangeError(`Cannot convert unit "${amount.unit}" to unit "${unit}".`);
  }
  return { quantity: source.quantity / target.quantity, unit };
}
