import { ACCOUNT_KEY } from '@weeknight/client/account/account-cache.ts';
import { countUnsentChanges } from '@weeknight/client/count-unsent-changes.ts';
import type { Session } from '@weeknight/core/account/account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useCountUnsavedRecipes } from '../import/use-count-unsaved-recipes.ts';

/**
 * Returns a function that starts a session and resolves with whether it did. It asks first if that
 * would delete the unsent changes of another user's expired session.
 */
export function useStartSession(): (session: Session) => Promise<boolean> {
  const client = useClient();
  const confirm = useConfirm();
  const countUnsavedRecipes = useCountUnsavedRecipes();

  return async (session) => {
    const { user } = session.account;
    const storedUser = client.storage.read(ACCOUNT_KEY)?.user ?? user;
    if (storedUser.id !== user.id && countUnsentChanges(client) + countUnsavedRecipes() > 0) {
      const isConfirmed = await confirm({
        title: 'Use a different account?',
        message: `This phone has changes that haven’t synced yet, and they will be lost. To keep them, sign in as ${storedUser.email} first.`,
        confirmLabel: 'Sign in anyway',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    await client.startSession(session);
    return true;
  };
}
