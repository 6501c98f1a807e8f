import { object, string } from 'yup';
import { buildTextSchema, keySchema } from '../api/field-schemas.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateRow } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import { MAX_MERGED_NOTE_LENGTH, RATINGS, type RecipeFeedback } from './recipe-feedback.ts';

export const FEEDBACK_MUTATIONS = {
  /** `id` is the recipe's id. An omitted field is unchanged, and null clears it. */
  setRecipeFeedback: defineMutation({
    tableName: 'recipeFeedback',
    schema: object({
      id: keySchema,
      rating: string().oneOf(RATINGS).nullable(),
      note: buildTextSchema(MAX_MERGED_NOTE_LENGTH).nullable(),
    }),
    listTargetIds: ({ id }) => [id],
    apply(feedback: Table<RecipeFeedback>, { id, rating, note }, context) {
      // A new row's fields have edit time 0, so an older edit of the omitted field still applies.
      const row: RecipeFeedback =
        feedback.get(id) ??
        createRow({ id, rating: null, note: null }, { ...context, editedAt: 0 });
      return [updateRow(row, { rating, note }, context)];
    },
  }),
};
