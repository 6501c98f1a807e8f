import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';
import {
  lockUserHousehold,
  updateHousehold,
  type LockedHousehold,
} from '../households/household-repository.ts';
import { enqueueTokenRevocations } from '../identity/token-revocation.ts';
import { incrementScopeVersion } from '../sync/scope-repository.ts';
import { eraseUserReferences } from './erase-user-references.ts';

/** Transfers the user's ownership to the oldest other member. Without one, the household is deleted. */
async function releaseHousehold(
  transaction: Database,
  household: LockedHousehold,
  userId: string,
): Promise<void> {
  const oldestMemberId = household.memberIds.find((memberId) => memberId !== userId);
  if (!oldestMemberId) {
    await transaction.deleteFrom('scopes').where('id', '=', household.id).execute();
    return;
  }
  await incrementScopeVersion(transaction, household.id);
  if (household.ownerId === userId)
    await updateHousehold(transaction, household.id, { ownerId: oldestMemberId });
}

async function deleteUser(transaction: Database, userId: string): Promise<void> {
  const email = transaction.selectFrom('users').select('email').where('id', '=', userId);
  await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
  // Cascades to the user and to every table that references them.
  await transaction.deleteFrom('scopes').where('id', '=', userId).execute();
}

/** Deletes the user and every reference to them in one transaction, and signs out their devices. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const changedScopeIds = await context.database.transaction().execute(async (transaction) => {
    // Only a deletion locks several households, so running one at a time prevents deadlocks.
    await sql`select pg_advisory_xact_lock(hashtext('delete-account'))`.execute(transaction);
    const household = await lockUserHousehold(transaction, userId);
    if (household) await releaseHousehold(transaction, household, userId);
    await enqueueTokenRevocations(context, transaction, userId);
    await deleteUser(transaction, userId);
    const scopeIds = await eraseUserReferences(transaction, userId);
    return household ? [household.id, ...scopeIds] : scopeIds;
  });
  for (const scopeId of new Set([userId, ...changedScopeIds]))
    context.events.publishAccountChange(scopeId);
}
