import { formatIngredientLine } from '../ingredients/format-ingredient.ts';
import type { Recipe, StrategyName } from '../recipes/recipe.ts';
import { createLines, type RecipeContent } from './recipe-content.ts';
import { createEmptyDraft } from './recipe-draft.ts';
import { listStepTimers } from './steps/timed-steps.ts';

/** Writes out one strategy of a library recipe as the content of an own recipe. */
export function copyRecipeContent(recipe: Recipe, strategyName: StrategyName): RecipeContent {
  const { steps, totalMinutes } = recipe.strategies[strategyName];
  const stepLines = createLines(
    'steps',
    steps.map(({ text }) => text),
  );
  return {
    ...createEmptyDraft(),
    title: recipe.title,
    description: recipe.description ?? '',
    servings: recipe.servings,
    totalMinutes,
    ingredients: createLines('ingredients', recipe.ingredients.map(formatIngredientLine)),
    // A library step states its duration in its timer, and not in its text.
    steps: stepLines.map((line, index) => {
      const timerOverrideSeconds = steps[index]?.timerSeconds ?? 0;
      const hasNoTimer = timerOverrideSeconds === 0 && listStepTimers(line).length === 0;
      return hasNoTimer ? line : { ...line, timerOverrideSeconds };
    }),
    imagePath: recipe.image?.largePath ?? null,
    originalRecipeId: recipe.id,
  };
}
