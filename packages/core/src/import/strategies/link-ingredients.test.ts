import { describe, expect, test } from 'vitest';
import { formatIngredientLine } from '../../ingredients/format-ingredient.ts';
import { getStepIngredients } from '../../recipes/step-ingredients.ts';
import { buildTestImport } from '../test/build-test-import.ts';

function listStepIngredients(ingredientLines: string[], stepTexts: string[]) {
  const recipe = buildTestImport({ ingredientLines, stepTexts });
  return recipe.strategies.quickest.steps.map((step) =>
    getStepIngredients(recipe, step).map(formatIngredientLine),
  );
}

test.each([
  ['Sear the chicken.', '1 lb chicken thighs'],
  ['Brown the beef.', '2 lb chuck roast'],
  ['Add the lime juice.', '1 lime'],
  ['Add the soy sauce.', '2 tbsp low-sodium soy sauce'],
])('"%s" links %s', (stepText, expectedLine) => {
  const lines = ['1 cup chicken broth', expectedLine];
  expect(listStepIngredients(lines, [stepText])).toEqual([[expectedLine]]);
});

test.each(['1 tbsp of the oil', 'a quarter of the oil', '1/4 of the oil'])(
  '"%s" leaves the rest for a later step',
  (words) => {
    expect(
      listStepIngredients(['4 tbsp oil'], [`Heat ${words}.`, 'Add the remaining oil.']),
    ).toEqual([['1 tbsp oil'], ['3 tbsp oil']]);
  },
);

test('a stated count is a portion', () => {
  expect(listStepIngredients(['3 eggs'], ['Beat 2 eggs.', 'Fry the last egg.'])).toEqual([
    ['2 eggs'],
    ['1 egg'],
  ]);
});

test.each([
  ['100 g butter', 'Melt 2 tbsp of the butter.'],
  ['100 g butter', 'Melt some of the butter.'],
  ['100 g butter, divided', 'Melt the butter.'],
])('shows no amount of "%s" after "%s"', (line, stepText) => {
  expect(listStepIngredients([line], [stepText, 'Add the remaining butter.'])).toEqual([[], []]);
});

test.each([
  'Grease a dish with butter.',
  'Make the herb butter: Warm a pan.',
  'Add a little butter.',
])('"%s" does not use the listed amount', (stepText) => {
  expect(listStepIngredients(['100 g butter'], [stepText, 'Melt the butter.'])).toEqual([
    [],
    ['100 g butter'],
  ]);
});

test('of two lines for one food, takes the one listed beside the other foods of the step', () => {
  const lines = ['3 tbsp oil', '1 lb cod', '1 lemon', '1 tsp oil', '2 tsp honey'];
  expect(listStepIngredients(lines, ['Whisk the oil and honey.'])).toEqual([
    ['1 tsp oil', '2 tsp honey'],
  ]);
});

test.each([
  'Melt all but 1 tbsp of the butter.',
  'Melt all except 1 tbsp of the butter.',
  'Melt the butter, reserving 1 tbsp for the top.',
])('"%s" takes the rest', (stepText) => {
  expect(listStepIngredients(['6 tbsp butter'], [stepText, 'Dot with the butter.'])).toEqual([
    ['5 tbsp butter'],
    ['1 tbsp butter'],
  ]);
});

describe('groups', () => {
  const MARINADE = ['1 lb beef', '1 tsp cornstarch'];
  const SAUCE = ['2 tbsp soy sauce', '1 tbsp cornstarch'];
  const LINES = ['Marinade:', ...MARINADE, 'For the brown sauce:', ...SAUCE];

  test.each([
    ['Combine the sauce ingredients.', SAUCE],
    ['Mix all the ingredients for the sauce.', SAUCE],
    ['Make the sauce: Whisk all the ingredients.', SAUCE],
    ['Mix the sauce ingredients except the cornstarch.', ['2 tbsp soy sauce']],
    ['For the sauce, dissolve the cornstarch.', ['1 tbsp cornstarch']],
    ['Combine the marinade ingredients.', MARINADE],
    ['Mix everything for the marinade.', MARINADE],
  ])('"%s" takes %j', (stepText, expectedLines) => {
    expect(listStepIngredients(LINES, [stepText])).toEqual([expectedLines]);
  });
});

test('"the remaining ingredients" are those that no step has taken', () => {
  const stepTexts = ['Fry the leek.', 'Add the remaining ingredients.'];
  expect(listStepIngredients(['1 leek', '2 eggs'], stepTexts)).toEqual([['1 leek'], ['2 eggs']]);
});
