import { compileRecipe } from '../../recipes/compile-recipe.ts';
import type { RecipeFile } from '../../recipes/recipe-file-schema.ts';
import { createFileSteps, createRecipeFile } from '../../recipes/test/recipe-file.ts';
import { type EaterProfile, NO_PREFERENCES } from '../eater-profile.ts';

export function createEater(overrides: Partial<EaterProfile> = {}): EaterProfile {
  return { ...NO_PREFERENCES, id: 'mia', displayName: 'Mia', ...overrides };
}

/** Compiles a recipe of four servings with one step. */
export function compileIngredients(ingredients: string[], overrides: Partial<RecipeFile> = {}) {
  const steps = createFileSteps([{}]);
  return compileRecipe(
    'sample',
    createRecipeFile({
      title: 'Sample',
      ingredients,
      quickest: steps,
      dishSaver: steps,
      ...overrides,
    }),
  );
}
