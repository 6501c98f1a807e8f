import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { readCatalog, writeCatalog } from '../catalog/catalog-storage.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { convertRecipe } from './convert-recipe.ts';

function convertCatalogRecipe(recipe: CatalogRecipe): CatalogRecipe {
  if (!recipe.requiresEntitlement) return convertRecipe(recipe);
  const dietaryProfile = { ...recipe.dietaryProfile, mentions: [] };
  return { ...recipe, dietaryProfile, spiceLevel: 0, possibleLabels: [] };
}

/** Splits the catalog into one value per recipe. */
export function convertCatalog(
  { recipes }: { recipes: CatalogRecipe[] },
  { storage }: { storage: DeviceStorage },
): null {
  const entries = recipes.map((recipe) => ({
    version: null,
    recipe: convertCatalogRecipe(recipe),
  }));
  writeCatalog(storage, { etag: null, entries }, readCatalog(storage)?.entries);
  return null;
}
