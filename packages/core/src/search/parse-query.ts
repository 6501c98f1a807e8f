import type { Diet } from '../diets/diets.ts';
import { splitWords } from '../foods/normalize-words.ts';
import { buildAlternation, buildWordPattern, splitWordList } from '../text/word-lists.ts';
import { DIETS_BY_EXCLUDED_PHRASE, findLabelPredicate, isFoodPhrase } from './exclusions.ts';

const MAX_PHRASE_WORD_COUNT = 3;
const CONJUNCTIONS = ['and', 'nor', 'or'];
/** "No-bake" is part of a recipe's name. */
const METHOD_WORDS = splitWordList('bake boil chop churn cook fuss knead stir');

const PREFIX_NEGATIONS = buildAlternation(
  'allergic-to except excluding free-from free-of minus no non not without',
);
const PREFIX_NEGATION_PATTERN = new RegExp(
  String.raw`\b${PREFIX_NEGATIONS}(?: (?:any|the|too|very))?(?= )`,
  'g',
);
const SUFFIX_NEGATION_PATTERN = buildWordPattern('allergies allergy', 'g');
const ATTACHED_NEGATION_PATTERN = /\b(\w+)(?:free|less)\b/g;
/** A comma that no conjunction follows. */
const LIST_COMMA_PATTERN = /,(?!\s*(?:&|(?:and|nor|or)\b))/gi;

interface ParsedQuery {
  /** The words that a recipe must match. */
  text: string;
  /** The phrases that it must not match. */
  excludedPhrases: string[];
}

/** Splits `query` into words in which every negation is "no X" or "X free". */
function normalizeNegations(query: string): string[] {
  const text = splitWords(query.replace(LIST_COMMA_PATTERN, ' or ').replaceAll('/', ' and '))
    .join(' ')
    .replace(PREFIX_NEGATION_PATTERN, 'no')
    .replace(SUFFIX_NEGATION_PATTERN, 'free')
    .replace(ATTACHED_NEGATION_PATTERN, (word, stem: string) =>
      isFoodPhrase(stem) ? `${stem} free` : word,
    );
  return splitWords(text);
}

/** Counts the words of the longest food name at the start or the end of `words`. */
function countFoodWords(words: string[], side: 'start' | 'end'): number {
  for (let count = Math.min(MAX_PHRASE_WORD_COUNT, words.length); count > 0; count--) {
    if (isFoodPhrase((side === 'start' ? words.slice(0, count) : words.slice(-count)).join(' ')))
      return count;
  }
  return 0;
}

/** Removes "mushrooms or olives" from the start of `words`. Its first item need not be a food. */
function removeLeadingPhrases(words: string[]): string[] {
  const phrase = words.splice(0, countFoodWords(words, 'start') || 1).join(' ');
  if (!CONJUNCTIONS.includes(words[0] ?? '') || countFoodWords(words.slice(1), 'start') === 0)
    return [phrase];
  words.shift();
  return [phrase, ...removeLeadingPhrases(words)];
}

/** Returns the longest food name at the end of `words`, or an empty string. */
function getTrailingPhrase(words: string[]): string {
  return words.slice(words.length - countFoodWords(words, 'end')).join(' ');
}

/**
 * Removes "soy, nut and egg" from the end of `words`, which end in a food. A comma extends only a list
 * with "and", and only by a label, since "chicken, nut free" asks for chicken.
 */
function removeTrailingPhrases(words: string[], isList = false): string[] {
  const phrase = words.splice(-countFoodWords(words, 'end')).join(' ');
  const previousPhrase = getTrailingPhrase(words.slice(0, -1));
  const hasPreviousItem =
    (words.at(-1) === 'and' && previousPhrase !== '') ||
    (words.at(-1) === 'or' && isList && findLabelPredicate(previousPhrase) !== undefined);
  if (!hasPreviousItem) return [phrase];
  words.pop();
  return [...removeTrailingPhrases(words, true), phrase];
}

/** Separates "no pork" and "nut free" from the rest of `query`. */
export function parseQuery(query: string): ParsedQuery {
  const remainingWords = normalizeNegations(query);
  const words: string[] = [];
  const excludedPhrases: string[] = [];
  for (let word = remainingWords.shift(); word; word = remainingWords.shift()) {
    if (word === 'no' && remainingWords[0] && !METHOD_WORDS.includes(remainingWords[0]))
      excludedPhrases.push(...removeLeadingPhrases(remainingWords));
    else if (word === 'free' && countFoodWords(words, 'end') > 0)
      excludedPhrases.push(...removeTrailingPhrases(words));
    else words.push(word);
  }
  return { text: words.join(' '), excludedPhrases };
}

/** Removes "gluten free" from `query`, for a caller that adapts the results to the diets instead. */
export function extractDiets(query: string): { diets: Diet[]; remainingQuery: string } {
  const { text, excludedPhrases } = parseQuery(query);
  const otherPhrases = excludedPhrases.filter((phrase) => !DIETS_BY_EXCLUDED_PHRASE.has(phrase));
  return {
    diets: excludedPhrases.flatMap((phrase) => DIETS_BY_EXCLUDED_PHRASE.get(phrase) ?? []),
    remainingQuery: [...otherPhrases.map((phrase) => `no ${phrase}`), text].join(' with '),
  };
}
