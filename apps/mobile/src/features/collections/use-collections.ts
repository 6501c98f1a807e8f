import type { ScopeName } from '@weeknight/core/sync/protocol.ts';
import type { Collection } from '@weeknight/core/collections/collection.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import { useMemo } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useRecipesById } from '../../hooks/use-recipes.ts';

export interface ResolvedCollection {
  id: string;
  name: string;
  /** `shared` only in a household. */
  scopeName: ScopeName;
  /** The most recently added first, without deleted imports. */
  recipes: CatalogRecipe[];
}

function listNewestFirst<Row extends SyncedRow>(table: ReadonlyMap<string, Row>): Row[] {
  return listActiveRows(table).sort((first, second) => second.createdAt - first.createdAt);
}

/** Returns the household's collections, then the user's own. */
export function useCollections(): ResolvedCollection[] {
  const hasHousehold = useAccount().household !== null;
  const sharedTable = useClientState((state) => state.sharedRows.collections);
  const personalTable = useClientState((state) => state.personalRows.collections);
  const recipesById = useRecipesById();

  return useMemo(() => {
    const resolveTable = (
      table: ReadonlyMap<string, Collection>,
      scopeName: ScopeName,
    ): ResolvedCollection[] =>
      listNewestFirst(table).map(({ id, name, recipeIds }) => ({
        id,
        name,
        scopeName,
        recipes: recipeIds.flatMap((recipeId) => recipesById.get(recipeId) ?? []).reverse(),
      }));
    const personalCollections = resolveTable(personalTable, 'personal');
    if (!hasHousehold) return personalCollections;
    return [
      ...resolveTable(sharedTable, 'shared'),
      // A collection that is being shared is in both tables.
      ...personalCollections.filter(({ id }) => !sharedTable.has(id)),
    ];
  }, [hasHousehold, sharedTable, personalTable, recipesById]);
}

export function useCollection(collectionId: string): ResolvedCollection | undefined {
  return useCollections().find(({ id }) => id === collectionId);
}

export function includesRecipe({ recipes }: ResolvedCollection, recipeId: string): boolean {
  return recipes.some(({ id }) => id === recipeId);
}
