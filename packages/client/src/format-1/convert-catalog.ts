import { deriveDietaryProfile } from '@weeknight/core/diets/derive-dietary-profile.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { readCatalog, writeCatalog } from '../catalog/catalog-storage.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';

/** Format 1 has no `mentions`, which allergen warnings need until the next download. */
function convertRecipe(recipe: CatalogRecipe): CatalogRecipe {
  if (recipe.requiresEntitlement)
    return { ...recipe, dietaryProfile: { ...recipe.dietaryProfile, mentions: [] } };
  const ingredients = recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    isOptional: false,
  }));
  const { mentions } = deriveDietaryProfile(ingredients);
  return { ...recipe, ingredients, dietaryProfile: { ...recipe.dietaryProfile, mentions } };
}

/** Splits the catalog into one value per recipe. */
export function convertCatalog(
  { recipes }: { recipes: CatalogRecipe[] },
  { storage }: { storage: DeviceStorage },
): null {
  const entries = recipes.map((recipe) => ({ version: null, recipe: convertRecipe(recipe) }));
  writeCatalog(storage, { etag: null, entries }, readCatalog(storage)?.entries);
  return null;
}
