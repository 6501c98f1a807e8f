import { splitWordList } from '../text/word-lists.ts';
import { BRANDS } from './data/brands.ts';
import { DIETARY_CLAIMS, type DietaryClaim } from './data/dietary-claims.ts';
import { CONJUNCTIONS, DESCRIPTORS, PREPOSITIONS, QUALIFIERS } from './data/modifiers.ts';
import { CUISINES, ORIGINS, VARIETIES } from './data/varieties.ts';
import type { Food } from './food.ts';
import { listFoods } from './list-foods.ts';
import { normalizeWords } from './normalize-words.ts';

/** `phrase` is the name or alias of `food` that matched, as the lookup spells it. */
export type Term =
  | { kind: 'food'; food: Food; phrase: string }
  | { kind: 'claim'; claim: DietaryClaim }
  | { kind: 'descriptor' | 'qualifier' | 'conjunction' | 'boundary' | 'unknown' };

interface TrieNode {
  term?: Term;
  children?: Map<string, TrieNode>;
}

type Entry = [phrase: string, term: Term];

const PREFIX_LENGTH = 3;
/** A prefix that normalizing leaves as it is, unlike that of "pâté", "cos" or "fries". */
const PLAIN_PREFIX_PATTERN = /^[a-z]{4}(?!s\b)/;

const root: TrieNode = {};
/** The entries that are not in the trie yet, by the prefix of their first word. */
let pendingEntries: Map<string, Entry[]> | undefined;

/** Of two entries with one phrase, the later takes precedence. */
function groupEntries(): Map<string, Entry[]> {
  const entriesByPrefix = new Map<string, Entry[]>();

  function addEntry(phrase: string, term: Term): void {
    const text = PLAIN_PREFIX_PATTERN.test(phrase) ? phrase : (normalizeWords(phrase)[0] ?? '');
    const prefix = text.slice(0, PREFIX_LENGTH);
    const entries = entriesByPrefix.get(prefix);
    if (entries) entries.push([phrase, term]);
    else entriesByPrefix.set(prefix, [[phrase, term]]);
  }

  function addWordLists(wordLists: string[], term: Term): void {
    for (const phrase of wordLists.flatMap(splitWordList)) addEntry(phrase, term);
  }

  addWordLists([QUALIFIERS, VARIETIES, CUISINES, ORIGINS], { kind: 'qualifier' });
  addWordLists([DESCRIPTORS, BRANDS], { kind: 'descriptor' });
  addWordLists([CONJUNCTIONS], { kind: 'conjunction' });
  addWordLists([PREPOSITIONS], { kind: 'boundary' });
  for (const claim of DIETARY_CLAIMS) addWordLists(claim.phrases, { kind: 'claim', claim });
  for (const food of listFoods()) {
    addEntry(food.name, { kind: 'food', food, phrase: food.name });
    for (const phrase of food.aliases) addEntry(phrase, { kind: 'food', food, phrase });
  }
  return entriesByPrefix;
}

function insertEntry([phrase, term]: Entry): void {
  let node = root;
  for (const word of normalizeWords(phrase)) {
    node.children ??= new Map();
    const child = node.children.get(word) ?? {};
    node.children.set(word, child);
    node = child;
  }
  node.term = term;
}

/**
 * Returns the node of the phrases that start with the normalized `word`. Normalizing every phrase takes
 * several frames on a device, so only those that share a prefix with `word` are inserted.
 */
export function findTrieNode(word: string): TrieNode | undefined {
  pendingEntries ??= groupEntries();
  const prefix = word.slice(0, PREFIX_LENGTH);
  pendingEntries.get(prefix)?.forEach(insertEntry);
  pendingEntries.delete(prefix);
  return root.children?.get(word);
}
