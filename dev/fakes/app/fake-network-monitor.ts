import type { NetworkMonitor } from '@weeknight/mobile/services/network-monitor.ts';
import { createStore } from 'zustand/vanilla';
import type { FakeNetwork } from '../client/fake-network.ts';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly network: FakeNetwork;
  private readonly isOnlineStore = createStore<boolean>(() => true);
  readonly isOnline = this.isOnlineStore.getState;
  readonly subscribe = this.isOnlineStore.subscribe;

  constructor(network: FakeNetwork) {
    this.network = network;
  }

  /** Connects or disconnects `network` and reports the change, as airplane mode does. */
  setOnline(isOnline: boolean): void {
    this.network.setMode(isOnline ? 'online' : 'offline');
    this.isOnlineStore.setState(isOnline);
  }
}
