import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { NameSheet } from '../../components/name-sheet.tsx';

export function RenameHouseholdSheet(): ReactElement {
  const client = useClient();
  const { household } = useAccount();
  return (
    <NameSheet
      title="Rename household"
      initialName={household?.name}
      submitLabel="Save"
      onSubmit={(name, closeSheet) => client.households.renameHousehold(name).then(closeSheet)}
    />
  );
}
