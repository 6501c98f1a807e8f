import { describe, expect, it } from 'vitest';
import { deriveDietaryProfile } from './derive-dietary-profile.ts';
import { describeComponents, describeDietaryProfile } from './describe-diets.ts';

describe('describeDietaryProfile', () => {
  it.each([
    [['rice'], 'Vegan · Gluten-free'],
    [['spaghetti', 'butter'], 'Vegetarian · Contains milk and wheat'],
    [['zorblax', 'butter'], 'Contains milk'],
  ])('describes %j as "%s"', (names, expected) => {
    expect(describeDietaryProfile(deriveDietaryProfile(names.map((name) => ({ name }))))).toBe(
      expected,
    );
  });

  it('names an optional food that adds an allergen', () => {
    const profile = deriveDietaryProfile([{ name: 'rice' }, { name: 'feta', isOptional: true }]);
    expect(describeDietaryProfile(profile)).toBe(
      'Vegan · Gluten-free\nOptional feta would add milk',
    );
  });
});

it('a component from a newer server is named', () => {
  expect(describeComponents(['lupin' as never])).toBe('contains lupin');
});
