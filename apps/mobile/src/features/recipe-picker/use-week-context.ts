import { selectRecipeResolver } from '@weeknight/client/grocery/select-grocery-list.ts';
import { listShoppedEntryIds } from '@weeknight/core/grocery/list-shopped-entry-ids.ts';
import { getCookingWeekdays } from '@weeknight/core/plan/plan-settings.ts';
import type { ProposalContext } from '@weeknight/core/proposal/proposal.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { useFocusedRows } from '../../hooks/use-focused-rows.ts';
import { useRecipes } from '../../hooks/use-recipes.ts';
import { useSpareStock } from '../../hooks/use-spare-stock.ts';
import { useServices } from '../../services/services-provider.tsx';
import { useCollections } from '../collections/use-collections.ts';
import type { Plan } from '../plan/use-plan.ts';

export interface WeekContext extends Plan, ProposalContext {
  weekDates: CalendarDate[];
}

/** Extends `plan` with what the planner needs for `weekDates`, which must keep its identity. */
export function useWeekContext(plan: Plan, weekDates: CalendarDate[]): WeekContext {
  const { timeZone } = useServices().deviceLocale;
  const { planEntries, planSettings, purchases, recipeFeedback } = useFocusedRows();
  const resolveRecipe = useClientState(selectRecipeResolver);
  const recipes = useRecipes();
  const eaters = useEaters();
  const collections = useCollections();
  const stock = useSpareStock(weekDates);
  return useMemo(
    () => ({
      ...plan,
      weekDates,
      recipes,
      eaters,
      stock,
      timeZone,
      feedback: recipeFeedback,
      cookingWeekdays: getCookingWeekdays(planSettings),
      shoppedEntryIds: listShoppedEntryIds({ planEntries, purchases }, resolveRecipe, plan.today),
      collectionNamesByRecipeId: new Map(
        collections.flatMap((collection) =>
          collection.recipes.map(({ id }) => [id, collection.name]),
        ),
      ),
    }),
    [
      plan,
      weekDates,
      recipes,
      eaters,
      stock,
      timeZone,
      planEntries,
      planSettings,
      purchases,
      recipeFeedback,
      resolveRecipe,
      collections,
    ],
  );
}
