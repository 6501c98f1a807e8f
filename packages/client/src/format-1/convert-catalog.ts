import { deriveDietaryProfile } from '@weeknight/core/diets/derive-dietary-profile.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { deriveSpiceLevel } from '@weeknight/core/spice/derive-spice-level.ts';
import { readCatalog, writeCatalog } from '../catalog/catalog-storage.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';

/** Format 1 has no `mentions` and no `spiceLevel`, which warnings need until the next download. */
function convertRecipe(recipe: CatalogRecipe): CatalogRecipe {
  if (recipe.requiresEntitlement) {
    const dietaryProfile = { ...recipe.dietaryProfile, mentions: [] };
    return { ...recipe, dietaryProfile, spiceLevel: 0, possibleLabels: [] };
  }
  const ingredients = recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    isOptional: false,
  }));
  const { mentions } = deriveDietaryProfile(ingredients);
  const spiceLevel = deriveSpiceLevel({ ingredients, servings: recipe.servings });
  return {
    ...recipe,
    ingredients,
    spiceLevel,
    dietaryProfile: { ...recipe.dietaryProfile, mentions },
  };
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
