import { array, boolean, number, object, type ObjectSchema, string } from 'yup';
import { buildTextSchema } from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import { MAX_TIMER_SECONDS } from './steps/extract-timers.ts';

export const DRAFT_LIMITS = {
  titleLength: 120,
  servings: 99,
  totalMinutes: 9999,
  ingredientCount: 100,
  ingredientLength: LIMITS.itemNameLength,
  stepCount: 100,
  stepLength: 1000,
} as const;

export interface DraftStep {
  text: string;
  timerSeconds: number | null;
}

/** An import as the user reviews and edits it. Everything else in a `Recipe` is derived from it. */
export interface RecipeDraft {
  title: string;
  servings: number;
  /** True while `servings` is a default, because the source states none. */
  isServingsGuessed?: boolean;
  totalMinutes: number | null;
  ingredients: string[];
  steps: DraftStep[];
  sourceUrl: string | null;
  /** Relative to the server's origin. */
  imagePath: string | null;
}

const SERVINGS_MESSAGE = `Enter 1 to ${DRAFT_LIMITS.servings}.`;
const MINUTES_MESSAGE = 'Enter whole minutes.';
const TIMER_MESSAGE = 'Enter a time up to 48 hours, like 10 min or 45 sec.';

const stepSchema = object({
  text: buildTextSchema(DRAFT_LIMITS.stepLength).required('Describe this step.'),
  timerSeconds: number()
    .typeError(TIMER_MESSAGE)
    .integer(TIMER_MESSAGE)
    .min(1, TIMER_MESSAGE)
    .max(MAX_TIMER_SECONDS, TIMER_MESSAGE)
    .nullable()
    .defined(),
});

export const recipeDraftSchema: ObjectSchema<RecipeDraft> = object({
  title: buildTextSchema(DRAFT_LIMITS.titleLength).required('Give the recipe a name.'),
  servings: number()
    .typeError(SERVINGS_MESSAGE)
    .integer(SERVINGS_MESSAGE)
    .min(1, SERVINGS_MESSAGE)
    .max(DRAFT_LIMITS.servings, SERVINGS_MESSAGE)
    .required(SERVINGS_MESSAGE),
  isServingsGuessed: boolean(),
  totalMinutes: number()
    .typeError(MINUTES_MESSAGE)
    .integer(MINUTES_MESSAGE)
    .min(1, MINUTES_MESSAGE)
    .max(DRAFT_LIMITS.totalMinutes, MINUTES_MESSAGE)
    .nullable()
    .defined(),
  ingredients: array(
    buildTextSchema(DRAFT_LIMITS.ingredientLength).required('Name this ingredient.'),
  )
    .min(1, 'Add at least one ingredient.')
    .max(DRAFT_LIMITS.ingredientCount, 'Use at most ${max} ingredients.')
    .required(),
  steps: array(stepSchema)
    .min(1, 'Add at least one step.')
    .max(DRAFT_LIMITS.stepCount, 'Use at most ${max} steps.')
    .required(),
  sourceUrl: string().nullable().defined(),
  imagePath: string().nullable().defined(),
});
