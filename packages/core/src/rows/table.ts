import type { SyncedRow } from './synced-row.ts';

/** Rows by id, tombstones included. */
export type Table<Row extends SyncedRow> = ReadonlyMap<string, Row>;

/** Lists the rows of `table` that are not deleted. */
export function listActiveRows<Row extends SyncedRow>(table: Table<Row>): Row[] {
  return Array.from(table.values()).filter((row) => !row.deleted);
}

/** Lists the rows with `ids` that exist, tombstones included. */
export function listRowsByIds<Row extends SyncedRow>(table: Table<Row>, ids: string[]): Row[] {
  return ids.flatMap((id) => table.get(id) ?? []);
}
