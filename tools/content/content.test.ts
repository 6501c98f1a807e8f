import { validateRecipe } from '@weeknight/core/recipes/validate-recipe.ts';
import { loadContent } from '@weeknight/server/catalog/load-content.ts';
import { expect, it } from 'vitest';

import { CONTENT_DIRECTORY } from './content-directory.ts';
import { LIBRARY_TARGETS } from './library-targets.ts';

const recipes = await loadContent(CONTENT_DIRECTORY);

it.each(recipes)('$id follows every recipe rule', (recipe) => {
  expect(validateRecipe(recipe)).toEqual([]);
});

it.each(LIBRARY_TARGETS)('has at least $minCount $description', ({ minCount, getCount }) => {
  expect(getCount(recipes)).toBeGreaterThanOrEqual(minCount);
});

it('has no duplicate titles', () => {
  const titles = recipes.map(({ title }) => title);

  expect(titles).toEqual([...new Set(titles)]);
});
