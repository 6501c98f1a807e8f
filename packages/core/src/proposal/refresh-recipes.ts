import { adaptRecipe } from '../eaters/adapt-recipe.ts';
import { fitsNightLoad, isRecipeAllowed } from './hard-rules.ts';
import { listAlternatives } from './list-alternatives.ts';
import { updateSlot, type ProposalContext, type PlanSlot } from './proposal.ts';

function refreshRecipe(context: ProposalContext, slots: PlanSlot[], slot: PlanSlot): PlanSlot[] {
  const { date, status, nightLoad } = slot;
  if (status === 'fixed' || status === 'cleared') return slots;
  const currentRecipe = slot.recipe && context.recipesById.get(slot.recipe.id);
  if (currentRecipe && !currentRecipe.requiresEntitlement) {
    const recipe = adaptRecipe(currentRecipe, context.eaters);
    const isRepeat = slots.some(
      (other) => other.status !== 'open' && other.recipe?.id === recipe.id,
    );
    const satisfiesRules =
      isRecipeAllowed(recipe, context) && fitsNightLoad(recipe, nightLoad) && !isRepeat;
    if (status === 'locked' || satisfiesRules) return updateSlot(slots, date, { recipe });
  }
  const [alternative = null] = listAlternatives(context, slots, slot, 1);
  return updateSlot(slots, date, { recipe: alternative, status: 'open' });
}

/**
 * Follows the changes of `context` since the proposal. An open slot that is empty or now breaks a hard
 * rule gets its best alternative. A locked slot does only if its recipe is no longer available.
 */
export function refreshRecipes(context: ProposalContext, slots: PlanSlot[]): PlanSlot[] {
  return slots.reduce((week, slot) => refreshRecipe(context, week, slot), slots);
}
