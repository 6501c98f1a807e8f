import type { AppClient } from '@weeknight/client/app-client.ts';
import type { ClientState } from '@weeknight/client/context/client-state.ts';
import { useStore } from 'zustand';
import { useServices } from '../services/services-provider.tsx';

export function useClient(): AppClient {
  return useServices().client;
}

/** Subscribes to a part of the client's state. `select` must not create a new object or array. */
export function useClientState<Value>(select: (state: ClientState) => Value): Value {
  return useStore(useClient().store, select);
}
