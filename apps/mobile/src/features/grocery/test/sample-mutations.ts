import { createManualGroceryEntry } from '@weeknight/core/grocery/create-grocery-entries.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';

/** Adds a manual entry per line, with the line as its id. */
export function buildAddItems(...lines: string[]): Mutation {
  const entries = lines.map((line) => createManualGroceryEntry(line, parseIngredientLine(line)));
  return { type: 'addGroceryEntries', entries };
}
