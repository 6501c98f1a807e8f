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
  return database.transaction().execute(async (transaction) => {
    await createHousehold(transaction, 'Our kitchen', {
      userId: ownerId,
      includesListAndPlan: false,
      joinTime: clock.getTime(),
    });
    const { household } = await getAccount({ database: transaction, clock }, ownerId);
    if (!household) throw new Error(`User ${ownerId} has no household after createHousehold`);
    for (const userId of memberIds)
      await joinHousehold(transaction, household.inviteCode, {
        userId,
        includesListAndPlan: false,
        joinTime: clock.getTime(),
      });
    return household.id;
  });
}
