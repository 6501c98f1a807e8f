import { selectEaters } from '@weeknight/client/account/select-eaters.ts';
import type { EaterProfile } from '@weeknight/core/eaters/eater-profile.ts';
import {
  buildEaterEditMutations,
  listEaterRowIds,
  validateEaterName,
} from '@weeknight/core/eaters/eater-rows.ts';
import {
  applyPreferenceChanges,
  diffPreferences,
} from '@weeknight/core/eaters/preference-changes.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

interface EaterEditor {
  /** @throws ValidationError if the name of an eater without an account is blank or another eater's. */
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
    const state = client.store.getState();
    const displayName = validateEaterName(initialEater, eater, selectEaters(state));
    const { eaters } = state.sharedRows;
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
