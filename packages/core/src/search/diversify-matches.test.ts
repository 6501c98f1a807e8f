import { describe, expect, it } from 'vitest';
import { createRecipe } from '../plan/test/plan-fixtures.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { diversifyMatches } from './diversify-matches.ts';
import { filterRecipes, NO_FILTERS } from './filter-recipes.ts';

function diversifyIds(recipes: CatalogRecipe[]) {
  return diversifyMatches(filterRecipes(recipes, NO_FILTERS)).map(({ recipe }) => recipe.id);
}

function createImage(backdropColor: string) {
  return { smallPath: '/small.webp', largePath: '/large.webp', backdropColor };
}

describe('diversifyMatches', () => {
  it('separates recipes of one form', () => {
    const recipes = [
      createRecipe('soup-1', { form: 'soup' }),
      createRecipe('soup-2', { form: 'soup' }),
      createRecipe('tacos', { form: 'tacos' }),
    ];
    expect(diversifyIds(recipes)).toEqual(['soup-1', 'tacos', 'soup-2']);
  });

  it('separates images with one backdrop color', () => {
    const recipes = [
      createRecipe('teal-1', { image: createImage('teal') }),
      createRecipe('teal-2', { image: createImage('teal') }),
      createRecipe('peach', { image: createImage('peach') }),
    ];
    expect(diversifyIds(recipes)).toEqual(['teal-1', 'peach', 'teal-2']);
  });

  it('keeps the order of equally similar recipes', () => {
    expect(diversifyIds([createRecipe('a'), createRecipe('b'), createRecipe('c')])).toEqual([
      'a',
      'b',
      'c',
    ]);
  });
});
