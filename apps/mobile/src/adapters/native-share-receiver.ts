import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { ShareReceiver } from '../services/share-receiver.ts';

/** Uses the unresolved payloads, because resolving them contacts the shared URL from the phone. */
export const nativeShareReceiver: ShareReceiver = {
  getSharedText: () =>
    getSharedPayloads()
      .map((payload) => payload.value)
      .join('\n') || null,
  clearSharedText: clearSharedPayloads,
  subscribe(listener) {
    // Every share opens the app with a `weeknight://expo-sharing` link.
    const subscription = addEventListener('url', listener);
    return () => subscription.remove();
  },
};
