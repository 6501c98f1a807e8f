import { useSyncExternalStore, type ReactElement } from 'react';
import type { Preview } from '../preview.ts';

export function NetworkSection({ fakes: { networkMonitor } }: Preview): ReactElement {
  const isOnline = useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
  return (
    <section>
      <h2>Network</h2>
      <button aria-pressed={isOnline} onClick={() => networkMonitor.setOnline(true)}>
        Online
      </button>
      <button aria-pressed={!isOnline} onClick={() => networkMonitor.setOnline(false)}>
        Offline
      </button>
    </section>
  );
}
