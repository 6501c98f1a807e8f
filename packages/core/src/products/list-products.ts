import { BAKERY } from './data/bakery.ts';
import { BAKING } from './data/baking.ts';
import { CANNED_GOODS } from './data/canned-goods.ts';
import { CONDIMENTS } from './data/condiments.ts';
import { DAIRY } from './data/dairy.ts';
import { DRINKS } from './data/drinks.ts';
import { FROZEN_FOODS } from './data/frozen-foods.ts';
import { FRUITS } from './data/fruits.ts';
import { GRAINS } from './data/grains.ts';
import { MEATS } from './data/meats.ts';
import { SNACKS } from './data/snacks.ts';
import { SPICES } from './data/spices.ts';
import { VEGETABLES } from './data/vegetables.ts';
import type { Product } from './product.ts';

const PRODUCT_GROUPS = [
  VEGETABLES,
  FRUITS,
  DAIRY,
  MEATS,
  BAKERY,
  GRAINS,
  CANNED_GOODS,
  CONDIMENTS,
  SPICES,
  BAKING,
  SNACKS,
  FROZEN_FOODS,
  DRINKS,
];

export function listProducts(): [foodName: string, product: Product][] {
  return PRODUCT_GROUPS.flat().flatMap(({ foods, ...fields }) =>
    Object.entries(foods).flatMap(([names, gramsPerUnit]) =>
      names.split(', ').map((name): [string, Product] => [name, { ...fields, gramsPerUnit }]),
    ),
  );
}
