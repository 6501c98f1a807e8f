import { useEffect, useState } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import type { Offering } from '../../services/billing-client.ts';
import { useServices } from '../../services/services-provider.tsx';

interface OfferingsState {
  status: 'loading' | 'ready' | 'offline' | 'unavailable';
  /** Empty unless `status` is `ready`. */
  offerings: Offering[];
  reloadOfferings: () => void;
}

/** Loads the store's offerings. It withholds them whenever the server could not verify a purchase. */
export function useOfferings(): OfferingsState {
  const { billingClient, client } = useServices();
  const isOnline = useIsOnline();
  const isStoreSupported = useClientState(({ config }) =>
    config.purchase_stores.includes(billingClient.storeName),
  );
  const [offerings, setOfferings] = useState<Offering[] | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (isOnline) billingClient.getOfferings().then(setOfferings, () => setOfferings([]));
  }, [billingClient, isOnline, reloadCount]);

  function reloadOfferings(): void {
    client.reconnect();
    setOfferings(null);
    setReloadCount(reloadCount + 1);
  }

  if (!isOnline) return { status: 'offline', offerings: [], reloadOfferings };
  if (!offerings) return { status: 'loading', offerings: [], reloadOfferings };
  if (!isStoreSupported || offerings.length === 0)
    return { status: 'unavailable', offerings: [], reloadOfferings };
  return { status: 'ready', offerings, reloadOfferings };
}
