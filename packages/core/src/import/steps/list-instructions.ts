import { buildAlternation } from '../../text/word-lists.ts';
import { splitSentences } from './split-step-text.ts';

/** "Make the garlic sauce: " names food and work that belong to the sentences after it. */
const HEADINGS_PATTERN = /^(?:(?!note:|tip:)[^.,:\d]{1,45}: ){1,3}/i;
const REMARK_START = buildAlternation(`
  if(?!-using|-desired) alternatively conversely note tip(?=:) you-(?:can|may|could)-also to-reheat
  to-store store leftovers
`);
const REMARK_PATTERN = new RegExp(String.raw`^(?:\(|${REMARK_START}\b)`, 'i');

export function removeHeadings(stepText: string): string {
  return stepText.replace(HEADINGS_PATTERN, '');
}

/** Returns the sentences of a step that every cook follows: no heading, alternative or tip. */
export function listInstructions(stepText: string): string[] {
  return splitSentences(removeHeadings(stepText)).filter(
    (sentence) => !REMARK_PATTERN.test(sentence),
  );
}
