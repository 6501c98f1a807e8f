import { type DietaryRestrictions, DIETS } from '@weeknight/core/diets/diets.ts';
import { satisfiesRestrictions } from '@weeknight/core/diets/restrictions.ts';
import { adaptRecipe } from '@weeknight/core/eaters/adapt-recipe.ts';
import type { EaterPreferences } from '@weeknight/core/eaters/eater-profile.ts';
import { suitsEaters } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { Aisle } from '@weeknight/core/foods/aisles.ts';
import type { Ingredient } from '@weeknight/core/ingredients/ingredient.ts';
import { findProduct } from '@weeknight/core/products/find-product.ts';
import { type Recipe, RECIPE_FORMS } from '@weeknight/core/recipes/recipe.ts';

interface LibraryTarget {
  description: string;
  minCount: number;
  getCount: (recipes: Recipe[]) => number;
}

const FRESH_AISLES: Aisle[] = ['Produce', 'Dairy and Eggs', 'Meat and Seafood', 'Bakery'];
const PANTRY_PRODUCE_KEYS = ['garlic', 'onions', 'red onions', 'white onions'];

const RESTRICTED_EATERS: EaterPreferences[] = [
  {
    diets: ['gluten-free'],
    allergens: [],
    dislikedFoods: ['chiles', 'mushrooms'],
    maxSpiceLevel: 0,
  },
];

function isPantryIngredient({ key, aisle }: Ingredient): boolean {
  return !FRESH_AISLES.includes(aisle) || PANTRY_PRODUCE_KEYS.includes(key);
}

/** Salt, oil and pepper are always in stock, and are not counted. */
function countPurchasedIngredients({ ingredients }: Recipe): number {
  return ingredients.filter(({ name }) => !findProduct(name)?.isAlwaysInStock).length;
}

function suitsRestrictedEaters(recipe: Recipe): boolean {
  return suitsEaters(adaptRecipe(recipe, RESTRICTED_EATERS), RESTRICTED_EATERS);
}

function selectLibrary(recipes: Recipe[]): Recipe[] {
  return recipes.filter((recipe) => recipe.source === 'library');
}

function selectWithinMinutes(recipes: Recipe[], maxMinutes: number): Recipe[] {
  return selectLibrary(recipes).filter(
    ({ strategies }) => (strategies.quickest.totalMinutes ?? Infinity) <= maxMinutes,
  );
}

function createDietTarget(
  name: string,
  minCount: number,
  restrictions: DietaryRestrictions,
): LibraryTarget {
  return {
    description: `${name} library recipes of 20 minutes or less`,
    minCount,
    getCount: (recipes) =>
      selectWithinMinutes(recipes, 20).filter((recipe) =>
        satisfiesRestrictions(recipe.dietaryProfile, restrictions),
      ).length,
  };
}

/** The minimum size and variety of the content. Signature recipes count only toward their own. */
export const LIBRARY_TARGETS: LibraryTarget[] = [
  {
    description: 'library recipes',
    minCount: 270,
    getCount: (recipes) => selectLibrary(recipes).length,
  },
  {
    description: 'signature recipes',
    minCount: 30,
    getCount: (recipes) => recipes.filter((recipe) => recipe.source === 'signature').length,
  },
  {
    description: 'library recipes with spiceLevel 0',
    minCount: 180,
    getCount: (recipes) =>
      selectLibrary(recipes).filter(({ spiceLevel }) => spiceLevel === 0).length,
  },
  {
    description: 'library recipes with at most 8 ingredients beyond salt, oil and pepper',
    minCount: 60,
    getCount: (recipes) =>
      selectLibrary(recipes).filter((recipe) => countPurchasedIngredients(recipe) <= 8).length,
  },
  {
    description: 'library recipes from the pantry and freezer alone',
    minCount: 25,
    getCount: (recipes) =>
      selectLibrary(recipes).filter(({ ingredients }) => ingredients.every(isPantryIngredient))
        .length,
  },
  {
    description: 'library recipes that adapt to no gluten, chile or mushrooms',
    minCount: 120,
    getCount: (recipes) => selectLibrary(recipes).filter(suitsRestrictedEaters).length,
  },
  {
    description:
      'library recipes of 20 minutes or less that adapt to no gluten, chile or mushrooms',
    minCount: 40,
    getCount: (recipes) => selectWithinMinutes(recipes, 20).filter(suitsRestrictedEaters).length,
  },
  {
    description: 'cuisines',
    minCount: 12,
    getCount: (recipes) => new Set(selectLibrary(recipes).map((recipe) => recipe.cuisine)).size,
  },
  {
    description: 'library recipes of 20 minutes or less',
    minCount: 50,
    getCount: (recipes) => selectWithinMinutes(recipes, 20).length,
  },
  {
    description: 'library recipes of 15 minutes or less',
    minCount: 20,
    getCount: (recipes) => selectWithinMinutes(recipes, 15).length,
  },
  ...DIETS.map((diet) => createDietTarget(diet, 14, { diets: [diet], allergens: [] })),
  createDietTarget('vegan, gluten-free and nut-free', 7, {
    diets: ['vegan', 'gluten-free'],
    allergens: ['peanut', 'tree-nut'],
  }),
  ...RECIPE_FORMS.map((form): LibraryTarget => ({
    description: `library recipes of the form ${form}`,
    minCount: 1,
    getCount: (recipes) => selectLibrary(recipes).filter((recipe) => recipe.form === form).length,
  })),
];
