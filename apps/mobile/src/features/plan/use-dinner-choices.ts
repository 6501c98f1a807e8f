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
import { useRecipeSearch } from '../browse/use-recipe-search.ts';
import type { Plan } from './use-plan.ts';

const SUGGESTION_COUNT = 30;

function readNight(plan: Plan, date: CalendarDate): ProposedNight {
  const nightLoad = plan.entriesByDate.get(date)?.nightLoad === 'busy' ? 'busy' : 'light';
  return { ...createOpenNight(plan, date, nightLoad), recipe: findPlannedRecipe(plan, date) };
}

/** Returns every match of `query`. An empty `query` gives suggestions that suit the household's week. */
export function useDinnerChoices(plan: Plan, date: CalendarDate, query: string): CatalogRecipe[] {
  const { firstWeekday } = useServices().deviceLocale;
  const matches = useRecipeSearch(query);
  const suggestions = useMemo(() => {
    const nights = listWeekDates(date, firstWeekday).map((weekDate) => readNight(plan, weekDate));
    return listAlternatives(plan, nights, readNight(plan, date), SUGGESTION_COUNT);
  }, [plan, date, firstWeekday]);
  return query === '' ? suggestions : matches;
}
