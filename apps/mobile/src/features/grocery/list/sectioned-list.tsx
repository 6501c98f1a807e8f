import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { GroceryItem, GroceryList } from '@weeknight/core/grocery/grocery-item.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../hooks/use-account.ts';
import { useClientState } from '../../../hooks/use-client.ts';
import { useIsOnline } from '../../../hooks/use-is-online.ts';
import { useRefreshControl } from '../../../hooks/use-refresh-control.tsx';
import { useToday } from '../../../hooks/use-today.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { buildCells, type Cell } from './build-cells.ts';
import { GroceryRow } from './grocery-row.tsx';
import { ListHeader } from './list-header.tsx';
import { NoItemsCard } from './no-items-card.tsx';
import { AisleHeading, LaterHeading, StockHeading } from './section-headings.tsx';
import { StockRow } from './stock-row.tsx';
import { useVisibleItems } from './use-visible-items.ts';

function listRowIds({ manualItems, lots }: GroceryItem): string[] {
  return [...manualItems, ...lots.flatMap((lot) => lot.purchase ?? [])].map((row) => row.id);
}

export function SectionedList({ list }: { list: GroceryList }): ReactElement {
  const [isLaterExpanded, setIsLaterExpanded] = useState(false);
  const [isAtTop, setIsAtTop] = useState(true);
  const items = useVisibleItems(list.items);
  const { units } = useAccount().user;
  const today = useToday();
  const isOnline = useIsOnline();
  const pendingRowIds = useClientState((state) => (isOnline ? null : state.pendingRowIds));
  const refreshControl = useRefreshControl();

  function renderCell({ item: cell }: ListRenderItemInfo<Cell>): ReactElement {
    switch (cell.type) {
      case 'noItems':
        return <NoItemsCard list={list} />;
      case 'aisleHeading':
        return <AisleHeading aisle={cell.aisle} />;
      case 'item': {
        const isPending = listRowIds(cell.item).some((id) => pendingRowIds?.has(id));
        return (
          <GroceryRow
            item={cell.item}
            unitSystem={units}
            isPending={isPending}
            {...cell.position}
          />
        );
      }
      case 'laterHeading':
        return (
          <LaterHeading
            items={list.laterItems}
            isExpanded={isLaterExpanded}
            onChange={setIsLaterExpanded}
          />
        );
      case 'stockHeading':
        return <StockHeading />;
      case 'stockItem':
        return <StockRow item={cell.item} unitSystem={units} today={today} {...cell.position} />;
    }
  }

  return (
    <FlashList
      testID="grocery-list"
      data={buildCells({ ...list, items }, isLaterExpanded)}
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
