import { adaptRecipe } from '../eaters/adapt-recipe.ts';
import { findReusableGroup } from '../plan/plan-queries.ts';
import { fitsNightLoad, isRecipeAllowed } from './hard-rules.ts';
import { listAlternatives } from './list-alternatives.ts';
import {
  getDateServings,
  listSlotRecipes,
  setSlotRecipe,
  updateSlot,
  type ProposalContext,
  type PlanSlot,
} from './proposal.ts';

function refreshRecipe(context: ProposalContext, slots: PlanSlot[], slot: PlanSlot): PlanSlot[] {
  const { date, status, nightLoad } = slot;
  if (status === 'fixed' || status === 'cleared') return slots;
  const currentRecipe = slot.recipe && context.recipesById.get(slot.recipe.id);
  if (currentRecipe && !currentRecipe.requiresEntitlement) {
    const recipe = adaptRecipe(currentRecipe, context.eaters);
    const isRepeat = listSlotRecipes(slots.filter((other) => other.status !== 'open')).some(
      (other) => other.recipe.id === recipe.id,
    );
    const satisfiesRules =
      isRecipeAllowed(recipe, context) && fitsNightLoad(recipe, nightLoad) && !isRepeat;
    if (status === 'locked' || satisfiesRules) return updateSlot(slots, date, { recipe });
  }
  const [alternative = null] = listAlternatives(context, slots, slot, 1);
  return setSlotRecipe(slots, date, alternative);
}

/** A recipe that is already planned, on the slot's date or without one, keeps its servings. */
function refreshServings(context: ProposalContext, slot: PlanSlot): PlanSlot {
  const { date, recipe, status } = slot;
  if (status === 'fixed' || !recipe) return slot;
  const group = findReusableGroup(context.groups, { recipeId: recipe.id, date }, context.today);
  return { ...slot, servings: group?.servings ?? getDateServings(context, date) };
}

/**
 * Follows the changes of `context` since the proposal. An open slot that is empty or now breaks a hard
 * rule gets its best alternative. A locked slot does only if its recipe is no longer available.
 */
export function refreshRecipes(context: ProposalContext, slots: PlanSlot[]): PlanSlot[] {
  return slots
    .reduce((week, slot) => refreshRecipe(context, week, slot), slots)
    .map((slot) => refreshServings(context, slot));
}
