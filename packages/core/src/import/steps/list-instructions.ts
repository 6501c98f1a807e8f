import { splitSentences } from './split-step-text.ts';

/** "Make the garlic sauce: " names food and work that belong to the sentences after it. */
const HEADINGS = /^(?:[^.,:\d]{1,45}: ){1,3}/;
const REMARK =
  /^(?:\(|(?:if (?!using|desired)|alternatively|conversely|note\b|tip\b|you (?:can|may|could) also|to (?:reheat|store)|store\b|leftovers\b))/i;

/** Returns the sentences of a step that every cook follows: no heading, alternative or tip. */
export function listInstructions(stepText: string): string[] {
  return splitSentences(stepText.replace(HEADINGS, '')).filter(
    (sentence) => !REMARK.test(sentence),
  );
}
