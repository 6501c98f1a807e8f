import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { listDateGroups } from '@weeknight/core/plan/plan-queries.ts';
import {
  createFixedSlot,
  listPlannedRecipes,
  updateSlot,
  type PlanSlot,
} from '@weeknight/core/proposal/proposal.ts';
import { listWeekDates, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import type { Plan } from '../plan/use-plan.ts';
import { listSuggestions, type Suggestion } from './list-suggestions.ts';
import { useWeekContext, type WeekContext } from './use-week-context.ts';

function readSlot(context: WeekContext, date: CalendarDate): PlanSlot {
  const isBusy = listDateGroups(context, date).some((group) => group.nightLoad === 'busy');
  return createFixedSlot(context, date, isBusy ? 'busy' : 'light');
}

/** Returns the recipes that suit `date` in its planned week, in place of `replacedGroup`, best first. */
export function useSuggestedRecipes(
  plan: Plan,
  date: CalendarDate,
  replacedGroup: PlanGroup | null = null,
): Suggestion[] {
  const { firstWeekday } = useServices().deviceLocale;
  const weekDates = useMemo(() => listWeekDates(date, firstWeekday), [date, firstWeekday]);
  const context = useWeekContext(plan, weekDates);
  const replacedId = replacedGroup?.recipeId ?? '';
  return useMemo(() => {
    const slots = context.weekDates.map((weekDate) => readSlot(context, weekDate));
    const slot = {
      ...readSlot(context, date),
      recipe: context.recipesById.get(replacedId) ?? null,
      additionalRecipes: listPlannedRecipes(context, date).filter(
        ({ recipe }) => recipe.id !== replacedId,
      ),
    };
    return listSuggestions(context, updateSlot(slots, date, slot), slot);
  }, [context, date, replacedId]);
}
