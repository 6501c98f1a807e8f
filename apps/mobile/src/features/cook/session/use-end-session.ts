import { getCookedTime } from '@weeknight/core/cooking/cook-session.ts';
import { useServices } from '../../../services/services-provider.tsx';
import { useRecordCooking } from '../../plan/use-record-cooking.ts';
import { useCookStore } from './use-cook-session.ts';

/** Returns a function that deletes the unfinished session. A `done` one is marked cooked in the plan. */
export function useEndSession(): (status: 'done' | 'abandoned') => void {
  const { clock } = useServices();
  const store = useCookStore();
  const recordCooking = useRecordCooking();
  return (status) => {
    const session = store.getSession();
    if (!session) return;
    if (status === 'done') recordCooking(session, getCookedTime(session, clock.getTime()));
    store.deleteSession();
  };
}
