import type { RecipeDraft } from './recipe-draft.ts';

export const NO_RECIPE_MESSAGE = "Couldn't find a recipe here";

/** The limit of a fetched or uploaded page or image, after decompression. */
export const MAX_RESOURCE_BYTES = 5_000_000;

/** After `rejected`, the site may still serve the page to the user's device. */
export type ImportFailureReason = 'rejected' | 'timeout' | 'unreachable' | 'no_recipe';

export interface ImportFailure {
  reason: ImportFailureReason;
  /** The page that failed: the imported link, or the recipe page that its post links to. */
  url: string;
}

/** Exactly one field is null. */
export interface ImportResult {
  draft: RecipeDraft | null;
  failure: ImportFailure | null;
}

export interface ImportJob {
  id: string;
  url: string;
  status: 'queued' | 'parsing' | 'draft' | 'failed';
  /** Set when `status` is `failed`, like `failure`. */
  error: string | null;
  failure: ImportFailure | null;
  /** Set when `status` is `draft`. */
  draft: RecipeDraft | null;
}
