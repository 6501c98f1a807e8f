import { splitWordList } from '../text/word-lists.ts';
import { BRANDS } from './data/brands.ts';
import { DIETARY_CLAIMS, type DietaryClaim } from './data/dietary-claims.ts';
import { CONJUNCTIONS, DESCRIPTORS, PREPOSITIONS, QUALIFIERS } from './data/modifiers.ts';
import { CUISINES, ORIGINS, VARIETIES } from './data/varieties.ts';
import type { Food } from './food.ts';
import { listFoods } from './list-foods.ts';
import { normalizeWords, singularizeWord, splitWords } from './normalize-words.ts';

const MAX_CACHE_SIZE = 2000;
const CLAUSE_SEPARATOR_PATTERN = /[,;:/()[\]+]/;

/** Plurals that, on their own, name a different food from their singular. */
const FOOD_NAME_BY_PLURAL = new Map([
  ['peppers', 'bell peppers'],
  ['greens', 'salad greens'],
  ['crisps', 'potato chips'],
  ['bitters', 'angostura bitters'],
]);

/** `phrase` is the name or alias of `food` that matched, as the lookup spells it. */
type Term =
  | { kind: 'food'; food: Food; phrase: string }
  | { kind: 'claim'; claim: DietaryClaim }
  | { kind: 'descriptor' | 'qualifier' | 'conjunction' | 'boundary' | 'unknown' };

/** A `boundary` is a preposition or punctuation mark that ends a clause. */
export type NameToken = Term & { words: string[] };

export type FoodToken = NameToken & { kind: 'food' };

interface TrieNode {
  term?: Term;
  children?: Map<string, TrieNode>;
}

let trieRoot: TrieNode | undefined;
const tokenCache = new Map<string, NameToken[]>();

function insertPhrases(root: TrieNode, phrases: string[], term: Term): void {
  for (const phrase of phrases) {
    let node = root;
    for (const word of normalizeWords(phrase)) {
      node.children ??= new Map();
      const child = node.children.get(word) ?? {};
      node.children.set(word, child);
      node = child;
    }
    node.term = term;
  }
}

function buildTrie(): TrieNode {
  const root: TrieNode = {};
  insertPhrases(root, [QUALIFIERS, VARIETIES, CUISINES, ORIGINS].flatMap(splitWordList), {
    kind: 'qualifier',
  });
  insertPhrases(root, splitWordList(DESCRIPTORS), { kind: 'descriptor' });
  insertPhrases(root, splitWordList(BRANDS), { kind: 'descriptor' });
  insertPhrases(root, splitWordList(CONJUNCTIONS), { kind: 'conjunction' });
  insertPhrases(root, splitWordList(PREPOSITIONS), { kind: 'boundary' });
  for (const claim of DIETARY_CLAIMS) insertPhrases(root, claim.phrases, { kind: 'claim', claim });
  for (const food of listFoods()) {
    for (const phrase of [food.name, ...food.aliases]) {
      insertPhrases(root, [phrase], { kind: 'food', food, phrase });
    }
  }
  return root;
}

/** Returns the longest known phrase at `startIndex`, or a one-word `unknown` token. */
function readToken(words: string[], startIndex: number): NameToken {
  trieRoot ??= buildTrie();
  let node: TrieNode | undefined = trieRoot;
  let term: Term = { kind: 'unknown' };
  let endIndex = startIndex + 1;
  for (let index = startIndex; node && index < words.length; index++) {
    node = node.children?.get(words[index] ?? '');
    if (node?.term) {
      term = node.term;
      endIndex = index + 1;
    }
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
