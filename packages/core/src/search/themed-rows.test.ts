import { describe, expect, it } from 'vitest';
import { createEater } from '../eaters/test/eater-fixtures.ts';
import { createRecipe } from '../plan/test/plan-fixtures.ts';
import type { ProposalContext } from '../proposal/proposal.ts';
import { createContext, createRatings, createStock } from '../proposal/test/proposal-fixtures.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { filterRecipes, NO_FILTERS } from './filter-recipes.ts';
import { buildThemedRows, orderMatches } from './themed-rows.ts';

function createRecipes(count: number, options: Parameters<typeof createRecipe>[1]) {
  return Array.from({ length: count }, (_, index) => createRecipe(`recipe-${index}`, options));
}

function buildRows(recipes: Recipe[], overrides: Partial<ProposalContext> = {}) {
  return buildThemedRows(recipes, createContext(recipes, overrides));
}

describe('buildThemedRows', () => {
  it('omits a theme with fewer than three recipes', () => {
    expect(buildRows(createRecipes(2, { minutes: 15 }))).toEqual([]);
  });

  it('lists a recipe that fits two themes only once', () => {
    const rows = buildRows(createRecipes(14, { minutes: 15, source: 'signature' }));
    expect(rows.map(({ title, matches }) => [title, matches.length])).toEqual([
      ['On the table in 15', 10],
      ['Signature dinners', 4],
    ]);
  });

  it('returns the same rows for the same date', () => {
    const recipes = createRecipes(30, { minutes: 15 });
    expect(buildRows(recipes)).toEqual(buildRows(recipes));
  });

  it('returns different rows for another date', () => {
    const recipes = createRecipes(30, { minutes: 15 });
    expect(buildRows(recipes, { today: '2027-01-18' })).not.toEqual(
      buildRows(recipes, { today: '2027-01-19' }),
    );
  });

  it('gives a single favorite a row', () => {
    const rows = buildRows([createRecipe('dal'), createRecipe('soup')], {
      feedback: createRatings('loved', ['dal']),
    });
    expect(rows).toMatchObject([{ title: 'Your favorites', matches: [{ recipe: { id: 'dal' } }] }]);
  });

  it('lists the recipes whose need the stock covers', () => {
    const recipes = [
      createRecipe('covered', { lines: ['100 g feta'] }),
      createRecipe('short', { lines: ['200 g feta'] }),
    ];
    expect(buildRows(recipes, { stock: createStock('feta') })).toMatchObject([
      {
        title: 'Uses what you have',
        subtitle: 'Your spare feta',
        matches: [{ recipe: { id: 'covered' } }],
      },
    ]);
  });

  it('has no cold soup in January', () => {
    expect(
      buildRows(createRecipes(3, { title: 'Gazpacho', minutes: 15 }), { today: '2027-01-18' }),
    ).toEqual([]);
  });
});

it.each([
  { cause: 'a "never" rating', overrides: { feedback: createRatings('never', ['tacos']) } },
  {
    cause: 'a disliked food',
    overrides: { eaters: [createEater({ dislikedFoods: ['mushrooms'] })] },
  },
])('orderMatches puts a recipe with $cause last', ({ overrides }) => {
  const recipes = [createRecipe('tacos', { lines: ['8 oz mushrooms'] }), createRecipe('dal')];
  const matches = orderMatches(
    filterRecipes(recipes, NO_FILTERS),
    createContext(recipes, overrides),
  );
  expect(matches.map(({ recipe }) => recipe.id)).toEqual(['dal', 'tacos']);
});
