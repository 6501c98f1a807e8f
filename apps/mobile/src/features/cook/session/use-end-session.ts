import { createCookingRecord, type CookingRecord } from '@weeknight/core/cooking/cooking-record.ts';
import { useServices } from '../../../services/services-provider.tsx';
import { useAddCookingRecord } from '../history/use-cooking-history.ts';
import { useCookStore } from './use-cook-session.ts';

/** Returns a function that records the unfinished session, if there is one, and deletes it. */
export function useEndSession(): (status: CookingRecord['status']) => void {
  const { clock } = useServices();
  const store = useCookStore();
  const addRecord = useAddCookingRecord();
  return (status) => {
    const session = store.getSession();
    if (!session) return;
    addRecord(createCookingRecord(session, status, clock.getTime()));
    store.deleteSession();
  };
}
