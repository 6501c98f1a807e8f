import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { GroceryList } from '@weeknight/core/grocery/grocery-item.ts';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { useRefreshControl } from '../../../hooks/use-refresh-control.tsx';
import { ListCell } from '../../../ui/list-cell.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { buildCells, type Cell } from './build-cells.ts';
import { GroceryRow } from './grocery-row.tsx';
import { ListHeader } from './list-header.tsx';
import { NoItemsCard } from './no-items-card.tsx';
import { AisleHeading, LaterHeading, StockHeading } from './section-headings.tsx';
import { StockRow } from './stock-row.tsx';
import { useStableCells } from './use-stable-cells.ts';
import { useVisibleItems } from './use-visible-items.ts';

export function SectionedList({ list }: { list: GroceryList }): ReactElement {
  const [isLaterExpanded, setIsLaterExpanded] = useState(false);
  const [isAtTop, setIsAtTop] = useState(true);
  const items = useVisibleItems(list.items);
  const isOnline = useIsOnline();
  const pendingRowIds = useClientState((state) => (isOnline ? null : state.pendingRowIds));
  const cells = useStableCells(buildCells({ ...list, items }, { isLaterExpanded, pendingRowIds }));
  const refreshControl = useRefreshControl();

  const renderCell = useCallback(
    ({ item: cell }: ListRenderItemInfo<Cell>): ReactElement => {
      switch (cell.type) {
        case 'noItems':
          return <NoItemsCard />;
        case 'aisleHeading':
          return <AisleHeading aisle={cell.aisle} />;
        case 'item':
          return <GroceryRow item={cell.item} isPending={cell.isPending} position={cell} />;
        case 'laterHeading':
          return <LaterHeading isExpanded={isLaterExpanded} onChange={setIsLaterExpanded} />;
        case 'stockHeading':
          return <StockHeading />;
        case 'stockItem':
          return <StockRow item={cell.item} position={cell} />;
      }
    },
    [isLaterExpanded],
  );

  return (
    <FlashList
      testID="grocery-list"
      data={cells}
      CellRendererComponent={ListCell}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      // A row that is added above the visible ones must not move them. At the top it should show.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      ListHeaderComponent={ListHeader}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
});
