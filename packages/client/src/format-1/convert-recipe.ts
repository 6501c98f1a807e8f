import { deriveDietaryProfile } from '@weeknight/core/diets/derive-dietary-profile.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { deriveSpiceLevel } from '@weeknight/core/spice/derive-spice-level.ts';

/** Adds `mentions` and `spiceLevel`, which format 1 lacks and warnings need. */
export function convertRecipe(recipe: Recipe): Recipe {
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
