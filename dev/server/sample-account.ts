import { findFood } from '@weeknight/core/foods/find-food.ts';
import {
  createManualGroceryEntry,
  createPlanGroceryEntry,
} from '@weeknight/core/grocery/create-grocery-entries.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { addCalendarDays, type CalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { findOrCreateUser, updateProfile } from '@weeknight/server/account/user-repository.ts';
import type { ServerContext } from '@weeknight/server/dependencies.ts';
import { pushGroups } from '@weeknight/server/sync/push-groups.ts';
import { randomUUID } from 'node:crypto';
import { seedHousehold } from './seed-household.ts';

const PLANNED_RECIPE_IDS = [
  'miso-salmon-bowl',
  'shakshuka-with-feta',
  'sticky-tofu-and-broccoli',
  'smoky-chicken-tacos',
];
const FAVORITE_RECIPE_IDS = [
  'burst-tomato-spaghetti',
  'chickpea-coconut-curry',
  'lemon-garlic-shrimp-linguine',
  'shakshuka-with-feta',
];
const MANUAL_ITEM_LINES = ['6 bananas', 'paper towels'];

function buildPlanMutations(recipe: Recipe, date: CalendarDate): Mutation[] {
  const id = randomUUID();
  const ingredients = recipe.ingredients.filter(
    (ingredient) => !findFood(ingredient.name)?.isStaple,
  );
  return [
    {
      type: 'addPlanEntry',
      entry: {
        id,
        date,
        kind: 'recipe',
        recipeId: recipe.id,
        strategy: 'quickest',
        servings: 4,
        nightLoad: 'manual',
        locked: true,
      },
      replacedEntryId: null,
      isProposed: false,
    },
    {
      type: 'addGroceryEntries',
      entries: ingredients.map((ingredient) => createPlanGroceryEntry(id, recipe, ingredient)),
    },
  ];
}

function buildSampleMutations(recipes: Recipe[], today: CalendarDate): Mutation[] {
  const planMutations = PLANNED_RECIPE_IDS.flatMap((recipeId, index) => {
    const recipe = recipes.find(({ id }) => id === recipeId);
    return recipe ? buildPlanMutations(recipe, addCalendarDays(today, index)) : [];
  });
  return [
    ...planMutations,
    {
      type: 'addGroceryEntries',
      entries: MANUAL_ITEM_LINES.map((line) =>
        createManualGroceryEntry(randomUUID(), parseIngredientLine(line)),
      ),
    },
    {
      type: 'createCollection',
      id: randomUUID(),
      name: 'House favorites',
      recipeIds: FAVORITE_RECIPE_IDS,
    },
  ];
}

async function createSampleUser(context: ServerContext, displayName: string): Promise<string> {
  const userId = await findOrCreateUser(context, `sample-${randomUUID().slice(0, 8)}@example.com`);
  await updateProfile(context.database, userId, { displayName, isOnboarded: true });
  return userId;
}

/** Creates a household of two with a plan that starts `today`, and returns its owner's user id. */
export async function createSampleAccount(
  context: ServerContext,
  today: CalendarDate,
): Promise<string> {
  const { clock, recipes } = context;
  const ownerId = await createSampleUser(context, 'Alex');
  const memberId = await createSampleUser(context, 'Blair');
  const householdId = await seedHousehold(context, [ownerId, memberId]);

  await pushGroups(context, { userId: ownerId, deviceId: randomUUID() }, [
    {
      id: randomUUID(),
      scopeName: 'shared',
      householdId,
      editedAt: clock.getTime(),
      mutations: buildSampleMutations(recipes, today),
      isValid: true,
    },
  ]);
  return ownerId;
}
