import { compileRecipe } from '../compile-recipe.ts';
import type { RecipeFile, RecipeFileStep } from '../recipe-file-schema.ts';
import { validateRecipe } from '../validate-recipe.ts';

export function createFileSteps(steps: Partial<RecipeFileStep>[]): RecipeFileStep[] {
  return steps.map((step, index) => ({
    label: `Step ${index + 1}`,
    text: 'Continue.',
    activeSeconds: 60,
    ...step,
  }));
}

/** Returns a recipe file that passes validation unless `overrides` break a rule. */
export function createRecipeFile(overrides: Partial<RecipeFile> = {}): RecipeFile {
  return {
    title: 'Blistered Tomatoes',
    description: 'Tomatoes from a hot skillet.',
    cuisine: 'Italian',
    form: 'skillet',
    mainProtein: 'vegetable',
    servings: 4,
    ingredients: ['4 tomatoes'],
    quickest: createFileSteps([
      { uses: ['tomatoes'], equipment: ['large skillet', 'cutting board'] },
    ]),
    dishSaver: createFileSteps([{ uses: ['tomatoes'], equipment: ['large skillet'] }]),
    ...overrides,
  };
}

/** Compiles a recipe whose two strategies both have `steps`. */
export function compileWithSteps(ingredients: string[], steps: Partial<RecipeFileStep>[]) {
  const fileSteps = createFileSteps(steps);
  return compileRecipe(
    'sample',
    createRecipeFile({ ingredients, quickest: fileSteps, dishSaver: fileSteps }),
  );
}

/** Returns the problems of one strategy, without those from comparing the two strategies. */
export function validateSteps(ingredients: string[], ...steps: Partial<RecipeFileStep>[]) {
  return validateRecipe(compileWithSteps(ingredients, steps)).filter((problem) =>
    problem.startsWith('quickest:'),
  );
}
