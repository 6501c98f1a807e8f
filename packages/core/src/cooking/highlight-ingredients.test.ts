import { expect, test } from 'vitest';
import { highlightIngredients } from './highlight-ingredients.ts';

test.each([
  { names: ['cherry tomatoes', 'salt'], expected: 'Add the [tomatoes] and [salt].' },
  { names: ['red pepper flakes'], expected: 'Stir the [red pepper flakes] until red.' },
  { names: ['boneless chicken thighs'], expected: 'Brown the [chicken].' },
  { names: ['lemons'], expected: '[Lemon] goes last.' },
  { names: ['jalapeño'], expected: 'Slice the [jalapeño].' },
  { names: ['half-and-half'], expected: 'Stir and add the [half-and-half].' },
  { names: ['olive oil', 'salt'], expected: 'Boil the salted water.' },
  { names: [], expected: '½ cup, 200°C.' },
])('marks $names as $expected', ({ names, expected }) => {
  const segments = highlightIngredients(expected.replace(/[[\]]/g, ''), names);

  expect(
    segments.map(({ text, isIngredient }) => (isIngredient ? `[${text}]` : text)).join(''),
  ).toBe(expected);
});
