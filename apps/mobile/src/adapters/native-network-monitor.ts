import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../services/network-monitor.ts';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const store = createStore<NetworkState>(() => ({}));

  function updateStore({ type, isConnected }: NetworkState): void {
    const previousState = store.getState();
    if (type !== previousState.type || isConnected !== previousState.isConnected)
      store.setState({ type, isConnected });
  }

  addNetworkStateListener(updateStore);
  void getNetworkStateAsync().then(updateStore);
  return { isOnline: () => store.getState().isConnected !== false, subscribe: store.subscribe };
}
