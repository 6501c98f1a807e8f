import { array, boolean, type InferType, number, object, ref, string } from 'yup';

import { EQUIPMENT, type EquipmentName } from './equipment.ts';
import { MAIN_PROTEINS } from '../foods/main-protein.ts';
import { RECIPE_FORMS } from './recipe.ts';
import { servingsSchema } from './servings-schema.ts';

const textList = array(string().required());
const seconds = number().integer().positive();
const intensity = number().integer().min(0).max(5).required();

const stepSchema = object({
  label: string().required(),
  text: string().required(),
  activeSeconds: seconds.required(),
  prepSeconds: number().integer().min(0).max(ref('activeSeconds')),
  timerSeconds: seconds,
  batchServings: servingsSchema,
  continuesBatch: boolean(),
  equipment: array(
    string()
      .oneOf(Object.keys(EQUIPMENT) as EquipmentName[])
      .required(),
  ),
  uses: textList,
  dependsOn: textList,
}).noUnknown();

const substitutionSchema = object({
  replace: string().required(),
  with: textList.required(),
}).noUnknown();

const signatureSchema = object({
  technique: string().required(),
  whyItWorks: string().required(),
  flavorTags: textList.min(1).required(),
  flavorProfile: object({
    savory: intensity,
    rich: intensity,
    bright: intensity,
    sweet: intensity,
    spicy: intensity,
    herbal: intensity,
  })
    .noUnknown()
    .required(),
}).noUnknown();

/** The structure of a recipe file. `validateRecipe` checks the content. */
export const recipeFileSchema = object({
  title: string().required(),
  description: string().required(),
  cuisine: string().required(),
  form: string().oneOf(RECIPE_FORMS).required(),
  mainProtein: string().oneOf(MAIN_PROTEINS).required(),
  servings: servingsSchema.required(),
  signature: signatureSchema.optional(),
  ingredients: textList.min(1).required(),
  substitutions: array(substitutionSchema),
  quickest: array(stepSchema).min(1).required(),
  dishSaverNote: string(),
  dishSaver: array(stepSchema).min(1).required(),
})
  .noUnknown()
  .strict()
  .required()
  .label('recipe');

export type RecipeFile = InferType<typeof recipeFileSchema>;
export type RecipeFileStep = InferType<typeof stepSchema>;
