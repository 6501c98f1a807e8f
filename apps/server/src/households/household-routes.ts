import type { Account } from '@weeknight/core/account/account.ts';
import { HOUSEHOLD_ENDPOINTS } from '@weeknight/core/account/household-endpoints.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { getAccount } from '../users/get-account.ts';
import { publishAccount } from '../users/publish-account.ts';
import { recordAttempt, type AttemptLimit } from '../auth/attempt-limit.ts';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { buildHouseholdError } from './household-errors.ts';
import {
  generateInviteCode,
  lockUserHousehold,
  updateHousehold,
  type LockedHousehold,
} from './household-repository.ts';
import { createHousehold, joinHousehold, leaveHousehold, removeMember } from './membership.ts';

const JOINS_PER_USER: AttemptLimit = {
  name: 'join-by-user',
  maxAttemptCount: 10,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many codes were tried. Try again in 15 minutes.',
};
const JOINS_PER_IP_ADDRESS: AttemptLimit = {
  ...JOINS_PER_USER,
  name: 'join-by-ip-address',
  maxAttemptCount: 200,
};

type HouseholdChange = (transaction: Database, household: LockedHousehold) => Promise<void>;

/** Runs `change` on the user's locked household, then notifies everyone who was a member. */
async function runAsMember(
  context: ServerContext,
  userId: string,
  change: HouseholdChange,
): Promise<Account> {
  const householdId = await context.database.transaction().execute(async (transaction) => {
    const household = await lockUserHousehold(transaction, userId);
    if (!household) throw buildHouseholdError('not_in_household');
    await change(transaction, household);
    return household.id;
  });
  context.events.publishAccountChange(householdId);
  return getAccount(context, userId);
}

function runAsOwner(
  context: ServerContext,
  userId: string,
  change: HouseholdChange,
): Promise<Account> {
  return runAsMember(context, userId, (transaction, household) => {
    if (household.ownerId !== userId) throw buildHouseholdError('owner_required');
    return change(transaction, household);
  });
}

/** A change that has already happened succeeds, because a device repeats a request whose response is lost. */
export function registerHouseholdRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, HOUSEHOLD_ENDPOINTS.createHousehold, async ({ userId, body }) => {
    const { name, includesListAndPlan, localTime } = body;
    const account = await getAccount(context, userId);
    if (account.household?.ownerId === userId && account.household.name === name) return account;
    await context.database
      .transaction()
      .execute((transaction) =>
        createHousehold(transaction, name, { userId, includesListAndPlan, localTime }),
      );
    return publishAccount(context, userId);
  });

  registerEndpoint(server, HOUSEHOLD_ENDPOINTS.joinHousehold, async ({ userId, body, ip }) => {
    const { inviteCode, includesListAndPlan, localTime } = body;
    const account = await getAccount(context, userId);
    if (account.household?.inviteCode === inviteCode) return account;
    await recordAttempt(context, JOINS_PER_USER, userId);
    await recordAttempt(context, JOINS_PER_IP_ADDRESS, ip);
    await context.database
      .transaction()
      .execute((transaction) =>
        joinHousehold(transaction, inviteCode, { userId, includesListAndPlan, localTime }),
      );
    return publishAccount(context, userId);
  });

  registerEndpoint(server, HOUSEHOLD_ENDPOINTS.leaveHousehold, async ({ userId, body }) => {
    const account = await getAccount(context, userId);
    if (!account.household) return account;
    return runAsMember(context, userId, (transaction, household) =>
      leaveHousehold(transaction, household, userId, body.localTime),
    );
  });

  registerEndpoint(server, HOUSEHOLD_ENDPOINTS.renameHousehold, ({ userId, body }) => {
    const { name } = body;
    return runAsOwner(context, userId, (transaction, { id }) =>
      updateHousehold(transaction, id, { name }),
    );
  });

  registerEndpoint(server, HOUSEHOLD_ENDPOINTS.regenerateInviteCode, ({ userId }) =>
    runAsOwner(context, userId, async (transaction, { id }) =>
      updateHousehold(transaction, id, { inviteCode: await generateInviteCode(transaction) }),
    ),
  );

  registerEndpoint(server, HOUSEHOLD_ENDPOINTS.transferOwnership, ({ userId, body }) => {
    const { memberId } = body;
    return runAsMember(context, userId, async (transaction, { id, ownerId, memberIds }) => {
      if (ownerId === memberId) return;
      if (ownerId !== userId) throw buildHouseholdError('owner_required');
      if (!memberIds.includes(memberId)) throw buildHouseholdError('member_unknown');
      await updateHousehold(transaction, id, { ownerId: memberId });
    });
  });

  registerEndpoint(server, HOUSEHOLD_ENDPOINTS.removeMember, ({ userId, params }) => {
    const { memberId } = params;
    return runAsOwner(context, userId, async (transaction, household) => {
      if (household.memberIds.includes(memberId))
        await removeMember(transaction, household, memberId);
      // The member knows the current code and could join again, also if they left just before.
      await updateHousehold(transaction, household.id, {
        inviteCode: await generateInviteCode(transaction),
      });
    });
  });
}
