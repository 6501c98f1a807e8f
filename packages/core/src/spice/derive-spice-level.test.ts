import { expect, it } from 'vitest';
import { getFoodKey } from '../foods/get-food-key.ts';
import { assignIngredientKeys } from '../ingredients/assign-ingredient-keys.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { deriveSpiceLevel, isPungent } from './derive-spice-level.ts';
import { PUNGENCY_BY_FOOD_KEY } from './pungency.ts';

function deriveLevel(lines: string[], servings = 4) {
  return deriveSpiceLevel({
    ingredients: assignIngredientKeys(lines.map(parseIngredientLine)),
    servings,
  });
}

it.each([
  ['2 red bell peppers', 0],
  ['1 tbsp smoked paprika', 0],
  ['1/2 tsp black pepper', 0],
  ['a pinch of red pepper flakes', 0],
  ['hot sauce, to taste', 0],
  ['2 jalapeños, at the table', 0],
  ['1 tsp cayenne (optional)', 0],
  ['1 cup mild salsa', 0],
  ['1 cup salsa', 1],
  ['1 cup hot salsa', 2],
  ['2 tsp wasabi', 1],
  ['1/4 tsp cayenne', 1],
  ['1 jalapeño', 1],
  ['2 jalapeños, seeded and diced', 1],
  ['1/2 tsp chilli flakes, plus more to serve', 1],
  ['2 jalapeños', 2],
  ['3 tbsp gochujang', 2],
  ['3 tbsp gluten-free gochujang', 2],
  ['45 g Thai red curry paste', 2],
  ['1/2 tsp red chilli powder', 2],
  ["4 bird's eye chillies", 3],
  ['2 tsp cayenne, or to taste', 3],
  ['1 (7 oz) can chipotles in adobo', 3],
])('rates "%s" for four servings as %i', (line, expectedLevel) => {
  expect(deriveLevel([line])).toBe(expectedLevel);
});

it('sums the ingredients', () => {
  expect(deriveLevel(['1 jalapeño', '1/4 tsp cayenne'])).toBe(2);
});

it('divides by the servings', () => {
  expect(deriveLevel(['2 jalapeños'], 8)).toBe(1);
});

it('has only keys that an ingredient can have', () => {
  const keys = [...PUNGENCY_BY_FOOD_KEY.keys()];
  expect(keys.filter((key) => getFoodKey(key) !== key || !isPungent({ key }))).toEqual([]);
});
