import { array, boolean, mixed, number, object, string, type ObjectSchema } from 'yup';
import {
  buildTextSchema,
  keySchema,
  optionalAmountSchema,
  quantitySchema,
  unitSchema,
  uuidSchema,
} from '../api/field-schemas.ts';
import { ALLERGENS, DIETS } from '../diets/diets.ts';
import { FOOD_COMPONENTS } from '../foods/food.ts';
import { AISLES } from '../ingredients/aisles.ts';
import { EQUIPMENT, type EquipmentName } from '../recipes/equipment.ts';
import { MAIN_PROTEINS, RECIPE_FORMS, type Recipe } from '../recipes/recipe.ts';

// These bounds are above those of the draft form, so a valid draft is never rejected here.
const MAX_LIST_LENGTH = 500;
const textSchema = buildTextSchema(10_000);
const nullableTextSchema = textSchema.nullable().defined();
const countSchema = number().integer().min(0).required();
const nullSchema = mixed<never>()
  .nullable()
  .defined()
  .test('null', '${path} must be null', (value) => value === null);
const imagePathSchema = string()
  .matches(/^\/\w[\w/.?=-]{0,200}$/)
  .required();

const ingredientSchema = object({
  key: keySchema,
  name: textSchema.required(),
  quantity: quantitySchema.nullable().defined(),
  quantityMax: quantitySchema.nullable().defined(),
  unit: unitSchema,
  packageSize: optionalAmountSchema,
  alternativeAmount: optionalAmountSchema,
  note: nullableTextSchema,
  isOptional: boolean().default(false),
  aisle: string().oneOf(AISLES).required(),
});

const stepSchema = object({
  order: countSchema,
  label: textSchema.required(),
  text: textSchema.required(),
  activeSeconds: countSchema,
  timerSeconds: countSchema.nullable(),
  equipment: array(
    string()
      .oneOf(Object.keys(EQUIPMENT) as EquipmentName[])
      .required(),
  )
    .max(MAX_LIST_LENGTH)
    .required(),
  ingredients: array(object({ key: keySchema, fraction: number().min(0).max(1).required() }))
    .max(MAX_LIST_LENGTH)
    .required(),
  dependsOn: array(countSchema).max(MAX_LIST_LENGTH).required(),
});

const strategySchema = object({
  totalMinutes: countSchema.nullable(),
  equipment: object({ pans: countSchema, boards: countSchema, bowls: countSchema }),
  steps: array(stepSchema).min(1).max(MAX_LIST_LENGTH).required(),
});

/** Validates a recipe that one device sends and the other members' devices will render. */
export const importedRecipeSchema: ObjectSchema<Recipe> = object({
  id: uuidSchema,
  source: string()
    .oneOf(['import'] as const)
    .required(),
  ownerId: uuidSchema.nullable(),
  title: textSchema.required(),
  description: nullableTextSchema,
  cuisine: nullableTextSchema,
  form: string().oneOf(RECIPE_FORMS).nullable().defined(),
  mainProtein: string().oneOf(MAIN_PROTEINS).nullable().defined(),
  servings: countSchema.min(1),
  dietaryProfile: object({
    diets: array(string().oneOf(DIETS).required()).max(DIETS.length).required(),
    allergens: array(string().oneOf(ALLERGENS).required()).max(ALLERGENS.length).required(),
    mentions: array(
      object({
        name: textSchema.required(),
        components: array(string().oneOf(FOOD_COMPONENTS).required()).required(),
        isKnown: boolean().required(),
        isOptional: boolean().required(),
      }),
    )
      .max(MAX_LIST_LENGTH)
      .default([]),
    unknownIngredientNames: array(textSchema.required()).max(MAX_LIST_LENGTH).required(),
  }),
  flavorTags: array(textSchema.required()).max(0).required(),
  flavorProfile: nullSchema,
  technique: nullSchema,
  image: object({ smallPath: imagePathSchema, largePath: imagePathSchema })
    .nullable()
    .default(null),
  sourceUrl: nullableTextSchema.matches(/^https?:\/\//i),
  requiresEntitlement: boolean().isFalse().required(),
  ingredients: array(ingredientSchema).max(MAX_LIST_LENGTH).required(),
  strategies: object({ quickest: strategySchema, dishSaver: strategySchema }),
});
