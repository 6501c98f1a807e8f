import { BRANDS } from '../foods/data/brands.ts';
import { normalizeWords, splitWords } from '../foods/normalize-words.ts';
import { type NameToken, tokenizeName } from '../foods/tokenize-name.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { buildAlternation, splitWordList } from '../text/word-lists.ts';
import { analyzeIngredient, isUnrecognized } from './analyze-ingredient.ts';
import type { FoodMention } from './diets.ts';
import { findAddedPhrases } from './find-added-phrases.ts';
import { isSuggestedAt, splitSentences } from './find-prose-foods.ts';
import { AMBIGUOUS_WORDS, PREPARATION_WORDS, TOOL_WORDS } from './prose-vocabulary.ts';

/** A longer phrase is a clause. */
const MAX_NAME_TOKEN_COUNT = 4;
const DETERMINER = buildAlternation('an? the some any your more extra little few half favou?rite');
/** What precedes the name in "a bed of greens" and "a little dukkah". */
const AMOUNT_PATTERN = new RegExp(String.raw`^(?:.*\bof )?(?:${DETERMINER} )*`, 'i');
const TRAILING_MODIFIER_PATTERN = /(?: (?:\w{3,}(?<!e)ed|\w{3,}(?<!l)ly))+$/i;
const DEFINITE_PATTERN = /\b(?:the|its|their|remaining|reserved)\b/i;
/** The ending of a participle, an adverb or an adjective: "foaming", "directly", "garlicky". */
const MODIFIER_ENDING_PATTERN = /(?:ed|ing|ly|est|[^aeiou][ckmpsty]y)$/;
/** Ends in the name of something that the recipe makes: "To make the toum". */
const HOMEMADE_NAME_PATTERN = /\b(?:mak(?:e|ing)|prepare|for) (?:the|your|an?) \S+(?: \S+)?/gi;
const BRAND_NAMES = new Set(splitWordList(BRANDS));

/** True for a word that no list has, and that can be a noun. */
function isUnknownNoun(token: NameToken): boolean {
  const [word = ''] = token.words;
  return (
    isUnrecognized(token) && !PREPARATION_WORDS.has(word) && !MODIFIER_ENDING_PATTERN.test(word)
  );
}

/** False for a word that may be a part or a product of a listed food: "cabbage ribs", "slaw". */
function isUnambiguousFood({ kind, words }: NameToken): boolean {
  const phrase = words.join(' ');
  return kind === 'food' && !AMBIGUOUS_WORDS.has(phrase) && !PREPARATION_WORDS.has(phrase);
}

/** True for "2 cups Prego". It takes a capital, since "daisy" and "diamond" are brands too. */
function endsInBrand(name: string): boolean {
  const [capitalizedText = ''] = /[A-Z].*/.exec(name) ?? [];
  return BRAND_NAMES.has(splitWords(capitalizedText).join('-'));
}

function extractName(phrase: string): string {
  return phrase.replace(AMOUNT_PATTERN, '').replace(TRAILING_MODIFIER_PATTERN, '');
}

/** True if `phrase` names an unknown noun, a brand alone or a dish that `listedWords` lack. */
function mayNameUnknownFood(phrase: string, listedWords: Set<string>): boolean {
  const name = extractName(phrase);
  const tokens = tokenizeName(name).filter(({ words }) => words.length > 0);
  const isToolOrMixture = normalizeWords(name).some(
    (word) => TOOL_WORDS.has(word) || word === 'mixture',
  );
  if (tokens.length > MAX_NAME_TOKEN_COUNT || isToolOrMixture) return false;
  const newTokens = tokens.filter(({ words }) => !words.some((word) => listedWords.has(word)));
  if (newTokens.some(isUnknownNoun)) return true;
  if (endsInBrand(name)) return newTokens.at(-1) === tokens.at(-1);
  return (
    !DEFINITE_PATTERN.test(phrase) &&
    newTokens.some(isUnambiguousFood) &&
    !analyzeIngredient(name).isKnown
  );
}

/**
 * Lists the foods that `stepTexts` add or serve, and that neither the lookup nor `listedTexts` name.
 * Elsewhere in a step, nothing tells an unknown food from any other word. A word of `title` is the
 * dish itself only in a definite phrase: "add the kofta", but not "top with dukkah".
 */
export function listUnknownAdditions(
  stepTexts: readonly string[],
  listedTexts: readonly string[],
  title: string,
): FoodMention[] {
  const homemadeNames = stepTexts.flatMap((text) => text.match(HOMEMADE_NAME_PATTERN) ?? []);
  const listedWords = new Set(normalizeWords([...listedTexts, ...homemadeNames].join(' ')));
  const definiteWords = new Set([...listedWords, ...normalizeWords(title)]);
  return stepTexts.flatMap(splitSentences).flatMap((sentence) =>
    findAddedPhrases(sentence)
      .filter(({ text }) =>
        mayNameUnknownFood(text, DEFINITE_PATTERN.test(text) ? definiteWords : listedWords),
      )
      .map(({ text, startIndex }) => {
        const name = parseIngredientLine(extractName(text)).name || text;
        const isOptional = isSuggestedAt(sentence, startIndex, startIndex + text.length);
        return { name, ...analyzeIngredient(name), isOptional };
      }),
  );
}
