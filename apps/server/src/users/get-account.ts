import type { Account, Household } from '@weeknight/core/account/account.ts';
import { selectEaterProfile } from '@weeknight/core/eaters/eater-profile.ts';
import { executePreparedStatement } from '../database/prepared-statements.ts';
import { findSubscription } from './subscription-repository.ts';
import type { ServerContext } from '../context/server-context.ts';

type AccountContext = Pick<ServerContext, 'database' | 'clock'>;

/** An entitlement is compared with the clock on every read, so it expires without a notification. */
function isEntitlementActive({ clock }: AccountContext, expiresAt: Date | null): boolean {
  return expiresAt !== null && expiresAt.getTime() > clock.getTime();
}

async function findHousehold(context: AccountContext, userId: string): Promise<Household | null> {
  const query = context.database
    .selectFrom('householdMembers as membership')
    .innerJoin('households', 'households.id', 'membership.householdId')
    .innerJoin('householdMembers as members', 'members.householdId', 'households.id')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['households.id', 'households.name', 'households.ownerId', 'households.inviteCode'])
    .select(['members.userId', 'members.joinedAt', 'users.profile', 'users.entitlementExpiresAt'])
    .where('membership.userId', '=', userId)
    .orderBy('members.joinedAt');
  const { rows: memberRows } = await executePreparedStatement(context.database, query);
  if (!memberRows[0]) return null;

  const { id, name, ownerId, inviteCode } = memberRows[0];
  const subscriberIds = memberRows
    .filter((row) => isEntitlementActive(context, row.entitlementExpiresAt))
    .map((row) => row.userId);
  return {
    id,
    name,
    ownerId,
    inviteCode,
    members: memberRows.map((row) => ({
      ...selectEaterProfile({ ...row.profile, id: row.userId }),
      joinedAt: row.joinedAt.toISOString(),
    })),
    entitlementActive: subscriberIds.length > 0,
    entitlementSourceUserId: subscriberIds[0] ?? null,
    subscriberIds,
  };
}

export async function getAccount(context: AccountContext, userId: string): Promise<Account> {
  const user = await context.database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    user: {
      ...user.profile,
      id: user.id,
      email: user.email,
      createdAt: user.createdAt.toISOString(),
    },
    entitlementActive: isEntitlementActive(context, user.entitlementExpiresAt),
    subscription: await findSubscription(context, userId),
    household: await findHousehold(context, userId),
  };
}
