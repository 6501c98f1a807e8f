import { diffRecipeContent } from '@weeknight/core/import/recipe-edit.ts';
import { getSiteName } from '@weeknight/core/import/text/find-links.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useClientState } from '../../hooks/use-client.ts';
import { useImageUpload } from '../../hooks/use-image-upload.ts';
import { useServices } from '../../services/services-provider.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useTheme } from '../../ui/theme/use-theme.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { ShareRecipeRow } from './share-recipe-row.tsx';
import { useDeleteImport } from './use-delete-import.ts';

export function ImportActions({
  recipe: { id, title, sourceUrl },
}: {
  recipe: Recipe;
}): ReactElement {
  const { client, linkOpener } = useServices();
  const showToast = useShowToast();
  const deleteImport = useDeleteImport({ id, title });
  const { colors } = useTheme();
  const row = useClientState((state) => state.sharedRows.importedRecipes.get(id));
  const imageUpload = useImageUpload((imagePath) => {
    if (!row) return;
    const edit = diffRecipeContent(row, { ...row, imagePath });
    client.applyMutations([{ type: 'updateRecipe', id, edit }]);
    showToast({ message: 'Photo saved' });
  });

  function openSource(url: string): void {
    linkOpener.openUrl(url).catch(() => showToast({ message: 'Couldn’t open that link.' }));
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
        icon={ImagePlus}
        title={row?.imagePath ? 'Change photo' : 'Add a photo'}
        subtitle={imageUpload.errorMessage ?? undefined}
        aria-busy={imageUpload.isPending}
        trailing={imageUpload.isPending ? <ActivityIndicator color={colors.accent} /> : null}
        onPress={imageUpload.run}
      />
      {row && <ShareRecipeRow getContent={() => row} />}
      <ListRow
        icon={Trash}
        title="Delete recipe"
        isDestructive
        trailing={null}
        onPress={() => void deleteImport()}
      />
    </ListGroup>
  );
}
