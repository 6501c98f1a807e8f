import type { Mutation } from '../../sync/mutation.ts';
import type { ScopeRows } from '../../sync/scope-rows.ts';
import { buildAddEntryMutations } from '../plan-edits.ts';
import { findPlanEntryByDate, type PlanEntry } from '../plan-entry.ts';
import type { ProposedNight } from './proposal.ts';

/** Never writes `locked: false`, which would override a lock that an offline member has queued. */
function buildUpdateMutation(entry: PlanEntry, { nightLoad, status }: ProposedNight): Mutation {
  return {
    type: 'updatePlanEntry',
    id: entry.id,
    changes: { nightLoad, strategy: 'quickest', ...(status === 'locked' && { locked: true }) },
    isProposed: true,
  };
}

function buildNightMutations(
  rows: ScopeRows,
  night: ProposedNight,
  generateId: () => string,
): Mutation[] {
  const { date, recipe, servings, nightLoad, status } = night;
  const entry = findPlanEntryByDate(rows.planEntries, date);
  if (!recipe) return entry ? [{ type: 'deletePlanEntry', id: entry.id, isProposed: true }] : [];
  if (entry?.recipeId === recipe.id) return [buildUpdateMutation(entry, night)];
  return buildAddEntryMutations(
    rows,
    {
      id: generateId(),
      date,
      kind: 'recipe',
      recipeId: recipe.id,
      strategy: 'quickest',
      servings,
      nightLoad,
      locked: status === 'locked',
    },
    recipe,
  );
}

/** Returns the mutations that make the plan equal to `nights`. Fixed nights are not written. */
export function buildAcceptMutations(
  rows: ScopeRows,
  nights: readonly ProposedNight[],
  generateId: () => string,
): Mutation[] {
  return nights
    .filter((night) => night.status !== 'fixed')
    .flatMap((night) => buildNightMutations(rows, night, generateId));
}
