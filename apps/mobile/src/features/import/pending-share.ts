import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import type { Services } from '../../services/services.ts';
import { useDismissModals } from '../../navigation/dismiss-modals.ts';

/** A share that waits for a sign-in, a purchase or the import screen. */
interface PendingShare {
  text: string;
  /** Prevents the Paywall from opening again at every launch. */
  hasOpenedImport: boolean;
}

export const PENDING_SHARE_KEY = defineStorageKey<PendingShare>('pendingShare');

function storeShare({ shareReceiver, storage }: Services): void {
  const text = shareReceiver.getSharedText();
  if (text !== null) storage.write(PENDING_SHARE_KEY, { text, hasOpenedImport: false });
}

/** Takes over the received share. Returns true once per share, when it should open the import. */
function claimShare(services: Services): boolean {
  storeShare(services);
  services.shareReceiver.clearSharedText();
  const share = services.storage.read(PENDING_SHARE_KEY);
  if (!share || share.hasOpenedImport) return false;
  services.storage.write(PENDING_SHARE_KEY, { ...share, hasOpenedImport: true });
  return true;
}

/** Calls `onShare` on mount and after each share. */
function useShareEffect(onShare: (services: Services) => void): void {
  const services = useServices();
  const handleShare = useEffectEvent(onShare);
  useEffect(() => {
    handleShare(services);
    return services.shareReceiver.subscribe(() => handleShare(services));
  }, [services]);
}

/** Runs also while signed out: Android holds a share in memory only, and sign-in leaves the app. */
export function useSharePersistence(): void {
  useShareEffect(storeShare);
}

/** Opens the import screen once for each share. For signed-in users only. */
export function useShareNavigation(): void {
  // Unlike the imported `router`, this one works in the first render, when a share starts the app.
  const router = useRouter();
  const dismissModals = useDismissModals();
  useShareEffect((services) => {
    if (!claimShare(services)) return;
    // iOS cannot push a route above a sheet or modal.
    dismissModals();
    router.navigate({ pathname: '/import', params: { shareId: services.generateId() } });
  });
}
