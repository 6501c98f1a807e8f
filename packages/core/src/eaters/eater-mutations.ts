import { boolean, object } from 'yup';
import { keySchema, nameSchema } from '../api/field-schemas.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import {
  createRow,
  type EditContext,
  type SyncedRow,
  updateField,
  updateRow,
} from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import { type EaterProfile, NO_PREFERENCES } from './eater-profile.ts';
import {
  applyPreferenceChanges,
  type PreferenceChanges,
  preferenceChangesSchema,
  type SetChanges,
} from './preference-changes.ts';

/** An eater without an account. See `groupEaterRows`. */
export interface EaterRow extends EaterProfile, SyncedRow {
  /** The user who added the eater, and keeps a copy on leaving. Null after their account is deleted. */
  ownerId: string | null;
}

const FIELD_NAMES_BY_CHANGE = [
  ['dietChanges', 'diets'],
  ['allergenChanges', 'allergens'],
  ['dislikeChanges', 'dislikedFoods'],
] as const;

function splitSetChanges({ added, removed }: SetChanges<string>): [string, SetChanges<string>][] {
  return [...removed, ...added].map((value) => [
    value,
    added.includes(value) ? { added: [value], removed: [] } : { added: [], removed: [value] },
  ]);
}

/** Each element of a list is its own last-write-wins field, so concurrent additions all survive. */
function updateLists(eater: EaterRow, changes: PreferenceChanges, context: EditContext): EaterRow {
  let row = eater;
  for (const [changeName, fieldName] of FIELD_NAMES_BY_CHANGE) {
    const listChanges = changes[changeName];
    for (const [value, elementChange] of listChanges ? splitSetChanges(listChanges) : []) {
      const preferences = applyPreferenceChanges(row, { [changeName]: elementChange });
      row = updateField(row, `${fieldName}/${value}`, preferences, context);
    }
  }
  return row;
}

export const EATER_MUTATIONS = {
  addEater: defineMutation({
    tableName: 'eaters',
    schema: object({ id: keySchema, displayName: nameSchema }),
    listTargetIds: ({ id }) => [id],
    apply: (eaters: Table<EaterRow>, { id, displayName }, context): EaterRow[] =>
      eaters.has(id)
        ? []
        : [createRow({ ...NO_PREFERENCES, id, displayName, ownerId: context.userId }, context)],
  }),

  updateEater: defineMutation({
    tableName: 'eaters',
    schema: preferenceChangesSchema.shape({
      id: keySchema,
      displayName: nameSchema.optional().min(1, 'Enter a name.'),
      deleted: boolean(),
    }),
    listTargetIds: ({ id }) => [id],
    apply(eaters: Table<EaterRow>, changes, context) {
      const { id, displayName, maxSpiceLevel, deleted } = changes;
      const eater = eaters.get(id);
      if (!eater) return [];
      return [
        updateRow(
          updateLists(eater, changes, context),
          { displayName, maxSpiceLevel, deleted },
          context,
        ),
      ];
    },
  }),
};
