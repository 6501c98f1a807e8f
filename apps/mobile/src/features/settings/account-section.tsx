import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useClient } from '../../hooks/use-client.ts';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useConfirmSignOut } from '../sign-in/use-confirm-sign-out.ts';

export function AccountSection(): ReactElement {
  const client = useClient();
  const confirmSignOut = useConfirmSignOut();

  async function signOut(): Promise<void> {
    if (await confirmSignOut('Sign out?')) await client.signOut();
  }

  return (
    <ListGroup title="Account">
      <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={signOut} />
      <ListRow
        icon={Trash}
        title="Delete account"
        isDestructive
        onPress={() => router.push('/delete-account')}
      />
    </ListGroup>
  );
}
