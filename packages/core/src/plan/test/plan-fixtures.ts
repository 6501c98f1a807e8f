import { deriveDietaryProfile } from '../../diets/derive-dietary-profile.ts';
import { assignIngredientKeys } from '../../ingredients/assign-ingredient-keys.ts';
import { parseIngredientLine } from '../../ingredients/parse-ingredient-line.ts';
import { compileRecipe } from '../../recipes/compile-recipe.ts';
import type { CatalogRecipe, Recipe } from '../../recipes/recipe.ts';
import { createRecipeFile } from '../../recipes/test/recipe-file.ts';
import { createRow } from '../../rows/synced-row.ts';
import type { PlanEntry, PlanEntryFields } from '../plan-entry.ts';
import { listPlanGroups } from '../plan-groups.ts';
import { indexGroupsByDate } from '../plan-queries.ts';

export const SUNDAY = '2027-01-17';
export const MONDAY = '2027-01-18';
export const TUESDAY = '2027-01-19';
export const WEDNESDAY = '2027-01-20';

const BASE_RECIPE = compileRecipe('base', createRecipeFile());

type RecipeOptions = Partial<Recipe> & { minutes?: number | null; lines?: string[] };

export function createRecipe(id: string, options: RecipeOptions = {}): Recipe {
  const { minutes = 20, lines = ['4 tomatoes'], ...overrides } = options;
  const ingredients = assignIngredientKeys(lines.map((line) => parseIngredientLine(line)));
  const strategy = { ...BASE_RECIPE.strategies.quickest, totalMinutes: minutes };
  return {
    ...BASE_RECIPE,
    id,
    mainProtein: null,
    cuisine: null,
    form: null,
    ingredients,
    dietaryProfile: deriveDietaryProfile(ingredients),
    strategies: { quickest: strategy, dishSaver: strategy },
    ...overrides,
  };
}

export function createEntry(overrides: Partial<PlanEntryFields> = {}): PlanEntryFields {
  return {
    id: crypto.randomUUID(),
    date: MONDAY,
    kind: 'recipe',
    recipeId: 'soup',
    text: null,
    strategy: 'quickest',
    servings: 4,
    nightLoad: 'manual',
    locked: false,
    isListed: true,
    excludedFoodKeys: [],
    substitutions: [],
    plannedAt: `${SUNDAY}T09:00:00`,
    cookedAt: null,
    ...overrides,
  };
}

/** The entries are created in order, at times 0, 1, 2 and so on. */
export function createEntryTable(entries: PlanEntryFields[]): Map<string, PlanEntry> {
  return new Map(
    entries.map((entry, editedAt) => [
      entry.id,
      createRow(entry, { userId: 'user', deviceId: 'device', editedAt }),
    ]),
  );
}

export function createPlanState(
  recipes: CatalogRecipe[],
  { entries = [], today = MONDAY }: { entries?: PlanEntryFields[]; today?: string } = {},
) {
  const groups = listPlanGroups(createEntryTable(entries));
  return {
    groups,
    feedback: new Map(),
    recipesById: new Map(recipes.map((recipe) => [recipe.id, recipe])),
    groupsByDate: indexGroupsByDate(groups),
    today,
  };
}
