import { boolean, object } from 'yup';
import { keyListSchema, keySchema } from '../api/field-schemas.ts';
import { defineMutation, type InferMutation } from '../rows/define-mutation.ts';
import { createRow, updateField, updateRow } from '../rows/synced-row.ts';
import { listRowsByIds, type Table } from '../rows/table.ts';
import { consumptionRecordSchema, planEntrySchema, type PlanEntry } from './plan-entry.ts';

/** An action on a `PlanGroup` passes the group's `ids`. */
export const PLAN_MUTATIONS = {
  addPlanEntry: defineMutation({
    tableName: 'planEntries',
    schema: object({ entry: planEntrySchema }),
    listTargetIds: ({ entry }) => [entry.id],
    apply: (entries: Table<PlanEntry>, { entry }, context): PlanEntry[] =>
      entries.has(entry.id) ? [] : [createRow(entry, context)],
  }),

  updatePlanEntries: defineMutation({
    tableName: 'planEntries',
    schema: object({
      ids: keyListSchema,
      changes: planEntrySchema
        .omit(['id', 'kind', 'excludedFoodKeys'])
        .shape({ deleted: boolean().required() })
        .partial(),
      /** A proposed change skips locked entries. */
      isProposed: boolean(),
    }),
    listTargetIds: ({ ids }) => ids,
    apply: (entries: Table<PlanEntry>, { ids, changes, isProposed }, context) =>
      listRowsByIds(entries, ids)
        .filter((entry) => !(isProposed && entry.locked))
        .map((entry) => updateRow(entry, changes, context)),
  }),

  /** Each food is its own last-write-wins field, so concurrent exclusions all survive. */
  setFoodExcluded: defineMutation({
    tableName: 'planEntries',
    schema: object({ ids: keyListSchema, foodKey: keySchema, isExcluded: boolean().required() }),
    listTargetIds: ({ ids }) => ids,
    apply: (entries: Table<PlanEntry>, { ids, foodKey, isExcluded }, context) =>
      listRowsByIds(entries, ids).map((entry) => {
        const otherKeys = entry.excludedFoodKeys.filter((key) => key !== foodKey);
        const excludedFoodKeys = isExcluded ? [...otherKeys, foodKey] : otherKeys;
        return updateField(entry, `excludedFoodKeys/${foodKey}`, { excludedFoodKeys }, context);
      }),
  }),

  /** The first record for a consumption time is kept, since it precedes every change of the recipe. */
  recordConsumption: defineMutation({
    tableName: 'planEntries',
    schema: object({ id: keySchema, record: consumptionRecordSchema }),
    listTargetIds: ({ id }) => [id],
    apply: (entries: Table<PlanEntry>, { id, record }, context) =>
      listRowsByIds(entries, [id])
        .filter((entry) => entry.consumptionRecord?.consumedAt !== record.consumedAt)
        .map((entry) => updateRow(entry, { consumptionRecord: record }, context)),
  }),
};

export type PlanMutation = InferMutation<typeof PLAN_MUTATIONS>;
