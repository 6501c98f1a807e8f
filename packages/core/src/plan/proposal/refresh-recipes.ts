import { fitsNightLoad, isRecipeAllowed } from './hard-rules.ts';
import { listAlternatives } from './list-alternatives.ts';
import { updateNight, type ProposalContext, type ProposedNight } from './proposal.ts';

function refreshRecipe(
  context: ProposalContext,
  nights: ProposedNight[],
  night: ProposedNight,
): ProposedNight[] {
  const recipe = night.recipe && context.recipesById.get(night.recipe.id);
  if (recipe === night.recipe) return nights;
  if (recipe && isRecipeAllowed(recipe, context) && fitsNightLoad(recipe, night.nightLoad))
    return updateNight(nights, night.date, { recipe });
  const [alternative = null] = listAlternatives(context, nights, night, 1);
  return updateNight(nights, night.date, { recipe: alternative, status: 'open' });
}

/**
 * Follows the recipes that changed after they were proposed. One that was deleted or now breaks a
 * hard rule is replaced by its best alternative.
 */
export function refreshRecipes(context: ProposalContext, nights: ProposedNight[]): ProposedNight[] {
  return nights.reduce((week, night) => refreshRecipe(context, week, night), nights);
}
