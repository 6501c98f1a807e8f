import { describe, expect, it } from 'vitest';
import { deriveDietaryProfile } from './derive-dietary-profile.ts';
import { describeDietaryConflicts, describeDietaryProfile } from './describe-diets.ts';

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

describe('describeDietaryConflicts', () => {
  it('names the member, the allergen and the ingredient', () => {
    const sentences = describeDietaryConflicts([
      {
        eaterName: 'Blair',
        ingredientName: 'tahini',
        isOptional: false,
        kind: 'allergen',
        allergen: 'sesame',
      },
    ]);
    expect(sentences).toEqual(['Blair avoids sesame: this has tahini.']);
  });

  it('combines the ingredients that violate one restriction', () => {
    const sentences = describeDietaryConflicts([
      {
        eaterName: 'Blair',
        ingredientName: 'feta',
        isOptional: false,
        kind: 'diet',
        diet: 'vegan',
      },
      {
        eaterName: 'Blair',
        ingredientName: 'eggs',
        isOptional: false,
        kind: 'diet',
        diet: 'vegan',
      },
    ]);
    expect(sentences).toEqual(['Blair eats vegan: this has feta and eggs.']);
  });
});
