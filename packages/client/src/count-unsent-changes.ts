import type { ClientContext } from './context/client-context.ts';
import { countQueuedGroups } from './sync/group-queue.ts';
import { PENDING_PROFILE_CHANGES_KEY } from './account/account-cache.ts';

/** Counts the changes that a sign-out would lose. All queued profile changes count as one. */
export function countUnsentChanges({ storage }: Pick<ClientContext, 'storage'>): number {
  const profileChangeCount = storage.read(PENDING_PROFILE_CHANGES_KEY) ? 1 : 0;
  return countQueuedGroups(storage) + profileChangeCount;
}
