import type { RecipeResolver } from '@weeknight/core/grocery/demand.ts';
import type { GroceryList } from '@weeknight/core/grocery/grocery-item.ts';
import { createGroceryListSelector } from '@weeknight/core/grocery/grocery-list.ts';
import { createRecipeResolver } from '@weeknight/core/sync/recipe-resolver.ts';
import type { CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { lruMemoize } from 'reselect';
import type { ClientState } from '../context/client-state.ts';

const selectResolver = lruMemoize(createRecipeResolver);
const selectList = createGroceryListSelector();

export function selectRecipeResolver({ catalog, sharedRows }: ClientState): RecipeResolver {
  return selectResolver(catalog, sharedRows.importedRecipes);
}

/** Derives the list once per version of the state, however many components subscribe. */
export function selectGroceryList(state: ClientState, today: CalendarDate): GroceryList {
  return selectList(state.sharedRows, selectRecipeResolver(state), today);
}
