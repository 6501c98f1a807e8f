import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useClient } from '../../hooks/use-client.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';

function describeSignOut(pendingMutationCount: number): string {
  if (pendingMutationCount === 0)
    return 'Your plan, list and recipes stay in your account. Timers and cooking history are only on this phone and will be erased.';
  const subject =
    pendingMutationCount === 1 ? '1 change hasn’t' : `${pendingMutationCount} changes haven’t`;
  return `${subject} synced yet and will be lost. To keep your changes, connect to the internet first.`;
}

export function AccountSection(): ReactElement {
  const client = useClient();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const { pendingMutationCount } = client.store.getState();
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: describeSignOut(pendingMutationCount),
      confirmLabel: pendingMutationCount > 0 ? 'Sign out anyway' : 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await client.signOut();
  }

  return (
    <ListGroup title="Account">
      <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={confirmSignOut} />
      <ListRow
        icon={Trash}
        title="Delete account"
        isDestructive
        onPress={() => router.push('/delete-account')}
      />
    </ListGroup>
  );
}
