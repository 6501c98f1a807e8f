import { findCookingDisplacement } from '@weeknight/core/plan/mark-cooked.ts';
import { buildMoveMutations } from '@weeknight/core/plan/move-entry.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { describeGroups } from './entry-appearance.ts';
import { formatDateName } from './format-plan-date.ts';
import { usePlanEditor } from './use-plan-editor.ts';
import { usePlan } from './use-plan.ts';

/** Returns a function that offers to move today's recipes. Call it before `recipeId` is marked cooked. */
export function useDisplacementOffer(): (
  recipeId: string,
  cookedDate: CalendarDate,
) => Promise<void> {
  const plan = usePlan();
  const confirm = useConfirm();
  const { applyEdit } = usePlanEditor();

  return async (recipeId, cookedDate) => {
    const displacement = findCookingDisplacement(plan.groups, recipeId, plan.today);
    if (!displacement || cookedDate !== plan.today) return;
    const { groups, date } = displacement;
    const isConfirmed = await confirm({
      title: `Move ${describeGroups(plan, groups)} to ${formatDateName(date, plan.today)}?`,
      message: 'It’s still planned for tonight.',
      confirmLabel: 'Move it',
      cancelLabel: 'Keep tonight',
    });
    if (!isConfirmed) return;
    applyEdit((context) =>
      groups.flatMap((group) => buildMoveMutations(context, { group, date, displacedGroups: [] })),
    );
  };
}
