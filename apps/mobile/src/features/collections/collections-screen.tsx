import { FlashList } from '@shopify/flash-list';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { useImportedRecipes } from '../../hooks/use-imported-recipes.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { PinnedContent } from '../../ui/font-scale.tsx';
import { GridSkeleton } from '../../ui/grid-skeleton.tsx';
import { GridCell, useColumnCount } from '../../ui/grid.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { ListCell } from '../../ui/list-cell.tsx';
import { Scene } from '../../ui/scene.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { DownloadError } from '../../components/download-error.tsx';
import { useOpenImport } from '../browse/use-open-import.ts';
import {
  CollectionCard,
  describeCollection,
  type CollectionCardProps,
} from './collection-card.tsx';
import { PendingImports } from './pending-imports.tsx';
import { useCollections } from './use-collections.ts';

function openNewCollection(): void {
  router.push('/new-collection');
}

export function CollectionsScreen(): ReactElement {
  const hasLoadedRows = useClientState((state) => state.hasLoadedRows);
  const isOnline = useIsOnline();
  return (
    <TabScreen>
      <PinnedContent>
        <LargeTitle
          eyebrow="Your cookbook"
          title="Collections"
          style={styles.title}
          trailing={<IconButton icon={Plus} label="New collection" onPress={openNewCollection} />}
        />
      </PinnedContent>
      {hasLoadedRows && <CollectionGrid />}
      {!hasLoadedRows && isOnline && <GridSkeleton label="Loading collections" />}
      {!hasLoadedRows && !isOnline && <DownloadError subject="your collections" />}
    </TabScreen>
  );
}

function CollectionGrid(): ReactElement {
  const hasHousehold = useAccount().household !== null;
  const collections = useCollections();
  const importedRecipes = useImportedRecipes();
  const columnCount = useColumnCount();
  const refreshControl = useRefreshControl();
  if (collections.length === 0 && importedRecipes.length === 0) return <NoCollections />;

  const importedSubtitle =
    importedRecipes.length > 0 ? formatCount(importedRecipes.length, 'recipe') : 'Your own recipes';
  const importedCard = {
    id: 'imported',
    name: 'Imported',
    subtitle: importedSubtitle,
    recipes: importedRecipes,
    icon: Link,
  };
  const collectionCards = collections.map((collection) => ({
    ...collection,
    subtitle: describeCollection(collection, hasHousehold),
  }));
  // An archive can add dozens of collections, which must not hide the list of all its recipes.
  const cards: CollectionCardProps[] =
    importedRecipes.length > 0
      ? [importedCard, ...collectionCards]
      : [...collectionCards, importedCard];
  return (
    <FlashList
      data={cards}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <GridCell index={index}>
          <CollectionCard {...item} />
        </GridCell>
      )}
      ListHeaderComponent={<PendingImports />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}

function NoCollections(): ReactElement {
  const openImport = useOpenImport();
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <PendingImports />
      <View style={styles.emptyContent}>
        <EmptyState
          illustration={<Scene name="cookbook" />}
          title="Keep the ones you love"
          message="Gather favorites, dinners to try and recipes from around the web."
        >
          <Button label="Start a collection" onPress={openNewCollection} />
          <Button label="Import a recipe" variant="text" onPress={openImport} />
        </EmptyState>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  scrollContent: { flexGrow: 1 },
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
