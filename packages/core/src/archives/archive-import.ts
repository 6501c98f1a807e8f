import { LIMITS } from '../api/limits.ts';

/** No stored recipe is smaller, so no household has more recipes than an import accepts. */
const MIN_RECIPE_ROW_BYTES = 320;
const MAX_RECIPE_COUNT = LIMITS.activeBytesPerQuota / MIN_RECIPE_ROW_BYTES;

export const ARCHIVE_LIMITS = {
  fileBytes: 2_000_000_000,
  /** The size of every uploaded chunk but the last. */
  chunkBytes: 2_000_000,
  /** One file inside an archive, after decompression. */
  entryBytes: 40_000_000,
  /** Each recipe, its image, and the manifest. */
  entryCount: 2 * MAX_RECIPE_COUNT + 1,
  recipeCount: MAX_RECIPE_COUNT,
} as const;

/** Why a whole file was not imported. */
export const ARCHIVE_ERROR_MESSAGES = {
  unknown_format:
    'This isn’t an export from Paprika, Mela, Crouton, Recipe Keeper or Weeknight. Export your recipes again, in that app’s own format.',
  nested_archive: 'The export is inside this ZIP file. Unzip it, then choose the export itself.',
  damaged: 'This file is damaged or incomplete. Export your recipes again.',
  encrypted: 'This file has a password. Export your recipes again without one.',
  too_large: 'This file is over 2 GB. Export your recipes in a few smaller batches.',
  too_many_recipes: 'This file has too many recipes. Export them in a few smaller batches.',
  internal_error:
    'Something went wrong on our side. Choose the file again: nothing will be added twice.',
} as const;
export type ArchiveErrorCode = keyof typeof ARCHIVE_ERROR_MESSAGES;

/** Why a recipe that was added needs the user's review. */
export const WARNING_LABELS = {
  no_title: 'No name',
  no_ingredients: 'No ingredients',
  no_steps: 'No steps',
  truncated: 'Too long, so shortened',
  unreadable_image: 'Photo couldn’t be read',
  guessed_servings: 'Servings are a guess',
} as const;
export type ArchiveWarning = keyof typeof WARNING_LABELS;

export const SKIP_REASON_LABELS = {
  duplicate: 'Already in Weeknight',
  empty: 'Nothing in it',
  damaged: 'Damaged in the file',
  too_large: 'Over 40 MB with its photos',
  no_access: 'Your subscription ended',
  no_space: 'No room for more recipes',
} as const;
export type SkipReason = keyof typeof SKIP_REASON_LABELS;

export interface ArchiveItemResult {
  title: string;
  /** The recipe that was added, or the existing one of a duplicate. */
  recipeId: string | null;
  /** Null if the recipe was added. */
  skipReason: SkipReason | null;
  warnings: ArchiveWarning[];
}

export interface ArchiveImport {
  status: 'uploading' | 'importing' | 'done' | 'failed';
  receivedByteCount: number;
  /** The number of recipes in the file. Zero until it has been opened. */
  itemCount: number;
  processedItemCount: number;
  /** In the file's order. Empty until `status` is `done`. */
  items: ArchiveItemResult[];
  /** Set when `status` is `failed`. */
  errorMessage: string | null;
}
