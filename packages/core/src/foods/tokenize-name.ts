import { normalizeWords, singularizeWord, splitWords } from './normalize-words.ts';
import { findTrieNode, type Term } from './phrase-trie.ts';

const MAX_CACHE_SIZE = 2000;
const CLAUSE_SEPARATOR_PATTERN = /[,;:/()[\]+]/;

/** Plurals that, on their own, name a different food from their singular. */
const FOOD_NAME_BY_PLURAL = new Map([
  ['peppers', 'bell peppers'],
  ['greens', 'salad greens'],
  ['crisps', 'potato chips'],
  ['bitters', 'angostura bitters'],
]);

/** A `boundary` is a preposition or punctuation mark that ends a clause. */
export type NameToken = Term & { words: string[] };

export type FoodToken = NameToken & { kind: 'food' };

const tokenCache = new Map<string, NameToken[]>();

/** Returns the longest known phrase at `startIndex`, or a one-word `unknown` token. */
function readToken(words: string[], startIndex: number): NameToken {
  let node = findTrieNode(words[startIndex] ?? '');
  let term: Term = { kind: 'unknown' };
  let endIndex = startIndex + 1;
  for (let nextIndex = endIndex; node; nextIndex++) {
    if (node.term) {
      term = node.term;
      endIndex = nextIndex;
    }
    node = node.children?.get(words[nextIndex] ?? '');
  }
  return { ...term, words: words.slice(startIndex, endIndex) };
}

/** Like `readToken`, but reads "red chili sauce" as "red" and "chili sauce", leaving no word unknown. */
function readTokenWithLookahead(words: string[], startIndex: number): NameToken {
  const token = readToken(words, startIndex);
  const endIndex = startIndex + token.words.length;
  const splitsLongerName =
    token.words.length > 1 &&
    endIndex < words.length &&
    readToken(words, endIndex).kind === 'unknown' &&
    readToken(words, endIndex - 1).words.length > 1;
  if (!splitsLongerName) return token;
  const firstToken = readToken(words.slice(startIndex, endIndex - 1), 0);
  return firstToken.kind === 'qualifier' ? firstToken : token;
}

function tokenizeClause(clause: string): NameToken[] {
  const typedWords = splitWords(clause);
  const words = typedWords.map(singularizeWord);
  const tokens: NameToken[] = [];
  let index = 0;
  while (index < words.length) {
    const token = readTokenWithLookahead(words, index);
    const pluralName = token.words.length === 1 && FOOD_NAME_BY_PLURAL.get(typedWords[index] ?? '');
    tokens.push(pluralName ? readToken(normalizeWords(pluralName), 0) : token);
    index += token.words.length;
  }
  return [...tokens, { kind: 'boundary', words: [] }];
}

/** Splits `name` into non-overlapping longest phrases. Every clause ends with a `boundary`. */
export function tokenizeName(name: string): NameToken[] {
  const cachedTokens = tokenCache.get(name);
  if (cachedTokens) return cachedTokens;

  const tokens = name.split(CLAUSE_SEPARATOR_PATTERN).flatMap(tokenizeClause);
  if (tokenCache.size >= MAX_CACHE_SIZE) tokenCache.clear();
  tokenCache.set(name, tokens);
  return tokens;
}

export function listFoodTokens(name: string): FoodToken[] {
  return tokenizeName(name).filter((token) => token.kind === 'food');
}

/** True if no word of `text` can be a food: "roasted and salted". */
export function hasOnlyModifiers(text: string): boolean {
  return tokenizeName(text).every(({ kind }) => kind !== 'food' && kind !== 'unknown');
}
