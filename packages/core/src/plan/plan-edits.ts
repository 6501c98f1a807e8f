import { buildReplacementMutations } from '../grocery/follow-plan.ts';
import { buildLinkMutations } from '../grocery/recipe-entries.ts';
import type { CatalogRecipe, Recipe } from '../recipes/recipe.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { ScopeRows } from '../sync/scope-rows.ts';
import { findPlanEntryByDate, type PlanEntryFields } from './plan-entry.ts';

/** A dinner that the user picked is locked, so that no proposal replaces it. */
export function createManualEntry({
  id,
  date,
  kind,
  recipeId,
  strategy,
  servings,
}: Omit<PlanEntryFields, 'nightLoad' | 'locked'>): PlanEntryFields {
  return { id, date, kind, recipeId, strategy, servings, nightLoad: 'manual', locked: true };
}

/** Links `recipe` if it is on the list already, or else lists it if the replaced entry was. */
function buildGroceryMutations(
  rows: ScopeRows,
  planEntryId: string,
  recipe: Recipe,
  replacedEntryId: string | null,
): Mutation[] {
  const linkMutations = buildLinkMutations(rows, planEntryId, recipe);
  if (linkMutations.length > 0 || replacedEntryId === null) return linkMutations;
  return buildReplacementMutations(rows, replacedEntryId, { planEntryId, recipe });
}

/** Adds `entry` in place of the entry on its date, and updates the grocery list to match. */
export function buildAddEntryMutations(
  rows: ScopeRows,
  entry: PlanEntryFields,
  recipe: CatalogRecipe | null,
): Mutation[] {
  const replacedEntryId = findPlanEntryByDate(rows.planEntries, entry.date)?.id ?? null;
  const groceryMutations =
    recipe && !recipe.requiresEntitlement
      ? buildGroceryMutations(rows, entry.id, recipe, replacedEntryId)
      : [];
  const isProposed = entry.nightLoad !== 'manual';
  return [{ type: 'addPlanEntry', entry, replacedEntryId, isProposed }, ...groceryMutations];
}

/** Restores a removed or replaced `entry` under its id, which also restores its grocery items. */
export function buildRestoreEntryMutation(
  entry: PlanEntryFields,
  replacedEntryId: string | null,
): Mutation {
  return {
    type: 'addPlanEntry',
    entry: { ...createManualEntry(entry), nightLoad: entry.nightLoad, locked: entry.locked },
    replacedEntryId,
    isProposed: false,
  };
}
