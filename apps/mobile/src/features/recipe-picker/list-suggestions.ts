import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { listUndatedGroups } from '@weeknight/core/plan/plan-queries.ts';
import { describeChoice } from '@weeknight/core/proposal/describe-choice.ts';
import { isRecipeAllowed } from '@weeknight/core/proposal/hard-rules.ts';
import { listAlternatives } from '@weeknight/core/proposal/list-alternatives.ts';
import { buildPlanHistory } from '@weeknight/core/proposal/plan-history.ts';
import type { PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { WeekContext } from './use-week-context.ts';

const ALTERNATIVE_COUNT = 30;

export interface Suggestion {
  recipe: CatalogRecipe;
  /** Why the recipe is suggested, in the user's words. */
  reason?: string;
  /** The recipe's entry without a date, which keeps its servings and strategy when it gets one. */
  undatedGroup?: PlanGroup;
}

/** Lists recipes for `slot`: those of undated entries, then the best for the week of `slots`. */
export function listSuggestions(
  context: WeekContext,
  slots: PlanSlot[],
  slot: PlanSlot,
): Suggestion[] {
  const history = buildPlanHistory(context, slots);
  const undatedSuggestions = listUndatedGroups(context.groups, context.today).flatMap(
    (undatedGroup) => {
      const recipe = context.recipesById.get(undatedGroup.recipeId ?? '');
      return recipe && isRecipeAllowed(recipe, context)
        ? { recipe, reason: 'On your list', undatedGroup }
        : [];
    },
  );
  const otherRecipes = listAlternatives(context, slots, slot, ALTERNATIVE_COUNT).filter(
    (recipe) => !undatedSuggestions.some((suggestion) => suggestion.recipe.id === recipe.id),
  );
  return [
    ...undatedSuggestions,
    ...otherRecipes.map((recipe) => ({
      recipe,
      reason: describeChoice({ history, slots, slot, recipe }),
    })),
  ];
}
