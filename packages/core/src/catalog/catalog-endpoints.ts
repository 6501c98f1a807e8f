import { array, object } from 'yup';
import { defineEndpoint } from '../api/endpoint.ts';
import { keySchema } from '../api/field-schemas.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';

/** With more outdated recipes, a device downloads the whole catalog. */
export const MAX_SELECTION_SIZE = 50;

export interface CatalogIndex {
  /** Content hashes by recipe id, in catalog order. A restricted recipe has a hash of its own. */
  versions: Record<string, string>;
}

export interface VersionedRecipes extends CatalogIndex {
  recipes: CatalogRecipe[];
}

export const selectionSchema = object({ ids: array(keySchema).max(MAX_SELECTION_SIZE).required() });

/** Each responds with what the caller's access allows. */
export const CATALOG_ENDPOINTS = {
  getIndex: defineEndpoint('GET', '/v1/recipes/index').withResponse<CatalogIndex>(),
  getAllRecipes: defineEndpoint('GET', '/v1/recipes').withResponse<VersionedRecipes>(),
  getSelection: defineEndpoint(
    'POST',
    '/v1/recipes/selection',
    selectionSchema,
  ).withResponse<VersionedRecipes>(),
};
