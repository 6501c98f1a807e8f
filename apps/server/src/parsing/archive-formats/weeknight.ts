/** Our own export: a ZIP file of `weeknight.json`, one JSON file per recipe, and their images. */
import { keySchema, nameSchema, uuidSchema } from '@weeknight/core/api/field-schemas.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { FOOD_DECLARATION_MUTATIONS } from '@weeknight/core/diets/food-declaration-mutations.ts';
import { FEEDBACK_MUTATIONS } from '@weeknight/core/feedback/feedback-mutations.ts';
import { recipeContentSchema } from '@weeknight/core/import/recipe-content.ts';
import { array, boolean, type InferType, number, object, string } from 'yup';
import type { ArchiveRecipe } from './archive-recipe.ts';
import { parseJsonFile } from './json-fields.ts';

export const MANIFEST_FILE_NAME = 'weeknight.json';
export const RECIPE_FILE_EXTENSION = '.weeknightrecipe';
export const EXPORT_FORMAT_VERSION = 1;
/** No stored row is smaller, so no household has more rows than a manifest accepts. */
const MIN_ROW_BYTES = 100;
const MAX_ROW_COUNT = LIMITS.activeBytesPerQuota / MIN_ROW_BYTES;

const recipeFileSchema = object({
  id: uuidSchema,
  content: recipeContentSchema,
  /** Relative to the recipe's file. When null, `content.imagePath` is null or a path on the server. */
  imageFile: string().nullable().defined(),
});

/** The rows that refer to recipes, which may be library recipes, or to their foods. */
const manifestSchema = object({
  version: number().oneOf([EXPORT_FORMAT_VERSION]).required(),
  collections: array(
    object({
      name: nameSchema,
      /** True for a collection that its household does not see. */
      isPersonal: boolean().required(),
      recipeIds: array(keySchema).max(LIMITS.recipesPerCollection).required(),
    }),
  )
    .max(MAX_ROW_COUNT)
    .required(),
  feedback: array(FEEDBACK_MUTATIONS.setRecipeFeedback.schema).max(MAX_ROW_COUNT).required(),
  foodDeclarations: array(FOOD_DECLARATION_MUTATIONS.declareFood.schema)
    .max(MAX_ROW_COUNT)
    .required(),
});

export type RecipeFile = InferType<typeof recipeFileSchema>;
export type Manifest = InferType<typeof manifestSchema>;

export function readWeeknightRecipe(file: Uint8Array): ArchiveRecipe {
  const { id, content, imageFile } = recipeFileSchema.validateSync(parseJsonFile(file), {
    stripUnknown: true,
  });
  const images = imageFile ? [imageFile] : [];
  return { sourceId: id, content, images, rating: null, categories: [], warnings: [] };
}

/** Returns null if `file` is not a valid manifest. */
export function readManifest(file: Uint8Array): Manifest | null {
  try {
    return manifestSchema.validateSync(parseJsonFile(file), { stripUnknown: true });
  } catch {
    return null;
  }
}
