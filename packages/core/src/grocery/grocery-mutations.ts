import {
  array,
  boolean,
  lazy,
  object,
  string,
  type AnyObject,
  type AnyObjectSchema,
  type ArraySchema,
  type ISchema,
  type Lazy,
} from 'yup';
import {
  buildTextSchema,
  keySchema,
  optionalAmountSchema,
  quantitySchema,
  unitSchema,
} from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import { AISLES } from '../ingredients/aisles.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import {
  addGroceryEntries,
  setAisleOrder,
  setFoodAisle,
  setGroceryEntriesChecked,
  setGroceryEntriesCleared,
  setGroceryEntriesDeleted,
} from './apply-grocery-mutations.ts';
import { LIST_SETTINGS_ID, type GrocerySource } from './grocery-entry.ts';

/** Builds the schema of a union whose `type` property selects one of `variants`. */
function buildUnionSchema(variants: Record<string, AnyObjectSchema>): Lazy<GrocerySource> {
  const typeSchema = object({ type: string().oneOf(Object.keys(variants)).required() });
  const schemasByType = new Map<unknown, AnyObjectSchema>(
    Object.entries(variants).map(([type, schema]) => [type, schema.concat(typeSchema)]),
  );
  return lazy(
    (value: { type?: unknown } | null | undefined): ISchema<unknown> =>
      schemasByType.get(value?.type) ?? typeSchema,
  ) as Lazy<GrocerySource>;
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

export const GROCERY_MUTATIONS = {
  addGroceryEntries: defineMutation({
    tableName: 'groceryEntries',
    schema: object({ entries: buildListSchema(groceryEntrySchema) }),
    listTargetIds: ({ entries }) => entries.map(({ id }) => id),
    apply: addGroceryEntries,
  }),
  setGroceryEntriesChecked: defineMutation({
    tableName: 'groceryEntries',
    schema: object({
      entries: buildListSchema(
        object({ id: keySchema, checkedQuantity: nonNegativeQuantitySchema }),
      ),
    }),
    listTargetIds: ({ entries }) => entries.map(({ id }) => id),
    apply: setGroceryEntriesChecked,
  }),
  setGroceryEntriesCleared: defineMutation({
    tableName: 'groceryEntries',
    schema: object({
      entries: buildListSchema(
        object({ id: keySchema, clearedQuantity: nonNegativeQuantitySchema }),
      ),
    }),
    listTargetIds: ({ entries }) => entries.map(({ id }) => id),
    apply: setGroceryEntriesCleared,
  }),
  setGroceryEntriesDeleted: defineMutation({
    tableName: 'groceryEntries',
    schema: object({ ids: buildListSchema(keySchema), deleted: flagSchema }),
    listTargetIds: ({ ids }) => ids,
    apply: setGroceryEntriesDeleted,
  }),
  setFoodAisle: defineMutation({
    tableName: 'aisleCorrections',
    schema: object({ foodKey: keySchema, aisle: aisleSchema }),
    listTargetIds: ({ foodKey }) => [foodKey],
    apply: setFoodAisle,
  }),
  setAisleOrder: defineMutation({
    tableName: 'listSettings',
    schema: object({ aisleOrder: array(aisleSchema).max(AISLES.length).required() }),
    listTargetIds: () => [LIST_SETTINGS_ID],
    apply: setAisleOrder,
  }),
};
