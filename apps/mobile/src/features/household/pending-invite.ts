import type { KeyValueStorage } from '@weeknight/client/storage/storage.ts';
import { StoredValue } from '@weeknight/client/storage/stored-value.ts';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../services/services-provider.tsx';

/** The code of an invite link that waits for sign-in and onboarding, which may restart the app. */
export function getPendingInviteCode(storage: KeyValueStorage): StoredValue<string> {
  return new StoredValue(storage, 'pendingInviteCode');
}

/** Reopens a pending invite once. For signed-in, onboarded users only. */
export function useInviteNavigation(): void {
  const { storage } = useServices();
  const router = useRouter();
  useEffect(() => {
    const pendingInviteCode = getPendingInviteCode(storage);
    const code = pendingInviteCode.read();
    if (code === null) return;
    pendingInviteCode.remove();
    router.push(`/invite/${code}`);
  }, [router, storage]);
}
