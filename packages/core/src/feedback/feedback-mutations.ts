import { object, string } from 'yup';
import { buildTextSchema, keySchema } from '../api/field-schemas.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateRow } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import { replaceSeenParts } from '../text/replace-seen-parts.ts';
import { MAX_MERGED_NOTE_LENGTH, RATINGS, type RecipeFeedback } from './recipe-feedback.ts';

const noteSchema = buildTextSchema(MAX_MERGED_NOTE_LENGTH);

export const FEEDBACK_MUTATIONS = {
  /** `id` is the recipe's id. An omitted field is unchanged, and null clears it. */
  setRecipeFeedback: defineMutation({
    tableName: 'recipeFeedback',
    schema: object({
      id: keySchema,
      rating: string().oneOf(RATINGS).nullable(),
      note: noteSchema.nullable(),
      /** The note that the user edited. */
      seenNote: noteSchema,
    }),
    listTargetIds: ({ id }) => [id],
    apply(feedback: Table<RecipeFeedback>, { id, rating, note, seenNote = '' }, context) {
      // A new row has edit time 0, so a rating that is older than its note still applies.
      const row: RecipeFeedback =
        feedback.get(id) ??
        createRow({ id, rating: null, note: null }, { ...context, editedAt: 0 });
      const ratedRow = updateRow(row, { rating }, context);
      if (note === undefined) return [ratedRow];
      const edit = { seenText: seenNote, newText: note ?? '' };
      const mergedNote = replaceSeenParts(row.note, edit, '\n');
      return [{ ...ratedRow, note: mergedNote, updatedBy: context.userId }];
    },
  }),
};
