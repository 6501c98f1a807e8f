import { adaptRecipe } from '@weeknight/core/eaters/adapt-recipe.ts';
import { combinePreferences, type EaterPreferences } from '@weeknight/core/eaters/eater-profile.ts';
import { suitsEaters } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import { useEffect } from 'react';
import { useClientState } from '../../hooks/use-client.ts';

const RECIPES_PER_SLICE = 15;

/**
 * Fills the caches of `adaptRecipe` and `suitsEaters` in background slices. The whole catalog takes
 * several frames, which the tap that saves `eaters` would otherwise wait for.
 */
export function usePrecomputedAdaptations(eaters: readonly EaterPreferences[]): void {
  const catalog = useClientState((state) => state.catalog);
  const preferences = combinePreferences(eaters);

  useEffect(() => {
    const combinedEaters = [preferences];
    let timeoutId = setTimeout(() => adaptSlice(0), 0);

    function adaptSlice(startIndex: number): void {
      const endIndex = startIndex + RECIPES_PER_SLICE;
      for (const recipe of catalog.slice(startIndex, endIndex))
        suitsEaters(adaptRecipe(recipe, combinedEaters), combinedEaters);
      if (endIndex < catalog.length) timeoutId = setTimeout(() => adaptSlice(endIndex), 0);
    }

    return () => clearTimeout(timeoutId);
  }, [catalog, preferences]);
}
