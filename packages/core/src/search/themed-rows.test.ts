import { describe, expect, it } from 'vitest';
import { createRecipe } from '../plan/test/plan-fixtures.ts';
import { buildThemedRows } from './themed-rows.ts';

function createRecipes(count: number, options: Parameters<typeof createRecipe>[1]) {
  return Array.from({ length: count }, (_, index) => createRecipe(`recipe-${index}`, options));
}

describe('buildThemedRows', () => {
  it('omits a theme with fewer than three recipes', () => {
    expect(buildThemedRows(createRecipes(2, { minutes: 15 }), 1)).toEqual([]);
  });

  it('lists a recipe that fits two themes only once', () => {
    const rows = buildThemedRows(createRecipes(14, { minutes: 15, source: 'signature' }), 1);
    expect(rows.map(({ title, matches }) => [title, matches.length])).toEqual([
      ['On the table in 15', 10],
      ['Signature dinners', 4],
    ]);
  });

  it('returns the same rows for the same seed', () => {
    const recipes = createRecipes(30, { minutes: 15 });
    expect(buildThemedRows(recipes, 1)).toEqual(buildThemedRows(recipes, 1));
  });

  it('returns different rows for another seed', () => {
    const recipes = createRecipes(30, { minutes: 15 });
    expect(buildThemedRows(recipes, 1)).not.toEqual(buildThemedRows(recipes, 2));
  });
});
