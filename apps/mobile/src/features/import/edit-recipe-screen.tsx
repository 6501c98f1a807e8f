import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { convertRecipeToDraft } from '@weeknight/core/import/build-draft.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactElement } from 'react';
import { useRecipe } from '../../hooks/use-recipes.ts';
import { useServices } from '../../services/services-provider.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { DraftScreen } from './draft/draft-screen.tsx';
import { useSaveRecipe } from './use-save-recipe.ts';

/** Edits a saved import. Unsaved changes are stored, so leaving the screen loses nothing. */
export function EditRecipeScreen({ recipeId }: { recipeId: string }): ReactElement {
  const { storage } = useServices();
  const recipe = useRecipe(recipeId);
  const saveRecipe = useSaveRecipe();
  const showToast = useShowToast();
  const draftKey = defineStorageKey<RecipeDraft>(`recipeDraft.${recipeId}`);
  const [editedDraft, setEditedDraft] = useState(() => storage.read(draftKey));

  useEffect(() => {
    if (editedDraft) storage.write(draftKey, editedDraft);
  }, [editedDraft, draftKey, storage]);

  function closeEditor(): void {
    storage.remove(draftKey);
    navigateBack();
  }

  if (recipe?.source !== 'import' || recipe.requiresEntitlement) {
    return (
      <Screen header={<NavigationHeader />}>
        <EmptyState
          icon={FileX}
          title="This recipe is gone"
          message="It was deleted, or it belongs to a household that you have left."
        />
      </Screen>
    );
  }
  const draft = editedDraft ?? convertRecipeToDraft(recipe);
  return (
    <DraftScreen
      purpose="edit"
      draft={draft}
      onUpdate={(update) => setEditedDraft((current) => update(current ?? draft))}
      onDiscard={editedDraft ? closeEditor : undefined}
      onSave={(validDraft) => {
        saveRecipe(validDraft, recipeId);
        showToast({ message: 'Recipe updated' });
        closeEditor();
      }}
    />
  );
}
