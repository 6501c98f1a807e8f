import type { FoodItems, GroceryItem, StockItem } from '@weeknight/core/grocery/grocery-item.ts';
import type { Aisle } from '@weeknight/core/foods/aisles.ts';
import type { RowPosition } from './row-frame.tsx';

export type Cell = { key: string } & (
  | { type: 'noItems' | 'laterHeading' | 'stockHeading' }
  | { type: 'aisleHeading'; aisle: Aisle }
  | { type: 'item'; item: GroceryItem; position: RowPosition }
  | { type: 'stockItem'; item: StockItem; position: RowPosition }
);

function getPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function buildItemCells(items: GroceryItem[]): Cell[] {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    position: getPosition(index, items.length),
  }));
}

function buildAisleCells(items: GroceryItem[]): Cell[] {
  if (items.length === 0) return [{ type: 'noItems', key: 'noItems' }];
  return [...Map.groupBy(items, (item) => item.aisle)].flatMap(([aisle, aisleItems]): Cell[] => [
    { type: 'aisleHeading', key: aisle, aisle },
    ...buildItemCells(aisleItems),
  ]);
}

function buildLaterCells(items: GroceryItem[], isExpanded: boolean): Cell[] {
  if (items.length === 0) return [];
  return [
    { type: 'laterHeading', key: 'laterHeading' },
    ...buildItemCells(isExpanded ? items : []),
  ];
}

function buildStockCells(items: StockItem[]): Cell[] {
  if (items.length === 0) return [];
  const rows = items.map((item, index): Cell => ({
    type: 'stockItem',
    key: `stock:${item.foodKey}`,
    item,
    position: getPosition(index, items.length),
  }));
  return [{ type: 'stockHeading', key: 'stockHeading' }, ...rows];
}

export function buildCells(
  { items, laterItems, stockItems }: FoodItems,
  isLaterExpanded: boolean,
): Cell[] {
  return [
    ...buildAisleCells(items),
    ...buildLaterCells(laterItems, isLaterExpanded),
    ...buildStockCells(stockItems),
  ];
}
