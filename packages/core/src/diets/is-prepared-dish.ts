import type { Aisle } from '../foods/aisles.ts';
import {
  ANIMAL_CUT_WORDS,
  ANIMAL_PART_WORDS,
  CUISINE_WORDS,
  CUT_SHAPE_WORDS,
  DERIVED_FOOD_WORDS,
  DISH_NAMES,
  FORM_WORDS,
  MEAT_STYLE_WORDS,
  MOLDED_SHAPE_WORDS,
  PLANT_PART_WORDS,
  STYLE_WORDS,
} from '../foods/data/compound-words.ts';
import { NEUTRAL_WORD_CLASSES } from '../foods/data/neutral-words.ts';
import { isInFamily } from '../foods/food-families.ts';
import type { Food } from '../foods/food.ts';
import type { FoodToken, NameToken } from '../foods/tokenize-name.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import { violatesDiet } from './derive-labels.ts';

const DISH_NAME_PATTERN = buildWordPattern(DISH_NAMES);
/** A place or a taste names a variety of these: "Spanish ham", "spicy sausage". */
const VARIETY_FAMILIES = [
  'bacon',
  'bell peppers',
  'chiles',
  'garlic',
  'ham',
  'lettuce',
  'onions',
  'sausages',
  'tomatoes',
];
/** A shape of these is a snack, not a cut: "potato rings". */
const SNACK_FAMILIES = ['corn', 'potatoes'];
const GENERIC_GRAIN_NAMES = ['lentils', 'noodles', 'pasta', 'quinoa', 'rice'];
const CUT_AISLES: Aisle[] = ['Produce', 'Cans and Jars'];
/** A slice of these, other than of cheese or egg, is a pastry: "custard slices". */
const PASTRY_FILLING_AISLES: Aisle[] = ['Baking', 'Dairy and Eggs'];
const LINKING_WORDS = ['and', 'with'];
const PHRASE_END_KINDS: NameToken['kind'][] = ['food', 'conjunction', 'boundary'];

function isInAnyFamily(food: Food, familyNames: string[]): boolean {
  return familyNames.some((familyName) => isInFamily(food, familyName));
}

function isMeat({ aisle }: Food): boolean {
  return aisle === 'Meat and Seafood';
}

function isAnimal({ contains }: Food): boolean {
  return violatesDiet(contains, 'vegetarian');
}

/** True for a food that is the body of a dish: a meat, a fish, eggs, beans, a grain or a vegetable. */
function isDishBase(food: Food): boolean {
  const isProtein = isMeat(food) || (food.mainProtein !== null && food.mainProtein !== 'cheese');
  return (
    (isProtein || food.isVegetable || food.aisle === 'Pasta and Grains') &&
    !isInAnyFamily(food, VARIETY_FAMILIES)
  );
}

/** True if `word` names a package, a part or a shape of the `food` before it. */
function isFormOf(food: Food, word: string): boolean {
  if (word === 'slice' && PASTRY_FILLING_AISLES.includes(food.aisle))
    return food.mainProtein !== null;
  if (FORM_WORDS.has(word)) return true;
  if (isAnimal(food)) return ANIMAL_CUT_WORDS.has(word) || ANIMAL_PART_WORDS.has(word);
  // The entry of a pasta or a baked good covers all its shapes.
  if (food.contains.includes('wheat')) return true;
  if (food.contains.includes('milk') && MOLDED_SHAPE_WORDS.has(word)) return true;
  const canBeCut = CUT_AISLES.includes(food.aisle) && !isInAnyFamily(food, SNACK_FAMILIES);
  return PLANT_PART_WORDS.has(word) || (canBeCut && CUT_SHAPE_WORDS.has(word));
}

/** The last noun says what a thing is, so "crab balls" are not crab. `token` follows `food`. */
function isOtherHeadNoun(food: Food, { kind, words }: NameToken): boolean {
  const word = words.join('-');
  const mayBeNoun =
    kind === 'qualifier' ? !word.endsWith('ed') : NEUTRAL_WORD_CLASSES.get(word) === 'noun';
  return mayBeNoun && !isFormOf(food, word);
}

/** True for "cod fish", "spinach linguine", "chicken broth" and "peach yogurt", but not "egg rice". */
function isOneProduct(first: Food, { food: second, words }: FoodToken): boolean {
  // After a food, a household good is a shape: "onion straws", "paneer skewers".
  if (second.aisle === 'Household') return first.aisle === 'Household';
  if (isMeat(first) && isMeat(second)) return true;
  if (!isMeat(first) && !isDishBase(first)) return !isDishBase(second);
  if (!isAnimal(first) && second.contains.includes('wheat')) return true;
  if (!isDishBase(second)) return DERIVED_FOOD_WORDS.has(words.at(-1) ?? '');
  const isSameProtein = first.mainProtein !== null && first.mainProtein === second.mainProtein;
  return isSameProtein || first.aisle === second.aisle;
}

/** True if `word` says how the food of `token` was cooked. */
function isStyleOf({ food, phrase }: FoodToken, word: string): boolean {
  // A place before a variety of a grain is its origin: "Thai jasmine rice".
  if (CUISINE_WORDS.has(word))
    return food.aisle !== 'Pasta and Grains' || GENERIC_GRAIN_NAMES.includes(phrase);
  return STYLE_WORDS.has(word) || (isMeat(food) && MEAT_STYLE_WORDS.has(word));
}

/** True for "Korean beef" and "skillet potatoes". `modifiers` precede `token` in its clause. */
function endsDish(token: FoodToken, modifiers: NameToken[]): boolean {
  const words = modifiers.map((modifier) => modifier.words.join('-'));
  const followsNoun = NEUTRAL_WORD_CLASSES.get(words.at(-1) ?? '') === 'noun';
  return (followsNoun || words.some((word) => isStyleOf(token, word))) && isDishBase(token.food);
}

/** `laterTokens` are all those after `food`. */
function startsDish(food: Food, laterTokens: NameToken[]): boolean {
  const [nextToken] = laterTokens;
  if (!nextToken) return false;
  if (nextToken.kind === 'food') return !isOneProduct(food, nextToken);
  if (LINKING_WORDS.includes(nextToken.words.join(' '))) {
    // "Liver and onions" is a dish, whereas "beef and pork" is a list.
    const laterFood = laterTokens.find((token) => token.kind === 'food')?.food ?? food;
    return laterFood.aisle !== food.aisle && isDishBase(food);
  }
  const phraseEnd = laterTokens.find(({ kind }) => PHRASE_END_KINDS.includes(kind));
  return phraseEnd?.kind !== 'food' && isOtherHeadNoun(food, nextToken);
}

/** Lists the tokens before `tokens[index]`, back to the start of its clause. */
function listModifiers(tokens: NameToken[], index: number): NameToken[] {
  const earlierTokens = tokens.slice(0, index);
  return earlierTokens.slice(earlierTokens.findLastIndex(({ kind }) => kind === 'boundary') + 1);
}

function hasCutWithoutAnimal(tokens: NameToken[]): boolean {
  return (
    tokens.some(({ words }) => ANIMAL_CUT_WORDS.has(words.join(' '))) &&
    !tokens.some((token) => token.kind === 'food' && isAnimal(token.food))
  );
}

/** True if the known words of `name` together name a dish, which has more ingredients than they do. */
export function isPreparedDish(name: string, tokens: NameToken[]): boolean {
  return (
    DISH_NAME_PATTERN.test(name) ||
    hasCutWithoutAnimal(tokens) ||
    tokens.some(
      (token, index) =>
        token.kind === 'food' &&
        (endsDish(token, listModifiers(tokens, index)) ||
          startsDish(token.food, tokens.slice(index + 1))),
    )
  );
}
