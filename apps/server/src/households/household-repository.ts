import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@weeknight/core/account/invite-code.ts';
import { randomInt } from 'node:crypto';
import type { Database } from '../database/database.ts';
import { lockScope } from '../sync/scope-repository.ts';

export interface LockedHousehold {
  id: string;
  ownerId: string;
  inviteCode: string;
  /** Ordered by `joinedAt`. */
  memberIds: string[];
}

/**
 * Locks the household's scope and then reads the household, or returns null if it does not exist.
 * To prevent deadlocks, a transaction locks the household's scope before any user's.
 */
export async function lockHousehold(
  transaction: Database,
  householdId: string,
): Promise<LockedHousehold | null> {
  if (!(await lockScope(transaction, householdId))) return null;
  const household = await transaction
    .selectFrom('households')
    .select(['id', 'ownerId', 'inviteCode'])
    .where('id', '=', householdId)
    .executeTakeFirstOrThrow();
  const members = await transaction
    .selectFrom('householdMembers')
    .select('userId')
    .where('householdId', '=', householdId)
    .orderBy('joinedAt')
    .execute();
  return { ...household, memberIds: members.map((member) => member.userId) };
}

export async function findHouseholdId(database: Database, userId: string): Promise<string | null> {
  const membership = await database
    .selectFrom('householdMembers')
    .select('householdId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return membership?.householdId ?? null;
}

export async function findHouseholdIdByInviteCode(
  database: Database,
  inviteCode: string,
): Promise<string | null> {
  const household = await database
    .selectFrom('households')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  return household?.id ?? null;
}

/** Locks the user's household, or returns null if the user is in none once the lock is held. */
export async function lockUserHousehold(
  transaction: Database,
  userId: string,
): Promise<LockedHousehold | null> {
  const householdId = await findHouseholdId(transaction, userId);
  const household = householdId ? await lockHousehold(transaction, householdId) : null;
  return household?.memberIds.includes(userId) ? household : null;
}

/** Generates a code that no household has. */
export async function generateInviteCode(database: Database): Promise<string> {
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  return (await findHouseholdIdByInviteCode(database, inviteCode))
    ? generateInviteCode(database)
    : inviteCode;
}

export async function updateHousehold(
  transaction: Database,
  householdId: string,
  changes: { name?: string; ownerId?: string; inviteCode?: string },
): Promise<void> {
  await transaction.updateTable('households').set(changes).where('id', '=', householdId).execute();
}
