import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import { copyRecipeContent } from '@weeknight/core/import/copy-recipe.ts';
import { recipeFormSchema } from '@weeknight/core/import/recipe-draft.ts';
import { formatIngredientLine } from '@weeknight/core/ingredients/format-ingredient.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { CONTENT_DIRECTORY } from '@weeknight/server/catalog/content-directory.ts';
import { loadContent } from '@weeknight/server/catalog/load-content.ts';
import { expect, test } from 'vitest';

const originals = (await loadContent(CONTENT_DIRECTORY)).filter(
  ({ source }) => source === 'library',
);
const copies = originals.map((recipe) => {
  const content = recipeFormSchema.validateSync(copyRecipeContent(recipe, 'quickest'));
  return buildImportedRecipe({ ...content, id: recipe.id, ownerId: null });
});

const SELECTORS: Record<string, (recipe: Recipe) => unknown> = {
  ingredients: ({ ingredients }) => ingredients.map(formatIngredientLine),
  timers: ({ strategies }) =>
    strategies.quickest.steps.flatMap(({ timerSeconds }) => timerSeconds ?? []).sort(),
  thumbnail: ({ image }) => image?.smallPath?.split('?')[0],
};

test.each(Object.entries(SELECTORS))(
  'a copy of each library recipe has its %s',
  (_name, select) => {
    const selectById = (recipes: Recipe[]) =>
      Object.fromEntries(recipes.map((recipe) => [recipe.id, select(recipe)]));
    expect(selectById(copies)).toEqual(selectById(originals));
  },
);

test('a copy of a library recipe lacks none of its allergens', () => {
  expect(copies.map(({ dietaryProfile }) => dietaryProfile.allergens)).toEqual(
    originals.map(({ dietaryProfile }) => expect.arrayContaining(dietaryProfile.allergens)),
  );
});
