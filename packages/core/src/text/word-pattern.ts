import { buildAlternation } from './word-lists.ts';

/** Builds a case-insensitive pattern that finds any item of `wordList` as whole words. */
export function buildWordPattern(wordList: string): RegExp {
  return new RegExp(String.raw`\b${buildAlternation(wordList)}\b`, 'i');
}
