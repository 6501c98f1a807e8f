import type { Diet } from '../diets/diets.ts';
import { correctSpelling } from '../foods/correct-spelling.ts';
import { normalizeWords, singularizeWord, splitWords } from '../foods/normalize-words.ts';
import { buildAlternation, buildWordPattern, splitWordList } from '../text/word-lists.ts';
import { DIETS_BY_EXCLUDED_PHRASE, findLabelPredicate, isFoodPhrase } from './exclusions.ts';

const MAX_PHRASE_WORD_COUNT = 3;
const COMMA = ',';
const CONJUNCTIONS = ['and', 'nor', 'or'];
/** Words that make a negation part of a recipe's name: "no-bake", "fuss-free". */
const TITLE_WORDS = splitWordList(
  'bake boil carb chop churn cook fat fuss guilt hands hassle knead stir stress',
);
/** The second words of "free-form" and "free-range". */
const FREE_COMPOUND_WORDS = ['form', 'range'];
/** What people avoid far more often than they search for it. Fish and pork are searched for. */
const AVOIDED_PHRASES = splitWordList(
  'dairy egg gluten lactose milk nut peanut sesame shellfish soy soya tree-nut wheat',
);

const PREFIX_NEGATIONS = buildAlternation(`
  allergic-to avoid avoiding except exclude excluding free-from free-of hold-the minus neither no non
  not nothing(?:-with)? sans without
`);
const PREFIX_NEGATION_PATTERN = new RegExp(
  String.raw`\b${PREFIX_NEGATIONS}(?: (?:any|the|too|very))?(?= )`,
  'g',
);
const SUFFIX_NEGATION_PATTERN = buildWordPattern('allergies allergy intolerance intolerant', 'g');
const ATTACHED_NEGATION_PATTERN = /\b(\w+)(?:free|less)\b/g;
/** Symbols, abbreviations and idioms, each with the plain words that it means. */
const EXPANSIONS: [pattern: RegExp, text: string][] = [
  [/\bw\/o(?:ut)?\b/gi, 'without'],
  [/\bw\//gi, 'with '],
  [/\band\/or\b|[/+]/gi, ' and '],
  [/\bgf\b/gi, 'gluten free'],
  [/\bdf\b/gi, 'dairy free'],
  [/\b(?:kid|child)[- ]friendly\b|\bfor (?:the )?(?:kids|children)\b/gi, 'not spicy'],
];

interface ParsedQuery {
  /** The words that a recipe must match. */
  text: string;
  /** The phrases that it must not match. */
  excludedPhrases: string[];
}

/** Splits `query` into words and commas, in which every negation is "no X" or "X free". */
function normalizeNegations(query: string): string[] {
  return EXPANSIONS.reduce((text, [pattern, expansion]) => text.replace(pattern, expansion), query)
    .split(/[,;]/)
    .map(splitWords)
    .flatMap((words, index) =>
      index === 0 || CONJUNCTIONS.includes(words[0] ?? '') ? words : [COMMA, ...words],
    )
    .join(' ')
    .replace(PREFIX_NEGATION_PATTERN, 'no')
    .replace(SUFFIX_NEGATION_PATTERN, 'free')
    .replace(ATTACHED_NEGATION_PATTERN, (word, stem: string) =>
      isFoodPhrase(stem) ? `${stem} free` : word,
    )
    .split(' ');
}

function isAvoided(phrase: string): boolean {
  return AVOIDED_PHRASES.includes(normalizeWords(phrase).join('-'));
}

/** Returns the longest food name at the start or the end of `words`, or no words. */
function findFoodWords(words: string[], side: 'start' | 'end'): string[] {
  for (let count = Math.min(MAX_PHRASE_WORD_COUNT, words.length); count > 0; count--) {
    const foodWords = side === 'start' ? words.slice(0, count) : words.slice(-count);
    if (foodWords.includes(COMMA)) continue;
    // "Wheat gluten free" lists two allergens, although the lookup has a food of that name.
    if (count > 1 && foodWords.every(isAvoided)) continue;
    const correctedWords = foodWords.map(singularizeWord).map(correctSpelling);
    if (isFoodPhrase(foodWords.join(' ')) || isFoodPhrase(correctedWords.join(' ')))
      return foodWords;
  }
  return [];
}

/** Removes "mushrooms, nuts or olives" from the start of `words`. Its first item need not be a food. */
function removeLeadingPhrases(words: string[]): string[] {
  const phrase = words.splice(0, findFoodWords(words, 'start').length || 1).join(' ');
  const [separator = '', nextWord = 'no'] = words;
  if (separator !== COMMA && !CONJUNCTIONS.includes(separator)) {
    const isAdjacentItem = isAvoided(findFoodWords(words, 'start').join(' '));
    return isAdjacentItem ? [phrase, ...removeLeadingPhrases(words)] : [phrase];
  }
  const isAlternative = (separator === 'or' || separator === 'nor') && nextWord !== 'no';
  if (!isAlternative && findFoodWords(words.slice(1), 'start').length === 0) return [phrase];
  words.shift();
  return [phrase, ...removeLeadingPhrases(words)];
}

/**
 * Removes "soy, nut and egg" from the end of `words`. Its last item need not be a food. Without a
 * conjunction only an avoided food extends the list, since "chicken, nut free" asks for chicken.
 */
function removeTrailingPhrases(words: string[], isList = false): string[] {
  const phrase = words.splice(-(findFoodWords(words, 'end').length || 1)).join(' ');
  const hasConjunction = CONJUNCTIONS.includes(words.at(-1) ?? '');
  const hasComma = words.at(-1) === COMMA;
  const earlierWords = hasConjunction || hasComma ? words.slice(0, -1) : words;
  const previousPhrase = findFoodWords(earlierWords, 'end').join(' ');
  const hasPreviousItem =
    isAvoided(previousPhrase) ||
    (hasConjunction && previousPhrase !== '') ||
    (hasComma && isList && findLabelPredicate(previousPhrase) !== undefined);
  if (!hasPreviousItem) return [phrase];
  words.length = earlierWords.length;
  return [...removeTrailingPhrases(words, true), phrase];
}

function isExcludable(word: string | undefined): boolean {
  return word !== undefined && ![COMMA, ...CONJUNCTIONS, ...TITLE_WORDS].includes(word);
}

/** Separates "no pork" and "nut free" from the rest of `query`. */
export function parseQuery(query: string): ParsedQuery {
  const remainingWords = normalizeNegations(query);
  const words: string[] = [];
  const excludedPhrases: string[] = [];
  for (let word = remainingWords.shift(); word; word = remainingWords.shift()) {
    const [nextWord] = remainingWords;
    if (word === 'no' && isExcludable(nextWord)) {
      excludedPhrases.push(...removeLeadingPhrases(remainingWords));
      // The list of "no nuts, egg free" has taken the egg.
      if (remainingWords[0] === 'free') remainingWords.shift();
    } else if (
      word === 'free' &&
      isExcludable(words.at(-1)) &&
      !FREE_COMPOUND_WORDS.includes(nextWord ?? '')
    ) {
      excludedPhrases.push(...removeTrailingPhrases(words));
    } else {
      words.push(word);
    }
  }
  return { text: words.filter((word) => word !== COMMA).join(' '), excludedPhrases };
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
