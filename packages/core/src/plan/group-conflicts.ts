import { adaptRecipe } from '../eaters/adapt-recipe.ts';
import { applySubstitutions } from '../eaters/apply-substitutions.ts';
import type { EaterProfile } from '../eaters/eater-profile.ts';
import { type EaterConflict, findListedConflicts } from '../eaters/find-eater-conflicts.ts';
import { isBetterVariant } from '../eaters/list-beneficiaries.ts';
import type { RecipesById } from '../recipes/recipe.ts';
import { listSubstitutions, type Substitution } from '../substitutions/substitution.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { findLeftoversSource } from './leftovers.ts';
import { isUpcoming, type PlanGroup } from './plan-groups.ts';
import { findGroupRecipe } from './plan-queries.ts';

interface ConflictContext {
  groups: readonly PlanGroup[];
  recipesById: RecipesById;
  today: CalendarDate;
}

/** Lists the conflicts of what an upcoming `group` serves. Leftovers are as their source cooks them. */
export function findGroupConflicts(
  { groups, recipesById, today }: ConflictContext,
  group: PlanGroup,
  eaters: readonly EaterProfile[],
): EaterConflict[] {
  if (!isUpcoming(group, today)) return [];
  const recipe = findGroupRecipe(recipesById, findLeftoversSource(groups, group) ?? group);
  return recipe ? findListedConflicts(recipe, eaters) : [];
}

/**
 * Returns the substitutions that `eaters` need now, if they leave `group` with fewer conflicts. They are
 * offered and not applied, since the household may have shopped for the planned ones.
 */
export function findBetterSubstitutions(
  context: ConflictContext,
  group: PlanGroup,
  eaters: readonly EaterProfile[],
): Substitution[] | null {
  const conflictCount = findGroupConflicts(context, group, eaters).length;
  const recipe = context.recipesById.get(group.recipeId ?? '');
  if (conflictCount === 0 || group.kind !== 'recipe' || !recipe || recipe.requiresEntitlement)
    return null;
  const adaptedRecipe = adaptRecipe(recipe, eaters);
  return isBetterVariant(adaptedRecipe, applySubstitutions(recipe, group.substitutions), eaters)
    ? listSubstitutions(adaptedRecipe)
    : null;
}
