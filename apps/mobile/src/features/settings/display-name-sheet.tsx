import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { NameSheet } from '../../ui/name-sheet.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';

export function DisplayNameSheet(): ReactElement {
  const client = useClient();
  const { user } = useAccount();

  function saveName(displayName: string): void {
    client.updateProfile({ displayName });
    navigateBack();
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
