import { inviteCodeSchema } from '@weeknight/core/account/invite-code.ts';
import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useCloseSheet } from '../../hooks/use-close-sheet.ts';
import { Button } from '../../ui/button.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { ListAndPlanSwitch } from './list-and-plan-switch.tsx';

export function JoinHouseholdSheet(): ReactElement {
  const client = useClient();
  const [inviteCode, setInviteCode] = useState('');
  const closeSheet = useCloseSheet(inviteCode !== '');
  const [includesListAndPlan, setIncludesListAndPlan] = useState(true);
  const submission = useAsyncAction(async () => {
    await client.households.joinHousehold(
      inviteCodeSchema.validateSync(inviteCode),
      includesListAndPlan,
    );
    playSuccessHaptic();
    closeSheet();
  });

  return (
    <Sheet
      title="Join a household"
      footer={
        <Button label="Join household" isLoading={submission.isPending} onPress={submission.run} />
      }
    >
      <TextField
        label="Invite code"
        placeholder="8 letters and numbers"
        hint="Anyone in the household can send it. A link works too."
        value={inviteCode}
        error={submission.errorMessage}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => {
          setInviteCode(text);
          submission.clearError();
        }}
      />
      <ListAndPlanSwitch value={includesListAndPlan} onChange={setIncludesListAndPlan} />
    </Sheet>
  );
}
