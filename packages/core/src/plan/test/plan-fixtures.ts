import { deriveDietaryProfile } from '../../diets/derive-dietary-profile.ts';
import { assignIngredientKeys } from '../../ingredients/assign-ingredient-keys.ts';
import { parseIngredientLine } from '../../ingredients/parse-ingredient-line.ts';
import { compileRecipe } from '../../recipes/compile-recipe.ts';
import type { CatalogRecipe, Recipe } from '../../recipes/recipe.ts';
import { createRecipeFile } from '../../recipes/test/recipe-file.ts';
import { applyMutation } from '../../sync/apply-mutation.ts';
import type { Mutation } from '../../sync/mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS, type ScopeRows } from '../../sync/scope-rows.ts';
import { addCalendarDays } from '../../time/calendar-date.ts';
import type { NightLoad } from '../night-load.ts';
import { indexPlanEntriesByDate, type PlanEntryFields } from '../plan-entry.ts';
import { createOpenNight, type ProposalContext } from '../proposal/proposal.ts';

export const MONDAY = '2027-01-18';
export const TUESDAY = '2027-01-19';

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
    id: 'entry',
    date: MONDAY,
    kind: 'recipe',
    recipeId: 'soup',
    strategy: 'quickest',
    servings: 4,
    nightLoad: 'manual',
    locked: false,
    ...overrides,
  };
}

export function applyMutations(rows: ScopeRows, mutations: Mutation[], editedAt = 2000) {
  const context = { userId: 'user', deviceId: 'device', editedAt };
  return mutations.reduce(
    (current, mutation) => applyRowChanges(current, applyMutation(current, mutation, context)),
    rows,
  );
}

/** Returns rows with `entries`, all edited at time 1000. */
export function createRows(...entries: PlanEntryFields[]) {
  const mutations = entries.map((entry): Mutation => ({
    type: 'addPlanEntry',
    entry,
    replacedEntryId: null,
    isProposed: false,
  }));
  return applyMutations(EMPTY_SCOPE_ROWS, mutations, 1000);
}

export function getEntry(rows: ScopeRows, date: string) {
  return indexPlanEntriesByDate(rows.planEntries).get(date);
}

export function createContext(
  recipes: CatalogRecipe[],
  { entries = [], ...overrides }: Partial<ProposalContext> & { entries?: PlanEntryFields[] } = {},
): ProposalContext {
  return {
    recipesById: new Map(recipes.map((recipe) => [recipe.id, recipe])),
    entriesByDate: new Map(entries.map((entry) => [entry.date, entry])),
    restrictions: { diets: [], allergens: [] },
    defaultServings: 4,
    today: MONDAY,
    ...overrides,
  };
}

/** Returns one open night per load, from `MONDAY` on. */
export function createNights(context: ProposalContext, nightLoads: NightLoad[]) {
  return nightLoads.map((nightLoad, index) =>
    createOpenNight(context, addCalendarDays(MONDAY, index), nightLoad),
  );
}
