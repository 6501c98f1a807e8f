import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useClient, useClientState } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { DownloadError } from '../../components/download-error.tsx';
import { RecipeSkeleton } from './recipe-skeleton.tsx';

export function MissingRecipe({ recipeId }: { recipeId: string }): ReactElement {
  const hasCatalogFailed = useClientState((state) => state.catalogStatus === 'failed');
  return (
    <Screen header={<NavigationHeader />} isScrollable={!hasCatalogFailed}>
      {hasCatalogFailed ? (
        <DownloadError subject="the recipes" />
      ) : (
        <MissingRecipeMessage recipeId={recipeId} />
      )}
    </Screen>
  );
}

function MissingRecipeMessage({ recipeId }: { recipeId: string }): ReactElement {
  const client = useClient();
  const isLoading = useClientState(
    (state) => state.catalogStatus === 'loading' || !state.hasLoadedRows,
  );
  const deletedRow = useClientState((state) => state.sharedRows.importedRecipes.get(recipeId));

  if (isLoading) return <RecipeSkeleton />;
  if (deletedRow) {
    return (
      <EmptyState
        icon={Trash}
        tone="neutral"
        title="This recipe was deleted"
        message={`You can still bring back “${deletedRow.title}”.`}
      >
        <Button
          label="Restore recipe"
          onPress={() =>
            client.applyMutations([{ type: 'setRecipeDeleted', id: recipeId, deleted: false }])
          }
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<Scene name="missingPage" />}
      title="Recipe not found"
      message="It may belong to another household, or have left the library."
    >
      <Button label="Browse dinners" onPress={() => router.dismissTo('/browse')} />
    </EmptyState>
  );
}
