import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { TABLE_NAMES, type RowChanges } from '@weeknight/core/sync/scope-rows.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';
import { readScopeRows } from '../sync/scope-repository.ts';
import { getAccount } from '../users/get-account.ts';

async function readActiveRows(database: Database, scopeId: string): Promise<RowChanges> {
  const rows = await readScopeRows(database, scopeId);
  return Object.fromEntries(
    TABLE_NAMES.map((name) => [name, listActiveRows<SyncedRow>(rows[name])]),
  );
}

/** Collects the user's data and their household's. It omits credentials and other members' profiles. */
export async function exportAccount(context: ServerContext, userId: string): Promise<object> {
  const { database, clock } = context;
  const { user, household } = await getAccount(context, userId);
  return {
    exportedAt: new Date(clock.getTime()),
    user,
    identities: await database
      .selectFrom('identities')
      .select(['provider', 'subject'])
      .where('userId', '=', userId)
      .execute(),
    subscriptions: await database
      .selectFrom('subscriptions')
      .select(['store', 'period', 'status', 'willRenew', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
    importJobs: await database
      .selectFrom('importJobs')
      .select(['url', 'status', 'draft', 'createdAt'])
      .where('userId', '=', userId)
      .execute(),
    personal: await readActiveRows(database, userId),
    household: household && {
      name: household.name,
      ...(await readActiveRows(database, household.id)),
    },
  };
}
