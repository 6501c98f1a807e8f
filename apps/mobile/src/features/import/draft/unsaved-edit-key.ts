import { defineStorageKey, type StorageKey } from '@weeknight/client/storage/storage-key.ts';
import type { RecipeEdit } from '@weeknight/core/import/recipe-edit.ts';

export function getUnsavedEditKey(recipeId: string): StorageKey<RecipeEdit> {
  return defineStorageKey(`recipeDraft.${recipeId}`);
}
