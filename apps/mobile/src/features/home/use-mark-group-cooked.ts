import { buildGroupCookedMutation } from '@weeknight/core/plan/mark-cooked.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { openFeedback } from '../feedback/open-feedback.ts';
import { usePlanEditor } from '../plan/use-plan-editor.ts';

/** Returns a function that marks a group as cooked and asks for a rating. */
export function useMarkGroupCooked(): (group: PlanGroup, recipe: CatalogRecipe) => void {
  const { applyEdit } = usePlanEditor();
  return (group, { id, title }) => {
    applyEdit((context) => [buildGroupCookedMutation(context, group, title)]);
    openFeedback(id);
  };
}
