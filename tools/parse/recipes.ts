import { deriveLabels } from '@weeknight/core/diets/derive-labels.ts';
import { buildDraft } from '@weeknight/core/import/build-draft.ts';
import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import { isGroupLine } from '@weeknight/core/import/ingredient-groups.ts';
import { listStepTimers } from '@weeknight/core/import/steps/timed-steps.ts';
import { parseRecipeText } from '@weeknight/core/import/text/parse-recipe-text.ts';
import { extractPageRecipe } from '@weeknight/server/parsing/extraction/extract-page-recipe.ts';
import { listGroceries } from './list-groceries.ts';

/** Imports a text or a page, saves its draft unedited, and reports what the user ends up with. */
export function parseRow(row: { text: string } | { html: string }): object {
  const extractedRecipe = 'html' in row ? extractPageRecipe(row.html) : parseRecipeText(row.text);
  if (!extractedRecipe) return {};
  const draft = buildDraft(extractedRecipe);
  const recipe = buildImportedRecipe({ ...draft, id: 'recipe', ownerId: null });
  const { diets, allergens, unknownIngredientNames } = deriveLabels(recipe.dietaryProfile.mentions);
  return {
    title: recipe.title,
    ingredients: draft.ingredients.map(({ text }) => text).filter((text) => !isGroupLine(text)),
    steps: draft.steps.map((step) => step.text),
    timers: draft.steps.flatMap(listStepTimers),
    diets,
    allergens,
    unknownIngredients: unknownIngredientNames,
    groceries: listGroceries(recipe),
  };
}
