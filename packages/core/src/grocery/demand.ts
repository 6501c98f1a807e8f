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

export interface UpcomingNeed extends Need {
  food: ListedFood;
  ingredient: Ingredient;
}

/** Every list is ordered by consumption time. */
export interface Demand {
  upcomingNeeds: UpcomingNeed[];
  consumedNeeds: Need[];
  /** The upcoming groups that `upcomingNeeds` covers. */
  listedGroups: PlanGroup[];
  /** The upcoming groups whose recipe is deleted, not loaded or requires an entitlement. */
  unavailableGroups: PlanGroup[];
}

export function isListedRecipe({ kind, isListed }: PlanGroup): boolean {
  return kind === 'recipe' && isListed;
}

export function listAmountsPerServing(
  recipe: CatalogRecipe | undefined,
): ConsumptionRecord['amountsPerServing'] {
  if (!recipe || recipe.requiresEntitlement) return [];
  return listRecipeNeeds(recipe).flatMap(({ food: { foodKey }, amountPerServing }) =>
    amountPerServing
      ? { foodKey, quantity: amountPerServing.quantity, unit: amountPerServing.unit }
      : [],
  );
}

export function findConsumptionRecord(group: PlanGroup): ConsumptionRecord | undefined {
  return group.consumptionRecord?.consumedAt === group.consumedAt
    ? group.consumptionRecord
    : undefined;
}

function listConsumedNeeds(group: PlanGroup, resolveRecipe: RecipeResolver): Need[] {
  const amounts =
    findConsumptionRecord(group)?.amountsPerServing ?? listAmountsPerServing(resolveRecipe(group));
  return amounts.map(({ foodKey, quantity, unit }) => ({
    group,
    foodKey,
    amount: { quantity: quantity * group.servings, unit },
  }));
}

function listUpcomingNeeds(group: PlanGroup, recipe: Recipe): UpcomingNeed[] {
  return listRecipeNeeds(recipe).map(({ food, ingredient, amountPerServing }) => ({
    group,
    foodKey: food.foodKey,
    amount: amountPerServing && scaleAmount(amountPerServing, group.servings),
    food,
    ingredient,
  }));
}

function isIncluded({ group, foodKey }: Need): boolean {
  return !group.excludedFoodKeys.includes(foodKey);
}

export function deriveDemand(
  groups: readonly PlanGroup[],
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
): Demand {
  const demand: Demand = {
    upcomingNeeds: [],
    consumedNeeds: [],
    listedGroups: [],
    unavailableGroups: [],
  };
  for (const group of groups.filter(isListedRecipe)) {
    if (!isUpcoming(group, today)) {
      demand.consumedNeeds.push(...listConsumedNeeds(group, resolveRecipe).filter(isIncluded));
      continue;
    }
    const recipe = resolveRecipe(group);
    if (!recipe || recipe.requiresEntitlement) {
      demand.unavailableGroups.push(group);
      continue;
    }
    demand.listedGroups.push(group);
    demand.upcomingNeeds.push(...listUpcomingNeeds(group, recipe).filter(isIncluded));
  }
  return demand;
}
