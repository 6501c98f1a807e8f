import { getCookedTime } from '@weeknight/core/cooking/cook-session.ts';
import { wasMarkedCooked } from '@weeknight/core/cooking/was-marked-cooked.ts';
import { buildRecipeCookedMutations } from '@weeknight/core/plan/mark-cooked.ts';
import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { useServices } from '../../../services/services-provider.tsx';
import { usePlanEditor } from '../../plan/use-plan-editor.ts';
import { useCookStore } from './use-cook-session.ts';

/** Returns a function that deletes the unfinished session. A `done` one is marked cooked in the plan. */
export function useEndSession(): (status: 'done' | 'abandoned') => void {
  const { clock } = useServices();
  const store = useCookStore();
  const { applyEdit } = usePlanEditor();
  return (status) => {
    const session = store.getSession();
    if (!session) return;
    if (status === 'done') {
      const cookedAt = getLocalDateTime(getCookedTime(session, clock.getTime()));
      applyEdit((context) =>
        wasMarkedCooked(session, context.groups)
          ? []
          : buildRecipeCookedMutations(context, session, cookedAt),
      );
    }
    store.deleteSession();
  };
}
