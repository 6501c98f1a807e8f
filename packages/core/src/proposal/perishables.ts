import { getFoodKey } from '../foods/get-food-key.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { findProduct } from '../products/find-product.ts';
import type { Product } from '../products/product.ts';
import { toStockAmount } from '../products/stock-amount.ts';
import type { CatalogRecipe, Recipe } from '../recipes/recipe.ts';

/** Absorbs floating-point error, so that three thirds of a package do not open a second one. */
const PACKAGE_TOLERANCE = 1e-6;
/** The rest of a package that keeps for longer is not wasted. */
const MAX_PERISHABLE_DAYS = 28;
/** A household finishes a loaf, a bag of chips or a bottle of wine without a recipe. */
const PACKAGE_UNITS = ['bunch', 'can', 'carton', 'head', 'jar', 'piece', 'tub'];

interface PerishableUse {
  /** The food key. */
  foodName: string;
  packagesPerServing: number;
}

interface ScaledRecipe {
  recipe: CatalogRecipe | null;
  servings: number;
}

const usesByRecipe = new WeakMap<Recipe, PerishableUse[]>();

function isPerishable({ shelfLifeDays, openedShelfLifeDays = shelfLifeDays }: Product): boolean {
  return openedShelfLifeDays <= MAX_PERISHABLE_DAYS;
}

/** Returns the key of `gramsPerUnit` for one package: `bunch`, `can` or `package`. */
export function getPackageUnit({ purchaseUnit = 'package' }: Product): string {
  return PACKAGE_UNITS.includes(purchaseUnit) ? purchaseUnit : 'package';
}

function findPerishableUse(
  { name, quantity, quantityMax, unit, packageSize }: Ingredient,
  servings: number,
): PerishableUse | null {
  const foodName = getFoodKey(name);
  const product = findProduct(foodName);
  if (quantity === null || !product || !isPerishable(product)) return null;
  const packageUnit = getPackageUnit(product);
  const packageGrams = product.gramsPerUnit[packageUnit];
  const amount = toStockAmount({ quantity: quantityMax ?? quantity, unit }, packageSize, product);
  if (!packageGrams || amount.unit !== 'g') return null;
  // A recipe that counts cans uses them whole, and they keep until then.
  if (unit === packageUnit && product.shelfLifeDays > MAX_PERISHABLE_DAYS) return null;
  return { foodName, packagesPerServing: amount.quantity / packageGrams / servings };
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

/** Sums the fractional packages that `recipes` use, by food name. */
export function sumUsedPackages(recipes: readonly ScaledRecipe[]): Map<string, number> {
  const usedPackages = new Map<string, number>();
  for (const { recipe, servings } of recipes) {
    for (const { foodName, packagesPerServing } of listPerishableUses(recipe)) {
      usedPackages.set(foodName, (usedPackages.get(foodName) ?? 0) + packagesPerServing * servings);
    }
  }
  return usedPackages;
}

export function countBoughtPackages(usedPackages: number): number {
  return Math.ceil(usedPackages - PACKAGE_TOLERANCE);
}
