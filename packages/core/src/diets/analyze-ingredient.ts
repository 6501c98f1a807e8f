import { correctSpelling } from '../foods/correct-spelling.ts';
import { MOLDED_SHAPE_WORDS, ROLE_WORDS } from '../foods/data/compound-words.ts';
import { NEUTRAL_WORD_CLASSES } from '../foods/data/neutral-words.ts';
import { hasOnlyModifiers, type NameToken, tokenizeName } from '../foods/tokenize-name.ts';
import { findUnit } from '../quantities/unit-names.ts';
import { collectComponents } from './collect-components.ts';
import type { FoodMention } from './diets.ts';
import { isPreparedDish } from './is-prepared-dish.ts';

/** More unrecognized words than this are a sentence or another language. */
const MAX_CORRECTED_WORD_COUNT = 2;
/** The number of "400g", "9x13" or "110°f". */
const LEADING_NUMBER_PATTERN = /^[\d¼-¾⅐-⅞⁄°º×]+(?:x\d+)*/;
/** The prefix of "unshaken" or "prerinsed". */
const PARTICIPLE_PREFIX_PATTERN = /^(?:un|pre|re|de|non)(?=[a-z]{2,}e[dn]$)/;

function isNeutralWord(word: string): boolean {
  return (
    NEUTRAL_WORD_CLASSES.has(word) ||
    ROLE_WORDS.has(word) ||
    findUnit(word) !== null ||
    hasOnlyModifiers(word)
  );
}

/** True for a word that is in no list, and so may name or imply any food. */
export function isUnrecognized({ kind, words: [word = ''] }: NameToken): boolean {
  if (kind !== 'unknown') return false;
  const letters = word.replace(LEADING_NUMBER_PATTERN, '');
  return !isNeutralWord(letters) && !isNeutralWord(letters.replace(PARTICIPLE_PREFIX_PATTERN, ''));
}

/** True if `tokens[index]` adds nothing to the food before it: "cashew paste", "gochujang sauce". */
function isProductForm(tokens: NameToken[], index: number): boolean {
  const previousToken = tokens.slice(0, index).findLast(({ kind }) => kind !== 'qualifier');
  if (previousToken?.kind !== 'food') return false;
  const { aisle, contains } = previousToken.food;
  switch (tokens[index]?.words[0]) {
    case 'aperitif':
    case 'liqueur':
    case 'paste':
      return aisle !== 'Spices' && aisle !== 'Meat and Seafood';
    case 'sauce':
      return contains.length > 1 && (aisle === 'Oils and Condiments' || aisle === 'Cans and Jars');
    case 'dough':
      return contains.includes('wheat');
    case 'mix':
      return aisle === 'Spices' || aisle === 'Bakery';
    default:
      return false;
  }
}

/** True for "toppings of your choice", but not for "crumble topping". */
function isRoleOnly(tokens: NameToken[]): boolean {
  const index = tokens.findIndex(({ words }) => ROLE_WORDS.has(words.join(' ')));
  return index >= 0 && !MOLDED_SHAPE_WORDS.has(tokens[index - 1]?.words.join(' ') ?? '');
}

/** A correction is a guess, so it must not add a food of another aisle than the rest of `name`. */
function tokenizeCorrectedName(name: string): NameToken[] {
  const tokens = tokenizeName(name);
  const unrecognizedCount = tokens.filter(isUnrecognized).length;
  if (unrecognizedCount === 0 || unrecognizedCount > MAX_CORRECTED_WORD_COUNT) return tokens;
  const phrases = tokens.map((token) => {
    const phrase = token.words.join(' ') || ',';
    return isUnrecognized(token) ? correctSpelling(phrase) : phrase;
  });
  const correctedTokens = tokenizeName(phrases.join(' '));
  const aisles = correctedTokens.flatMap((token) =>
    token.kind === 'food' ? token.food.aisle : [],
  );
  return new Set(aisles).size === 1 ? correctedTokens : tokens;
}

/**
 * Takes the union of every food in `name`. One unrecognized word makes the name unknown, because
 * nothing tells an unlisted brand from an unlisted dish: "kiev chicken" is more than chicken.
 */
export function analyzeIngredient(name: string): Pick<FoodMention, 'components' | 'isKnown'> {
  const tokens = tokenizeCorrectedName(name);
  const isKnown =
    (tokens.some(({ kind }) => kind === 'food') || isRoleOnly(tokens)) &&
    tokens.every((token, index) => !isUnrecognized(token) || isProductForm(tokens, index)) &&
    !isPreparedDish(name, tokens);
  return { components: collectComponents(tokens), isKnown };
}
