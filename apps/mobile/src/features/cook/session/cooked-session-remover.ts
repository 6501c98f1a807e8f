import { isTimerPending } from '@weeknight/core/cooking/step-timer.ts';
import { wasMarkedCooked } from '@weeknight/core/cooking/was-marked-cooked.ts';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { usePlanGroups } from '../../plan/use-plan.ts';
import { useCookStore } from './use-cook-session.ts';

/** Deletes a closed session without a pending timer once its recipe is marked cooked elsewhere. */
export function CookedSessionRemover(): null {
  const store = useCookStore();
  const pathname = usePathname();
  const groups = usePlanGroups();

  // It does not depend on the timers, so that one that expires later still sounds.
  useEffect(() => {
    const session = store.getSession();
    // A session is also suspended while Cook Mode asks whether to leave.
    if (!session?.isSuspended || pathname.startsWith('/cook')) return;
    if (!session.timers.some(isTimerPending) && wasMarkedCooked(session, groups))
      store.deleteSession();
  }, [groups, pathname, store]);
  return null;
}
