import { DIETARY_CLAIMS, type DietaryClaim } from './data/dietary-claims.ts';
import { CONJUNCTIONS, DESCRIPTORS, PREPOSITIONS, QUALIFIERS } from './data/modifiers.ts';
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

type Term =
  | { kind: 'food'; food: Food }
  | { kind: 'claim'; claim: DietaryClaim }
  | { kind: 'descriptor' | 'qualifier' | 'conjunction' | 'boundary' | 'unknown' };

/** A `boundary` is a preposition or punctuation mark that ends a clause. */
export type NameToken = Term & { words: string[] };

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

function splitPhrases(phraseList: string): string[] {
  return phraseList.trim().split(/\s+/);
}

function buildTrie(): TrieNode {
  const root: TrieNode = {};
  insertPhrases(root, splitPhrases(QUALIFIERS), { kind: 'qualifier' });
  insertPhrases(root, splitPhrases(DESCRIPTORS), { kind: 'descriptor' });
  insertPhrases(root, splitPhrases(CONJUNCTIONS), { kind: 'conjunction' });
  insertPhrases(root, splitPhrases(PREPOSITIONS), { kind: 'boundary' });
  for (const claim of DIETARY_CLAIMS) insertPhrases(root, claim.phrases, { kind: 'claim', claim });
  for (const food of listFoods()) {
    insertPhrases(root, [food.name, ...food.aliases], { kind: 'food', food });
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

function tokenizeClause(clause: string): NameToken[] {
  const typedWords = splitWords(clause);
  const words = typedWords.map(singularizeWord);
  const tokens: NameToken[] = [];
  let index = 0;
  while (index < words.length) {
    const token = readToken(words, index);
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
