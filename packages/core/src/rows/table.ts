import type { SyncedRow } from './synced-row.ts';

/** Rows by id, tombstones included. */
export type Table<Row extends SyncedRow> = ReadonlyMap<string, Row>;

/** Lists the rows of `table` that are not deleted. */
export function listActiveRows<Row extends SyncedRow>(table: Table<Row>): Row[] {
  return Array.from(table.values()).filter((row) => !row.deleted);
}
