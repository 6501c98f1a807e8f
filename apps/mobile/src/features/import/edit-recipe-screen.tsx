import type { ImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import { diffRecipeContent, isEmptyEdit } from '@weeknight/core/import/recipe-edit.ts';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useClient, useClientState } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { DraftScreen } from './draft/draft-screen.tsx';
import { useUnsavedEdit } from './draft/use-unsaved-edit.ts';

export function EditRecipeScreen({ recipeId }: { recipeId: string }): ReactElement {
  const row = useClientState((state) => state.sharedRows.importedRecipes.get(recipeId));
  if (row && !row.deleted) return <RecipeEditor row={row} />;
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon={FileX}
        title="This recipe is gone"
        message="It was deleted, or it belongs to a household that you have left."
      >
        <Button label="See your recipes" onPress={() => router.dismissTo('/collection/imported')} />
      </EmptyState>
    </Screen>
  );
}

function RecipeEditor({ row }: { row: ImportedRecipe }): ReactElement {
  const client = useClient();
  const showToast = useShowToast();
  const { draft, rejectionMessage, updateDraft, discardEdit } = useUnsavedEdit(row);

  function closeEditor(): void {
    discardEdit();
    navigateBack();
  }

  function saveContent(content: RecipeContent): void {
    const edit = diffRecipeContent(row, content);
    closeEditor();
    if (isEmptyEdit(edit)) return;
    const { isQueued } = client.applyMutations([{ type: 'updateRecipe', id: row.id, edit }]);
    if (!isQueued) return;
    playSuccessHaptic();
    showToast({ message: 'Recipe updated' });
  }

  return (
    <DraftScreen
      purpose="edit"
      draft={draft}
      notice={rejectionMessage && `These changes aren’t saved yet. ${rejectionMessage}`}
      onUpdate={updateDraft}
      onDiscard={isEmptyEdit(diffRecipeContent(row, draft)) ? undefined : closeEditor}
      onSave={saveContent}
    />
  );
}
