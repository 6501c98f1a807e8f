import type { ClientContext } from '../context/client-context.ts';
import { PENDING_PROFILE_CHANGES_KEY } from './account-cache.ts';

/** Counts the changes that a sign-out would lose. All queued profile changes count as one. */
export function countUnsentChanges({
  store,
  storage,
}: Pick<ClientContext, 'store' | 'storage'>): number {
  const profileChangeCount = storage.read(PENDING_PROFILE_CHANGES_KEY) ? 1 : 0;
  return store.getState().pendingGroupCount + profileChangeCount;
}
