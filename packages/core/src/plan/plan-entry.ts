import { array, boolean, number, object, string, type InferType } from 'yup';
import {
  buildTextSchema,
  calendarDateSchema,
  keySchema,
  unitSchema,
} from '../api/field-schemas.ts';
import { servingsSchema } from '../recipes/servings-schema.ts';
import { LIMITS } from '../api/limits.ts';
import { STRATEGY_NAMES } from '../recipes/recipe.ts';
import type { SyncedRow } from '../rows/synced-row.ts';
import { localDateTimeSchema, type LocalDateTime } from '../time/local-date-time.ts';

const PLAN_ENTRY_KINDS = ['recipe', 'leftovers', 'eatingOut', 'text'] as const;
const NIGHT_LOADS = ['busy', 'light', 'manual'] as const;

export const planEntrySchema = object({
  id: keySchema,
  /** Null for a recipe that is on the list and has no date yet. */
  date: calendarDateSchema.nullable(),
  kind: string().oneOf(PLAN_ENTRY_KINDS).required(),
  /** The recipe to cook, or the recipe that leftovers come from. */
  recipeId: keySchema.nullable(),
  /** The text of a `text` entry, or the title of a cooked recipe, which outlives the recipe. */
  text: buildTextSchema(LIMITS.nameLength).nullable().defined(),
  strategy: string().oneOf(STRATEGY_NAMES).required(),
  servings: servingsSchema.required(),
  nightLoad: string().oneOf(NIGHT_LOADS).required(),
  locked: boolean().required(),
  /** False if the entry needs no shopping. It then adds no demand and uses no stock. */
  isListed: boolean().required(),
  /** The foods that a user deleted from the list. They add no demand and use no stock. */
  excludedFoodKeys: array(keySchema).max(LIMITS.entriesPerMutation).required(),
  /** Stored, so that every device derives one list and a past entry keeps what it used. */
  substitutions: array(object({ ingredientKey: keySchema, substitute: keySchema.nullable() }))
    .max(LIMITS.entriesPerMutation)
    .required(),
  /** When `date` was last set. */
  plannedAt: localDateTimeSchema,
  cookedAt: localDateTimeSchema.nullable(),
});

export type PlanEntryFields = InferType<typeof planEntrySchema>;

/** What a consumed entry needed, recorded when its recipe changed or became unavailable. */
export const consumptionRecordSchema = object({
  /** The record applies only while this is the entry's consumption time. */
  consumedAt: localDateTimeSchema,
  amountsPerServing: array(
    object({ foodKey: keySchema, quantity: number().min(0).required(), unit: unitSchema }),
  )
    .max(LIMITS.entriesPerMutation)
    .required(),
});

export type ConsumptionRecord = InferType<typeof consumptionRecordSchema>;

export interface PlanEntry extends PlanEntryFields, SyncedRow {
  consumptionRecord?: ConsumptionRecord;
  /** When the entry was copied from another scope. */
  transferredAt?: LocalDateTime;
}
