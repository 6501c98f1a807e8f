import type { Aisle } from '@weeknight/core/foods/aisles.ts';
import {
  listManualItemIds,
  listPurchaseIds,
  type FoodItems,
  type GroceryItem,
  type StockItem,
} from '@weeknight/core/grocery/grocery-item.ts';
import type { RowPosition } from './row-frame.tsx';

/** The fields are flat, so that a shallow comparison finds the cells that an edit left unchanged. */
export type Cell = { key: string } & (
  | { type: 'noItems' | 'laterHeading' | 'stockHeading' }
  | { type: 'aisleHeading'; aisle: Aisle }
  | ({ type: 'item'; item: GroceryItem; isPending: boolean } & RowPosition)
  | ({ type: 'stockItem'; item: StockItem } & RowPosition)
);

interface CellOptions {
  isLaterExpanded: boolean;
  /** The rows whose edits are waiting for a connection. Null while online. */
  pendingRowIds: ReadonlySet<string> | null;
}

function getPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function buildItemCells(items: GroceryItem[], { pendingRowIds }: CellOptions): Cell[] {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isPending: [...listManualItemIds(item), ...listPurchaseIds(item)].some((id) =>
      pendingRowIds?.has(id),
    ),
    ...getPosition(index, items.length),
  }));
}

function buildAisleCells(items: GroceryItem[], options: CellOptions): Cell[] {
  if (items.length === 0) return [{ type: 'noItems', key: 'noItems' }];
  return [...Map.groupBy(items, (item) => item.aisle)].flatMap(([aisle, aisleItems]): Cell[] => [
    { type: 'aisleHeading', key: aisle, aisle },
    ...buildItemCells(aisleItems, options),
  ]);
}

function buildLaterCells(items: GroceryItem[], options: CellOptions): Cell[] {
  if (items.length === 0) return [];
  return [
    { type: 'laterHeading', key: 'laterHeading' },
    ...buildItemCells(options.isLaterExpanded ? items : [], options),
  ];
}

function buildStockCells(items: StockItem[]): Cell[] {
  if (items.length === 0) return [];
  const rows = items.map((item, index): Cell => ({
    type: 'stockItem',
    key: `stock:${item.foodKey}`,
    item,
    ...getPosition(index, items.length),
  }));
  return [{ type: 'stockHeading', key: 'stockHeading' }, ...rows];
}

export function buildCells(
  { items, laterItems, stockItems }: FoodItems,
  options: CellOptions,
): Cell[] {
  return [
    ...buildAisleCells(items, options),
    ...buildLaterCells(laterItems, options),
    ...buildStockCells(stockItems),
  ];
}
