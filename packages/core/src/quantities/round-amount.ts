import type { Amount, UnitSystem } from './amount.ts';
import type { FoodMeasure } from './food-measure.ts';
import { isPackageUnit } from './unit-names.ts';
import { convertAmount, toBaseAmount } from './units.ts';

/** One amount, or two that are added: "1 cup + 2 tbsp". */
export type RoundedAmount = [Amount] | [Amount, Amount];

/** Rounds a tie upward even when its binary value is slightly lower, as 1.15 is. */
const TIE_FACTOR = 1 + 1e-9;
const MAX_TABLESPOONS = 6;
/** A scale shows no finer steps than quarters of an ounce reliably below this weight. */
export const MAX_FRACTIONAL_OUNCES = 3;
const MAX_RATIO_ERROR = 0.03;
/** Quarter pounds are used where they are as exact as two significant figures. */
const MAX_POUND_ERROR = 0.05;
const CUP_FRACTIONS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];
const SPOON_AMOUNTS: Amount[] = [
  ...[1 / 8, 0.25, 0.5, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.25, 2.5, 4, 5].map((quantity) => ({
    quantity,
    unit: 'tsp',
  })),
  ...[1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5, MAX_TABLESPOONS].map((quantity) => ({
    quantity,
    unit: 'tbsp',
  })),
];
const INDIVISIBLE_UNITS = new Set<string | null>(
  'dash drop fillet leaf pinch rasher slice splash sprig wedge'.split(' '),
);
/** US volumes that name what is bought, so they are kept where the quantity is a round one. */
const RETAIL_VOLUME_UNITS = new Set<string | null>(['fl oz', 'pint', 'quart', 'gallon']);

function getQuantity(amount: Amount, unit: string): number {
  return convertAmount(amount, unit).quantity * TIE_FACTOR;
}

function roundToInterval(quantity: number, interval: number): number {
  return Math.max(1, Math.round((quantity * TIE_FACTOR) / interval)) * interval;
}

function roundToTwoFigures(quantity: number): number {
  return Number(quantity.toPrecision(2));
}

function findNearest(candidates: Amount[], amount: Amount): Amount {
  const target = toBaseAmount(amount).quantity * TIE_FACTOR;
  const getError = (candidate: Amount): number =>
    Math.abs(toBaseAmount(candidate).quantity - target);
  return candidates.reduce((nearest, candidate) =>
    getError(candidate) < getError(nearest) ? candidate : nearest,
  );
}

/** Lists the quarters and thirds between the whole numbers around `quantity`, from ¼ up. */
function listNearFractions({ quantity, unit }: Amount): Amount[] {
  return CUP_FRACTIONS.map((fraction) => ({
    quantity: Math.max(1 / 4, Math.floor(quantity) + fraction),
    unit,
  }));
}

function roundToSpoon(amount: Amount, { consistency }: FoodMeasure): Amount {
  if (getQuantity(amount, 'tsp') >= 1 / 8) return findNearest(SPOON_AMOUNTS, amount);
  return { quantity: 1, unit: consistency === 'liquid' ? 'dash' : 'pinch' };
}

function roundMetricMass(grams: number): Amount {
  if (grams < 0.5) return { quantity: 1, unit: 'pinch' };
  const quantity = Math.round(roundToTwoFigures(grams));
  return quantity < 1000 ? { quantity, unit: 'g' } : { quantity: quantity / 1000, unit: 'kg' };
}

function roundUsMass(amount: Amount, food: FoodMeasure): Amount {
  const ounces = getQuantity(amount, 'oz');
  if (ounces < 0.22) {
    const grams = getQuantity(amount, 'g');
    return food.gramsPerCup
      ? roundToSpoon({ quantity: grams / food.gramsPerCup, unit: 'cup' }, food)
      : roundMetricMass(grams);
  }
  if (ounces < MAX_FRACTIONAL_OUNCES)
    return { quantity: roundToInterval(ounces, 1 / 4), unit: 'oz' };
  const roundedOunces = roundToTwoFigures(ounces);
  const pounds = roundToInterval(ounces / 16, 1 / 4);
  return roundedOunces >= 16 && Math.abs(pounds * 16 - ounces) <= ounces * MAX_POUND_ERROR
    ? { quantity: pounds, unit: 'lb' }
    : { quantity: roundedOunces, unit: 'oz' };
}

function roundMetricVolume(milliliters: number): Amount {
  const quantity = roundToInterval(roundToTwoFigures(milliliters), 5);
  return quantity < 1000 ? { quantity, unit: 'ml' } : { quantity: quantity / 1000, unit: 'l' };
}

function roundToCups(amount: Amount, food: FoodMeasure): RoundedAmount {
  const cups = getQuantity(amount, 'cup');
  if (cups >= 16 && food.consistency === 'liquid')
    return [{ quantity: roundToInterval(cups / 4, 1 / 4), unit: 'quart' }];
  const candidates = listNearFractions({ quantity: cups, unit: 'cup' });
  const spoonCandidates = SPOON_AMOUNTS.filter(
    ({ quantity, unit }) => unit === 'tbsp' && (quantity < 4 || quantity === MAX_TABLESPOONS),
  );
  const nearest = findNearest([...candidates, ...spoonCandidates], amount);
  const error = Math.abs(getQuantity(nearest, 'cup') - cups);
  if (!food.isRatioSensitive || cups < 1 / 2 || error <= Math.max(1 / 32, cups * MAX_RATIO_ERROR))
    return [nearest];
  const quarterCups = Math.floor(cups * 4) / 4;
  return [
    { quantity: quarterCups, unit: 'cup' },
    { quantity: Math.round((cups - quarterCups) * 16), unit: 'tbsp' },
  ];
}

function keepsRetailUnit({ quantity, unit }: Amount, { consistency }: FoodMeasure): boolean {
  const isRound = Math.abs(roundToInterval(quantity, 1 / 2) - quantity) < 0.01;
  return RETAIL_VOLUME_UNITS.has(unit) && isRound && (unit === 'pint' || consistency !== 'solid');
}

function roundVolume(amount: Amount, unitSystem: UnitSystem, food: FoodMeasure): RoundedAmount {
  const isInSpoons = amount.unit === 'tsp' || amount.unit === 'tbsp';
  const maxTablespoons = isInSpoons ? MAX_TABLESPOONS + 1 / 4 : 2;
  if (convertAmount(amount, 'tbsp').quantity <= maxTablespoons) return [roundToSpoon(amount, food)];
  if (unitSystem === 'us') {
    if (!keepsRetailUnit(amount, food)) return roundToCups(amount, food);
    return [{ quantity: roundToInterval(amount.quantity, 1 / 2), unit: amount.unit }];
  }
  if (food.consistency !== 'solid') return [roundMetricVolume(getQuantity(amount, 'ml'))];
  return food.gramsPerCup
    ? [roundMetricMass(getQuantity(amount, 'cup') * food.gramsPerCup)]
    : roundToCups(amount, food);
}

function roundCount({ quantity, unit }: Amount, { isIndivisible }: FoodMeasure): Amount {
  if (isIndivisible || INDIVISIBLE_UNITS.has(unit) || quantity > 5)
    return { quantity: roundToInterval(quantity, 1), unit };
  if (quantity > 2 && !isPackageUnit(unit))
    return { quantity: roundToInterval(quantity, 1 / 2), unit };
  return findNearest(listNearFractions({ quantity, unit }), { quantity, unit });
}

/** Returns the amount nearest to `amount` that the ordinary tools of `unitSystem` can measure. */
export function roundAmount(
  amount: Amount,
  unitSystem: UnitSystem,
  food: FoodMeasure = {},
): RoundedAmount {
  if (amount.quantity === 0) return [amount];
  const baseUnit = toBaseAmount(amount).unit;
  if (baseUnit === 'ml') return roundVolume(amount, unitSystem, food);
  if (baseUnit !== 'g') return [roundCount(amount, food)];
  return [
    unitSystem === 'metric' ? roundMetricMass(getQuantity(amount, 'g')) : roundUsMass(amount, food),
  ];
}
