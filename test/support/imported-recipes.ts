import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';

const BASE_DRAFT: RecipeDraft = {
  title: 'Pea toast',
  servings: 4,
  totalMinutes: null,
  ingredients: ['100 g peas', '2 slices rye bread'],
  steps: [{ text: 'Boil the peas in a saucepan for 3 minutes.', timerSeconds: 180 }],
  sourceUrl: null,
  imagePath: null,
};

export function createImportedRecipe(overrides: Partial<RecipeDraft> = {}): Recipe {
  return buildImportedRecipe(
    { ...BASE_DRAFT, ...overrides },
    { id: crypto.randomUUID(), ownerId: null },
  );
}
