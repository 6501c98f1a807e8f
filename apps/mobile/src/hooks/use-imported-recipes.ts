import { DerivedRecipeCache } from '@weeknight/client/recipes/derived-recipe-cache.ts';
import type { DeviceStorage } from '@weeknight/client/storage/device-storage.ts';
import { isVisibleToUser } from '@weeknight/core/import/imported-recipe.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { listPlanGroups } from '@weeknight/core/plan/plan-groups.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../services/services-provider.tsx';
import { useClientState } from './use-client.ts';

/** The recipes of this many of the latest plan entries never wait for the background. */
const REQUIRED_PLAN_ENTRY_COUNT = 30;

const cachesByStorage = new WeakMap<DeviceStorage, DerivedRecipeCache>();

function getRecipeCache(storage: DeviceStorage, appVersion: string): DerivedRecipeCache {
  const cache = cachesByStorage.get(storage) ?? new DerivedRecipeCache(storage, appVersion);
  cachesByStorage.set(storage, cache);
  return cache;
}

function usePlannedRecipeIds(): ReadonlySet<string | null> {
  const planEntries = useClientState((state) => state.sharedRows.planEntries);
  return useMemo(() => {
    const latestEntries = listPlanGroups(planEntries).slice(-REQUIRED_PLAN_ENTRY_COUNT);
    return new Set(latestEntries.map(({ recipeId }) => recipeId));
  }, [planEntries]);
}

/** Returns the household's imports, newest first. A long list fills in shortly after launch. */
export function useAllImportedRecipes(): Recipe[] {
  const { storage, appVersion } = useServices();
  const cache = getRecipeCache(storage, appVersion);
  const table = useClientState((state) => state.sharedRows.importedRecipes);
  const plannedIds = usePlannedRecipeIds();
  const rows = useMemo(
    () => listActiveRows(table).sort((first, second) => second.createdAt - first.createdAt),
    [table],
  );
  useEffect(() => cache.startLoading(rows), [cache, rows]);
  return useStore(
    cache.progress,
    useShallow(() => cache.listRecipes(rows, plannedIds)),
  );
}

/** Like `useAllImportedRecipes`, without the recipes that remain only for another member. */
export function useImportedRecipes(): Recipe[] {
  const recipes = useAllImportedRecipes();
  const table = useClientState((state) => state.sharedRows.importedRecipes);
  const userId = useClientState((state) => state.account?.user.id);
  return useMemo(
    () =>
      recipes.filter(({ id }) => {
        const row = table.get(id);
        return row && isVisibleToUser(row, userId);
      }),
    [recipes, table, userId],
  );
}
