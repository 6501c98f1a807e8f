import { useNavigation } from 'expo-router';
import { navigateBack } from '../ui/navigate-back.ts';
import { useDiscardConfirmation } from './use-discard-confirmation.ts';

/**
 * Returns a function that closes this sheet after a save, unless the user dismissed it during the
 * request. While `isEdited`, every other way of closing asks first.
 */
export function useCloseSheet(isEdited = false): () => void {
  const navigation = useNavigation();
  const { allowClosing } = useDiscardConfirmation(isEdited);
  return () => {
    if (!navigation.isFocused()) return;
    allowClosing();
    navigateBack();
  };
}
