import { selectObsoleteRows } from '@weeknight/core/sync/obsolete-rows.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import type { ServerContext } from '../dependencies.ts';
import { lockScope, purgeScopeRows, readScopeRows } from '../sync/scope-repository.ts';

const OBSOLETE_ROW_RETENTION_MS = 90 * DAY_MS;

/** Purges the scope's obsolete rows, so that its snapshot does not grow with every shopping trip. */
export async function compactScope(
  { database, clock }: ServerContext,
  scopeId: string,
): Promise<void> {
  const cutoffTime = clock.getTime() - OBSOLETE_ROW_RETENTION_MS;
  const candidateRows = selectObsoleteRows(await readScopeRows(database, scopeId), cutoffTime);
  if (Object.values(candidateRows).every((rows) => rows.length === 0)) return;

  await database.transaction().execute(async (transaction) => {
    await lockScope(transaction, scopeId);
    // Selects again under the lock, since a candidate may have been edited in the meantime.
    await purgeScopeRows(
      transaction,
      scopeId,
      selectObsoleteRows(await readScopeRows(transaction, scopeId), cutoffTime),
    );
  });
}
