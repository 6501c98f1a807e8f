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
  ['Tip in the lentils.', '1 cup lentils'],
  ['Heat the lard.', '2 tbsp lard or vegetable oil'],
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

test.each([
  [['Whisk in half the milk, then the rest.'], [['2 cups milk']]],
  [
    ['Whisk in half the milk.', 'Pour in the other half.'],
    [['1 cup milk'], ['1 cup milk']],
  ],
  [['Whisk in half the milk and save the rest.'], [['1 cup milk']]],
])('an unnamed remainder in %j gives %j', (stepTexts, expected) => {
  expect(listStepIngredients(['2 cups milk'], stepTexts)).toEqual(expected);
});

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
  'Tip: cold butter works best.',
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
    ['Stir the sauce together.', SAUCE],
    ['Make the sauce: Whisk everything.', SAUCE],
    ['Mix everything for the marinade.', MARINADE],
  ])('"%s" takes %j', (stepText, expectedLines) => {
    expect(listStepIngredients(LINES, [stepText])).toEqual([expectedLines]);
  });
});

test('"the remaining ingredients" are those that no step has taken', () => {
  const stepTexts = ['Fry the leek.', 'Add the remaining ingredients.'];
  expect(listStepIngredients(['1 leek', '2 eggs'], stepTexts)).toEqual([['1 leek'], ['2 eggs']]);
});

test.each(['Add all the toppings.', 'Add toppings.', 'Top with your favorite toppings.'])(
  '"%s" takes that group',
  (stepText) => {
    const lines = ['1 lb beef', 'Toppings:', '1 cup cheddar', '1 avocado'];
    expect(listStepIngredients(lines, ['Brown the beef.', stepText])).toEqual([
      ['1 lb beef'],
      ['1 cup cheddar', '1 avocado'],
    ]);
  },
);

test("one word of a variant's name takes none of its foods", () => {
  const lines = ['1 tsp cinnamon', 'Apple cinnamon:', '1 apple', '1 cup pecans'];
  expect(listStepIngredients(lines, ['Add the cinnamon.'])).toEqual([['1 tsp cinnamon']]);
});

test("a group's name takes none of the foods that later steps name", () => {
  const lines = ['1 lb beef', 'Sauce:', '1 cup cream', '1 tsp mustard'];
  const stepTexts = ['Now start on the sauce.', 'Boil the cream with the mustard.'];
  expect(listStepIngredients(lines, stepTexts)).toEqual([[], ['1 cup cream', '1 tsp mustard']]);
});

test.each([
  'Put everything but the cream in the pot.',
  'Put everything in the pot.',
  'Mix the first two ingredients.',
  'Mix first 2 ingredients.',
])('"%s" leaves the cream for its own step', (stepText) => {
  const lines = ['1 leek', '2 cups stock', '1 cup cream'];
  expect(listStepIngredients(lines, [stepText, 'Add the cream.'])).toEqual([
    ['1 leek', '2 cups stock'],
    ['1 cup cream'],
  ]);
});

test('"everything else" is what no step names', () => {
  const lines = ['1 leek', '2 cups stock', '1 cup cream'];
  const stepTexts = ['Fry the leek.', 'Add everything else.', 'Add the cream.'];
  expect(listStepIngredients(lines, stepTexts)).toEqual(lines.map((line) => [line]));
});
