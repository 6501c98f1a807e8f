import { findFood } from '../foods/find-food.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import type { Amount } from '../quantities/amount.ts';
import { toBaseAmount } from '../quantities/units.ts';
import type { CatalogRecipe, Recipe } from '../recipes/recipe.ts';

/** Absorbs floating-point error, so that three thirds of a package do not open a second one. */
const PACKAGE_TOLERANCE = 1e-6;

interface PerishableUse {
  /** The lookup's canonical name. */
  foodName: string;
  packagesPerServing: number;
}

export interface Dinner {
  recipe: CatalogRecipe | null;
  servings: number;
}

const usesByRecipe = new WeakMap<Recipe, PerishableUse[]>();

/** Lists the ways to express the amount of `ingredient`: "2 (14 oz) cans" is 2 cans or 28 oz. */
function listEquivalentAmounts({ quantity, quantityMax, unit, packageSize }: Ingredient): Amount[] {
  if (quantity === null) return [];
  const amount = { quantity: quantityMax ?? quantity, unit };
  if (!packageSize) return [amount];
  return [amount, { quantity: amount.quantity * packageSize.quantity, unit: packageSize.unit }];
}

function findPerishableUse(ingredient: Ingredient, servings: number): PerishableUse | null {
  const food = findFood(ingredient.name);
  if (!food?.packageSizes.length) return null;
  const packageSizes = food.packageSizes.map(toBaseAmount);
  for (const amount of listEquivalentAmounts(ingredient).map(toBaseAmount)) {
    const packageSize = packageSizes.find(({ unit }) => unit === amount.unit);
    if (!packageSize) continue;
    const packagesPerServing = amount.quantity / packageSize.quantity / servings;
    return { foodName: food.name, packagesPerServing };
  }
  return null;
}

/** Lists how much of a usual package `recipe` takes of each perishable, one item per food. */
export function listPerishableUses(recipe: CatalogRecipe | null): PerishableUse[] {
  if (!recipe || recipe.requiresEntitlement) return [];
  const cachedUses = usesByRecipe.get(recipe);
  if (cachedUses) return cachedUses;

  const uses: PerishableUse[] = [];
  for (const ingredient of recipe.ingredients) {
    const use = findPerishableUse(ingredient, recipe.servings);
    if (!use) continue;
    const earlierUse = uses.find(({ foodName }) => foodName === use.foodName);
    if (earlierUse) earlierUse.packagesPerServing += use.packagesPerServing;
    else uses.push(use);
  }
  usesByRecipe.set(recipe, uses);
  return uses;
}

/** Sums the fractional packages that `dinners` use, by food name. */
export function sumUsedPackages(dinners: readonly Dinner[]): Map<string, number> {
  const usedPackages = new Map<string, number>();
  for (const { recipe, servings } of dinners) {
    for (const { foodName, packagesPerServing } of listPerishableUses(recipe)) {
      usedPackages.set(foodName, (usedPackages.get(foodName) ?? 0) + packagesPerServing * servings);
    }
  }
  return usedPackages;
}

export function countBoughtPackages(usedPackages: number): number {
  return Math.ceil(usedPackages - PACKAGE_TOLERANCE);
}
