import { createManualItem } from '@weeknight/core/grocery/create-manual-item.ts';
import { deriveGroceryList } from '@weeknight/core/grocery/grocery-list.ts';
import { buildToggleMutations } from '@weeknight/core/grocery/item-actions.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { applyMutation } from '@weeknight/core/sync/apply-mutation.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { createRecipeResolver } from '@weeknight/core/sync/recipe-resolver.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '@weeknight/core/sync/scope-rows.ts';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '@weeknight/core/time/calendar-date.ts';
import { randomUUID } from 'node:crypto';

interface SampleWeek {
  recipeIds: string[];
  manualItemLines: string[];
}

const PREVIOUS_WEEK: SampleWeek = {
  recipeIds: [
    'chickpea-coconut-curry',
    'beef-picadillo-tacos',
    'black-pepper-beef',
    'burst-tomato-spaghetti',
  ],
  manualItemLines: [
    '2% milk',
    'coffee',
    'Cheerios',
    '4 apples',
    'dish soap',
    'orange juice',
    'dog food',
  ],
};
const CURRENT_WEEK: SampleWeek = {
  recipeIds: [
    'miso-salmon-bowl',
    'shakshuka-with-feta',
    'sticky-tofu-and-broccoli',
    'smoky-chicken-tacos',
  ],
  manualItemLines: ['6 bananas', 'paper towels'],
};
const FAVORITE_RECIPE_IDS = [
  'burst-tomato-spaghetti',
  'chickpea-coconut-curry',
  'lemon-garlic-shrimp-linguine',
  'shakshuka-with-feta',
];

/** Plans one recipe a day from `startDate`. */
function buildWeekMutations(
  { recipeIds, manualItemLines }: SampleWeek,
  startDate: CalendarDate,
): Mutation[] {
  const planMutations = recipeIds.map((recipeId, index): Mutation => {
    const date = addCalendarDays(startDate, index);
    return {
      type: 'addPlanEntry',
      entry: {
        id: randomUUID(),
        date,
        kind: 'recipe',
        recipeId,
        text: null,
        strategy: 'quickest',
        servings: 4,
        nightLoad: 'manual',
        locked: true,
        isListed: true,
        excludedFoodKeys: [],
        substitutions: [],
        plannedAt: `${startDate}T00:00:00`,
        cookedAt: null,
      },
    };
  });
  const items = manualItemLines.map((line) =>
    createManualItem(randomUUID(), parseIngredientLine(line)),
  );
  return [...planMutations, { type: 'addManualItems', items }];
}

/** Checks, on `date`, every item of the list that `mutations` produce. */
function buildPurchaseMutations(
  mutations: Mutation[],
  recipes: Recipe[],
  date: CalendarDate,
): Mutation[] {
  const editContext = { userId: 'sample', deviceId: 'sample', editedAt: 0 };
  const rows = mutations.reduce(
    (currentRows, mutation) =>
      applyRowChanges(currentRows, applyMutation(currentRows, mutation, editContext)),
    EMPTY_SCOPE_ROWS,
  );
  const list = deriveGroceryList(rows, createRecipeResolver(recipes, rows.importedRecipes), date);
  const context = { rows, list, now: `${date}T10:00:00` };
  return list.items.flatMap((item) => buildToggleMutations(item, context));
}

function buildCookedMutations(mutation: Mutation): Mutation[] {
  if (mutation.type !== 'addPlanEntry') return [];
  const { id, date } = mutation.entry;
  return [{ type: 'updatePlanEntries', ids: [id], changes: { cookedAt: `${date}T18:30:00` } }];
}

/** Builds a week that was bought and cooked, and a week from `today` that is still to buy. */
export function buildSampleMutations(recipes: Recipe[], today: CalendarDate): Mutation[] {
  const previousStartDate = addCalendarDays(today, -DAYS_PER_WEEK);
  const previousMutations = buildWeekMutations(PREVIOUS_WEEK, previousStartDate);
  return [
    ...previousMutations,
    ...buildPurchaseMutations(previousMutations, recipes, previousStartDate),
    ...previousMutations.flatMap(buildCookedMutations),
    ...buildWeekMutations(CURRENT_WEEK, today),
    {
      type: 'createCollection',
      id: randomUUID(),
      name: 'House favorites',
      recipeIds: FAVORITE_RECIPE_IDS,
    },
  ];
}
