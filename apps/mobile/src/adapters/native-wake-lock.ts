import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../services/wake-lock.ts';

export const nativeWakeLock: WakeLock = {
  acquireLock: () => {
    void activateKeepAwakeAsync();
    // On Android this rejects once the activity is destroyed, which has released the lock already.
    return () => void deactivateKeepAwake().catch(() => {});
  },
};
