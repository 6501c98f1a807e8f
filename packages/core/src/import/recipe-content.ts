import { array, type InferType, number, object, string } from 'yup';
import { buildTextSchema } from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import { MAX_TIMER_SECONDS } from './steps/extract-timers.ts';

export const RECIPE_LIMITS = {
  titleLength: 120,
  descriptionLength: 2000,
  notesLength: 10_000,
  servings: 99,
  totalMinutes: 9999,
  /** The limit of each list: ingredients, with their headings, and steps. */
  lineCount: 120,
  lineIdLength: 40,
  ingredientLength: LIMITS.itemNameLength,
  stepLength: 1000,
  sourceUrlLength: 2048,
} as const;

const SERVINGS_MESSAGE = `Enter 1 to ${RECIPE_LIMITS.servings}.`;
const MINUTES_MESSAGE = 'Enter whole minutes.';
const TIMER_MESSAGE = 'Enter a time up to 48 hours, like 10 min or 45 sec.';

/** Unique among a recipe's ingredients and steps. Concurrent edits are merged by it. */
export const lineIdSchema = buildTextSchema(RECIPE_LIMITS.lineIdLength).required();

const ingredientLineSchema = object({
  id: lineIdSchema,
  text: buildTextSchema(RECIPE_LIMITS.ingredientLength).required('Name this ingredient.'),
});

const stepLineSchema = object({
  id: lineIdSchema,
  text: buildTextSchema(RECIPE_LIMITS.stepLength).required('Describe this step.'),
  /** Replaces the durations in `text`. Zero means no timer. */
  timerOverrideSeconds: number()
    .integer(TIMER_MESSAGE)
    .min(0, TIMER_MESSAGE)
    .max(MAX_TIMER_SECONDS, TIMER_MESSAGE)
    .optional(),
});

export const ingredientLinesSchema = array(ingredientLineSchema)
  .max(RECIPE_LIMITS.lineCount, 'Use at most ${max} ingredients.')
  .required();

export const stepLinesSchema = array(stepLineSchema)
  .max(RECIPE_LIMITS.lineCount, 'Use at most ${max} steps.')
  .required();

export const recipeContentSchema = object({
  title: buildTextSchema(RECIPE_LIMITS.titleLength).required('Give the recipe a name.'),
  description: buildTextSchema(RECIPE_LIMITS.descriptionLength).defined(),
  notes: buildTextSchema(RECIPE_LIMITS.notesLength).defined(),
  servings: number()
    .integer(SERVINGS_MESSAGE)
    .min(1, SERVINGS_MESSAGE)
    .max(RECIPE_LIMITS.servings, SERVINGS_MESSAGE)
    .required(SERVINGS_MESSAGE),
  /** A yield that is not a number of servings: "40 meatballs". */
  yieldText: buildTextSchema(RECIPE_LIMITS.titleLength).defined(),
  totalMinutes: number()
    .integer(MINUTES_MESSAGE)
    .min(1, MINUTES_MESSAGE)
    .max(RECIPE_LIMITS.totalMinutes, MINUTES_MESSAGE)
    .nullable()
    .defined(),
  /** A line that ends with a colon is the heading of the lines below it. */
  ingredients: ingredientLinesSchema,
  steps: stepLinesSchema,
  sourceUrl: buildTextSchema(RECIPE_LIMITS.sourceUrlLength)
    .matches(/^https?:\/\//i)
    .nullable()
    .defined(),
  /** A source that is not a URL: a book or a person. */
  sourceName: buildTextSchema(RECIPE_LIMITS.titleLength).defined(),
  /** Relative to the server's origin. */
  imagePath: string()
    .matches(/^\/\w[\w/.?=-]{0,200}$/)
    .nullable()
    .defined(),
  /** The library recipe of which this one is a copy. */
  originalRecipeId: buildTextSchema(RECIPE_LIMITS.titleLength).nullable().defined(),
});

/** An import in its author's words, which is all that is stored. A `Recipe` is derived from it. */
export type RecipeContent = InferType<typeof recipeContentSchema>;

/** An ingredient, a heading or a step. Only a step has `timerOverrideSeconds`. */
export type RecipeLine = InferType<typeof stepLineSchema>;

export const LIST_NAMES = ['ingredients', 'steps'] as const;
export type ListName = (typeof LIST_NAMES)[number];

/** Creates the initial lines of a list. A line that is added later takes a random id. */
export function createLines(listName: ListName, texts: string[]): RecipeLine[] {
  return texts.map((text, index) => ({ id: `${listName.charAt(0)}${index}`, text }));
}

const PROPERTY_NAMES = Object.keys({ ...recipeContentSchema.fields, ...stepLineSchema.fields });

/** Returns equal text for equal content, whatever the order of its properties. */
export function serializeRecipeContent(content: RecipeContent): string {
  return JSON.stringify(content, PROPERTY_NAMES);
}
