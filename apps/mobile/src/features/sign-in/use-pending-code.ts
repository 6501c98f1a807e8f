import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@weeknight/core/account/account-schemas.ts';
import { MINUTE_MS, SECOND_MS } from '@weeknight/core/time/durations.ts';
import { useClockValue } from '../../hooks/use-clock-value.ts';
import { useStoredState } from '../../hooks/use-stored-state.ts';
import { useServices } from '../../services/services-provider.tsx';

/** Stored, because the system may terminate the app while the user reads their mail. */
const LAST_REQUEST_KEY = defineStorageKey<{ email: string; sentAt: number } | null>(
  'signInCodeRequest',
);

/** A new code invalidates the previous one, which may still be on its way. */
const COOLDOWN_MS = 30 * SECOND_MS;
const LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;

/** Returns a function that requests a new code for `email`. */
export function useRequestCode(): (email: string) => Promise<void> {
  const { client, clock, storage } = useServices();
  return async (email) => {
    await client.auth.requestSignInCode(email);
    storage.write(LAST_REQUEST_KEY, { email, sentAt: clock.getTime() });
  };
}

/** Returns the address of the latest request until its code expires. */
export function usePendingCodeEmail(): string | null {
  const [request] = useStoredState(LAST_REQUEST_KEY, null);
  return useClockValue(
    (currentTime) => (request && currentTime - request.sentAt < LIFETIME_MS ? request.email : null),
    SECOND_MS,
  );
}

/** Returns the wait until a new code may be requested. */
export function useCooldownSeconds(): number {
  const [request] = useStoredState(LAST_REQUEST_KEY, null);
  return useClockValue((currentTime) => {
    const elapsedMs = Math.max(0, currentTime - (request?.sentAt ?? 0));
    return Math.max(0, Math.ceil((COOLDOWN_MS - elapsedMs) / SECOND_MS));
  });
}
