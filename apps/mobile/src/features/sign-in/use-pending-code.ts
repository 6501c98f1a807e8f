import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@weeknight/core/account/account-schemas.ts';
import { MINUTE_MS, SECOND_MS } from '@weeknight/core/time/durations.ts';
import { useCurrentTime } from '../../hooks/use-current-time.ts';
import { useStoredState } from '../../hooks/use-stored-state.ts';
import { useServices } from '../../services/services-provider.tsx';

/** Stored, because the system may terminate the app while the user reads their mail. */
const LAST_REQUEST_KEY = defineStorageKey<{ email: string; sentAt: number } | null>(
  'signInCodeRequest',
);

/** A new code invalidates the previous one, which may still be on its way. */
const COOLDOWN_MS = 30 * SECOND_MS;

interface PendingCode {
  email: string;
  /** The wait until a new code may be requested. */
  cooldownSeconds: number;
}

/** Returns the latest request whose code has not expired, and a function that requests a new code. */
export function usePendingCode(): [PendingCode | null, (email: string) => Promise<void>] {
  const { client, clock } = useServices();
  const [request, updateRequest] = useStoredState(LAST_REQUEST_KEY, null);
  const currentTime = useCurrentTime(request ? SECOND_MS : MINUTE_MS);

  async function requestCode(email: string): Promise<void> {
    await client.auth.requestSignInCode(email);
    updateRequest(() => ({ email, sentAt: clock.getTime() }));
  }

  const elapsedMs = Math.max(0, currentTime - (request?.sentAt ?? 0));
  if (!request || elapsedMs >= SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS)
    return [null, requestCode];
  const cooldownSeconds = Math.max(0, Math.ceil((COOLDOWN_MS - elapsedMs) / SECOND_MS));
  return [{ email: request.email, cooldownSeconds }, requestCode];
}
