import type { ListName, RecipeLine } from '@weeknight/core/import/recipe-content.ts';
import type { DraftUpdate } from '@weeknight/core/import/recipe-draft.ts';
import { useState } from 'react';
import { useServices } from '../../../services/services-provider.tsx';

/** Edits the lines of both lists of a draft. At most one line is open at a time. */
export interface LineEditor {
  openLineId: string | null;
  openLine: (id: string | null) => void;
  createLine: (text: string) => RecipeLine;
  /** Inserts `line` at `index`, and removes it from its previous position in either list. */
  insertLine: (line: RecipeLine, listName: ListName, index?: number) => void;
  replaceLine: (id: string, replacements: RecipeLine[]) => void;
}

export function useLineEditor(onUpdate: (update: DraftUpdate) => void): LineEditor {
  const { generateId } = useServices();
  const [openLineId, openLine] = useState<string | null>(null);

  function replaceLine(id: string, replacements: RecipeLine[]): void {
    const replaceInList = (lines: RecipeLine[]): RecipeLine[] =>
      lines.flatMap((line) => (line.id === id ? replacements : line));
    onUpdate((draft) => ({
      ...draft,
      ingredients: replaceInList(draft.ingredients),
      steps: replaceInList(draft.steps),
    }));
  }

  function insertLine(line: RecipeLine, listName: ListName, index = Infinity): void {
    replaceLine(line.id, []);
    onUpdate((draft) => ({
      ...draft,
      [listName]: [...draft[listName].slice(0, index), line, ...draft[listName].slice(index)],
    }));
  }

  return {
    openLineId,
    openLine,
    createLine: (text) => ({ id: generateId(), text }),
    insertLine,
    replaceLine,
  };
}
