import { expect, test } from 'vitest';
import { deriveDietaryProfile } from './derive-dietary-profile.ts';
import type { Allergen } from './diets.ts';
import { combineRestrictions, satisfiesRestrictions } from './restrictions.ts';

test('satay sauce does not satisfy a peanut allergy', () => {
  const profile = deriveDietaryProfile([{ name: 'satay sauce' }]);
  expect(satisfiesRestrictions(profile, { diets: [], allergens: ['peanut'] })).toBe(false);
});

test('a profile must satisfy every diet', () => {
  const profile = deriveDietaryProfile([{ name: 'spaghetti' }]);
  expect(satisfiesRestrictions(profile, { diets: ['vegan', 'gluten-free'], allergens: [] })).toBe(
    false,
  );
});

test('a profile with the diet and without the allergen satisfies both', () => {
  const profile = deriveDietaryProfile([{ name: 'spaghetti' }]);
  expect(satisfiesRestrictions(profile, { diets: ['vegan'], allergens: ['egg'] })).toBe(true);
});

test('an unknown ingredient does not satisfy an allergy', () => {
  const profile = deriveDietaryProfile([{ name: 'secret sauce' }]);
  expect(satisfiesRestrictions(profile, { diets: [], allergens: ['sesame'] })).toBe(false);
});

test('an unknown ingredient satisfies empty restrictions', () => {
  const profile = deriveDietaryProfile([{ name: 'secret sauce' }]);
  expect(satisfiesRestrictions(profile, { diets: [], allergens: [] })).toBe(true);
});

test('combined restrictions are the union over all members', () => {
  expect(
    combineRestrictions([
      { diets: ['no-pork'], allergens: ['sesame'] },
      { diets: ['vegetarian'], allergens: ['peanut', 'sesame'] },
    ]),
  ).toEqual({ diets: ['vegetarian', 'no-pork'], allergens: ['peanut', 'sesame'] });
});

test('an allergen from a newer server is satisfied by no profile', () => {
  const restrictions = combineRestrictions([{ diets: [], allergens: ['mustard' as Allergen] }]);
  expect(satisfiesRestrictions(deriveDietaryProfile([{ name: 'rice' }]), restrictions)).toBe(false);
});

test('an optional food does not violate an allergy', () => {
  const profile = deriveDietaryProfile([{ name: 'peanuts', isOptional: true }]);
  expect(satisfiesRestrictions(profile, { diets: [], allergens: ['peanut'] })).toBe(true);
});
