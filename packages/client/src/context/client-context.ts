import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client.ts';
import type { ClientOptions } from './client-options.ts';
import type { ClientState } from './client-state.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';

/** What the parts of `AppClient` share. */
export interface ClientContext extends Omit<ClientOptions, 'storage'> {
  storage: DeviceStorage;
  api: ApiClient;
  store: StoreApi<ClientState>;
  /** Tells the user of something that happened in the background. The app shows a toast. */
  emitNotice(message: string): void;
}
