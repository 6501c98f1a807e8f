import { defineStorageKey, type StorageKey } from '@weeknight/client/storage/storage-key.ts';
import type { ImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import type { DraftUpdate, RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import {
  applyRecipeEdit,
  diffRecipeContent,
  type RecipeEdit,
} from '@weeknight/core/import/recipe-edit.ts';
import { useClientState } from '../../../hooks/use-client.ts';
import { useStoredState } from '../../../hooks/use-stored-state.ts';
import { useServices } from '../../../services/services-provider.tsx';

interface UnsavedEdit {
  draft: RecipeDraft;
  /** Why an earlier save, whose changes are in `draft` again, was rejected. */
  rejectionMessage: string | undefined;
  updateDraft: (update: DraftUpdate) => void;
  discardEdit: () => void;
}

export function getUnsavedEditKey(recipeId: string): StorageKey<RecipeEdit | null> {
  return defineStorageKey(`recipeDraft.${recipeId}`);
}

/**
 * Stores only what the user changed, and applies it to the current `row`. Another member's edit
 * therefore appears in an open editor and survives its save.
 */
export function useUnsavedEdit(row: ImportedRecipe): UnsavedEdit {
  const { client, storage } = useServices();
  const editKey = getUnsavedEditKey(row.id);
  const [storedEdit, updateStoredEdit] = useStoredState(editKey, null);
  const rejections = useClientState((state) => state.rejectedGroups).flatMap((group) =>
    group.mutations.flatMap((mutation) =>
      mutation.type === 'updateRecipe' && mutation.id === row.id
        ? { group, edit: mutation.edit }
        : [],
    ),
  );

  function buildDraft(edit: RecipeEdit | null): RecipeDraft {
    const edits = rejections.map((rejection) => rejection.edit).concat(edit ?? []);
    return edits.reduce((content, nextEdit) => applyRecipeEdit(content, nextEdit), row);
  }

  function dismissRejections(): void {
    for (const { group } of rejections) client.dismissRejectedGroup(group.id);
  }

  return {
    draft: buildDraft(storedEdit),
    rejectionMessage: rejections.at(-1)?.group.message,
    updateDraft(update): void {
      updateStoredEdit((edit) => diffRecipeContent(row, update(buildDraft(edit))));
      // The stored edit now includes the rejected changes.
      dismissRejections();
    },
    discardEdit(): void {
      storage.remove(editKey);
      dismissRejections();
    },
  };
}
