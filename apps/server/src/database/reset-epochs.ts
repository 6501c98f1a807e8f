import { sql } from 'kysely';
import type { Database } from './database.ts';

/**
 * Makes every device pull a snapshot. A restored database reuses version numbers that devices have
 * already seen, so they would otherwise skip the new changes.
 */
export async function resetEpochs(database: Database): Promise<bigint> {
  const result = await database
    .updateTable('scopes')
    .set({ epoch: sql`gen_random_uuid()` })
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows;
}
