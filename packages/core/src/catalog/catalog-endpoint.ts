import { defineEndpoint } from '../api/endpoint.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';

export const CATALOG_ENDPOINT = defineEndpoint('GET', '/v1/recipes').withResponse<{
  recipes: CatalogRecipe[];
}>();
