import { boolean, object, string } from 'yup';
import { calendarDateSchema, keySchema, servingsSchema } from '../api/field-schemas.ts';
import { STRATEGY_NAMES } from '../recipes/recipe.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import {
  addPlanEntry,
  deletePlanEntry,
  movePlanEntry,
  updatePlanEntry,
} from './apply-plan-mutations.ts';
import { NIGHT_LOADS, PLAN_ENTRY_KINDS } from './plan-entry.ts';

const flagSchema = boolean().required();

const planEntrySettingsSchema = object({
  strategy: string().oneOf(STRATEGY_NAMES).required(),
  servings: servingsSchema.required(),
  nightLoad: string().oneOf(NIGHT_LOADS).required(),
  locked: flagSchema,
});

const planEntrySchema = planEntrySettingsSchema.shape({
  id: keySchema,
  date: calendarDateSchema,
  kind: string().oneOf(PLAN_ENTRY_KINDS).required(),
  recipeId: keySchema.nullable(),
});

export const PLAN_MUTATIONS = {
  addPlanEntry: defineMutation({
    tableName: 'planEntries',
    schema: object({
      entry: planEntrySchema,
      replacedEntryId: keySchema.nullable(),
      isProposed: flagSchema,
    }),
    listTargetIds: ({ entry }) => [entry.id],
    apply: addPlanEntry,
  }),
  movePlanEntry: defineMutation({
    tableName: 'planEntries',
    schema: object({
      id: keySchema,
      date: calendarDateSchema,
      swappedEntryId: keySchema.nullable(),
    }),
    listTargetIds: ({ id }) => [id],
    apply: movePlanEntry,
  }),
  updatePlanEntry: defineMutation({
    tableName: 'planEntries',
    schema: object({
      id: keySchema,
      changes: planEntrySettingsSchema.partial(),
      isProposed: flagSchema.optional(),
    }),
    listTargetIds: ({ id }) => [id],
    apply: updatePlanEntry,
  }),
  deletePlanEntry: defineMutation({
    tableName: 'planEntries',
    schema: object({ id: keySchema, isProposed: flagSchema.optional() }),
    listTargetIds: ({ id }) => [id],
    apply: deletePlanEntry,
  }),
};
