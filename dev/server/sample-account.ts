import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { findOrCreateUser, updateProfile } from '@weeknight/server/users/user-repository.ts';
import type { ServerContext } from '@weeknight/server/context/server-context.ts';
import { pushGroups } from '@weeknight/server/sync/push-groups.ts';
import { randomUUID } from 'node:crypto';
import { buildSampleMutations } from './sample-mutations.ts';
import { seedHousehold } from './seed-household.ts';

async function createSampleUser(context: ServerContext, displayName: string): Promise<string> {
  const userId = await findOrCreateUser(context, `sample-${randomUUID().slice(0, 8)}@example.com`);
  await updateProfile(context.database, userId, { displayName, isOnboarded: true });
  return userId;
}

/** Creates a household of two with a plan that starts `today`, and returns its owner's user id. */
export async function createSampleAccount(
  context: ServerContext,
  today: CalendarDate,
): Promise<string> {
  const { clock, recipes } = context;
  const ownerId = await createSampleUser(context, 'Alex');
  const memberId = await createSampleUser(context, 'Blair');
  const householdId = await seedHousehold(context, [ownerId, memberId]);

  await pushGroups(context, { userId: ownerId, deviceId: randomUUID() }, [
    {
      id: randomUUID(),
      scopeName: 'shared',
      householdId,
      editedAt: clock.getTime(),
      mutations: buildSampleMutations(recipes, today),
      isValid: true,
    },
  ]);
  return ownerId;
}
