import { getMutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { StoredRow } from './scope-repository.ts';
import { isTransferredTable, type Batch, type Membership } from './select-batch.ts';

function restoresRows(mutation: Mutation): boolean {
  const changes = 'changes' in mutation ? mutation.changes : mutation;
  return 'deleted' in changes && changes.deleted === false;
}

/**
 * A join leaves deleted rows in the user's own scope, so that the household never receives them.
 * Returns those that `batch` restores, if it was queued before the join.
 */
export async function readPersonalTombstones(
  database: Database,
  userId: string,
  { scopeId, groups }: Batch,
  membership: Membership,
): Promise<StoredRow[]> {
  const targets = groups
    .filter((group) => scopeId !== userId && scopeId !== group.householdId)
    .flatMap((group) => group.mutations.filter(restoresRows).map(getMutationTargets))
    .filter(({ tableName }) => isTransferredTable(tableName, membership));
  if (targets.length === 0) return [];
  const { rows } = await sql<StoredRow>`
    select table_name, data from scope_rows
    where scope_id = ${userId} and id = any(${targets.flatMap(({ ids }) => ids)})
      and table_name = any(${targets.map(({ tableName }) => tableName)}) and data ->> 'deleted' = 'true'
  `.execute(database);
  return rows;
}
