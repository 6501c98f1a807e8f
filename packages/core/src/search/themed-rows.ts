import { createRandom, sampleItems } from '../random/random.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { diversifyMatches } from './diversify-matches.ts';
import {
  filterRecipes,
  NO_FILTERS,
  type RecipeFilters,
  type RecipeMatch,
} from './filter-recipes.ts';

const MIN_ROW_LENGTH = 3;
const MAX_ROW_LENGTH = 10;

interface RecipeTheme {
  title: string;
  filters?: Partial<RecipeFilters>;
  includesRecipe?: (recipe: CatalogRecipe) => boolean;
}

const RECIPE_THEMES: RecipeTheme[] = [
  { title: 'On the table in 15', filters: { maxMinutes: 15 } },
  { title: 'Signature dinners', includesRecipe: ({ source }) => source === 'signature' },
  { title: 'One thing to wash', filters: { maxMinutes: 30, maxEquipmentCount: 1 } },
  {
    title: 'Pasta and noodles',
    includesRecipe: ({ form }) => form === 'pasta' || form === 'noodles',
  },
];

export interface ThemedRow {
  title: string;
  matches: RecipeMatch[];
}

/** Samples `recipes` into rows that share no recipe. A theme with too few recipes has no row. */
export function buildThemedRows(recipes: readonly CatalogRecipe[], seed: number): ThemedRow[] {
  const random = createRandom(seed);
  const unusedRecipes = new Set(recipes);
  return RECIPE_THEMES.flatMap(({ title, filters, includesRecipe = () => true }) => {
    const candidates = filterRecipes([...unusedRecipes].filter(includesRecipe), {
      ...NO_FILTERS,
      ...filters,
    });
    if (candidates.length < MIN_ROW_LENGTH) return [];
    const matches = diversifyMatches(sampleItems(candidates, MAX_ROW_LENGTH, random));
    for (const { recipe } of matches) unusedRecipes.delete(recipe);
    return [{ title, matches }];
  });
}
