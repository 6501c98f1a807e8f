import { useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { getScreenOptions } from './get-screen-options.ts';

/** Returns a function that pops `AppStack` to its tabs if it has a sheet or modal. For `AppStack` only. */
export function useDismissModals(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    const stackState = navigation.getState()?.routes.find(({ name }) => name === '(app)')?.state;
    if (stackState?.routes.some(({ name }) => getScreenOptions(name).presentation))
      navigation.dispatch({ type: 'POP_TO_TOP', target: stackState.key });
  }, [navigation]);
}

/** iOS would show a root route that a link opens, such as an invite, behind an open sheet or modal. */
export function useDismissModalsOnBlur(): void {
  const navigation = useNavigation();
  const dismissModals = useDismissModals();
  useEffect(() => navigation.addListener('blur', dismissModals), [dismissModals, navigation]);
}
