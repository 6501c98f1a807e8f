import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useServices } from '../../services/services-provider.tsx';

/**
 * Deletes the user's data outside the client's storage whenever the client clears that storage: at
 * sign-out, after an account deletion on any device, and before another user's sign-in.
 */
export function useSignOutCleanup(): void {
  const { client, filePicker, fileSharer, timerNotifier } = useServices();

  useEffect(
    () =>
      client.store.subscribe(({ sessionStatus }, previousState) => {
        if (sessionStatus !== 'signedOut' || previousState.sessionStatus === 'signedOut') return;
        timerNotifier.replaceNotifications([]);
        filePicker.deletePickedFiles();
        fileSharer.deleteSharedFiles();
        void Image.clearDiskCache();
      }),
    [client, filePicker, fileSharer, timerNotifier],
  );
}
