import { buildRecipeCookedMutations, type CookedRecipe } from '@weeknight/core/plan/mark-cooked.ts';
import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { usePlanEditor } from './use-plan-editor.ts';

/** Returns a function that marks a recipe as cooked at `finishedAt`, in epoch milliseconds. */
export function useRecordCooking(): (cookedRecipe: CookedRecipe, finishedAt: number) => void {
  const { applyEdit } = usePlanEditor();
  return (cookedRecipe, finishedAt) =>
    applyEdit((context) =>
      buildRecipeCookedMutations(context, cookedRecipe, getLocalDateTime(finishedAt)),
    );
}
