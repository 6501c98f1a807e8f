import type { Aisle } from '../ingredients/aisles.ts';
import type { Food } from './food.ts';
import { tokenizeName } from './tokenize-name.ts';

const AISLE_BY_QUALIFIER = new Map<string, Aisle>([
  ['frozen', 'Frozen'],
  ['canned', 'Cans and Jars'],
  ['jarred', 'Cans and Jars'],
  ['pickled', 'Cans and Jars'],
]);

/**
 * Returns the main food of `name`: the longest match of the first clause that has one ("tuna in
 * olive oil" is tuna). On a tie the last match wins, since it is the head noun. A qualifier such
 * as "frozen" overrides the aisle.
 *
 * The match may be partial, so allergens must come from `deriveDietaryProfile`.
 */
export function findFood(name: string): Food | null {
  let food: Food | null = null;
  let maxWordCount = 0;
  let aisle: Aisle | undefined;
  for (const token of tokenizeName(name)) {
    if (token.kind === 'boundary' && food) break;
    if (token.kind === 'qualifier') aisle ??= AISLE_BY_QUALIFIER.get(token.words.join(' '));
    if (token.kind === 'food' && token.words.length >= maxWordCount) {
      food = token.food;
      maxWordCount = token.words.length;
    }
  }
  return food && aisle ? { ...food, aisle } : food;
}
