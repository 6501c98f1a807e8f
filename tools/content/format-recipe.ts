import { type Diet, DIETS } from '@weeknight/core/diets/diets.ts';
import { adaptRecipe } from '@weeknight/core/eaters/adapt-recipe.ts';
import { applySubstitutions } from '@weeknight/core/eaters/apply-substitutions.ts';
import { describeSubstitutions } from '@weeknight/core/eaters/describe-adaptation.ts';
import { NO_PREFERENCES } from '@weeknight/core/eaters/eater-profile.ts';
import { formatIngredient } from '@weeknight/core/ingredients/format-ingredient.ts';
import type { UnitSystem } from '@weeknight/core/quantities/amount.ts';
import { getScaleFactor } from '@weeknight/core/quantities/scale.ts';
import { formatInstructions } from '@weeknight/core/recipes/format-step.ts';
import { type Recipe, STRATEGY_NAMES } from '@weeknight/core/recipes/recipe.ts';
import { scaleStrategy } from '@weeknight/core/recipes/scale-strategy.ts';
import { getTotalMinutes } from '@weeknight/core/recipes/total-minutes.ts';
import { OMISSION_MARK } from '@weeknight/core/substitutions/omit-list-item.ts';
import { listPossibleSubstitutions } from '@weeknight/core/substitutions/substitution.ts';

interface FormattedRecipe extends Pick<Recipe, 'id' | 'title' | 'spiceLevel'> {
  dietsWithSubstitutions: Diet[];
  totalMinutes: number | null;
  ingredientTexts: string[];
  stepTexts: string[];
}

/** Lists the diets that `recipe` satisfies as written or adapted. */
export function listDietsWithSubstitutions(recipe: Recipe): Diet[] {
  return DIETS.filter((diet) =>
    adaptRecipe(recipe, [{ ...NO_PREFERENCES, diets: [diet] }]).dietaryProfile.diets.includes(diet),
  );
}

/** Returns the texts that Recipe Detail shows, with Quickest's steps before Dish Saver's. */
export function formatRecipe(
  recipe: Recipe,
  servings: number,
  unitSystem: UnitSystem,
): FormattedRecipe {
  const scaleFactor = getScaleFactor(recipe.servings, servings);
  return {
    id: recipe.id,
    title: recipe.title,
    spiceLevel: recipe.spiceLevel,
    dietsWithSubstitutions: listDietsWithSubstitutions(recipe),
    totalMinutes: getTotalMinutes(recipe, 'quickest', servings),
    ingredientTexts: recipe.ingredients.map((ingredient) => {
      const { amountText, name, note } = formatIngredient(ingredient, { scaleFactor, unitSystem });
      return `${amountText} ${name}${note === null ? '' : `, ${note}`}`.trim();
    }),
    stepTexts: STRATEGY_NAMES.flatMap((strategyName) =>
      scaleStrategy(recipe, strategyName, servings)
        .steps.filter(({ batchNumber }) => (batchNumber ?? 1) === 1)
        .map((step) => formatInstructions(recipe, step, unitSystem)),
    ),
  };
}

function listStepTexts({ strategies }: Recipe): string[] {
  return STRATEGY_NAMES.flatMap((name) =>
    strategies[name].steps.map(({ label, text }) => `${label}: ${text}`),
  );
}

/** Returns a line for each possible substitution of `recipe`, followed by the steps that it changes. */
export function formatSubstitutions(recipe: Recipe): string[] {
  const originalTexts = listStepTexts(recipe);
  return listPossibleSubstitutions(recipe.ingredients).flatMap((substitution) => {
    const substitutions = [substitution];
    const changedTexts = listStepTexts(applySubstitutions(recipe, substitutions)).filter(
      (text) => !originalTexts.includes(text),
    );
    return [
      describeSubstitutions(recipe, substitutions),
      ...changedTexts.map((text) => `  ${text}`),
    ];
  });
}

/** Returns a problem for each step from which an ingredient that may be left out cannot be removed. */
export function checkOmissions(recipe: Recipe): string[] {
  return formatSubstitutions(recipe)
    .filter((line) => line.includes(OMISSION_MARK))
    .map((line) => `name the food in a list, or alone in "Scatter with the…": ${line.trim()}`);
}
