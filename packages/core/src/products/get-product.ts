import { findFood } from '../foods/find-food.ts';
import type { Food } from '../foods/food.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import { findProduct } from './find-product.ts';
import { STAPLE_FIELDS, type Product } from './product.ts';

const DEFAULT_PRODUCT: Product = { shelfLifeDays: 7, gramsPerUnit: {} };

/** The weights are close enough to count packages, but not to cook with. */
const PRODUCTS_BY_AISLE: Partial<Record<Food['aisle'], Product>> = {
  Produce: { shelfLifeDays: 5, gramsPerUnit: {} },
  'Dairy and Eggs': { shelfLifeDays: 10, gramsPerUnit: {} },
  'Meat and Seafood': { shelfLifeDays: 2, gramsPerUnit: { cup: 140 } },
  Bakery: { shelfLifeDays: 4, gramsPerUnit: {} },
  'Pasta and Grains': { shelfLifeDays: 90, gramsPerUnit: {} },
  'Cans and Jars': {
    shelfLifeDays: 90,
    openedShelfLifeDays: 5,
    purchaseUnit: 'jar',
    gramsPerUnit: { jar: 340, can: 425, cup: 240 },
  },
  'Oils and Condiments': {
    ...STAPLE_FIELDS,
    purchaseUnit: 'bottle',
    gramsPerUnit: { bottle: 250, jar: 250, cup: 250 },
  },
  Spices: { ...STAPLE_FIELDS, purchaseUnit: 'jar', gramsPerUnit: { jar: 50, cup: 100 } },
  Baking: { shelfLifeDays: 90, purchaseUnit: 'package', gramsPerUnit: { package: 340, cup: 150 } },
  'Snacks and Nuts': {
    shelfLifeDays: 14,
    purchaseUnit: 'package',
    gramsPerUnit: { package: 200, cup: 120 },
  },
  Frozen: { shelfLifeDays: 60, purchaseUnit: 'package', gramsPerUnit: { package: 340, cup: 150 } },
  Drinks: {
    shelfLifeDays: 14,
    isLiquid: true,
    purchaseUnit: 'bottle',
    gramsPerUnit: { bottle: 750, cup: 237 },
  },
};

/** Produce in one of these forms is sold and stored like a spice. */
const DRIED_FORM_PATTERN = buildWordPattern('dehydrated dried granulated ground powdered');

/** Returns the product data of `name`, or an estimate from its aisle if it has none. */
export function getProduct(name: string): Product {
  const product = findProduct(name);
  if (product) return product;
  const aisle = findFood(name)?.aisle ?? 'Other';
  const isDriedProduce = aisle === 'Produce' && DRIED_FORM_PATTERN.test(name);
  return PRODUCTS_BY_AISLE[isDriedProduce ? 'Spices' : aisle] ?? DEFAULT_PRODUCT;
}
