import {
  buildGroceryReview,
  buildReviewMutations,
  buildServingsMutations,
  isSelectedByDefault,
  type ReviewItem,
} from '@weeknight/core/grocery/grocery-review.ts';
import { useCallback, useState } from 'react';
import { useClient } from '../../../hooks/use-client.ts';
import { useRecipesById } from '../../../hooks/use-recipes.ts';
import { useToday } from '../../../hooks/use-today.ts';
import {
  resolveReviewRequest,
  type ReviewParams,
  type ReviewRequest,
} from './resolve-review-request.ts';

export type SetSelected = (items: ReviewItem[], isSelected: boolean) => void;

interface Review extends ReviewRequest {
  items: ReviewItem[];
  selectedIds: ReadonlySet<string>;
  setSelected: SetSelected;
  addSelectedItems: () => void;
}

/** Builds the review once, so that its rows do not move while the user selects them. */
export function useReview(params: ReviewParams): Review {
  const client = useClient();
  const recipesById = useRecipesById();
  const today = useToday();
  const [{ request, items }] = useState(() => {
    const rows = client.store.getState().sharedRows;
    const request = resolveReviewRequest(params, rows, recipesById, today);
    return { request, items: buildGroceryReview(rows, request.sources) };
  });
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(items.filter(isSelectedByDefault).map(({ id }) => id)),
  );

  const setSelected = useCallback<SetSelected>((changedItems, isSelected) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      for (const { id } of changedItems) {
        if (isSelected) ids.add(id);
        else ids.delete(id);
      }
      return ids;
    });
  }, []);

  function addSelectedItems(): void {
    const rows = client.store.getState().sharedRows;
    const updatesServings = params.planEntryId !== undefined && selectedIds.size > 0;
    client.applyMutations([
      ...(updatesServings ? buildServingsMutations(rows, request.sources) : []),
      ...buildReviewMutations(rows, items, ({ id }) => selectedIds.has(id)),
    ]);
  }

  return { ...request, items, selectedIds, setSelected, addSelectedItems };
}
