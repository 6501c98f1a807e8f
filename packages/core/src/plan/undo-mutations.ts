import { listRowsByIds, type Table } from '../rows/table.ts';
import type { PlanEntry } from './plan-entry.ts';
import type { PlanMutation } from './plan-mutations.ts';

function invertMutation(planEntries: Table<PlanEntry>, mutation: PlanMutation): PlanMutation[] {
  switch (mutation.type) {
    case 'addPlanEntry':
      return [{ type: 'updatePlanEntries', ids: [mutation.entry.id], changes: { deleted: true } }];
    case 'updatePlanEntries': {
      const changes: Partial<Record<string, unknown>> = mutation.changes;
      return listRowsByIds(planEntries, mutation.ids).map((entry) => ({
        type: 'updatePlanEntries',
        ids: [entry.id],
        changes: Object.fromEntries(
          Object.entries(entry).filter(([fieldName]) => changes[fieldName] !== undefined),
        ),
      }));
    }
    case 'setFoodExcluded':
      return listRowsByIds(planEntries, mutation.ids).map(({ id, excludedFoodKeys }) => ({
        ...mutation,
        ids: [id],
        isExcluded: excludedFoodKeys.includes(mutation.foodKey),
      }));
    case 'recordConsumption':
      return [];
  }
}

/** Restores the fields that `mutations` change to their values in `planEntries`, and no others. */
export function buildUndoMutations(
  planEntries: Table<PlanEntry>,
  mutations: PlanMutation[],
): PlanMutation[] {
  return mutations.flatMap((mutation) => invertMutation(planEntries, mutation));
}
