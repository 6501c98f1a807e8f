import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import { buildDraft } from '@weeknight/core/import/build-draft.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { findLinks } from '@weeknight/core/import/text/find-links.ts';
import {
  MAX_RECIPE_TEXT_LENGTH,
  parseRecipeText,
} from '@weeknight/core/import/text/parse-recipe-text.ts';
import { type ImportFailure, NO_RECIPE_MESSAGE } from '@weeknight/core/import/import-job.ts';

/** The machine's context. It is stored on every change, and the state is derived from it. */
export interface ImportProgress {
  url: string | null;
  /** Set while the server works on `url`. */
  jobId: string | null;
  /** Set while the user pastes a recipe. */
  text: string | null;
  /** Why `text` has no recipe, or why the server did not start the job. */
  errorMessage: string | null;
  /** Set once `url` has been fetched without a result. */
  failure: ImportFailure | null;
  /** Whether the user chose to import `url` although the household has its recipe. */
  allowsDuplicate: boolean;
  draft: RecipeDraft | null;
}

/** A field that the stored value lacks has its value from `NO_PROGRESS`. */
export const IMPORT_PROGRESS_KEY = defineStorageKey<Partial<ImportProgress>>('importProgress');

export const NO_PROGRESS: ImportProgress = {
  url: null,
  jobId: null,
  text: null,
  errorMessage: null,
  failure: null,
  allowsDuplicate: false,
  draft: null,
};

/**
 * Reads shared or pasted `text` as a recipe, or else as a link to fetch under `jobId`.
 * `failedUrl` is the link whose recipe the user is pasting, which stays the source.
 */
export function readSubmittedText(
  text: string,
  jobId: string,
  failedUrl: string | null,
): Partial<ImportProgress> {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) {
    return {
      text,
      errorMessage: 'That’s too much text. Paste only the ingredients and steps.',
    };
  }
  const [link = null] = findLinks(text);
  const recipe = parseRecipeText(text);
  if (recipe)
    return {
      ...NO_PROGRESS,
      draft: buildDraft(recipe, { sourceUrl: failedUrl ?? link, imagePath: null }),
    };
  if (link) return { ...NO_PROGRESS, url: link, jobId };
  return {
    text,
    errorMessage: `${NO_RECIPE_MESSAGE}. Include both ingredients and steps.`,
  };
}
