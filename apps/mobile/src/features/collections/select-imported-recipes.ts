import type { RecipeFeedback } from '@weeknight/core/feedback/recipe-feedback.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { getTotalMinutes } from '@weeknight/core/recipes/total-minutes.ts';
import type { Table } from '@weeknight/core/rows/table.ts';
import {
  filterRecipes,
  NO_FILTERS,
  type RecipeFilters,
} from '@weeknight/core/search/filter-recipes.ts';

export const SORT_ORDER_LABELS = { newest: 'Newest', title: 'A to Z', duration: 'Quickest' };
export type SortOrder = keyof typeof SORT_ORDER_LABELS;

export type ImportedFilters = Pick<RecipeFilters, 'diets' | 'maxMinutes' | 'isFavorite'>;

export const NO_IMPORTED_FILTERS: ImportedFilters = {
  diets: [],
  maxMinutes: null,
  isFavorite: false,
};

/** `localeCompare` crosses into native code on each call, which is too slow for 1,000 recipes. */
function getTitleKey({ title }: CatalogRecipe): string {
  return title.toLowerCase().normalize('NFD');
}

function getDurationKey(recipe: CatalogRecipe, { servings }: Partial<RecipeFilters>): number {
  return getTotalMinutes(recipe, 'quickest', servings ?? recipe.servings) ?? Infinity;
}

/** Filters and sorts `recipes`, whose own order is `newest`. */
export function selectImportedRecipes(
  recipes: CatalogRecipe[],
  feedback: Table<RecipeFeedback>,
  filters: Partial<RecipeFilters>,
  sortOrder: SortOrder,
): CatalogRecipe[] {
  const matches = filterRecipes(recipes, { ...NO_FILTERS, ...filters }, feedback).map(
    ({ recipe }) => recipe,
  );
  if (sortOrder === 'newest') return matches;
  const getKey = sortOrder === 'title' ? getTitleKey : getDurationKey;
  return matches
    .map((recipe) => ({ recipe, key: getKey(recipe, filters) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ recipe }) => recipe);
}
