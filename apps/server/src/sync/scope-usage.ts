import { LIMITS } from '@weeknight/core/api/limits.ts';
import { MutationRejectedError } from '@weeknight/core/rows/rejection.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import {
  TABLE_NAMES,
  type RowChanges,
  type ScopeRows,
  type TableName,
} from '@weeknight/core/sync/scope-rows.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { QuotaName, ScopeUsage } from '../database/tables.ts';

/** An existing row may always grow to this size, so that checking an item works in a full scope. */
const SMALL_ROW_BYTES = 2000;

/** Recipes have their own quota, so that they never take the room of the list and the plan. */
function getQuotaName(tableName: TableName): QuotaName {
  return tableName === 'importedRecipes' ? 'recipes' : 'otherRows';
}

/** Measures the combined usage of `scopeIds`. It reads all of their rows. */
export async function measureScopeUsage(
  database: Database,
  scopeIds: string[],
): Promise<ScopeUsage> {
  const tableSizes = await database
    .selectFrom('scopeRows')
    .select([
      'tableName',
      sql<number>`coalesce(sum(byte_count) filter (where data ->> 'deleted' = 'false'), 0)::integer`.as(
        'activeBytes',
      ),
      sql<number>`coalesce(sum(byte_count), 0)::integer`.as('totalBytes'),
    ])
    .where('scopeId', 'in', scopeIds)
    .groupBy('tableName')
    .execute();
  const usage = {
    recipes: { activeBytes: 0, totalBytes: 0 },
    otherRows: { activeBytes: 0, totalBytes: 0 },
  };
  for (const { tableName, activeBytes, totalBytes } of tableSizes) {
    usage[getQuotaName(tableName)].activeBytes += activeBytes;
    usage[getQuotaName(tableName)].totalBytes += totalBytes;
  }
  return usage;
}

export function isAboveQuota(usage: ScopeUsage): boolean {
  return Object.values(usage).some(({ activeBytes }) => activeBytes > LIMITS.activeBytesPerQuota);
}

function countRowBytes(row: SyncedRow | undefined): number {
  return row ? Buffer.byteLength(JSON.stringify(row)) : 0;
}

/** Adding, restoring and enlarging a row need free space. Deleting one and small edits do not. */
function needsFreeSpace(previousRow: SyncedRow | undefined, row: SyncedRow): boolean {
  if (!previousRow) return true;
  if (previousRow.deleted !== row.deleted) return previousRow.deleted;
  return countRowBytes(row) > Math.max(countRowBytes(previousRow), SMALL_ROW_BYTES);
}

/**
 * Returns the usage after `changes` are applied to `rows`.
 *
 * @throws MutationRejectedError if a change needs space that its quota lacks.
 */
export function addChangesToUsage(
  previousUsage: ScopeUsage,
  rows: ScopeRows,
  changes: RowChanges,
): ScopeUsage {
  const usage = {
    recipes: { ...previousUsage.recipes },
    otherRows: { ...previousUsage.otherRows },
  };
  for (const tableName of TABLE_NAMES) {
    const quota = usage[getQuotaName(tableName)];
    for (const row of changes[tableName] ?? []) {
      const previousRow = rows[tableName].get(row.id);
      const previousByteCount = countRowBytes(previousRow);
      const byteCount = countRowBytes(row);
      quota.totalBytes += byteCount - previousByteCount;
      quota.activeBytes +=
        (row.deleted ? 0 : byteCount) - (previousRow?.deleted ? 0 : previousByteCount);
      if (quota.activeBytes > LIMITS.activeBytesPerQuota && needsFreeSpace(previousRow, row))
        throw new MutationRejectedError('scope_full');
      if (quota.totalBytes > LIMITS.totalBytesPerQuota && needsFreeSpace(previousRow, row))
        throw new MutationRejectedError('storage_full');
    }
  }
  return usage;
}
