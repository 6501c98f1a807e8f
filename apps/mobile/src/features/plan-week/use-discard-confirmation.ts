import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useConfirm } from '../../hooks/use-confirm.ts';

const CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'These dinners aren’t in your plan until you accept them.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export type ConfirmDiscard = (onDiscard: () => void) => void;

/** While `isEdited`, asks before the screen closes and before the returned function calls `onDiscard`. */
export function useDiscardConfirmation(isEdited: boolean): ConfirmDiscard {
  const confirm = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  async function confirmDiscard(onDiscard: () => void): Promise<void> {
    if (!isEdited || (await confirm(CONFIRMATION))) onDiscard();
  }

  usePreventRemove(isEdited && !isClosing, ({ repeat }) =>
    confirmDiscard(() => {
      setIsClosing(true);
      repeat();
    }),
  );

  return confirmDiscard;
}
