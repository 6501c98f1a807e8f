import { getImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { useMemo } from 'react';
import { useClientState } from './use-client.ts';

/** Returns the household's imports, newest first. */
export function useImportedRecipes(): Recipe[] {
  const table = useClientState((state) => state.sharedRows.importedRecipes);
  return useMemo(
    () =>
      listActiveRows(table)
        .sort((first, second) => second.createdAt - first.createdAt)
        .map(getImportedRecipe),
    [table],
  );
}
