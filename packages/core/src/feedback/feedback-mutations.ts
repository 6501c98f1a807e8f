import { object, string } from 'yup';
import { buildTextSchema, keySchema } from '../api/field-schemas.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateRow, type EditContext } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import { mergeNotes } from './merge-notes.ts';
import { MAX_MERGED_NOTE_LENGTH, RATINGS, type RecipeFeedback } from './recipe-feedback.ts';

const noteSchema = buildTextSchema(MAX_MERGED_NOTE_LENGTH);

/** Replaces the lines of `seenNote`, and keeps those that a join or another device has added. */
function replaceNote(
  row: RecipeFeedback,
  seenNote: string,
  note: string,
  { userId }: EditContext,
): RecipeFeedback {
  const seenLines = new Set(seenNote.split('\n'));
  const unseenLines = (row.note ?? '').split('\n').filter((line) => !seenLines.has(line));
  return { ...row, note: mergeNotes(unseenLines.join('\n').trim(), note), updatedBy: userId };
}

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
      return [note === undefined ? ratedRow : replaceNote(ratedRow, seenNote, note ?? '', context)];
    },
  }),
};
