import { getImportedRecipe } from '../import/imported-recipe.ts';
import type { PlanEntry } from '../plan/plan-entry.ts';
import { convertAmount } from '../quantities/units.ts';
import type { Recipe } from '../recipes/recipe.ts';
import type { Mutation } from '../sync/mutation.ts';
import { listActiveRows } from '../rows/table.ts';
import { type ScopeRows } from '../sync/scope-rows.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import { createPlanGroceryEntry } from './create-grocery-entries.ts';
import { listEntryPortions } from './entry-portions.ts';
import type { GroceryEntry, GroceryEntryFields } from './grocery-entry.ts';
import { buildRemovalMutations, omitEmptyMutations } from './item-mutations.ts';
import { getBaseUnit } from './merge-key.ts';
import { isStaple, listPurchasableIngredients } from './purchasable-ingredients.ts';
import { resolvePlanGroceryEntries } from './recipe-entries.ts';

function listPlanGroceryEntries(rows: ScopeRows, planEntryId: string): GroceryEntry[] {
  return listActiveRows(rows.groceryEntries).filter(
    ({ source }) => source.type === 'plan' && source.planEntryId === planEntryId,
  );
}

/**
 * Lists the ingredients of `replacement` if the replaced plan entry was listed. A staple is included
 * only if the user had listed it for the replaced entry.
 */
export function buildReplacementMutations(
  rows: ScopeRows,
  replacedEntryId: string,
  { planEntryId, recipe }: { planEntryId: string; recipe: Recipe },
): Mutation[] {
  const listedFoodKeys = new Set(
    listPlanGroceryEntries(rows, replacedEntryId).map((entry) => entry.foodKey),
  );
  if (listedFoodKeys.size === 0) return [];
  const entries = listPurchasableIngredients(recipe)
    .filter(
      (ingredient) => !isStaple(ingredient) || listedFoodKeys.has(getFoodKey(ingredient.name)),
    )
    .map((ingredient) => createPlanGroceryEntry(planEntryId, recipe, ingredient));
  return omitEmptyMutations([{ type: 'addGroceryEntries', entries }]);
}

/**
 * Restates the bought quantities of `entry` in `unit`. If the units do not convert, the entry becomes
 * unchecked, so that nothing still needed is hidden.
 */
function convertBoughtQuantities(entry: GroceryEntry, { unit }: GroceryEntryFields): Mutation[] {
  const { id, checkedQuantity, clearedQuantity } = entry;
  if (unit === entry.unit || checkedQuantity + clearedQuantity === 0) return [];
  const isConvertible = getBaseUnit(unit) === getBaseUnit(entry.unit);
  const factor = isConvertible
    ? convertAmount({ quantity: 1, unit: entry.unit }, unit).quantity
    : 0;
  return [
    {
      type: 'setGroceryEntriesChecked',
      entries: [{ id, checkedQuantity: checkedQuantity * factor }],
    },
    {
      type: 'setGroceryEntriesCleared',
      entries: [{ id, clearedQuantity: clearedQuantity * factor }],
    },
  ];
}

function reconcilePlanEntry(rows: ScopeRows, planEntry: PlanEntry, recipe: Recipe): Mutation[] {
  const listedEntries = listPlanGroceryEntries(rows, planEntry.id);
  if (listedEntries.length === 0) return [];
  const listedIds = new Set(listedEntries.map(({ id }) => id));
  const row = rows.importedRecipes.get(recipe.id);
  const previousKeys = new Set(row && getImportedRecipe(row).ingredients.map(({ key }) => key));

  const editedEntries = new Map<string, GroceryEntryFields>();
  for (const { ingredient, fields } of resolvePlanGroceryEntries(rows, planEntry.id, recipe)) {
    const isNewPurchase = !previousKeys.has(ingredient.key) && !isStaple(ingredient);
    if (listedIds.has(fields.id) || isNewPurchase) editedEntries.set(fields.id, fields);
  }
  const obsoletePortions = listedEntries
    .filter(({ id }) => !editedEntries.has(id))
    .flatMap((entry) => listEntryPortions(entry, rows.planEntries))
    .filter((portion) => !portion.checked);

  return omitEmptyMutations([
    { type: 'addGroceryEntries', entries: [...editedEntries.values()] },
    ...buildRemovalMutations(obsoletePortions).mutations,
    ...listedEntries.flatMap((entry) =>
      convertBoughtQuantities(entry, editedEntries.get(entry.id) ?? entry),
    ),
  ]);
}

/**
 * Updates the grocery entries of the listed plan entries of `editedRecipe`, from `today` on. What the
 * user checked or excluded is kept. `rows` must still hold the recipe as it was before the edit.
 */
export function buildRecipeEditMutations(
  rows: ScopeRows,
  editedRecipe: Recipe,
  today: CalendarDate,
): Mutation[] {
  return listActiveRows(rows.planEntries)
    .filter(({ recipeId, date }) => recipeId === editedRecipe.id && date >= today)
    .flatMap((planEntry) => reconcilePlanEntry(rows, planEntry, editedRecipe));
}
