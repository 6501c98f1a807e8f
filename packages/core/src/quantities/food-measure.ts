import { buildAlternation } from '../text/word-lists.ts';

/** How a food is measured. With no field set, nothing is known about it. */
export interface FoodMeasure {
  consistency?: 'liquid' | 'solid';
  gramsPerCup?: number;
  /** Whether a count is a whole number, as for eggs. */
  isIndivisible?: boolean;
  /** Whether a cup amount adds tablespoons rather than being rounded, as for rice and its water. */
  isRatioSensitive?: boolean;
}

const INDIVISIBLE_FOOD_PATTERN = new RegExp(
  String.raw`\b${buildAlternation(`
    egg yolk egg-white leaf leave anise pod peppercorn fillet tortilla wrap wrapper shell bun roll
    pita muffin bagel thigh drumstick wing chop cutlet sausage shrimp prawn scallop`)}s?$`,
  'i',
);

export function isIndivisibleFood(name: string): boolean {
  return INDIVISIBLE_FOOD_PATTERN.test(name);
}
