import { useState, type ReactElement } from 'react';
import { useClient } from '../../hooks/use-client.ts';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { NameSheet } from '../../ui/name-sheet.tsx';
import { ListAndPlanSwitch } from './list-and-plan-switch.tsx';
import { useCloseSheet } from './use-close-sheet.ts';

export function NewHouseholdSheet(): ReactElement {
  const client = useClient();
  const closeSheet = useCloseSheet();
  const [includesListAndPlan, setIncludesListAndPlan] = useState(true);

  async function createHousehold(name: string): Promise<void> {
    await client.households.createHousehold(name, includesListAndPlan);
    playSuccessHaptic();
    closeSheet();
  }

  return (
    <NameSheet
      title="Name your household"
      placeholder="Our kitchen"
      submitLabel="Create household"
      onSubmit={createHousehold}
    >
      <ListAndPlanSwitch
        action="create"
        value={includesListAndPlan}
        onChange={setIncludesListAndPlan}
      />
    </NameSheet>
  );
}
