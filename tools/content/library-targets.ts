import { type DietaryRestrictions, DIETS } from '@weeknight/core/diets/diets.ts';
import { satisfiesRestrictions } from '@weeknight/core/diets/restrictions.ts';
import { type Recipe, RECIPE_FORMS } from '@weeknight/core/recipes/recipe.ts';

interface LibraryTarget {
  description: string;
  minCount: number;
  getCount: (recipes: Recipe[]) => number;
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
    minCount: 120,
    getCount: (recipes) => selectLibrary(recipes).length,
  },
  {
    description: 'signature recipes',
    minCount: 24,
    getCount: (recipes) => recipes.filter((recipe) => recipe.source === 'signature').length,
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
