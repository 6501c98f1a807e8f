import { findFood } from '../foods/find-food.ts';
import { listFoods } from '../foods/list-foods.ts';
import { AISLES, type Aisle } from '../foods/aisles.ts';
import { compareText } from '../text/compare-text.ts';
import { LIST_SETTINGS_ID, type GroceryRows, type ListedFood } from './grocery-rows.ts';

const lookupIndexesByFoodKey = new Map<string, number>();

/** Lists every aisle once: the saved order, then the aisles that it lacks. */
export function getAisleOrder({ listSettings }: Pick<GroceryRows, 'listSettings'>): Aisle[] {
  const savedOrder = listSettings.get(LIST_SETTINGS_ID)?.aisleOrder ?? [];
  return [...new Set([...savedOrder, ...AISLES])];
}

/** The lookup lists similar foods next to each other. An unknown food comes after all of them. */
function getLookupIndex(foodKey: string): number {
  const foods = listFoods();
  if (lookupIndexesByFoodKey.size === 0)
    foods.forEach((food, index) => lookupIndexesByFoodKey.set(food.name, index));
  const index =
    lookupIndexesByFoodKey.get(foodKey) ??
    lookupIndexesByFoodKey.get(findFood(foodKey)?.name ?? foodKey) ??
    foods.length;
  lookupIndexesByFoodKey.set(foodKey, index);
  return index;
}

/** Sorts by aisle, then similar foods together. Items of one food keep their order. */
export function sortByAisle<Item extends ListedFood>(items: Item[], aisleOrder: Aisle[]): Item[] {
  return items
    .map((item) => ({
      item,
      // An aisle that only a newer server knows comes last.
      aisleIndex: [...aisleOrder, item.aisle].indexOf(item.aisle),
      lookupIndex: getLookupIndex(item.foodKey),
    }))
    .sort(
      (left, right) =>
        left.aisleIndex - right.aisleIndex ||
        compareText(left.item.aisle, right.item.aisle) ||
        left.lookupIndex - right.lookupIndex ||
        compareText(left.item.foodKey, right.item.foodKey),
    )
    .map(({ item }) => item);
}
