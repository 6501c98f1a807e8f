import { distance } from 'fastest-levenshtein';
import { listFoods } from './list-foods.ts';
import { normalizeWords } from './normalize-words.ts';

/** Shorter words are too often one edit from another food: "batter" and "butter". */
const MIN_LENGTH_FOR_ONE_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

let wordsByInitial: Map<string, Set<string>> | undefined;

function indexWords(): Map<string, Set<string>> {
  const index = new Map<string, Set<string>>();
  const names = listFoods().flatMap((food) => [food.name, ...food.aliases]);
  for (const word of normalizeWords(names.join(' '))) {
    const words = index.get(word.charAt(0)) ?? new Set();
    index.set(word.charAt(0), words.add(word));
  }
  return index;
}

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

function isMisspellingOf(word: string, knownWord: string): boolean {
  const length = Math.max(word.length, knownWord.length);
  if (length < MIN_LENGTH_FOR_ONE_EDIT) return false;
  if (Math.abs(word.length - knownWord.length) > 2) return false;
  const editCount = distance(word, knownWord);
  if (editCount !== 2) return editCount < 2;
  // Two added letters are a suffix, which makes another word: "chocolatine".
  if (word.length === knownWord.length + 2) return false;
  // Two transposed letters count as two edits.
  return length >= MIN_LENGTH_FOR_TWO_EDITS || sortLetters(word) === sortLetters(knownWord);
}

/** Returns the nearest word of the lookup that the normalized `word` misspells, or else `word`. */
export function correctSpelling(word: string): string {
  // A participle says how a food was made: "crusted" is no misspelling of "crushed".
  if (word.endsWith('ed')) return word;
  wordsByInitial ??= indexWords();
  const [nearestWord = word] = [...(wordsByInitial.get(word.charAt(0)) ?? [])]
    .filter((knownWord) => isMisspellingOf(word, knownWord))
    .sort((left, right) => distance(word, left) - distance(word, right));
  return nearestWord;
}
