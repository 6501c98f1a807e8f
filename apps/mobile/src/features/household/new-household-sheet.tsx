import { useState, type ReactElement } from 'react';
import { useClient } from '../../hooks/use-client.ts';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { NameSheet } from '../../components/name-sheet.tsx';
import { ListAndPlanSwitch } from './list-and-plan-switch.tsx';

export function NewHouseholdSheet(): ReactElement {
  const client = useClient();
  const [includesListAndPlan, setIncludesListAndPlan] = useState(true);

  async function createHousehold(name: string, closeSheet: () => void): Promise<void> {
    await client.households.createHousehold(name, includesListAndPlan);
    playSuccessHaptic();
    closeSheet();
  }

  return (
    <NameSheet
      title="Name your household"
      initialName="Our kitchen"
      submitLabel="Create household"
      onSubmit={createHousehold}
    >
      <ListAndPlanSwitch value={includesListAndPlan} onChange={setIncludesListAndPlan} />
    </NameSheet>
  );
}
