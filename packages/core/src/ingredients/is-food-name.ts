import { findFood } from '../foods/find-food.ts';
import { getFoodKey } from '../foods/get-food-key.ts';

/** True if `name`, apart from descriptors such as "ripe", is a name or an alias in the lookup. */
export function isFoodName(name: string): boolean {
  return findFood(name)?.name === getFoodKey(name);
}
