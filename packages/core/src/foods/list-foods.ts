import { PACKAGE_SIZES } from './data/package-sizes.ts';
import { VEGETABLES } from './data/vegetables.ts';
import type { Food, FoodGroup } from './food.ts';

const FOOD_GROUPS = [VEGETABLES];

let foods: Food[] | undefined;

function createFood(group: FoodGroup, entry: string): Food {
  const [name = entry, ...aliases] = entry.split(' | ');
  return {
    name,
    aliases,
    aisle: group.aisle,
    contains: group.contains,
    mainProtein: group.mainProtein ?? null,
    isStaple: group.isStaple ?? false,
    isNeverListed: group.isNeverListed ?? false,
    packageSizes: Object.entries(PACKAGE_SIZES[name] ?? {}).map(([unit, quantity]) => ({
      quantity,
      unit: unit === 'count' ? null : unit,
    })),
  };
}

/** Returns every food of the lookup, in data file order. */
export function listFoods(): Food[] {
  foods ??= FOOD_GROUPS.flat().flatMap((group) =>
    group.foods.map((entry) => createFood(group, entry)),
  );
  return foods;
}
