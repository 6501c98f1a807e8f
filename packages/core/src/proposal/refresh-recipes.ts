import { fitsNightLoad, isRecipeAllowed } from './hard-rules.ts';
import { listAlternatives } from './list-alternatives.ts';
import { updateSlot, type ProposalContext, type PlanSlot } from './proposal.ts';

function refreshRecipe(context: ProposalContext, slots: PlanSlot[], slot: PlanSlot): PlanSlot[] {
  const recipe = slot.recipe && context.recipesById.get(slot.recipe.id);
  if (recipe === slot.recipe) return slots;
  if (recipe && isRecipeAllowed(recipe, context) && fitsNightLoad(recipe, slot.nightLoad))
    return updateSlot(slots, slot.date, { recipe });
  const [alternative = null] = listAlternatives(context, slots, slot, 1);
  return updateSlot(slots, slot.date, { recipe: alternative, status: 'open' });
}

/**
 * Follows the recipes that changed after they were proposed. One that was deleted or now breaks a
 * hard rule is replaced by its best alternative.
 */
export function refreshRecipes(context: ProposalContext, slots: PlanSlot[]): PlanSlot[] {
  return slots.reduce((week, slot) => refreshRecipe(context, week, slot), slots);
}
