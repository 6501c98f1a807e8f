import { selectObsoleteRows } from '@weeknight/core/sync/obsolete-rows.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { sql } from 'kysely';
import type { ServerContext } from '../context/server-context.ts';
import { lockScope, purgeScopeRows, readScopeRows } from '../sync/scope-repository.ts';

/** A device that syncs at least this often never needs a snapshot. */
const PURGE_MARKER_RETENTION_MS = 90 * DAY_MS;

type CompactionContext = Pick<ServerContext, 'database' | 'clock' | 'recipes'>;

async function purgeObsoleteRows(
  { database, clock, recipes }: CompactionContext,
  scopeId: string,
): Promise<void> {
  const currentTime = clock.getTime();
  const candidateRows = selectObsoleteRows(
    await readScopeRows(database, scopeId),
    recipes,
    currentTime,
  );
  if (Object.values(candidateRows).every((rows) => rows.length === 0)) return;

  await database.transaction().execute(async (transaction) => {
    if (!(await lockScope(transaction, scopeId))) return;
    // Selects again under the lock, since a candidate may have been edited in the meantime.
    await purgeScopeRows(
      transaction,
      scopeId,
      selectObsoleteRows(await readScopeRows(transaction, scopeId), recipes, currentTime),
    );
  });
}

async function setMarkerExpiry(
  { database, clock }: CompactionContext,
  scopeId: string,
): Promise<void> {
  await database
    .updateTable('scopeRows')
    .set({ markerExpiresAt: new Date(clock.getTime() + PURGE_MARKER_RETENTION_MS) })
    .where('scopeId', '=', scopeId)
    .where('data', 'is', null)
    .where('markerExpiresAt', 'is', null)
    .execute();
}

/** A device whose cursor precedes a deleted marker may still have its row, and so needs a snapshot. */
async function deleteExpiredMarkers(
  { database, clock }: CompactionContext,
  scopeId: string,
): Promise<void> {
  await sql`
    with deleted_markers as (
      delete from scope_rows
      where scope_id = ${scopeId} and marker_expires_at < ${new Date(clock.getTime())}
      returning version
    )
    update scopes
    set min_cursor_version = greatest(min_cursor_version, (select max(version) from deleted_markers))
    where id = ${scopeId} and exists (select from deleted_markers)
  `.execute(database);
}

/** Purges the scope's obsolete rows, so that it does not grow with every shopping trip. */
export async function compactScope(context: CompactionContext, scopeId: string): Promise<void> {
  await purgeObsoleteRows(context, scopeId);
  await context.database.transaction().execute(async (transaction) => {
    // A batch locks the scope and then its rows, so any other order could deadlock.
    await lockScope(transaction, scopeId);
    await setMarkerExpiry({ ...context, database: transaction }, scopeId);
    await deleteExpiredMarkers({ ...context, database: transaction }, scopeId);
  });
}
