import type { EaterPreferences } from '../eaters/eater-profile.ts';
import { suitsEaters } from '../eaters/find-eater-conflicts.ts';
import type { RatingsById } from '../feedback/recipe-feedback.ts';
import { listUsedSpareFoods, type SpareStock } from '../grocery/spare-stock.ts';
import { createRandom, sampleItems } from '../random/random.ts';
import { isMainDish } from '../recipes/is-main-dish.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { isOutOfSeason } from '../seasons/is-out-of-season.ts';
import { formatList } from '../text/format-text.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { diversifyMatches } from './diversify-matches.ts';
import {
  filterRecipes,
  NO_FILTERS,
  type RecipeFilters,
  type RecipeMatch,
} from './filter-recipes.ts';

const MIN_ROW_LENGTH = 3;
const MAX_ROW_LENGTH = 10;
const MAX_NAMED_FOOD_COUNT = 3;

interface RecipeTheme {
  title: string;
  filters?: Partial<RecipeFilters>;
  includesRecipe?: (recipe: CatalogRecipe) => boolean;
  minLength?: number;
}

const RECIPE_THEMES: RecipeTheme[] = [
  { title: 'Your favorites', filters: { isFavorite: true }, minLength: 1 },
  { title: 'On the table in 15', filters: { maxMinutes: 15 } },
  { title: 'Signature dinners', includesRecipe: ({ source }) => source === 'signature' },
  { title: 'One thing to wash', filters: { maxMinutes: 30, maxEquipmentCount: 1 } },
  {
    title: 'Pasta and noodles',
    includesRecipe: ({ form }) => form === 'pasta' || form === 'noodles',
  },
];

export interface RecommendationContext {
  eaters: readonly EaterPreferences[];
  feedback: RatingsById;
  today: CalendarDate;
  timeZone: string;
}

interface ThemeContext extends RecommendationContext {
  stock: SpareStock;
  defaultServings: number;
}

interface ThemedRow {
  title: string;
  subtitle?: string;
  matches: RecipeMatch[];
}

function isRecommended(
  recipe: CatalogRecipe,
  { eaters, feedback, today, timeZone }: RecommendationContext,
): boolean {
  return (
    feedback.get(recipe.id)?.rating !== 'never' &&
    suitsEaters(recipe, eaters) &&
    isMainDish(recipe) &&
    !isOutOfSeason(recipe, today, timeZone)
  );
}

/** Orders `matches` for a grid without a query. Those that no themed row would show come last. */
export function orderMatches(
  matches: readonly RecipeMatch[],
  context: RecommendationContext,
): RecipeMatch[] {
  const groups = Map.groupBy(matches, ({ recipe }) => isRecommended(recipe, context));
  return [true, false].flatMap((key) => diversifyMatches(groups.get(key) ?? []));
}

/** The recipes that use the most perishables in stock come first. */
function buildStockRow(
  recipes: CatalogRecipe[],
  { stock, defaultServings, today }: ThemeContext,
): ThemedRow {
  const uses = recipes
    .map((recipe) => ({ recipe, foods: listUsedSpareFoods(stock, recipe, defaultServings, today) }))
    .filter(({ foods }) => foods.length > 0)
    .sort((left, right) => right.foods.length - left.foods.length)
    .slice(0, MAX_ROW_LENGTH);
  const foodNames = [...new Set(uses.flatMap(({ foods }) => foods.map(({ name }) => name)))];
  return {
    title: 'Uses what you have',
    subtitle: `Your spare ${formatList(foodNames.slice(0, MAX_NAMED_FOOD_COUNT))}`,
    matches: uses.map(({ recipe }) => ({ recipe, strategyName: 'quickest' })),
  };
}

/** Samples `recipes` into rows, differently each day. A theme with too few recipes has no row. */
export function buildThemedRows(
  recipes: readonly CatalogRecipe[],
  context: ThemeContext,
): ThemedRow[] {
  const random = createRandom(Number(context.today.replaceAll('-', '')));
  const recommendedRecipes = sampleItems(
    recipes.filter((recipe) => isRecommended(recipe, context)),
    Infinity,
    random,
  );
  const unusedRecipes = new Set(recommendedRecipes);
  const rows = RECIPE_THEMES.flatMap(
    ({ title, filters, includesRecipe = () => true, minLength = MIN_ROW_LENGTH }) => {
      const candidates = filterRecipes(
        [...unusedRecipes].filter(includesRecipe),
        { ...NO_FILTERS, ...filters, servings: context.defaultServings },
        context.feedback,
      );
      if (candidates.length < minLength) return [];
      const matches = diversifyMatches(candidates.slice(0, MAX_ROW_LENGTH));
      for (const { recipe } of matches) unusedRecipes.delete(recipe);
      return [{ title, matches }];
    },
  );
  return [buildStockRow(recommendedRecipes, context), ...rows].filter(
    ({ matches }) => matches.length > 0,
  );
}
