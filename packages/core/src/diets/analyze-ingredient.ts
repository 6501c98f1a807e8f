import { correctSpelling } from '../foods/correct-spelling.ts';
import {
  COMPOUND_WORDS,
  DERIVED_FOOD_WORDS,
  DISH_NAMES,
  ROLE_WORDS,
} from '../foods/data/compound-words.ts';
import { type NameToken, tokenizeName } from '../foods/tokenize-name.ts';
import { findUnit } from '../quantities/unit-names.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import { collectComponents } from './collect-components.ts';
import type { FoodMention } from './diets.ts';

/** More unrecognized words than this are a sentence or another language, not a brand. */
const MAX_BRAND_WORD_COUNT = 3;
/** A number, an adverb or a participle: "400g", "diagonally", "browned". */
const NON_FOOD_WORD_PATTERN = /^[\d¼-¾⅐-⅞]|^(?:x|inch|cm|mm)$|[a-z]{3}(?:ly|wise|ed)$/;
const DISH_NAME_PATTERN = buildWordPattern(DISH_NAMES);

/** True for a word outside the lookup that may name or imply a food. */
function isUnexplained({ kind, words: [word = ''] }: NameToken): boolean {
  if (kind !== 'unknown' || ROLE_WORDS.has(word) || findUnit(word) !== null) return false;
  return COMPOUND_WORDS.has(word) || !NON_FOOD_WORD_PATTERN.test(word);
}

/** True if `tokens[index]` modifies a plain food that follows it, as in "Salanova lettuce". */
function isBrandOrVariety(tokens: NameToken[], index: number): boolean {
  const [word = ''] = tokens[index]?.words ?? [];
  const endIndex = tokens.findIndex(
    ({ kind }, otherIndex) => otherIndex > index && (kind === 'conjunction' || kind === 'boundary'),
  );
  const headToken = tokens.slice(index, endIndex).findLast(({ kind }) => kind === 'food');
  return (
    /^[a-z]/.test(word) &&
    !COMPOUND_WORDS.has(word) &&
    headToken !== undefined &&
    !DERIVED_FOOD_WORDS.has(headToken.words.join(' '))
  );
}

/** True if `tokens[index]` adds nothing to the food before it: "cashew paste", "gochujang sauce". */
function isProductForm(tokens: NameToken[], index: number): boolean {
  const previousToken = tokens[index - 1];
  if (previousToken?.kind !== 'food') return false;
  const { aisle, contains } = previousToken.food;
  switch (tokens[index]?.words[0]) {
    case 'paste':
    case 'liqueur':
      return aisle !== 'Spices';
    case 'sauce':
      return contains.length > 1 && (aisle === 'Oils and Condiments' || aisle === 'Cans and Jars');
    case 'mix':
      return aisle === 'Spices' || aisle === 'Bakery';
    default:
      return false;
  }
}

/** True for "coconut shrimp", but not for "butter chicken sauce", which the lookup has as one food. */
function namesUnlistedDish(name: string, tokens: NameToken[]): boolean {
  return (
    DISH_NAME_PATTERN.test(name) &&
    !tokens.some(({ words }) => DISH_NAME_PATTERN.test(words.join(' ')))
  );
}

function isKnownName(tokens: NameToken[]): boolean {
  const indexes = tokens.flatMap((token, index) => (isUnexplained(token) ? [index] : []));
  return (
    tokens.some(({ kind, words: [word = ''] }) => kind === 'food' || ROLE_WORDS.has(word)) &&
    indexes.length <= MAX_BRAND_WORD_COUNT &&
    indexes.every((index) => isBrandOrVariety(tokens, index) || isProductForm(tokens, index))
  );
}

function tokenizeCorrectedName(name: string): NameToken[] {
  const tokens = tokenizeName(name);
  const unexplainedCount = tokens.filter(isUnexplained).length;
  if (unexplainedCount === 0 || unexplainedCount > MAX_BRAND_WORD_COUNT) return tokens;
  const phrases = tokens.map((token) => {
    const phrase = token.words.join(' ') || ',';
    return isUnexplained(token) && !COMPOUND_WORDS.has(phrase) ? correctSpelling(phrase) : phrase;
  });
  return tokenizeName(phrases.join(' '));
}

/**
 * Takes the union of every food in `name`. An unrecognized word before a plain food is read as its
 * brand or variety. Any other makes the name unknown, because it may imply further allergens:
 * "chicken kiev" is more than chicken.
 */
export function analyzeIngredient(name: string): Pick<FoodMention, 'components' | 'isKnown'> {
  const tokens = tokenizeCorrectedName(name);
  const isKnown = isKnownName(tokens) && !namesUnlistedDish(name, tokens);
  return { components: collectComponents(tokens), isKnown };
}
