import { selectRecipeResolver } from '@weeknight/client/grocery/select-grocery-list.ts';
import { deriveSpareStock, type SpareStock } from '@weeknight/core/grocery/spare-stock.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { useMemo } from 'react';
import { useClientState } from './use-client.ts';
import { useFocusedRows } from './use-focused-rows.ts';
import { useToday } from './use-today.ts';

/** See `deriveSpareStock`. `ignoredDates` must keep its identity between renders. */
export function useSpareStock(ignoredDates?: readonly CalendarDate[]): SpareStock {
  const { planEntries, purchases } = useFocusedRows();
  const resolveRecipe = useClientState(selectRecipeResolver);
  const today = useToday();
  return useMemo(
    () => deriveSpareStock({ planEntries, purchases }, resolveRecipe, today, ignoredDates),
    [planEntries, purchases, resolveRecipe, today, ignoredDates],
  );
}
