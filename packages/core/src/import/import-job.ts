import type { RecipeDraft } from './recipe-draft.ts';

export const NO_RECIPE_MESSAGE = "Couldn't find a recipe here";

export interface ImportJob {
  id: string;
  url: string;
  status: 'queued' | 'parsing' | 'draft' | 'failed';
  /** Set when `status` is `failed`. */
  error: string | null;
  /** Set when `status` is `draft`. */
  draft: RecipeDraft | null;
}
