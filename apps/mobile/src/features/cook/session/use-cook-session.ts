import { shallowEqual, useSelector } from '@xstate/react';
import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { CookActor, CookSnapshot } from '@weeknight/core/cooking/cook-machine.ts';
import type { CookSessionStore } from './cook-session-store.ts';

export const CookStoreContext = createContext<CookSessionStore | null>(null);

export function useCookStore(): CookSessionStore {
  const store = use(CookStoreContext);
  if (!store) throw new Error('useCookStore requires a CookSessionProvider ancestor.');
  return store;
}

export function useCookActor(): CookActor | undefined {
  return useStore(useCookStore().state, (state) => state.actor);
}

export function useCookSnapshot(): CookSnapshot | undefined {
  return useSelector(useCookActor(), (snapshot) => snapshot);
}

export function useCookSession(): CookSession | undefined {
  return useCookSnapshot()?.context;
}

/** Subscribes to a part of the unfinished session, so that a screen beneath Cook Mode skips its other changes. */
export function useCookValue<Value>(select: (snapshot: CookSnapshot) => Value): Value | undefined {
  return useSelector(useCookActor(), (snapshot) => snapshot && select(snapshot), shallowEqual);
}
