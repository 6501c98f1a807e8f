import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { useRefreshControl } from '../../../hooks/use-refresh-control.tsx';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Scene } from '../../../ui/scene.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { ConnectionError } from '../../../components/connection-error.tsx';
import { useGroceryList } from '../use-grocery-list.ts';
import { ListHeader } from './list-header.tsx';
import { ListSkeleton } from './list-skeleton.tsx';

/** The states without items: loading, not loaded while offline, first use and empty. */
export function EmptyList(): ReactElement {
  const hasLoadedRows = useClientState((state) => state.hasLoadedRows);
  const isCatalogLoading = useClientState((state) => state.catalogStatus === 'loading');
  const lacksRecipes = useGroceryList().unavailableGroups.length > 0;
  const isLoaded = hasLoadedRows && !(isCatalogLoading && lacksRecipes);
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ListHeader />
      {isLoaded ? <NoItemsState /> : <LoadingState />}
    </ScrollView>
  );
}

function LoadingState(): ReactElement {
  const isOnline = useIsOnline();
  if (isOnline) return <ListSkeleton />;
  return (
    <ConnectionError
      title="Couldn’t load your list"
      message="It will appear when you’re back online. You can already add items."
    />
  );
}

function NoItemsState(): ReactElement {
  const isFirstUse = useClientState(
    ({ sharedRows }) => sharedRows.manualItems.size + sharedRows.purchases.size === 0,
  );
  return (
    <EmptyState
      title={isFirstUse ? 'A list that writes itself' : 'Your list is empty'}
      message="Plan a dinner and what it needs shows up here."
      illustration={isFirstUse && <Scene name="groceryList" />}
      icon={isFirstUse ? undefined : ShoppingBasket}
      tone="success"
    >
      <Button label="Find a dinner" onPress={() => router.navigate('/browse')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
