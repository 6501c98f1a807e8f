import type { ScopeName } from '@weeknight/core/sync/protocol.ts';
import { useServices } from '../../services/services-provider.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import type { ResolvedCollection } from './use-collections.ts';

interface CollectionEditor {
  /** Returns the new collection's id. */
  createCollection: (name: string, scopeName: ScopeName, recipeIds: string[]) => string;
  renameCollection: (collection: ResolvedCollection, name: string) => void;
  setCollectionDeleted: (collection: ResolvedCollection, deleted: boolean) => void;
  setRecipeIncluded: (
    collection: ResolvedCollection,
    recipeId: string,
    isIncluded: boolean,
  ) => void;
  /**
   * Copies a personal collection to the household's scope under the same id. The client deletes
   * the original once the server accepts the copy.
   */
  shareCollection: (collection: ResolvedCollection) => void;
}

export function useCollectionEditor(): CollectionEditor {
  const { client, generateId } = useServices();
  return {
    createCollection(name, scopeName, recipeIds) {
      const id = generateId();
      client.applyMutations([{ type: 'createCollection', id, name, recipeIds }], scopeName);
      return id;
    },
    renameCollection({ id, scopeName }, name) {
      client.applyMutations([{ type: 'renameCollection', id, name }], scopeName);
    },
    setCollectionDeleted({ id, scopeName }, deleted) {
      client.applyMutations([{ type: 'setCollectionDeleted', id, deleted }], scopeName);
    },
    setRecipeIncluded({ id, scopeName }, recipeId, isIncluded) {
      playSelectionHaptic();
      client.applyMutations([{ type: 'setCollectionRecipe', id, recipeId, isIncluded }], scopeName);
    },
    shareCollection({ id, name }) {
      const recipeIds = client.store.getState().personalRows.collections.get(id)?.recipeIds ?? [];
      client.applyMutations([{ type: 'createCollection', id, name, recipeIds }], 'shared');
    },
  };
}
