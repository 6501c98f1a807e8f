import { getFoodKey } from '../foods/get-food-key.ts';
import { tokenizeName } from '../foods/tokenize-name.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import { listProducts } from './list-products.ts';
import type { Product } from './product.ts';

/** Words that change a food's weight, package or shelf life. */
const OTHER_FORM_PATTERN = buildWordPattern(`
  bottled candied crushed dehydrated dried dry frozen granulated ground jarred
  pickled powdered preserved
`);
/** Cooking multiplies the weight of a grain. */
const COOKED_FORM_PATTERN = buildWordPattern('boiled cooked leftover precooked steamed');

/** Any canned food without data of its own comes in the standard 15 oz can. */
const CANNED_PRODUCT: Product = {
  shelfLifeDays: 180,
  openedShelfLifeDays: 4,
  purchaseUnit: 'can',
  gramsPerUnit: { can: 426, cup: 245 },
};

const PRODUCTS_BY_FOOD_KEY = new Map(listProducts());

/** A variety ("low-sodium vegetable broth") is sold and stored like the food that ends its name. */
function findVarietyProduct(foodKey: string): Product | undefined {
  const tokens = tokenizeName(foodKey).filter(({ words }) => words.length > 0);
  const lastToken = tokens.at(-1);
  const prefix = tokens
    .slice(0, -1)
    .flatMap(({ words }) => words)
    .join(' ');
  if (prefix.includes('canned')) return CANNED_PRODUCT;
  if (lastToken?.kind !== 'food' || OTHER_FORM_PATTERN.test(prefix)) return undefined;
  if (lastToken.food.aisle === 'Pasta and Grains' && COOKED_FORM_PATTERN.test(prefix))
    return undefined;
  const product = PRODUCTS_BY_FOOD_KEY.get(lastToken.food.name);
  return product && { ...product, isAlwaysInStock: undefined };
}

/** `name` is an ingredient's name or its food key. */
export function findProduct(name: string): Product | undefined {
  const foodKey = PRODUCTS_BY_FOOD_KEY.has(name) ? name : getFoodKey(name);
  return PRODUCTS_BY_FOOD_KEY.get(foodKey) ?? findVarietyProduct(foodKey);
}
