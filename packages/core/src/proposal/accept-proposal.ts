import { getDatePart } from '../time/local-date-time.ts';
import {
  buildAddMutations,
  buildRemoveMutations,
  buildUpdateMutation,
  type NewEntry,
  type PlanEditContext,
} from '../plan/plan-edits.ts';
import type { PlanGroup } from '../plan/plan-groups.ts';
import type { PlanMutation } from '../plan/plan-mutations.ts';
import { listUndatedGroups } from '../plan/plan-queries.ts';
import type { PlanSlot } from './proposal.ts';

/** A date that keeps one of its recipes keeps all of its entries. Otherwise all are replaced. */
function buildContentMutations(
  context: PlanEditContext,
  dateGroups: PlanGroup[],
  { date, recipe, servings, nightLoad, status }: PlanSlot,
): PlanMutation[] {
  if (!recipe) return buildRemoveMutations(context.groups, dateGroups);
  const locked = status === 'locked';
  const hasRecipe = (group: PlanGroup): boolean => group.recipeId === recipe.id;
  const keptGroup = dateGroups.find(hasRecipe);
  if (keptGroup) {
    // `locked: false` would override a lock that an offline member has queued.
    const changes = { nightLoad, strategy: 'quickest', ...(locked && { locked }) } as const;
    return [
      buildUpdateMutation(keptGroup, {
        ...changes,
        substitutions: context.getSubstitutions(recipe.id),
      }),
    ];
  }
  const undatedGroup = listUndatedGroups(context.groups, getDatePart(context.now)).find(hasRecipe);
  const newEntry: NewEntry = {
    date,
    kind: 'recipe',
    recipeId: recipe.id,
    strategy: 'quickest',
    servings: undatedGroup?.servings ?? servings,
    nightLoad,
    locked,
  };
  return buildAddMutations(context, newEntry, dateGroups);
}

function markProposed(mutation: PlanMutation): PlanMutation {
  return mutation.type === 'updatePlanEntries' ? { ...mutation, isProposed: true } : mutation;
}

function buildSlotMutations(context: PlanEditContext, slot: PlanSlot): PlanMutation[] {
  const dateGroups = context.groups.filter((group) => group.date === slot.date);
  const unlockMutations = dateGroups
    .filter(({ id, locked }) => locked && slot.unlockedEntryIds.includes(id))
    .map((group) => buildUpdateMutation(group, { locked: false }));
  return [
    ...unlockMutations,
    ...buildContentMutations(context, dateGroups, slot).map(markProposed),
  ];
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
