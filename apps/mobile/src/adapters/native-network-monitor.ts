import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../services/network-monitor.ts';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const isOnlineStore = createStore<boolean>(() => true);

  function updateStore({ isConnected }: NetworkState): void {
    isOnlineStore.setState(isConnected !== false);
  }

  addNetworkStateListener(updateStore);
  void getNetworkStateAsync().then(updateStore);
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
