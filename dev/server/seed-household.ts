import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { getAccount } from '@weeknight/server/users/get-account.ts';
import type { ServerContext } from '@weeknight/server/context/server-context.ts';
import { createHousehold, joinHousehold } from '@weeknight/server/households/membership.ts';

/** Creates a household of `userIds`, owned by the first of them, and returns its id. */
export function seedHousehold(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  userIds: string[],
): Promise<string> {
  const [ownerId, ...memberIds] = userIds;
  if (!ownerId) throw new RangeError('userIds must not be empty');
  const localTime = getLocalDateTime(clock.getTime());
  return database.transaction().execute(async (transaction) => {
    await createHousehold(transaction, 'Our kitchen', {
      userId: ownerId,
      includesListAndPlan: false,
      localTime,
    });
    const { household } = await getAccount({ database: transaction, clock }, ownerId);
    if (!household) throw new Error(`User ${ownerId} has no household after createHousehold`);
    for (const userId of memberIds)
      await joinHousehold(transaction, household.inviteCode, {
        userId,
        includesListAndPlan: false,
        localTime,
      });
    return household.id;
  });
}
