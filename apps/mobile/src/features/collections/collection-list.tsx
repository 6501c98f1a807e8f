import { FlashList } from '@shopify/flash-list';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/use-refresh-control.tsx';
import { GridCell, useColumnCount } from '../../ui/grid.tsx';
import { ListCell } from '../../ui/list-cell.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { HouseholdRecipeCard } from '../browse/household-recipe-card.tsx';
import { useScrollReset } from '../browse/use-scroll-reset.ts';

interface CollectionListProps {
  recipes: CatalogRecipe[];
  header?: ReactNode;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  emptyState: ReactNode;
  /** Renders a button over a corner of a recipe's image. */
  renderAction?: (recipe: CatalogRecipe) => ReactNode;
}

export function CollectionList({
  recipes,
  header,
  scrollResetKey = '',
  emptyState,
  renderAction,
}: CollectionListProps): ReactElement {
  const columnCount = useColumnCount();
  const refreshControl = useRefreshControl();
  const listRef = useScrollReset<CatalogRecipe>(scrollResetKey);
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      ref={listRef}
      data={recipes}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <GridCell index={index}>
          <HouseholdRecipeCard recipe={item} action={renderAction?.(item)} />
        </GridCell>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.lg },
  empty: { padding: SPACING.screen },
});
