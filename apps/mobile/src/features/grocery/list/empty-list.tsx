import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { useRefreshControl } from '../../../hooks/use-refresh-control.tsx';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { DishFan } from '../../../ui/recipes/dish-fan.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { ConnectionError } from '../../shell/connection-error.tsx';
import { ListSkeleton } from '../list-skeleton.tsx';
import { GroceryTitle } from './grocery-title.tsx';
import { OfflineBanner } from './offline-banner.tsx';
import { useWeekReviewAction } from './use-week-review-action.ts';

/** The states without items: loading, not loaded while offline, first use and empty. */
export function EmptyList(): ReactElement {
  const hasLoadedRows = useClientState((state) => state.hasLoadedRows);
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <GroceryTitle />
      {hasLoadedRows && <OfflineBanner />}
      {hasLoadedRows ? <NoItemsState /> : <LoadingState />}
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
  const isFirstUse = useClientState((state) => state.sharedRows.groceryEntries.size === 0);
  const weekReviewAction = useWeekReviewAction();
  const message = isFirstUse
    ? 'Add your dinners and we’ll total what they need, or type an item below.'
    : 'You’re all stocked up. Add more dinners, or type an item below.';

  return (
    <EmptyState
      title={isFirstUse ? 'A list that writes itself' : 'Nothing to buy'}
      message={message}
      illustration={isFirstUse && <DishFan names={['tacos', 'salmon', 'spaghetti']} />}
      icon={isFirstUse ? undefined : ShoppingBasket}
      tone="success"
    >
      {weekReviewAction ? (
        <Button {...weekReviewAction} />
      ) : (
        <Button label="Find a dinner" onPress={() => router.navigate('/browse')} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
