import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { CollectionActions } from './collection-actions.tsx';
import { describeCollection } from './collection-card.tsx';
import { CollectionList } from './collection-list.tsx';
import { useCollectionEditor } from './use-collection-editor.ts';
import { useCollection, type ResolvedCollection } from './use-collections.ts';

export function CollectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const collection = useCollection(id);
  if (collection) return <CollectionDetail collection={collection} />;
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon={Bookmark}
        tone="neutral"
        title="This collection is gone"
        message="It was deleted, or it belongs to another household."
      >
        <Button label="See your collections" onPress={() => router.dismissTo('/collections')} />
      </EmptyState>
    </Screen>
  );
}

function CollectionDetail({ collection }: { collection: ResolvedCollection }): ReactElement {
  const hasHousehold = useAccount().household !== null;
  const { setRecipeIncluded } = useCollectionEditor();
  const showToast = useShowToast();

  function removeRecipe({ id, title }: CatalogRecipe): void {
    setRecipeIncluded(collection, id, false);
    showToast({
      message: `Removed “${title}”`,
      action: { label: 'Undo', onPress: () => setRecipeIncluded(collection, id, true) },
    });
  }

  function openRecipePicker(): void {
    router.push({ pathname: '/add-to-collection', params: { collectionId: collection.id } });
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader trailing={<CollectionActions collection={collection} />} />}
      footer={<Button label="Add dinners" icon={Plus} onPress={openRecipePicker} />}
    >
      <CollectionList
        recipes={collection.recipes}
        header={
          <LargeTitle
            eyebrow={describeCollection(collection, hasHousehold)}
            title={collection.name}
          />
        }
        emptyState={
          <EmptyState
            illustration={<Scene name="bookmark" />}
            title="Nothing here yet"
            message="Add dinners below, or tap the bookmark on any recipe."
          />
        }
        renderAction={(recipe) => (
          <IconButton
            icon={Bookmark}
            isFilled
            tone="surface"
            size={32}
            label={`Remove ${recipe.title}`}
            onPress={() => removeRecipe(recipe)}
          />
        )}
      />
    </Screen>
  );
}
