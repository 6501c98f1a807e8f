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
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { useDeleteImport } from './use-delete-import.ts';

export function ImportActions({
  recipe: { id, title, sourceUrl },
}: {
  recipe: Recipe;
}): ReactElement {
  const { linkOpener } = useServices();
  const showToast = useShowToast();
  const deleteImport = useDeleteImport({ id, title });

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
        icon={Trash}
        title="Delete recipe"
        isDestructive
        trailing={null}
        onPress={() => void deleteImport()}
      />
    </ListGroup>
  );
}
