import {
  applyRecipeEdit,
  diffRecipeContent,
  isEmptyEdit,
  type RecipeEdit,
} from '@weeknight/core/import/recipe-edit.ts';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactElement } from 'react';
import { useClientState } from '../../hooks/use-client.ts';
import { useServices } from '../../services/services-provider.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { DraftScreen } from './draft/draft-screen.tsx';
import { getUnsavedEditKey } from './draft/unsaved-edit-key.ts';

/**
 * Edits a saved import. Only the unsaved changes are stored, and they are shown over the current
 * row, so another member's edit appears in an open editor and survives its save.
 */
export function EditRecipeScreen({ recipeId }: { recipeId: string }): ReactElement {
  const { client, storage } = useServices();
  const row = useClientState((state) => state.sharedRows.importedRecipes.get(recipeId));
  const showToast = useShowToast();
  const editKey = getUnsavedEditKey(recipeId);
  const [unsavedEdit, setUnsavedEdit] = useState(() => storage.read(editKey));

  useEffect(() => {
    if (unsavedEdit) storage.write(getUnsavedEditKey(recipeId), unsavedEdit);
  }, [unsavedEdit, recipeId, storage]);

  function closeEditor(): void {
    storage.remove(editKey);
    navigateBack();
  }

  if (!row || row.deleted) {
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
  const buildDraft = (edit: RecipeEdit | null): typeof row =>
    edit ? applyRecipeEdit(row, edit) : row;
  return (
    <DraftScreen
      purpose="edit"
      draft={buildDraft(unsavedEdit)}
      onUpdate={(update) =>
        setUnsavedEdit((edit) => diffRecipeContent(row, update(buildDraft(edit))))
      }
      onDiscard={unsavedEdit && !isEmptyEdit(unsavedEdit) ? closeEditor : undefined}
      onSave={(content) => {
        const edit = diffRecipeContent(row, content);
        if (!isEmptyEdit(edit)) {
          client.applyMutations([{ type: 'updateRecipe', id: recipeId, edit }]);
          playSuccessHaptic();
          showToast({ message: 'Recipe updated' });
        }
        closeEditor();
      }}
    />
  );
}
