import { adaptRecipe } from '../eaters/adapt-recipe.ts';
import { suitsEaters } from '../eaters/find-eater-conflicts.ts';
import type { NightLoad } from '../plan/night-load.ts';
import { isMainDish } from '../recipes/is-main-dish.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import type { ProposalContext } from './proposal.ts';

export const MAX_BUSY_TOTAL_MINUTES = 20;

/** The hard rule that left a slot without a recipe. */
export type EmptyReason = 'restrictions' | 'timeLimit' | 'noRepeat';

const allowedRecipesByContext = new WeakMap<ProposalContext, CatalogRecipe[]>();

/** Rule 1: `recipe` is an accessible main dish that suits every eater and is not rated `never`. */
export function isRecipeAllowed(
  recipe: CatalogRecipe,
  { eaters, feedback }: ProposalContext,
): boolean {
  return (
    !recipe.requiresEntitlement &&
    feedback.get(recipe.id)?.rating !== 'never' &&
    suitsEaters(recipe, eaters) &&
    isMainDish(recipe)
  );
}

/** Lists the recipes that satisfy rule 1 once adapted to the eaters. The result is cached. */
export function listAllowedRecipes(context: ProposalContext): CatalogRecipe[] {
  const recipes =
    allowedRecipesByContext.get(context) ??
    context.recipes
      .map((recipe) => adaptRecipe(recipe, context.eaters))
      .filter((recipe) => isRecipeAllowed(recipe, context));
  allowedRecipesByContext.set(context, recipes);
  return recipes;
}

/** Rule 2: in a busy slot the Quickest time is known and at most `MAX_BUSY_TOTAL_MINUTES`. */
export function fitsNightLoad(recipe: CatalogRecipe, nightLoad: NightLoad): boolean {
  const { totalMinutes } = recipe.strategies.quickest;
  return nightLoad === 'light' || (totalMinutes !== null && totalMinutes <= MAX_BUSY_TOTAL_MINUTES);
}

/** Rule 3: a recipe appears once in a week. */
export function isNewToWeek(recipe: CatalogRecipe, weekRecipeIds: ReadonlySet<string>): boolean {
  return !weekRecipeIds.has(recipe.id);
}

/** Explains an open slot that `proposeWeek` left empty. */
export function getEmptyReason(context: ProposalContext, nightLoad: NightLoad): EmptyReason {
  const recipes = listAllowedRecipes(context);
  if (recipes.length === 0) return 'restrictions';
  return recipes.some((recipe) => fitsNightLoad(recipe, nightLoad)) ? 'noRepeat' : 'timeLimit';
}
