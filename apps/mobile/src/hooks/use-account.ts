import { hasPaidAccess, type Account } from '@weeknight/core/account/account.ts';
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
