import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../../../services/services-provider.tsx';
import { ScreenAccessoryContext } from '../../../ui/screen-accessory.tsx';
import { ExpiredTimersBar } from '../timers/expired-timers-bar.tsx';
import { TimerRunner } from '../timers/timer-runner.ts';
import { CookSessionStore } from './cook-session-store.ts';
import { CookedSessionRemover } from './cooked-session-remover.ts';
import { CookStoreContext } from './use-cook-session.ts';

/** Wraps every signed-in route, so that timers run whichever screen is showing. */
export function CookSessionProvider({ children }: PropsWithChildren): ReactElement {
  const { client, clock, storage } = useServices();
  const [store] = useState(() => new CookSessionStore({ storage, clock }));

  // Unmounting is not the signal: timers outlive an expired sign-in and a destroyed Android activity.
  useEffect(
    () =>
      client.store.subscribe(({ sessionStatus }) => {
        if (sessionStatus === 'signedOut') store.deleteSession();
      }),
    [client, store],
  );

  return (
    <CookStoreContext value={store}>
      <ScreenAccessoryContext value={ExpiredTimersBar}>{children}</ScreenAccessoryContext>
      <TimerRunner />
      <CookedSessionRemover />
    </CookStoreContext>
  );
}
