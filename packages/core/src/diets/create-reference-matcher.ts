import type { Food } from '../foods/food.ts';
import { normalizeWords } from '../foods/normalize-words.ts';
import { type FoodToken, listFoodTokens } from '../foods/tokenize-name.ts';
import { PRODUCT_WORDS, REFERENT_TERMS } from './prose-vocabulary.ts';

/** Lists the classes of `food` that `REFERENT_TERMS` and steps name. */
function listClassTerms({ aisle, contains, mainProtein }: Food): string[] {
  return [
    mainProtein,
    aisle === 'Meat and Seafood' && 'meat',
    aisle === 'Bakery' && 'bakery',
    (aisle === 'Pasta and Grains' || aisle === 'Dairy and Eggs') &&
      contains.includes('wheat') &&
      'pasta',
    aisle === 'Snacks and Nuts' && contains.includes('tree-nut') && 'tree-nut',
  ].filter((term) => typeof term === 'string');
}

function addsNoComponent(token: FoodToken, listedToken: FoodToken): boolean {
  return token.food.contains.every((component) => listedToken.food.contains.includes(component));
}

/** "The milk" is the listed coconut milk, but "the chicken" is not the listed chicken stock. */
function isShortName(token: FoodToken, listedToken: FoodToken): boolean {
  // A nut or fruit butter is never called "the butter".
  if (token.food.name === 'butter' && listedToken.food.aisle === 'Cans and Jars') return false;
  const isPartOfName = token.words.every((word) => listedToken.words.includes(word));
  if (token.words.at(-1) === listedToken.words.at(-1)) {
    return isPartOfName || (listedToken.words.length === 1 && addsNoComponent(token, listedToken));
  }
  const isSameKind = token.food.mainProtein === null || listedToken.food.mainProtein !== null;
  return isPartOfName && isSameKind && addsNoComponent(token, listedToken);
}

/**
 * Returns a test of whether a food in a sentence refers to the foods in `listedTexts`: by their
 * name, a part of it or their class, or as something that is made of them.
 */
export function createReferenceMatcher(
  listedTexts: readonly string[],
): (token: FoodToken) => boolean {
  const listedTokens = listedTexts.flatMap(listFoodTokens);
  const listedFoods = new Set(listedTokens.map(({ food }) => food));
  const classTerms = new Set([...listedFoods].flatMap(listClassTerms));
  let listedWords: Set<string> | undefined;

  function hasTerm(term: string): boolean {
    listedWords ??= new Set(
      listedTokens.flatMap(({ food, words }) => [...words, ...normalizeWords(food.name)]),
    );
    return classTerms.has(term) || listedWords.has(term);
  }

  /** True for "lemon juice" with lemons, "peanut sauce" with peanut butter and "naan" with flour. */
  function isMadeOfListedFoods({ food, words }: FoodToken): boolean {
    if (food.aisle === 'Bakery')
      return hasTerm('flour') && (hasTerm('yeast') || hasTerm('starter') || hasTerm('baking'));
    const sourceWords = words.filter((word) => !PRODUCT_WORDS.has(word));
    return (
      sourceWords.length < words.length &&
      sourceWords.every((word) => isReferent(word) || hasTerm(word))
    );
  }

  function isReferent(word: string): boolean {
    return classTerms.has(word) || (REFERENT_TERMS.get(word)?.some(hasTerm) ?? false);
  }

  return (token) =>
    listedFoods.has(token.food) ||
    listedTokens.some((listedToken) => isShortName(token, listedToken)) ||
    isReferent(token.words.join(' ')) ||
    isMadeOfListedFoods(token);
}
