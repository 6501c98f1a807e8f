import { listEntryPortions } from '../grocery/entry-portions.ts';
import { TABLE_NAMES, type RowChanges, type ScopeRows } from './scope-rows.ts';
import { getLatestEditTime, type SyncedRow } from '../rows/synced-row.ts';

/**
 * Selects the rows that no screen shows and that nobody edited since `cutoffTime`: tombstones, and
 * grocery entries that were cleared or whose plan entry is gone.
 */
export function selectObsoleteRows(rows: ScopeRows, cutoffTime: number): RowChanges {
  function listOldRows<Row extends SyncedRow>(table: ReadonlyMap<string, Row>): Row[] {
    return Array.from(table.values()).filter((row) => getLatestEditTime(row) < cutoffTime);
  }

  const tombstones = TABLE_NAMES.map((name) => [
    name,
    listOldRows<SyncedRow>(rows[name]).filter((row) => row.deleted),
  ]);
  return {
    ...Object.fromEntries(tombstones),
    groceryEntries: listOldRows(rows.groceryEntries).filter(
      (entry) => listEntryPortions(entry, rows.planEntries).length === 0,
    ),
  };
}
