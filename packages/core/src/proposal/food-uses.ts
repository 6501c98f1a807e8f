import { listRecipeNeeds, type RecipeNeed } from '../grocery/recipe-needs.ts';
import { MAX_PERISHABLE_DAYS } from '../grocery/spare-stock.ts';
import { findProduct } from '../products/find-product.ts';
import type { Product } from '../products/product.ts';
import type { CatalogRecipe, Recipe } from '../recipes/recipe.ts';

/** Absorbs floating-point error, so that three thirds of a package do not open a second one. */
const PACKAGE_TOLERANCE = 1e-6;
/** A household finishes a loaf, a bag of chips or a bottle of wine without a recipe. */
const PACKAGE_UNITS = ['bunch', 'can', 'carton', 'head', 'jar', 'piece', 'tub'];

/** What a recipe takes of one food. */
export interface FoodUse {
  foodKey: string;
  name: string;
  isMeatOrSeafood: boolean;
  /** In `unit`, the food's stock unit. It is 0 if the recipe states no amount. */
  quantityPerServing: number;
  unit: string | null;
  /** The size of a usual package in `unit`. Null unless the rest of a package would spoil. */
  packageQuantity: number | null;
}

const usesByRecipe = new WeakMap<Recipe, FoodUse[]>();

/** Returns the key of `gramsPerUnit` for one package: `bunch`, `can` or `package`. */
export function getPackageUnit({ purchaseUnit = 'package' }: Product): string {
  return PACKAGE_UNITS.includes(purchaseUnit) ? purchaseUnit : 'package';
}

function findPackageQuantity(
  { ingredient, amountPerServing }: RecipeNeed,
  product: Product,
): number | null {
  const { shelfLifeDays, openedShelfLifeDays = shelfLifeDays } = product;
  const packageUnit = getPackageUnit(product);
  // A recipe that counts cans uses them whole, and they keep until then.
  const keepingDays = ingredient.unit === packageUnit ? shelfLifeDays : openedShelfLifeDays;
  if (keepingDays > MAX_PERISHABLE_DAYS || amountPerServing?.unit !== 'g') return null;
  return product.gramsPerUnit[packageUnit] ?? null;
}

function buildFoodUses(recipe: Recipe): FoodUse[] {
  const usesByFoodKey = new Map<string, FoodUse>();
  for (const need of listRecipeNeeds(recipe)) {
    const { foodKey, name, aisle } = need.food;
    const product = findProduct(foodKey);
    if (product?.isAlwaysInStock) continue;
    const { quantity = 0, unit = null } = need.amountPerServing ?? {};
    const earlierUse = usesByFoodKey.get(foodKey);
    if (earlierUse?.unit === unit) earlierUse.quantityPerServing += quantity;
    else if (!earlierUse?.quantityPerServing) {
      const packageQuantity = product ? findPackageQuantity(need, product) : null;
      usesByFoodKey.set(foodKey, {
        foodKey,
        name,
        isMeatOrSeafood: aisle === 'Meat and Seafood',
        quantityPerServing: quantity,
        unit,
        packageQuantity,
      });
    }
  }
  return [...usesByFoodKey.values()];
}

/** Lists the foods of `recipe` that are not always in stock. The result is cached. */
export function listFoodUses(recipe: CatalogRecipe): FoodUse[] {
  if (recipe.requiresEntitlement) return [];
  const cachedUses = usesByRecipe.get(recipe);
  if (cachedUses) return cachedUses;
  const uses = buildFoodUses(recipe);
  usesByRecipe.set(recipe, uses);
  return uses;
}

/** Sums the fractional packages of perishables that `recipes` use, by food key. */
export function sumUsedPackages(
  recipes: readonly { recipe: CatalogRecipe; servings: number }[],
): Map<string, number> {
  const usedPackages = new Map<string, number>();
  for (const { recipe, servings } of recipes) {
    for (const { foodKey, quantityPerServing, packageQuantity } of listFoodUses(recipe)) {
      if (packageQuantity === null) continue;
      const packages = (quantityPerServing * servings) / packageQuantity;
      usedPackages.set(foodKey, (usedPackages.get(foodKey) ?? 0) + packages);
    }
  }
  return usedPackages;
}

export function countBoughtPackages(usedPackages: number): number {
  return Math.ceil(usedPackages - PACKAGE_TOLERANCE);
}
