import { useNavigation } from 'expo-router';
import { navigateBack } from '../../ui/navigate-back.ts';

/** Returns a function that closes this sheet, unless the user dismissed it during a request. */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigateBack();
  };
}
