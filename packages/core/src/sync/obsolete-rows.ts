import {
  selectObsoleteManualItems,
  selectObsoletePurchases,
} from '../grocery/obsolete-grocery-rows.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { getLatestEditTime, type SyncedRow } from '../rows/synced-row.ts';
import { getCalendarDate } from '../time/calendar-date.ts';
import { DAY_MS } from '../time/durations.ts';
import { createRecipeResolver } from './recipe-resolver.ts';
import { TABLE_NAMES, type RowChanges, type ScopeRows } from './scope-rows.ts';

const OBSOLETE_ROW_RETENTION_MS = 90 * DAY_MS;

/** Selects the old rows that no screen depends on: tombstones, expired purchases and checked manual items. */
export function selectObsoleteRows(
  rows: ScopeRows,
  catalog: CatalogRecipe[],
  currentTime: number,
): RowChanges {
  const cutoffTime = currentTime - OBSOLETE_ROW_RETENTION_MS;
  const tombstones: RowChanges = Object.fromEntries(
    TABLE_NAMES.map((name) => [
      name,
      Array.from<SyncedRow>(rows[name].values()).filter(
        (row) => row.deleted && getLatestEditTime(row) < cutoffTime,
      ),
    ]),
  );
  const resolveRecipe = createRecipeResolver(catalog, rows.importedRecipes);
  return {
    ...tombstones,
    purchases: selectObsoletePurchases(
      rows,
      resolveRecipe,
      cutoffTime,
      getCalendarDate(currentTime),
    ),
    manualItems: [
      ...(tombstones.manualItems ?? []),
      ...selectObsoleteManualItems(rows, cutoffTime),
    ],
  };
}
