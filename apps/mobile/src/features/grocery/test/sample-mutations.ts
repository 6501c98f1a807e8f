import { createManualGroceryEntry } from '@weeknight/core/grocery/create-grocery-entries.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import type { PlanEntryFields } from '@weeknight/core/plan/plan-entry.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';

/** Adds a manual entry per line, with the line as its id. */
export function buildAddItems(...lines: string[]): Mutation {
  const entries = lines.map((line) => createManualGroceryEntry(line, parseIngredientLine(line)));
  return { type: 'addGroceryEntries', entries };
}

/** Plans `recipeId` for 4, with `date` as the plan entry's id. A null `recipeId` plans leftovers. */
export function buildPlanRecipe(recipeId: string | null, date: string): Mutation {
  const entry: PlanEntryFields = {
    id: date,
    date,
    kind: recipeId === null ? 'leftovers' : 'recipe',
    recipeId,
    strategy: 'quickest',
    servings: 4,
    nightLoad: 'manual',
    locked: true,
  };
  return { type: 'addPlanEntry', entry, replacedEntryId: null, isProposed: false };
}
