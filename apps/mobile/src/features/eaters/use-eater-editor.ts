import { nameSchema } from '@weeknight/core/api/field-schemas.ts';
import type { EaterProfile } from '@weeknight/core/eaters/eater-profile.ts';
import {
  applyPreferenceChanges,
  diffPreferences,
} from '@weeknight/core/eaters/preference-changes.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

interface EaterEditor {
  /**
   * Saves only what differs from `initialEater`, so that another device's edits meanwhile survive.
   *
   * @throws ValidationError if the name of an eater without an account is blank.
   */
  saveEater: (initialEater: EaterProfile, eater: EaterProfile) => void;
  removeEater: (eater: EaterProfile) => void;
}

export function useEaterEditor(): EaterEditor {
  const client = useClient();
  const { user } = useAccount();
  const showToast = useShowToast();

  function saveEater(initialEater: EaterProfile, eater: EaterProfile): void {
    const { id } = eater;
    const changes = diffPreferences(initialEater, eater);
    if (id === user.id) return client.updateProfile(applyPreferenceChanges(user, changes));
    const displayName = nameSchema.validateSync(eater.displayName);
    const nameChange = displayName === initialEater.displayName ? {} : { displayName };
    client.applyMutations([
      { type: 'addEater', id, displayName },
      { type: 'updateEater', id, ...changes, ...nameChange, deleted: false },
    ]);
  }

  function removeEater({ id, displayName }: EaterProfile): void {
    const setDeleted = (deleted: boolean): void =>
      void client.applyMutations([{ type: 'updateEater', id, deleted }]);
    setDeleted(true);
    showToast({
      message: `Removed ${displayName}`,
      action: { label: 'Undo', onPress: () => setDeleted(false) },
    });
  }

  return { saveEater, removeEater };
}
