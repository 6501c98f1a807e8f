import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

export function ImportActions({
  recipe: { id, title, sourceUrl },
}: {
  recipe: Recipe;
}): ReactElement {
  const { client, linkOpener } = useServices();
  const showToast = useShowToast();

  function openSource(url: string): void {
    linkOpener.openUrl(url).catch(() => showToast({ message: 'Couldn’t open that link.' }));
  }

  function setDeleted(deleted: boolean): void {
    client.applyMutations([{ type: 'setRecipeDeleted', id, deleted }]);
  }

  function deleteRecipe(): void {
    navigateBack();
    setDeleted(true);
    showToast({
      message: `Deleted “${title}”`,
      action: { label: 'Undo', onPress: () => setDeleted(false) },
    });
  }

  return (
    <ListGroup>
      {sourceUrl !== null && (
        <ListRow
          role="link"
          icon={ExternalLink}
          title="View the original"
          subtitle={getSiteName(sourceUrl)}
          onPress={() => openSource(sourceUrl)}
        />
      )}
      <ListRow
        icon={Pencil}
        title="Edit recipe"
        onPress={() => router.push({ pathname: '/import', params: { recipeId: id } })}
      />
      <ListRow
        icon={Trash}
        title="Delete recipe"
        isDestructive
        trailing={null}
        onPress={deleteRecipe}
      />
    </ListGroup>
  );
}
