import { useEffect } from 'react';
import { useForegroundEffect } from '../../hooks/use-foreground-effect.ts';
import { useServices } from '../../services/services-provider.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

/** Starts the client, shows its notices, and reconnects it whenever its socket may have dropped. */
export function useClientLifecycle(): void {
  const { client, networkMonitor } = useServices();
  const showToast = useShowToast();

  useEffect(
    () => client.subscribeToNotices((message) => showToast({ message })),
    [client, showToast],
  );
  useEffect(() => networkMonitor.subscribe(() => client.reconnect()), [client, networkMonitor]);
  useForegroundEffect(() => client.reconnect());

  useEffect(() => {
    // The client outlives this component, which the error boundary remounts.
    if (client.store.getState().sessionStatus === 'loading') void client.start();
  }, [client]);
}
