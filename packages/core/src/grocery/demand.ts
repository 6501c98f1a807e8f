import type { Ingredient } from '../ingredients/ingredient.ts';
import type { ConsumptionRecord } from '../plan/plan-entry.ts';
import { isUpcoming, type PlanGroup } from '../plan/plan-groups.ts';
import type { Amount } from '../quantities/amount.ts';
import { scaleAmount } from '../quantities/scale.ts';
import type { CatalogRecipe, Recipe } from '../recipes/recipe.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import type { ListedFood } from './grocery-rows.ts';
import { listRecipeNeeds } from './recipe-needs.ts';

/** Returns the recipe that a plan group cooks, or undefined if it was deleted or is not loaded. */
export type RecipeResolver = (group: PlanGroup) => CatalogRecipe | undefined;

/** What one plan group takes of one food. */
export interface Need {
  group: PlanGroup;
  foodKey: string;
  /** In the stock unit. Null if the recipe states none. */
  amount: Amount | null;
}

/** A consumed need lacks these fields, because its recipe may no longer exist. */
export interface UpcomingNeed extends Need {
  food: ListedFood;
  ingredient: Ingredient;
}

export function isUpcomingNeed(need: Need): need is UpcomingNeed {
  return 'ingredient' in need;
}

export function isListedRecipe({ kind, isListed }: PlanGroup): boolean {
  return kind === 'recipe' && isListed;
}

export function hasIngredients(recipe: CatalogRecipe | undefined): recipe is Recipe {
  return recipe !== undefined && !recipe.requiresEntitlement;
}

export function listAmountsPerServing(
  recipe: CatalogRecipe | undefined,
): ConsumptionRecord['amountsPerServing'] {
  if (!hasIngredients(recipe)) return [];
  return listRecipeNeeds(recipe).flatMap(({ food: { foodKey }, amountPerServing }) =>
    amountPerServing ? { foodKey, ...amountPerServing } : [],
  );
}

export function findConsumptionRecord(group: PlanGroup): ConsumptionRecord | undefined {
  const { consumptionRecord, consumedAt } = group;
  return consumptionRecord?.consumedAt === consumedAt ? consumptionRecord : undefined;
}

function listConsumedNeeds(group: PlanGroup, recipe: CatalogRecipe | undefined): Need[] {
  const amounts = findConsumptionRecord(group)?.amountsPerServing ?? listAmountsPerServing(recipe);
  return amounts.map(({ foodKey, quantity, unit }) => ({
    group,
    foodKey,
    amount: { quantity: quantity * group.servings, unit },
  }));
}

function listUpcomingNeeds(group: PlanGroup, recipe: CatalogRecipe | undefined): UpcomingNeed[] {
  if (!hasIngredients(recipe)) return [];
  return listRecipeNeeds(recipe).map(({ food, ingredient, amountPerServing }) => ({
    group,
    foodKey: food.foodKey,
    amount: amountPerServing && scaleAmount(amountPerServing, group.servings),
    food,
    ingredient,
  }));
}

export function listGroupNeeds(
  group: PlanGroup,
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
): Need[] {
  if (!isListedRecipe(group)) return [];
  const listNeeds = isUpcoming(group, today) ? listUpcomingNeeds : listConsumedNeeds;
  const needs = listNeeds(group, resolveRecipe(group));
  return needs.filter(({ foodKey }) => !group.excludedFoodKeys.includes(foodKey));
}
