import { countUnsentChanges } from '@weeknight/client/account/count-unsent-changes.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';

const SYNCED_MESSAGE =
  'Your plan, list and recipes stay in your account. Running timers and unsaved recipe drafts are only on this phone and will be erased.';

function describeUnsentChanges(changeCount: number): string {
  const subject = changeCount === 1 ? '1 change hasn’t' : `${changeCount} changes haven’t`;
  return `${subject} synced yet and will be lost. To keep your changes, connect to the internet first.`;
}

/** Returns a function that asks before a sign-out. A warning of unsent changes replaces `message`. */
export function useConfirmSignOut(): (title: string, message?: string) => Promise<boolean> {
  const client = useClient();
  const confirm = useConfirm();
  return (title, message = SYNCED_MESSAGE) => {
    const changeCount = countUnsentChanges(client);
    return confirm({
      title,
      message: changeCount > 0 ? describeUnsentChanges(changeCount) : message,
      confirmLabel: changeCount > 0 ? 'Sign out anyway' : 'Sign out',
      isDestructive: true,
    });
  };
}
