import { formatAllergens } from '../diets/describe-diets.ts';
import { getDietLabel } from '../diets/diets.ts';
import type { SpiceLevel } from '../spice/spice-level.ts';
import { formatList } from '../text/format-text.ts';
import type { EaterPreferences } from './eater-profile.ts';

const MAX_LISTED_FOOD_COUNT = 4;
const SPICE_LIMIT_PHRASES: Partial<Record<SpiceLevel, string>> = {
  0: 'Mild only',
  1: 'A little heat',
  2: 'Up to medium heat',
};

function describeDislikes(foods: string[]): string {
  const listedFoods = foods.slice(0, MAX_LISTED_FOOD_COUNT - 1);
  const names =
    foods.length > MAX_LISTED_FOOD_COUNT
      ? [...listedFoods, `${foods.length - listedFoods.length} others`]
      : foods;
  return `No ${formatList(names, 'or')}`;
}

/** Produces "Vegan · Avoids sesame · No mushrooms · Mild only". */
export function describeEater({
  diets,
  allergens,
  dislikedFoods,
  maxSpiceLevel,
}: EaterPreferences): string {
  const phrases = [
    ...diets.map(getDietLabel),
    allergens.length > 0 && `Avoids ${formatAllergens(allergens)}`,
    dislikedFoods.length > 0 && describeDislikes(dislikedFoods),
    SPICE_LIMIT_PHRASES[maxSpiceLevel],
  ];
  return phrases.filter(Boolean).join(' · ') || 'Eats everything';
}
