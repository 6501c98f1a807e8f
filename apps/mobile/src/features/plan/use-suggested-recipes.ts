import { listDateGroups, listUndatedGroups } from '@weeknight/core/plan/plan-queries.ts';
import { isRecipeAllowed } from '@weeknight/core/proposal/hard-rules.ts';
import { listAlternatives } from '@weeknight/core/proposal/list-alternatives.ts';
import { createFixedSlot, type PlanSlot } from '@weeknight/core/proposal/proposal.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { listWeekDates, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import type { Plan } from './use-plan.ts';

export interface Suggestion {
  recipe: CatalogRecipe;
  /** Why the recipe comes first, in the user's words. */
  reason?: string;
}

function readSlot(plan: Plan, date: CalendarDate): PlanSlot {
  const isBusy = listDateGroups(plan, date).some((group) => group.nightLoad === 'busy');
  return createFixedSlot(plan, date, isBusy ? 'busy' : 'light');
}

function listUndatedRecipes(plan: Plan): CatalogRecipe[] {
  return listUndatedGroups(plan.groups, plan.today)
    .flatMap(({ recipeId }) => plan.recipesById.get(recipeId ?? '') ?? [])
    .filter((recipe) => isRecipeAllowed(recipe, plan));
}

/** Returns up to `limit` recipes for `date`: the undated ones, then the best for its week. */
export function useSuggestedRecipes(plan: Plan, date: CalendarDate, limit: number): Suggestion[] {
  const { firstWeekday } = useServices().deviceLocale;
  return useMemo(() => {
    const undatedRecipes = listUndatedRecipes(plan);
    const slots = listWeekDates(date, firstWeekday).map((weekDate) => readSlot(plan, weekDate));
    const otherRecipes = listAlternatives(plan, slots, readSlot(plan, date), limit).filter(
      (recipe) => !undatedRecipes.includes(recipe),
    );
    return [
      ...undatedRecipes.map((recipe) => ({ recipe, reason: 'On your list' })),
      ...otherRecipes.map((recipe) => ({ recipe })),
    ].slice(0, limit);
  }, [plan, date, limit, firstWeekday]);
}
