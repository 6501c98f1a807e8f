import { getFoodKey } from '../foods/get-food-key.ts';
import { PRODUCE } from './data/produce.ts';
import type { Product } from './product.ts';

const PRODUCTS_BY_FOOD_KEY = new Map(Object.entries({ ...PRODUCE }));

/** `name` is an ingredient's name or its food key. */
export function findProduct(name: string): Product | undefined {
  return PRODUCTS_BY_FOOD_KEY.get(name) ?? PRODUCTS_BY_FOOD_KEY.get(getFoodKey(name));
}
