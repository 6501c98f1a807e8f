import {
  array,
  boolean,
  lazy,
  object,
  string,
  ValidationError,
  type AnyObjectSchema,
  type ArraySchema,
  type ISchema,
  type Lazy,
  type AnyObject,
} from 'yup';
import {
  buildTextSchema,
  calendarDateSchema,
  keySchema,
  nameSchema,
  optionalAmountSchema,
  quantitySchema,
  servingsSchema,
  unitSchema,
} from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import { AISLES } from '../ingredients/aisles.ts';
import { NIGHT_LOADS, PLAN_ENTRY_KINDS } from '../plan/plan-entry.ts';
import { STRATEGY_NAMES } from '../recipes/recipe.ts';
import { importedRecipeSchema } from './imported-recipe-schema.ts';
import type { Mutation, MutationType } from './mutation.ts';

/** Builds the schema of a union whose `type` property selects one of `variants`. */
function buildUnionSchema(variants: Record<string, AnyObjectSchema>): Lazy<unknown> {
  const typeSchema = object({ type: string().oneOf(Object.keys(variants)).required() });
  const schemasByType = new Map<unknown, AnyObjectSchema>(
    Object.entries(variants).map(([type, schema]) => [type, schema.concat(typeSchema)]),
  );
  return lazy(
    (value: { type?: unknown } | null | undefined): ISchema<unknown> =>
      schemasByType.get(value?.type) ?? typeSchema,
  );
}

function buildListSchema<Item>(itemSchema: ISchema<Item>): ArraySchema<Item[], AnyObject> {
  return array(itemSchema).max(LIMITS.entriesPerMutation).required();
}

const aisleSchema = string().oneOf(AISLES).required();
const flagSchema = boolean().required();
const nonNegativeQuantitySchema = quantitySchema.min(0).required();
const nullableQuantitySchema = nonNegativeQuantitySchema.nullable();

const groceryEntrySchema = object({
  id: keySchema,
  name: buildTextSchema(LIMITS.itemNameLength).required(),
  foodKey: keySchema,
  aisle: aisleSchema,
  unit: unitSchema,
  packageSize: optionalAmountSchema,
  source: buildUnionSchema({
    plan: object({
      planEntryId: keySchema,
      ingredientKey: keySchema,
      quantityPerServing: nullableQuantitySchema,
    }),
    recipe: object({ recipeId: keySchema, quantity: nullableQuantitySchema }),
    manual: object({
      quantity: nullableQuantitySchema,
      note: buildTextSchema(LIMITS.itemNameLength).nullable().default(null),
    }),
    adjustment: object({
      adjustedEntryIds: buildListSchema(keySchema),
      quantity: quantitySchema.required(),
      typedAmount: optionalAmountSchema.nonNullable(),
    }),
  }),
});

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

const mutationSchema = buildUnionSchema({
  addGroceryEntries: object({ entries: buildListSchema(groceryEntrySchema) }),
  setGroceryEntriesChecked: object({
    entries: buildListSchema(object({ id: keySchema, checkedQuantity: nonNegativeQuantitySchema })),
  }),
  setGroceryEntriesCleared: object({
    entries: buildListSchema(object({ id: keySchema, clearedQuantity: nonNegativeQuantitySchema })),
  }),
  setGroceryEntriesDeleted: object({ ids: buildListSchema(keySchema), deleted: flagSchema }),
  setFoodAisle: object({ foodKey: keySchema, aisle: aisleSchema }),
  setAisleOrder: object({ aisleOrder: array(aisleSchema).max(AISLES.length).required() }),
  addPlanEntry: object({
    entry: planEntrySchema,
    replacedEntryId: keySchema.nullable(),
    isProposed: flagSchema,
  }),
  movePlanEntry: object({
    id: keySchema,
    date: calendarDateSchema,
    swappedEntryId: keySchema.nullable(),
  }),
  updatePlanEntry: object({
    id: keySchema,
    changes: planEntrySettingsSchema.partial(),
    isProposed: flagSchema.optional(),
  }),
  deletePlanEntry: object({ id: keySchema, isProposed: flagSchema.optional() }),
  createCollection: object({
    id: keySchema,
    name: nameSchema,
    recipeIds: array(keySchema).max(LIMITS.recipesPerCollection).required(),
  }),
  renameCollection: object({ id: keySchema, name: nameSchema }),
  setCollectionDeleted: object({ id: keySchema, deleted: flagSchema }),
  setCollectionRecipe: object({ id: keySchema, recipeId: keySchema, isIncluded: flagSchema }),
  saveRecipe: object({ recipe: importedRecipeSchema }),
  setRecipeDeleted: object({ id: keySchema, deleted: flagSchema }),
} satisfies Record<MutationType, AnyObjectSchema>);

/** Validates an untrusted mutation and drops its unknown properties. Returns null if invalid. */
export function parseMutation(input: unknown): Mutation | null {
  try {
    return mutationSchema.validateSync(input, { stripUnknown: true }) as Mutation;
  } catch (error) {
    if (ValidationError.isError(error)) return null;
    throw error;
  }
}
