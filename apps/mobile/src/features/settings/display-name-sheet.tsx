import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { NameSheet } from '../../components/name-sheet.tsx';

export function DisplayNameSheet(): ReactElement {
  const client = useClient();
  const { user } = useAccount();

  function saveName(displayName: string, closeSheet: () => void): void {
    client.updateProfile({ displayName });
    closeSheet();
  }

  return (
    <NameSheet
      title="What should we call you?"
      initialName={user.displayName}
      submitLabel="Save"
      onSubmit={saveName}
    />
  );
}
