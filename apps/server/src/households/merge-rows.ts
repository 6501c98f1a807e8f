import type { FoodDeclaration } from '@weeknight/core/diets/food-declaration.ts';
import type { EaterRow } from '@weeknight/core/eaters/eater-mutations.ts';
import { mergePreferences } from '@weeknight/core/eaters/eater-profile.ts';
import { hasSameName } from '@weeknight/core/eaters/has-same-name.ts';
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
  if (source.includes(target)) return source;
  return `${target}\n${source}`;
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

/** Finds the row of `table` for the person of `eater`. Two parents each add a child under its own id. */
export function findSameEater(eater: EaterRow, table: Table<EaterRow>): EaterRow | undefined {
  const rows = listActiveRows(table);
  return rows.find(({ id }) => id === eater.id) ?? rows.find((row) => hasSameName(row, eater));
}

/** Returns `eaters`, each merged into the same person's row of `target` with the stricter preferences. */
export function mergeEaters(eaters: EaterRow[], target: Table<EaterRow>): EaterRow[] {
  const eatersByRow = Map.groupBy(eaters, (eater) => findSameEater(eater, target) ?? eater);
  return Array.from(eatersByRow, ([row, sameEaters]) => ({
    ...row,
    ...mergePreferences([row, ...sameEaters]),
  }));
}
