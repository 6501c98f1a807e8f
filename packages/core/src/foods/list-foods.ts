import { BAKERY } from './data/bakery.ts';
import { BAKING } from './data/baking.ts';
import { CANNED_GOODS } from './data/canned-goods.ts';
import { CONDIMENTS } from './data/condiments.ts';
import { DAIRY } from './data/dairy.ts';
import { DRINKS } from './data/drinks.ts';
import { FROZEN_FOODS } from './data/frozen-foods.ts';
import { FRUITS } from './data/fruits.ts';
import { GRAINS } from './data/grains.ts';
import { HOUSEHOLD_GOODS } from './data/household-goods.ts';
import { MEATS } from './data/meats.ts';
import { PREPARED_FOODS } from './data/prepared-foods.ts';
import { SEAFOOD } from './data/seafood.ts';
import { SNACKS } from './data/snacks.ts';
import { SPICES } from './data/spices.ts';
import { VEGETABLES } from './data/vegetables.ts';
import type { Food, FoodGroup } from './food.ts';

const FOOD_GROUPS = [
  VEGETABLES,
  FRUITS,
  DAIRY,
  MEATS,
  SEAFOOD,
  BAKERY,
  GRAINS,
  CANNED_GOODS,
  CONDIMENTS,
  SPICES,
  BAKING,
  SNACKS,
  FROZEN_FOODS,
  PREPARED_FOODS,
  DRINKS,
  HOUSEHOLD_GOODS,
];

let foods: Food[] | undefined;
let foodsByName: Map<string, Food> | undefined;

function createFood(group: FoodGroup, entry: string): Food {
  const names = entry.split('|').map((text) => text.trim());
  return {
    name: names[0] ?? entry,
    aliases: names.slice(1),
    aisle: group.aisle,
    contains: group.contains,
    mainProtein: group.mainProtein ?? null,
    isVegetable: group.isVegetable ?? false,
    isNeverListed: group.isNeverListed ?? false,
  };
}

/** Returns every food of the lookup, in data file order. */
export function listFoods(): Food[] {
  foods ??= FOOD_GROUPS.flat().flatMap((group) =>
    group.foods.split(',').map((entry) => createFood(group, entry)),
  );
  return foods;
}

/** Returns the food whose canonical name is exactly `name`, without tokenizing it. */
export function findFoodByName(name: string): Food | undefined {
  foodsByName ??= new Map(listFoods().map((food) => [food.name, food]));
  return foodsByName.get(name);
}
