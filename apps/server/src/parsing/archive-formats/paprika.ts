import { ARCHIVE_LIMITS } from '@weeknight/core/archives/archive-import.ts';
import { gunzipSync } from 'node:zlib';
import { object } from 'yup';
import { type ArchiveRecipe, buildArchiveRecipe } from './archive-recipe.ts';
import {
  booleanField,
  buildListField,
  decodeImages,
  numberField,
  parseJsonFile,
  textField,
} from './json-fields.ts';

const recipeSchema = object({
  uid: textField,
  name: textField,
  description: textField,
  notes: textField,
  nutritional_info: textField,
  ingredients: textField,
  directions: textField,
  servings: textField,
  prep_time: textField,
  cook_time: textField,
  total_time: textField,
  source: textField,
  source_url: textField,
  rating: numberField,
  on_favorites: booleanField,
  categories: buildListField(textField),
  /** Only a thumbnail when `photo_large` names one of `photos`. */
  photo_data: textField,
  photo_large: textField,
  photos: buildListField(object({ filename: textField, data: textField })),
});

export function readPaprikaRecipe(content: Uint8Array): ArchiveRecipe | null {
  const json = gunzipSync(content, { maxOutputLength: ARCHIVE_LIMITS.entryBytes });
  const recipe = recipeSchema.validateSync(parseJsonFile(json));
  const mainPhoto = recipe.photos.find(({ filename }) => filename === recipe.photo_large);
  return buildArchiveRecipe({
    sourceId: recipe.uid,
    title: recipe.name,
    description: recipe.description,
    notes: recipe.notes,
    nutrition: recipe.nutritional_info,
    ingredients: recipe.ingredients,
    steps: recipe.directions,
    yieldText: recipe.servings,
    prepTime: recipe.prep_time,
    cookTime: recipe.cook_time,
    totalTime: recipe.total_time,
    sources: [recipe.source_url, recipe.source],
    isFavorite: recipe.on_favorites,
    starCount: recipe.rating,
    categories: recipe.categories,
    images: decodeImages([mainPhoto?.data ?? '', recipe.photo_data, recipe.photos[0]?.data ?? '']),
  });
}
