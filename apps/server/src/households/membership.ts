import { transferGroceryRows } from '@weeknight/core/grocery/transfer-grocery-rows.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { listAllRows } from '@weeknight/core/sync/scope-rows.ts';
import type { LocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database.ts';
import {
  incrementScopeVersion,
  lockScope,
  purgeScopeRows,
  readScopeRows,
  writeScopeRows,
} from '../sync/scope-repository.ts';
import { isAboveQuota, measureScopeUsage } from '../sync/scope-usage.ts';
import { buildHouseholdError } from './household-errors.ts';
import {
  findHouseholdId,
  findHouseholdIdByInviteCode,
  generateInviteCode,
  lockHousehold,
  type LockedHousehold,
} from './household-repository.ts';
import {
  mergeRowsOnDissolution,
  selectListAndPlan,
  selectMovedRows,
  selectRowsOnJoin,
  selectRowsOnLeave,
} from './transfer-rows.ts';

interface NewMember {
  userId: string;
  includesListAndPlan: boolean;
  localTime: LocalDateTime;
}

/** The caller holds the household's lock. */
async function addMember(
  transaction: Database,
  householdId: string,
  { userId, includesListAndPlan, localTime }: NewMember,
): Promise<void> {
  if (isAboveQuota(await measureScopeUsage(transaction, [userId, householdId])))
    throw buildHouseholdError('household_storage_full');

  await transaction
    .insertInto('householdMembers')
    .values({ userId, householdId, includesListAndPlan })
    .execute();
  const personalRows = await readScopeRows(transaction, userId);
  const householdRows = await readScopeRows(transaction, householdId);
  const joinedRows = selectRowsOnJoin(personalRows, householdRows);
  await writeScopeRows(transaction, householdId, joinedRows);
  await purgeScopeRows(transaction, userId, selectMovedRows(joinedRows, userId));
  if (!includesListAndPlan) return;

  await writeScopeRows(
    transaction,
    householdId,
    transferGroceryRows(personalRows, householdRows, localTime),
  );
  await purgeScopeRows(transaction, userId, selectListAndPlan(personalRows));
}

async function lockUserWithoutHousehold(transaction: Database, userId: string): Promise<void> {
  await lockScope(transaction, userId);
  if (await findHouseholdId(transaction, userId)) throw buildHouseholdError('already_in_household');
}

export async function createHousehold(
  transaction: Database,
  name: string,
  owner: NewMember,
): Promise<void> {
  await lockUserWithoutHousehold(transaction, owner.userId);
  const id = randomUUID();
  await transaction.insertInto('scopes').values({ id }).execute();
  await transaction
    .insertInto('households')
    .values({ id, name, ownerId: owner.userId, inviteCode: await generateInviteCode(transaction) })
    .execute();
  await addMember(transaction, id, owner);
}

export async function joinHousehold(
  transaction: Database,
  inviteCode: string,
  member: NewMember,
): Promise<void> {
  const householdId = await findHouseholdIdByInviteCode(transaction, inviteCode);
  const household = householdId ? await lockHousehold(transaction, householdId) : null;
  // The code may have been regenerated while this transaction waited for the lock.
  if (household?.inviteCode !== inviteCode) throw buildHouseholdError('invite_code_unknown');
  if (household.memberIds.includes(member.userId)) throw buildHouseholdError('already_a_member');
  await lockUserWithoutHousehold(transaction, member.userId);
  if (household.memberIds.length >= LIMITS.householdMembers)
    throw buildHouseholdError('household_full');
  await addMember(transaction, household.id, member);
}

/** Removes a member other than the owner. They keep copies of their imports. */
export async function removeMember(
  transaction: Database,
  household: LockedHousehold,
  userId: string,
): Promise<void> {
  if (!household.memberIds.includes(userId)) throw buildHouseholdError('member_unknown');
  if (household.ownerId === userId) throw buildHouseholdError('owner_cannot_leave');

  await lockScope(transaction, userId);
  const householdRows = await readScopeRows(transaction, household.id);
  const personalRows = await readScopeRows(transaction, userId);
  await writeScopeRows(transaction, userId, selectRowsOnLeave(householdRows, personalRows, userId));
  await transaction.deleteFrom('householdMembers').where('userId', '=', userId).execute();
  await incrementScopeVersion(transaction, household.id);
}

/** Removes the member with `userId`. The last one ends the household, and keeps all of its rows. */
export async function leaveHousehold(
  transaction: Database,
  household: LockedHousehold,
  userId: string,
  localTime: LocalDateTime,
): Promise<void> {
  if (household.memberIds.some((memberId) => memberId !== userId))
    return removeMember(transaction, household, userId);

  await lockScope(transaction, userId);
  const householdRows = await readScopeRows(transaction, household.id);
  const personalRows = await readScopeRows(transaction, userId);
  await purgeScopeRows(transaction, userId, listAllRows(personalRows));
  await writeScopeRows(
    transaction,
    userId,
    mergeRowsOnDissolution(householdRows, personalRows, localTime),
  );
  await transaction.deleteFrom('scopes').where('id', '=', household.id).execute();
}
