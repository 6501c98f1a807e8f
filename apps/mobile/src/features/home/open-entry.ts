import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { router } from 'expo-router';
import { buildEntryHref } from '../plan/build-entry-href.ts';
import { openRecipe } from '../../navigation/open-recipe.ts';

/** Opens `recipe` with the settings of `group`, or the sheet of an entry without a recipe. */
export function openEntry(group: PlanGroup, recipe: CatalogRecipe | null): void {
  if (recipe) openRecipe(recipe, { planEntryId: group.id });
  else router.push(buildEntryHref('entry', group));
}
