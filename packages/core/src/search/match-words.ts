import { distance } from 'fastest-levenshtein';
import { findFamilyName } from '../foods/food-families.ts';
import { singularizeWord } from '../foods/normalize-words.ts';
import type { SearchIndex } from './search-index.ts';

const RELEVANCE = { wholeWord: 1, prefix: 0.25 };
const MIN_TYPO_TERM_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 6;
const DOUBLED_LETTER_PATTERN = /(.)\1/g;

interface WordMatch {
  word: string;
  relevance: number;
}

/** Whether exchanging two adjacent letters of `term` gives `text`. */
function isTransposition(term: string, text: string): boolean {
  const index = [...term].findIndex((letter, letterIndex) => letter !== text[letterIndex]);
  return term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2) === text.slice(index);
}

/** Whether one substitution, insertion, deletion or transposition makes `term` a prefix of `word`. */
function isOneEditFromPrefix(term: string, word: string): boolean {
  const prefix = word.slice(0, term.length);
  // Each of these edits costs at most 2 against a prefix of equal length.
  if (distance(term, prefix) > 2) return false;
  return (
    [-1, 0, 1].some((offset) => distance(term, word.slice(0, term.length + offset)) <= 1) ||
    isTransposition(term, prefix)
  );
}

/** Whether the two differ only in which letters are doubled, as "brocolli" and "broccoli" do. */
function differsInDoubledLetters(term: string, word: string): boolean {
  return (
    term[0] === word[0] &&
    term.replace(DOUBLED_LETTER_PATTERN, '$1') === word.replace(DOUBLED_LETTER_PATTERN, '$1')
  );
}

function matchMisspelledWords(words: string[], term: string): WordMatch[] {
  if (term.length < MIN_TYPO_TERM_LENGTH) return [];
  const isWholeWord = (word: string): boolean => word.length <= term.length + 1;
  return words
    .filter((word) => isOneEditFromPrefix(term, word) || differsInDoubledLetters(term, word))
    .filter((word) => isWholeWord(word) || term.length >= MIN_TYPO_PREFIX_LENGTH)
    .map((word) => ({
      word,
      relevance: isWholeWord(word) ? RELEVANCE.wholeWord : RELEVANCE.prefix,
    }));
}

/**
 * Finds the indexed words that `term` can mean. The name of a food means only itself, so "ham" is not
 * the start of "hamburger". A typo is assumed only when nothing else matches.
 */
export function matchWords({ words, postingsByWord }: SearchIndex, term: string): WordMatch[] {
  const singularTerm = singularizeWord(term);
  if (findFamilyName(term)) return [{ word: singularTerm, relevance: RELEVANCE.wholeWord }];
  const matches = words
    .filter((word) => word.startsWith(term))
    .map((word) => ({ word, relevance: RELEVANCE.prefix }));
  if (postingsByWord.has(singularTerm)) {
    matches.push({ word: singularTerm, relevance: RELEVANCE.wholeWord });
  }
  if (matches.length > 0) return matches;
  return [...new Set([term, singularTerm])].flatMap((form) => matchMisspelledWords(words, form));
}
