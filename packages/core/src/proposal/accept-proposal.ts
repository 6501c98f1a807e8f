import { getDatePart } from '../time/local-date-time.ts';
import {
  buildCreateMutation,
  buildRemoveMutations,
  buildUpdateMutation,
  listExcludedFoodKeys,
  type PlanEditContext,
} from '../plan/plan-edits.ts';
import type { PlanGroup } from '../plan/plan-groups.ts';
import type { PlanMutation } from '../plan/plan-mutations.ts';
import { findReusableGroup } from '../plan/plan-queries.ts';
import { listSlotRecipes, type PlanSlot } from './proposal.ts';

/** Lists the groups that accepting `slot` deletes: those of its date that it does not show. */
export function listRemovedGroups(groups: readonly PlanGroup[], slot: PlanSlot): PlanGroup[] {
  const recipes = listSlotRecipes([slot]);
  return groups.filter(
    ({ date, recipeId }) =>
      date === slot.date && !recipes.some(({ recipe }) => recipe.id === recipeId),
  );
}

function buildRecipeMutation(
  context: PlanEditContext,
  { date, servings, nightLoad, status }: PlanSlot,
  recipeId: string,
  removedGroups: PlanGroup[],
): PlanMutation {
  const locked = status === 'locked';
  const group = findReusableGroup(context.groups, { recipeId, date }, getDatePart(context.now));
  if (group?.date === date) {
    return buildUpdateMutation(group, {
      nightLoad,
      strategy: 'quickest',
      substitutions: context.getSubstitutions(recipeId),
      // `locked: false` would override a lock that an offline member has queued.
      ...(locked && { locked }),
    });
  }
  // An undated `group` joins the group of the new entry.
  const excludedFoodKeys = listExcludedFoodKeys(removedGroups.concat(group ?? []));
  return buildCreateMutation(context, {
    date,
    kind: 'recipe',
    recipeId,
    servings,
    nightLoad,
    locked,
    excludedFoodKeys,
  });
}

function markProposed(mutation: PlanMutation): PlanMutation {
  return mutation.type === 'updatePlanEntries' ? { ...mutation, isProposed: true } : mutation;
}

function buildSlotMutations(context: PlanEditContext, slot: PlanSlot): PlanMutation[] {
  const unlockMutations = context.groups
    .filter(
      ({ id, date, locked }) => locked && date === slot.date && slot.unlockedEntryIds.includes(id),
    )
    .map((group) => buildUpdateMutation(group, { locked: false }));
  const removedGroups = listRemovedGroups(context.groups, slot);
  const mutations = buildRemoveMutations(context.groups, removedGroups);
  if (slot.recipe)
    mutations.push(buildRecipeMutation(context, slot, slot.recipe.id, removedGroups));
  return [...unlockMutations, ...mutations.map(markProposed)];
}

/** Returns the mutations that make the plan equal to `slots`. Fixed slots are not written. */
export function buildAcceptMutations(
  context: PlanEditContext,
  slots: readonly PlanSlot[],
): PlanMutation[] {
  return slots
    .filter((slot) => slot.status !== 'fixed')
    .flatMap((slot) => buildSlotMutations(context, slot));
}
