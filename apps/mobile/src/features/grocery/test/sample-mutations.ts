import { createManualItem } from '@weeknight/core/grocery/create-manual-item.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';

/** Adds a manual item per line, with the line as its id. */
export function buildAddItems(...lines: string[]): Mutation {
  const items = lines.map((line) => createManualItem(line, parseIngredientLine(line)));
  return { type: 'addManualItems', items };
}
