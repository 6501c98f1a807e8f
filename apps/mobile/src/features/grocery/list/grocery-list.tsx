import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { formatGroceryItem } from '@weeknight/core/grocery/format-grocery-item.ts';
import type { GroceryItem } from '@weeknight/core/grocery/grocery-item.ts';
import type { Aisle } from '@weeknight/core/ingredients/aisles.ts';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { useRefreshControl } from '../../../hooks/use-refresh-control.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { AISLE_ICONS } from '../aisles/aisle-icons.ts';
import { useGroceryItems } from '../use-grocery-items.ts';
import { GroceryRow } from './grocery-row.tsx';
import { GroceryTitle } from './grocery-title.tsx';
import { ListToolbar } from './list-toolbar.tsx';

/** An aisle is the heading of the items that follow it. */
type Cell = Aisle | GroceryItem;

function isItem(cell: Cell | undefined): cell is GroceryItem {
  return typeof cell === 'object';
}

function insertHeadings(items: GroceryItem[]): Cell[] {
  return items.flatMap((item, index) =>
    item.aisle === items[index - 1]?.aisle ? [item] : [item.aisle, item],
  );
}

export function GroceryList(): ReactElement {
  const cells = insertHeadings(useGroceryItems());
  const { units } = useAccount().user;
  const isOnline = useIsOnline();
  const pendingRowIds = useClientState((state) => (isOnline ? null : state.pendingRowIds));
  const refreshControl = useRefreshControl();

  function renderCell({ item: cell, index }: ListRenderItemInfo<Cell>): ReactElement {
    if (!isItem(cell)) return <AisleHeading aisle={cell} />;
    return (
      <GroceryRow
        id={cell.id}
        text={formatGroceryItem(cell, units)}
        checked={cell.checked}
        recipeIds={cell.sourceRecipeIds}
        isPending={cell.portions.some(({ entry }) => pendingRowIds?.has(entry.id))}
        isFirst={!isItem(cells[index - 1])}
        isLast={!isItem(cells[index + 1])}
      />
    );
  }

  return (
    <FlashList
      testID="grocery-list"
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => (isItem(cell) ? cell.id : cell)}
      getItemType={(cell) => (isItem(cell) ? 'item' : 'heading')}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ListHeader}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function ListHeader(): ReactElement {
  return (
    <>
      <GroceryTitle />
      <ListToolbar />
    </>
  );
}

const AisleHeading = memo(function AisleHeading({ aisle }: { aisle: Aisle }): ReactElement {
  return (
    <SectionHeader title={aisle} size="small" icon={AISLE_ICONS[aisle]} style={styles.heading} />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
