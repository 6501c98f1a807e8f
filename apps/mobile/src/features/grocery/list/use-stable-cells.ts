import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Cell } from './build-cells.ts';

function createCellCache(): (cells: Cell[]) => Cell[] {
  let cellsByKey = new Map<string, Cell>();
  return (cells) => {
    const stableCells = cells.map((cell) => {
      const previousCell = cellsByKey.get(cell.key);
      return previousCell && shallow(previousCell, cell) ? previousCell : cell;
    });
    cellsByKey = new Map(stableCells.map((cell) => [cell.key, cell]));
    return stableCells;
  };
}

/** Keeps the identity of each unchanged cell, so that `FlashList` does not render it again. */
export function useStableCells(cells: Cell[]): Cell[] {
  const [reuseCells] = useState(createCellCache);
  return reuseCells(cells);
}
