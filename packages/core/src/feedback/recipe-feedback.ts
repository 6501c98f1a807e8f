import type { SyncedRow } from '../rows/synced-row.ts';

/** `loved` recipes are the household's favorites. */
export const RATINGS = ['loved', 'fine', 'never'] as const;
export type Rating = (typeof RATINGS)[number];

export const MAX_FEEDBACK_NOTE_LENGTH = 1000;
/** A join concatenates the new member's note with the household's, and the result must stay editable. */
export const MAX_MERGED_NOTE_LENGTH = 50 * MAX_FEEDBACK_NOTE_LENGTH;

/** A household's opinion of a library, signature or imported recipe. `id` is the recipe's id. */
export interface RecipeFeedback extends SyncedRow {
  rating: Rating | null;
  note: string | null;
}

export type RatingsById = ReadonlyMap<string, Pick<RecipeFeedback, 'rating'>>;
