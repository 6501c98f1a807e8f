import type { FoodDeclaration } from '@weeknight/core/diets/food-declaration.ts';
import type { RecipeFeedback } from '@weeknight/core/feedback/recipe-feedback.ts';
import { getFieldEditTime, type SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import { listActiveRows, type Table } from '@weeknight/core/rows/table.ts';

/** Returns the active rows of `source`, each merged into the active row of `target` with its id. */
export function mergeRowsById<Row extends SyncedRow>(
  source: Table<Row>,
  target: Table<Row>,
  mergeRow: (targetRow: Row, sourceRow: Row) => Row,
): Row[] {
  return listActiveRows(source).map((sourceRow) => {
    const targetRow = target.get(sourceRow.id);
    return targetRow && !targetRow.deleted ? mergeRow(targetRow, sourceRow) : sourceRow;
  });
}

/** A food keeps every component that either declaration names, since one may be an allergen. */
export function mergeDeclaration(
  target: FoodDeclaration,
  source: FoodDeclaration,
): FoodDeclaration {
  return { ...target, components: [...new Set([...target.components, ...source.components])] };
}

function mergeNotes(target: string, source: string): string {
  if (target.includes(source)) return target;
  return source.includes(target) ? source : `${target}\n${source}`;
}

/** Keeps the later rating and both notes. */
export function mergeFeedback(target: RecipeFeedback, source: RecipeFeedback): RecipeFeedback {
  const isSourceLater = getFieldEditTime(source, 'rating') > getFieldEditTime(target, 'rating');
  return {
    ...target,
    rating: isSourceLater ? (source.rating ?? target.rating) : (target.rating ?? source.rating),
    note: mergeNotes(target.note ?? '', source.note ?? '') || null,
  };
}
