import {
  type FoodToken,
  listFoodTokens,
  type NameToken,
  tokenizeName,
} from '../foods/tokenize-name.ts';
import { collectComponents } from './collect-components.ts';
import type { FoodMention } from './diets.ts';
import {
  AMBIGUOUS_WORDS,
  ATTRIBUTE_PATTERN,
  COMPARISON_PATTERN,
  DISH_WORDS,
  NEGATION_PATTERN,
  SUGGESTION_PATTERN,
  TRAILING_SUGGESTION_PATTERN,
} from './prose-vocabulary.ts';

interface ProseFood {
  token: FoodToken;
  mention: FoodMention;
}

/** The normalized words of a sentence on each side of a food, with a comma for punctuation. */
interface Context {
  prefix: string;
  suffix: string;
}

const CONTEXT_TOKEN_COUNT = 30;
const SENTENCE_END_PATTERN = /(?<!\b[a-z])[.!?](?: |$)|\n/i;
const ABSENT_PREFIX_PATTERN = new RegExp(
  String.raw`\b(?:${NEGATION_PATTERN}(?: the| any| an?)?|${COMPARISON_PATTERN}(?: \w+){0,3})$`,
);
const ABSENT_SUFFIX_PATTERN = new RegExp(String.raw`^${ATTRIBUTE_PATTERN}\b`);
/** Words that the next word can make no food: "cream the butter", "fish out", "a fish slice". */
const HOMONYMS = new Set(['cream', 'bread', 'fish']);
const HOMONYM_SUFFIX_PATTERN =
  /^(?:the|together|them|it|out|each|your|butter|sugar|softened|slice)\b/;
/** What follows "make the" is made of the listed foods. */
const HOMEMADE_PREFIX_PATTERN = /\bmak(?:e|ing) (?:the|your|a)(?: \w+)?$/;
const SUGGESTION_PREFIX_PATTERN = new RegExp(
  String.raw`\b${SUGGESTION_PATTERN}\b|\bor(?: \w+){0,2}$`,
);
const SUGGESTION_SUFFIX_PATTERN = new RegExp(
  String.raw`^(?:or(?: \w+){1,3} |\w+ )?(?:, )?${TRAILING_SUGGESTION_PATTERN}\b`,
);
const SIDE_DISH_PREFIX_PATTERN =
  /\b(?:serve|served|enjoy)\b.* (?:with|over|on)(?: (?!the\b|your\b)\S+){0,4}$/;

function isSuggested({ prefix, suffix }: Context): boolean {
  return SUGGESTION_PREFIX_PATTERN.test(prefix) || SUGGESTION_SUFFIX_PATTERN.test(suffix);
}

function joinTokens(tokens: NameToken[]): string {
  return tokens.map(({ words }) => words.join(' ') || ',').join(' ');
}

function readContext(tokens: NameToken[], index: number): Context {
  return {
    prefix: joinTokens(tokens.slice(Math.max(0, index - CONTEXT_TOKEN_COUNT), index)),
    suffix: joinTokens(tokens.slice(index + 1, index + CONTEXT_TOKEN_COUNT)),
  };
}

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_END_PATTERN);
}

/** True if the words from `startIndex` to `endIndex` of `sentence` are only a suggestion. */
export function isSuggestedAt(sentence: string, startIndex: number, endIndex: number): boolean {
  const prefixTokens = tokenizeName(sentence.slice(0, startIndex));
  const suffixTokens = tokenizeName(sentence.slice(endIndex));
  // The boundary that ends `prefixTokens` takes the index of those words.
  return isSuggested(readContext([...prefixTokens, ...suffixTokens], prefixTokens.length - 1));
}

/** False where the words of `token` are a verb, a comparison, a tool or the dish being made. */
function meansFood({ words }: FoodToken, { prefix, suffix }: Context): boolean {
  if (ABSENT_PREFIX_PATTERN.test(prefix) || ABSENT_SUFFIX_PATTERN.test(suffix)) return false;
  if (HOMEMADE_PREFIX_PATTERN.test(prefix)) return false;
  if (
    HOMONYMS.has(words.join(' ')) &&
    HOMONYM_SUFFIX_PATTERN.test(suffix) &&
    !prefix.endsWith('the')
  )
    return false;
  const needsSideDishContext =
    AMBIGUOUS_WORDS.has(words.join(' ')) || DISH_WORDS.has(words.at(-1) ?? '');
  return !needsSideDishContext || SIDE_DISH_PREFIX_PATTERN.test(prefix);
}

function findSentenceFoods(
  sentence: string,
  isSkipped: (token: FoodToken) => boolean,
): ProseFood[] {
  const tokens = tokenizeName(sentence);
  const foods: ProseFood[] = [];
  tokens.forEach((token, index) => {
    if (token.kind !== 'food' || token.food.aisle === 'Household' || isSkipped(token)) return;
    const context = readContext(tokens, index);
    if (!meansFood(token, context)) return;
    const previousToken = tokens[index - 1];
    const mention = {
      name: token.phrase,
      components: collectComponents(
        previousToken?.kind === 'claim' ? [previousToken, token] : [token],
      ),
      isKnown: true,
      isOptional: isSuggested(context),
    };
    foods.push({ token, mention });
  });
  return foods;
}

/** Finds the foods that a step, a note or a title names, apart from those that `isSkipped` accepts. */
export function findProseFoods(
  text: string,
  isSkipped: (token: FoodToken) => boolean,
): ProseFood[] {
  return splitSentences(text).flatMap((sentence) => findSentenceFoods(sentence, isSkipped));
}

/** Like `findProseFoods`, and makes each food from the first match of `asidePattern` on optional. */
export function findFoodsWithAside(
  text: string,
  asidePattern: RegExp,
  isSkipped: (token: FoodToken) => boolean,
): ProseFood[] {
  const foods = findProseFoods(text, isSkipped);
  const aside = foods.length > 0 && asidePattern.exec(text);
  if (!aside) return foods;
  const mainPhrases = listFoodTokens(text.slice(0, aside.index)).map(({ phrase }) => phrase);
  return foods.map(({ token, mention }) => ({
    token,
    mention: mainPhrases.includes(token.phrase) ? mention : { ...mention, isOptional: true },
  }));
}
