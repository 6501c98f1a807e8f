import { expect, it } from 'vitest';
import { restrictRecipe } from '../account/restrict-recipe.ts';
import type { Allergen } from '../diets/diets.ts';
import { describeConflicts, describeConflictsBriefly } from './describe-conflicts.ts';
import type { EaterProfile } from './eater-profile.ts';
import { findEaterConflicts, suitsEaters } from './find-eater-conflicts.ts';
import { compileIngredients, createEater } from './test/eater-fixtures.ts';

const RECIPE = compileIngredients([
  '8 oz shiitake mushrooms',
  '1/2 cup roasted peanuts',
  '2 tbsp soy sauce',
  '8 dried red chiles',
  '1/4 tsp black pepper',
  '1 bunch cilantro, at the table',
]);

const CASES: [Partial<EaterProfile>, string[]][] = [
  [{}, []],
  [{ allergens: ['peanut'] }, ['Mia avoids peanuts: this has roasted peanuts.']],
  [{ diets: ['gluten-free'] }, ['Mia eats gluten-free: this has soy sauce.']],
  [{ dislikedFoods: ['mushrooms'] }, ['Mia doesn’t like mushrooms: this has shiitake mushrooms.']],
  [{ dislikedFoods: ['cilantro'] }, []],
  [{ maxSpiceLevel: 0 }, ['Too spicy for Mia: this has dried red chiles.']],
  [{ maxSpiceLevel: 2 }, []],
  [{ allergens: ['mustard' as Allergen] }, ['Update the app to check this dinner for Mia.']],
];

it.each(CASES)('describes the conflicts with %o as %o', (preferences, expectedSentences) => {
  expect(describeConflicts(findEaterConflicts(RECIPE, [createEater(preferences)]))).toEqual(
    expectedSentences,
  );
});

it.each(CASES)('suitsEaters agrees with the conflicts of %o', (preferences, sentences) => {
  expect(suitsEaters(RECIPE, [createEater(preferences)])).toBe(sentences.length === 0);
});

it.each([
  [{}, []],
  [{ allergens: ['peanut'] }, ['This dinner doesn’t suit Mia.']],
  [{ dislikedFoods: ['mushrooms'] }, ['Not checked for dislikes or heat until it’s unlocked.']],
  [{ maxSpiceLevel: 0 }, ['Not checked for dislikes or heat until it’s unlocked.']],
] as typeof CASES)(
  'describes a recipe that requires an entitlement for %o as %o',
  (preferences, expectedSentences) => {
    const recipe = restrictRecipe({ ...RECIPE, source: 'signature' });
    expect(describeConflicts(findEaterConflicts(recipe, [createEater(preferences)]))).toEqual(
      expectedSentences,
    );
  },
);

it('describes unchecked preferences once for several eaters', () => {
  const conflicts = findEaterConflicts(restrictRecipe({ ...RECIPE, source: 'signature' }), [
    createEater({ displayName: 'Mia', maxSpiceLevel: 0 }),
    createEater({ displayName: 'Sam', dislikedFoods: ['olives'] }),
  ]);
  expect(describeConflicts(conflicts)).toEqual([
    'Not checked for dislikes or heat until it’s unlocked.',
  ]);
});

it('combines the ingredients that violate one diet', () => {
  const conflicts = findEaterConflicts(compileIngredients(['4 oz feta', '2 eggs']), [
    createEater({ diets: ['vegan'] }),
  ]);
  expect(describeConflicts(conflicts)).toEqual(['Mia eats vegan: this has feta and eggs.']);
});

it('says to skip an optional ingredient', () => {
  const conflicts = findEaterConflicts(compileIngredients(['feta, optional']), [
    createEater({ diets: ['vegan'] }),
  ]);
  expect(describeConflicts(conflicts)).toEqual(['Mia eats vegan: skip the optional feta.']);
});

it('names an optional ingredient beside a required one with the same allergen', () => {
  const conflicts = findEaterConflicts(compileIngredients(['2 tbsp pesto', 'almonds, optional']), [
    createEater({ allergens: ['tree-nut'] }),
  ]);
  expect(describeConflicts(conflicts)).toEqual([
    'Mia avoids tree nuts: this has pesto. Skip the optional almonds.',
  ]);
});

it('puts an allergen before spice in the brief form', () => {
  const eaters = [
    createEater({ maxSpiceLevel: 0 }),
    createEater({ displayName: 'Sam', allergens: ['peanut'] }),
  ];
  expect(describeConflictsBriefly(findEaterConflicts(RECIPE, eaters))).toBe(
    'Not for Sam: roasted peanuts\nToo spicy for Mia: dried red chiles',
  );
});
