import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-provider.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

/** Starts the client, shows its notices, and keeps its socket connected in the foreground. */
export function useClientLifecycle(): void {
  const { client, networkMonitor } = useServices();
  const showToast = useShowToast();

  useEffect(
    // Deferred, so that the confirmation of the action that caused a notice does not replace it.
    () => client.subscribeToNotices((message) => queueMicrotask(() => showToast({ message }))),
    [client, showToast],
  );
  useEffect(() => {
    return networkMonitor.subscribe(() => {
      if (AppState.currentState !== 'background') client.reconnect();
    });
  }, [client, networkMonitor]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') client.reconnect();
      if (status === 'background') client.closeSocket();
    });
    return () => subscription.remove();
  }, [client]);

  useEffect(() => {
    // The client outlives this component, which the error boundary remounts.
    if (client.store.getState().sessionStatus === 'loading') void client.start();
  }, [client]);
}
