import type { KeyValueStorage } from '@weeknight/client/storage/storage.ts';
import { StoredValue } from '@weeknight/client/storage/stored-value.ts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import type { Services } from '../../services/services.ts';

/** A share that waits for a sign-in, a purchase or the import screen. */
interface PendingShare {
  text: string;
  /** Keeps a free user from meeting the Paywall again at every launch. */
  hasOpenedImport: boolean;
}

export function getPendingShare(storage: KeyValueStorage): StoredValue<PendingShare> {
  return new StoredValue(storage, 'pendingShare');
}

function storeShare({ shareReceiver, storage }: Services): void {
  const text = shareReceiver.getSharedText();
  if (text !== null) getPendingShare(storage).write({ text, hasOpenedImport: false });
}

function openSharedImport(services: Services): void {
  storeShare(services);
  services.shareReceiver.clearSharedText();
  const pendingShare = getPendingShare(services.storage);
  const share = pendingShare.read();
  if (!share || share.hasOpenedImport) return;
  pendingShare.write({ ...share, hasOpenedImport: true });
  router.navigate({ pathname: '/import', params: { shareId: services.generateId() } });
}

function useShareEffect(handleShare: (services: Services) => void): void {
  const services = useServices();
  useEffect(() => {
    handleShare(services);
    return services.shareReceiver.subscribe(() => handleShare(services));
  }, [handleShare, services]);
}

/** Runs also while signed out: Android holds a share in memory only, and sign-in leaves the app. */
export function useSharePersistence(): void {
  useShareEffect(storeShare);
}

/** Opens the import screen once for each share. For signed-in users only. */
export function useShareNavigation(): void {
  useShareEffect(openSharedImport);
}
