import { buildWordPattern } from '../text/word-lists.ts';
import type { ParsedIngredient } from './ingredient.ts';

const SEPARATE_NOTE_PATTERN = buildWordPattern('at-the-table on-the-side for-serving to-serve');
const GARNISH_NOTE_PATTERN = buildWordPattern('garnish garnishing for-sprinkling to-sprinkle');
/** "Plus more for serving" is about another amount than the listed one. */
const ADDITION_PATTERN = buildWordPattern('plus more extra additional divided some reserved?');

function matchesNote({ note }: Pick<ParsedIngredient, 'note'>, pattern: RegExp): boolean {
  return note !== null && pattern.test(note) && !ADDITION_PATTERN.test(note);
}

/** True if each eater adds `ingredient` to their own plate. */
export function isServedSeparately(ingredient: Pick<ParsedIngredient, 'note'>): boolean {
  return matchesNote(ingredient, SEPARATE_NOTE_PATTERN);
}

export function isGarnish(ingredient: Pick<ParsedIngredient, 'note'>): boolean {
  return matchesNote(ingredient, GARNISH_NOTE_PATTERN);
}
