import type { Mutation } from '../sync/mutation.ts';
import type { ScopeRows } from '../sync/scope-rows.ts';
import { arrangeItems } from './aisle-order.ts';
import { getEntryFields, type GroceryEntryFields } from './grocery-entry.ts';
import type { EntryPortion, GroceryItem } from './grocery-item.ts';
import { omitEmptyMutations } from './item-mutations.ts';
import { mergePortions } from './merge-portions.ts';
import {
  listReviewCandidates,
  REVIEW_STATUSES,
  type ReviewCandidate,
  type ReviewSource,
  type ReviewStatus,
} from './review-candidates.ts';

/** An item as it would appear on the list. Its entries are not stored yet. */
export interface ReviewItem extends GroceryItem {
  status: ReviewStatus;
}

function createUnsavedPortion({ fields, recipeId, quantity }: ReviewCandidate): EntryPortion {
  const entry = {
    ...fields,
    checks: [],
    checkedQuantity: 0,
    clearedQuantity: 0,
    deleted: false,
    updatedBy: null,
    createdAt: 0,
    editedAt: {},
  };
  return { entry, recipeId, quantity, checked: false, cumulativeQuantity: quantity ?? 1 };
}

/** Merges the ingredients of `sources` within each status. The result is ordered by status. */
export function buildGroceryReview(rows: ScopeRows, sources: ReviewSource[]): ReviewItem[] {
  const candidates = listReviewCandidates(rows, sources);
  return REVIEW_STATUSES.flatMap((status) => {
    const portions = candidates
      .filter((candidate) => candidate.status === status)
      .map(createUnsavedPortion);
    return arrangeItems(mergePortions(portions), rows).map((item) => ({
      ...item,
      id: `${status}:${item.id}`,
      status,
    }));
  });
}

export function isSelectedByDefault(item: ReviewItem): boolean {
  return item.status === 'needed';
}

function listEntryFields(items: ReviewItem[]): GroceryEntryFields[] {
  return items.flatMap((item) => item.portions.map(({ entry }) => getEntryFields(entry)));
}

/**
 * Adds the selected `items`. A needed item that the user deselected is stored as deleted, so that
 * later reviews remember the exclusion.
 */
export function buildReviewMutations(
  rows: ScopeRows,
  items: ReviewItem[],
  isSelected: (item: ReviewItem) => boolean,
): Mutation[] {
  const addedEntries = listEntryFields(
    items.filter((item) => item.status !== 'listed' && isSelected(item)),
  );
  const excludedEntries = listEntryFields(
    items.filter((item) => item.status === 'needed' && !isSelected(item)),
  ).filter(({ id }) => !rows.groceryEntries.has(id));
  return omitEmptyMutations([
    { type: 'addGroceryEntries', entries: [...addedEntries, ...excludedEntries] },
    { type: 'setGroceryEntriesDeleted', ids: excludedEntries.map(({ id }) => id), deleted: true },
  ]);
}

/** A planned quantity follows its plan entry, so a review at other servings updates that entry. */
export function buildServingsMutations(rows: ScopeRows, sources: ReviewSource[]): Mutation[] {
  return sources.flatMap(({ planEntryId: id, servings }): Mutation[] =>
    id === null || rows.planEntries.get(id)?.servings === servings
      ? []
      : [{ type: 'updatePlanEntry', id, changes: { servings } }],
  );
}
