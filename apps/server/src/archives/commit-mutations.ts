import { LIMITS } from '@weeknight/core/api/limits.ts';
import type { RejectionCode } from '@weeknight/core/rows/rejection.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { ScopeName } from '@weeknight/core/sync/protocol.ts';
import { randomUUID } from 'node:crypto';
import { getAccount } from '../users/get-account.ts';
import type { ServerContext } from '../context/server-context.ts';
import { pushGroups } from '../sync/push-groups.ts';

/**
 * Applies each valid mutation as a device of the user would, with the same access and size checks.
 * Returns the code of each rejected mutation.
 */
export async function commitMutations(
  context: ServerContext,
  { userId, scopeName }: { userId: string; scopeName: ScopeName },
  mutations: Mutation[],
): Promise<Map<Mutation, RejectionCode | null>> {
  const householdId = (await getAccount(context, userId)).household?.id ?? null;
  // Lists are ordered by creation time, so each row gets a millisecond of its own.
  const startTime = context.clock.getTime() - mutations.length;
  const groups = mutations.map((mutation, index) => ({
    id: randomUUID(),
    scopeName,
    householdId,
    editedAt: startTime + index,
    mutations: [mutation],
    isValid: true,
  }));
  const codes: (RejectionCode | null)[] = [];
  while (codes.length < groups.length) {
    const batch = groups.slice(codes.length, codes.length + LIMITS.groupsPerBatch);
    const { results } = await pushGroups(context, { userId, deviceId: randomUUID() }, batch);
    codes.push(...results.map(({ rejectionCode }) => rejectionCode));
  }
  return new Map(mutations.map((mutation, index) => [mutation, codes[index] ?? null]));
}
