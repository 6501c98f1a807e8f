import {
  hasPaidAccess,
  type Account,
  type HouseholdMember,
} from '@weeknight/core/account/account.ts';
import { useMemo } from 'react';
import { useClientState } from './use-client.ts';

/** For protected routes only, which unmount when the session ends. */
export function useAccount(): Account {
  const account = useClientState((state) => state.account);
  if (!account) throw new Error('useAccount requires sessionStatus signedIn.');
  return account;
}

export function useHasPaidAccess(): boolean {
  return hasPaidAccess(useAccount());
}

/** Returns the user, whose profile includes unsent edits, and the other household members. */
export function useMembers(): Omit<HouseholdMember, 'joinedAt'>[] {
  const { user, household } = useAccount();
  return useMemo(
    () => [user, ...(household?.members ?? []).filter(({ id }) => id !== user.id)],
    [user, household],
  );
}
