import { listAlternatives } from '@weeknight/core/plan/proposal/list-alternatives.ts';
import {
  createOpenNight,
  findPlannedRecipe,
  type ProposedNight,
} from '@weeknight/core/plan/proposal/proposal.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { listWeekDates, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import type { Plan } from './use-plan.ts';

function readNight(plan: Plan, date: CalendarDate): ProposedNight {
  const nightLoad = plan.entriesByDate.get(date)?.nightLoad === 'busy' ? 'busy' : 'light';
  return { ...createOpenNight(plan, date, nightLoad), recipe: findPlannedRecipe(plan, date) };
}

/** Returns up to `limit` recipes for `date` that suit the household and its week, best first. */
export function useSuggestedDinners(
  plan: Plan,
  date: CalendarDate,
  limit: number,
): CatalogRecipe[] {
  const { firstWeekday } = useServices().deviceLocale;
  return useMemo(() => {
    const nights = listWeekDates(date, firstWeekday).map((weekDate) => readNight(plan, weekDate));
    return listAlternatives(plan, nights, readNight(plan, date), limit);
  }, [plan, date, limit, firstWeekday]);
}
