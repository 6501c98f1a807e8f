import type { Ingredient } from '../ingredients/ingredient.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import type { Recipe } from './recipe.ts';

const CUT_PATTERN = buildWordPattern(
  'chopped cubed cut diced halved julienned minced quartered sliced',
);

/** Returns the ingredients of an import that are cut before its first step: "1 onion, diced". */
export function listPrecutIngredients({ source, ingredients }: Recipe): Ingredient[] {
  if (source !== 'import') return [];
  return ingredients.filter(
    ({ note, aisle }) => aisle !== 'Cans and Jars' && CUT_PATTERN.test(note ?? ''),
  );
}
