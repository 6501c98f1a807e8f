import { findFood } from '../foods/find-food.ts';
import { findProduct } from '../products/find-product.ts';
import { type FoodMeasure, isIndivisibleFood } from '../quantities/food-measure.ts';
import { buildAlternation, buildWordPattern } from '../text/word-lists.ts';

/** For foods without product data. */
const LIQUID_NAME_PATTERN = new RegExp(
  `${buildAlternation(`
    water juice milk cream broth stock dashi oil vinegar sauce syrup wine beer cider coffee tea soda
    sherry sake vermouth rum brandy bourbon whiskey liqueur dressing passata half-and-half`)}s?$`,
  'i',
);
const ABSORBENT_FOOD_PATTERN = buildWordPattern(
  'rice quinoa bulgur couscous polenta grits oats lentils flour cornstarch cornmeal',
);

const measuresByName = new Map<string, FoodMeasure>();

function buildFoodMeasure(name: string): FoodMeasure {
  const food = findFood(name);
  const product = findProduct(name);
  const isLiquid = product
    ? product.isLiquid === true
    : LIQUID_NAME_PATTERN.test(name) || food?.aisle === 'Drinks';
  return {
    ...((isLiquid || food) && { consistency: isLiquid ? 'liquid' : 'solid' }),
    gramsPerCup: product?.gramsPerUnit.cup,
    isIndivisible: isIndivisibleFood(name),
    isRatioSensitive: isLiquid || ABSORBENT_FOOD_PATTERN.test(name),
  };
}

/** Returns how the ingredient called `name` is measured, for `formatAmount`. */
export function getFoodMeasure(name: string): FoodMeasure {
  const measure = measuresByName.get(name) ?? buildFoodMeasure(name);
  measuresByName.set(name, measure);
  return measure;
}
