import { useSyncExternalStore } from 'react';
import { useServices } from '../services/services-provider.tsx';
import { useClientState } from './use-client.ts';

/** Whether the device has a connection and the server answered the latest request. */
export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const hasConnection = useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
  return useClientState((state) => state.isOnline) && hasConnection;
}
