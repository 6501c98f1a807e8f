import { nameSchema } from '@weeknight/core/api/field-schemas.ts';
import type { EaterProfile } from '@weeknight/core/eaters/eater-profile.ts';
import { buildEaterEditMutations, listEaterRowIds } from '@weeknight/core/eaters/eater-rows.ts';
import {
  applyPreferenceChanges,
  diffPreferences,
} from '@weeknight/core/eaters/preference-changes.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

interface EaterEditor {
  /** @throws ValidationError if the name of an eater without an account is blank. */
  saveEater: (initialEater: EaterProfile, eater: EaterProfile) => void;
  removeEater: (eater: EaterProfile) => void;
}

export function useEaterEditor(): EaterEditor {
  const client = useClient();
  const { user } = useAccount();
  const showToast = useShowToast();

  function saveEater(initialEater: EaterProfile, eater: EaterProfile): void {
    if (eater.id === user.id)
      return client.updateProfile(
        applyPreferenceChanges(user, diffPreferences(initialEater, eater)),
      );
    const displayName = nameSchema.validateSync(eater.displayName);
    const { eaters } = client.store.getState().sharedRows;
    client.applyMutations(buildEaterEditMutations(eaters, initialEater, { ...eater, displayName }));
  }

  function removeEater(eater: EaterProfile): void {
    const ids = listEaterRowIds(client.store.getState().sharedRows.eaters, eater.id);
    const setDeleted = (deleted: boolean): void =>
      void client.applyMutations(ids.map((id) => ({ type: 'updateEater', id, deleted })));
    setDeleted(true);
    showToast({
      message: `Removed ${eater.displayName}`,
      action: { label: 'Undo', onPress: () => setDeleted(false) },
    });
  }

  return { saveEater, removeEater };
}
