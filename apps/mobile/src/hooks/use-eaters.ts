import { selectEaters } from '@weeknight/client/account/select-eaters.ts';
import type { EaterProfile } from '@weeknight/core/eaters/eater-profile.ts';
import { useClientState } from './use-client.ts';

/** Returns the user, the other members and the eaters without an account, in that order. */
export function useEaters(): EaterProfile[] {
  return useClientState(selectEaters);
}
