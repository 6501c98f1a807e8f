import { TABLE_NAMES, type RowChanges, type ScopeRows } from '@weeknight/core/sync/scope-rows.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** An existing row may always grow to this size, so that checking an item needs no size query. */
const SMALL_ROW_BYTES = 1000;

export interface ScopeSize {
  /** Excludes tombstones. */
  rowCount: number;
  /** Includes tombstones, as a snapshot does. */
  byteCount: number;
}

export function readScopeSize(database: Database, scopeId: string): Promise<ScopeSize> {
  return database
    .selectFrom('scopeRows')
    .select([
      sql<number>`count(*) filter (where data ->> 'deleted' = 'false')::integer`.as('rowCount'),
      sql<number>`coalesce(sum(byte_count), 0)::integer`.as('byteCount'),
    ])
    .where('scopeId', '=', scopeId)
    .executeTakeFirstOrThrow();
}

function countRowBytes(row: SyncedRow): number {
  return Buffer.byteLength(JSON.stringify(row));
}

/** Returns what `changes` adds to the size of the scope that holds `rows`. */
export function measureGrowth(rows: ScopeRows, changes: RowChanges): ScopeSize {
  const growth = { rowCount: 0, byteCount: 0 };
  for (const tableName of TABLE_NAMES) {
    for (const row of changes[tableName] ?? []) {
      const previousRow = rows[tableName].get(row.id);
      const allowedByteCount = previousRow
        ? Math.max(countRowBytes(previousRow), SMALL_ROW_BYTES)
        : 0;
      growth.byteCount += Math.max(0, countRowBytes(row) - allowedByteCount);
      if (!previousRow) growth.rowCount += 1;
    }
  }
  return growth;
}
