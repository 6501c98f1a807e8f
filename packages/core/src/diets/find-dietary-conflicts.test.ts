import { expect, test } from 'vitest';
import { deriveDietaryProfile } from './derive-dietary-profile.ts';
import { findDietaryConflicts } from './find-dietary-conflicts.ts';

test('an allergen conflict names the member and the ingredient', () => {
  const conflicts = findDietaryConflicts(
    { dietaryProfile: deriveDietaryProfile([{ name: 'chickpeas' }, { name: 'tahini' }]) },
    [
      { displayName: 'A', diets: [], allergens: [] },
      { displayName: 'B', diets: [], allergens: ['sesame'] },
    ],
  );
  expect(conflicts).toEqual([
    {
      eaterName: 'B',
      ingredientName: 'tahini',
      isOptional: false,
      kind: 'allergen',
      allergen: 'sesame',
    },
  ]);
});

test.each([
  ['Jif', 'peanut'],
  ['Skippy', 'peanut'],
  ['Bamba', 'peanut'],
  ['Reese’s', 'peanut'],
  ['krab', 'shellfish'],
] as const)('a step that adds %s conflicts with an allergy to %s', (name, allergen) => {
  const dietaryProfile = deriveDietaryProfile([{ name: 'rice' }], {
    title: 'Rice bowls',
    stepTexts: [`Stir in a spoon of ${name} at the end.`],
  });
  const conflicts = findDietaryConflicts({ dietaryProfile }, [
    { displayName: 'A', diets: [], allergens: [allergen] },
  ]);
  expect(conflicts).toMatchObject([{ kind: 'allergen', allergen }]);
});

test('a diet conflict names the diet', () => {
  const conflicts = findDietaryConflicts(
    { dietaryProfile: deriveDietaryProfile([{ name: 'pancetta' }]) },
    [{ displayName: 'A', diets: ['no-pork', 'gluten-free'], allergens: [] }],
  );
  expect(conflicts).toEqual([
    {
      eaterName: 'A',
      ingredientName: 'pancetta',
      isOptional: false,
      kind: 'diet',
      diet: 'no-pork',
    },
  ]);
});

test('an unknown ingredient conflicts only for members with restrictions', () => {
  const conflicts = findDietaryConflicts(
    { dietaryProfile: deriveDietaryProfile([{ name: 'secret sauce' }]) },
    [
      { displayName: 'A', diets: [], allergens: [] },
      { displayName: 'B', diets: [], allergens: ['egg'] },
    ],
  );
  expect(conflicts).toEqual([
    { eaterName: 'B', ingredientName: 'secret sauce', isOptional: false, kind: 'unknown' },
  ]);
});
