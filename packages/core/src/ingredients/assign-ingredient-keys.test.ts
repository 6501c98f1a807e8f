import { expect, it } from 'vitest';

import { assignIngredientKeys } from './assign-ingredient-keys.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';

function getKeys(lines: string[]) {
  return assignIngredientKeys(lines.map(parseIngredientLine)).map(({ key }) => key);
}

it('keeps a key when the quantity, the alias and the note change', () => {
  expect(getKeys(['4 green onions, sliced'])).toEqual(getKeys(['1 scallion']));
});

it('numbers repeats of a food', () => {
  expect(getKeys(['1 cup milk', '2 lemons', '2 tbsp milk'])).toEqual(['milk', 'lemons', 'milk#2']);
});
