import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useConfirm } from './use-confirm.ts';

const CONFIRMATION = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export type ConfirmDiscard = (onDiscard: () => void) => void;

interface DiscardConfirmation {
  /** Asks before an action that discards the edits without closing the screen. */
  confirmDiscard: ConfirmDiscard;
  /** Lets the screen close without asking, once its edits are saved. */
  allowClosing: () => void;
}

/** While `isEdited`, asks before the screen closes. `message` says what would be lost. */
export function useDiscardConfirmation(isEdited: boolean, message?: string): DiscardConfirmation {
  const confirm = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  async function confirmDiscard(onDiscard: () => void): Promise<void> {
    if (!isEdited || (await confirm({ ...CONFIRMATION, message }))) onDiscard();
  }

  const disablePrevention = usePreventRemove(isEdited && !isClosing, ({ repeat }) =>
    confirmDiscard(() => {
      setIsClosing(true);
      repeat();
    }),
  );

  function allowClosing(): void {
    setIsClosing(true);
    disablePrevention();
  }

  return { confirmDiscard, allowClosing };
}
