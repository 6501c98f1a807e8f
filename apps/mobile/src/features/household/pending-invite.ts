import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../services/services-provider.tsx';

/** The code of an invite link that waits for sign-in and onboarding, which may restart the app. */
export const PENDING_INVITE_CODE_KEY = defineStorageKey<string>('pendingInviteCode');

/** Reopens a pending invite once. For signed-in, onboarded users only. */
export function useInviteNavigation(): void {
  const { storage } = useServices();
  const router = useRouter();
  useEffect(() => {
    const code = storage.read(PENDING_INVITE_CODE_KEY);
    if (code === null) return;
    storage.remove(PENDING_INVITE_CODE_KEY);
    router.push(`/invite/${code}`);
  }, [router, storage]);
}
