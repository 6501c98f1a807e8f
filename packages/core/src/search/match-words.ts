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

/** Whether one substitution, insertion, deletion or transposition makes `term` a prefix of `word`. */
function isOneEditFromPrefix(term: string, word: string): boolean {
  let index = 0;
  while (index < term.length && term[index] === word[index]) index++;
  const suffix = term.slice(index + 1);
  if (word.startsWith(suffix, index + 1) || word.startsWith(suffix, index)) return true;
  if (term[index] !== word[index + 1]) return false;
  const isTransposition = suffix[0] === word[index] && word.startsWith(suffix.slice(1), index + 2);
  return isTransposition || word.startsWith(suffix, index + 2);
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

/** Finds the indexed words that `term` can mean. A typo is assumed only when nothing else matches. */
export function matchWords({ words, postingsByWord }: SearchIndex, term: string): WordMatch[] {
  const singularTerm = singularizeWord(term);
  const matches = words
    .filter((word) => word.startsWith(term))
    .map((word) => ({ word, relevance: RELEVANCE.prefix }));
  if (postingsByWord.has(singularTerm)) {
    matches.push({ word: singularTerm, relevance: RELEVANCE.wholeWord });
  }
  if (matches.length > 0) return matches;
  return [...new Set([term, singularTerm])].flatMap((form) => matchMisspelledWords(words, form));
}
