import { buildWordPattern } from '../../text/word-lists.ts';
import { startsWithImperative } from './cooking-verbs.ts';
import { extractTimers } from './extract-timers.ts';
import { findDurations } from './find-durations.ts';

/** The search for a split is cubic in the number of durations. */
const MAX_TIMER_COUNT = 6;
/** Where one clause may end and the next begin, the strongest first. */
const BOUNDARY_PATTERNS = [
  /; (?:then,? )?|,? (?:and )?then,? |,? followed by /gi,
  /,? (?:and|plus) |, /gi,
];
const TIMED_VERB_PATTERN = buildWordPattern(
  'air-fry bake beat blend boil broil chill cook fry grill knead microwave mix rest roast sear simmer steam',
  'gi',
);
/** The start of a clause that shares the verb of the one before it: "10 minutes uncovered". */
const VERBLESS_START_PATTERN = /^(?:\d|(?:about|another|an?|for|at|on|covered|uncovered)\b)/i;
/** Words that make a second duration a choice, or the sum of the first: "6 minutes in all". */
const ALTERNATIVE_PATTERN = /\b(?:if (?!needed|necessary)|instead|total|in all|altogether)/i;
/** The words after each duration in "3 minutes for rare, 5 minutes for medium". */
const CHOICE_SUFFIX_PATTERN = /^(?: (?:per|a|each) side)? (?:for|if) /i;

export function hasOpenParenthesis(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** True when the first duration of `second` is not a further wait after that of `first`. */
function isAlternative(first: string, second: string): boolean {
  const firstSuffix = first.slice(findDurations(first).at(-1)?.endIndex);
  const [secondSuffix = ''] = second.slice(findDurations(second)[0]?.endIndex).split(/[,;(]/, 1);
  return (
    ALTERNATIVE_PATTERN.test(secondSuffix) ||
    (CHOICE_SUFFIX_PATTERN.test(firstSuffix) && CHOICE_SUFFIX_PATTERN.test(secondSuffix))
  );
}

function completeClause(clause: string, previousClause: string): string {
  const verb =
    VERBLESS_START_PATTERN.test(clause) && previousClause.match(TIMED_VERB_PATTERN)?.at(-1);
  const text = verb ? `${verb} ${clause}` : clause;
  return text.charAt(0).toUpperCase() + text.slice(1).replace(/[.!]?$/, '.');
}

/** Splits "Bake 20 minutes covered and 10 minutes uncovered" into one sentence for each timer. */
export function splitTimedClauses(sentence: string): string[] {
  const timers = extractTimers(sentence);
  if (timers.length < 2 || timers.length > MAX_TIMER_COUNT) return [sentence];
  const splits = BOUNDARY_PATTERNS.flatMap((pattern) => [...sentence.matchAll(pattern)])
    .map(
      (match) =>
        [sentence.slice(0, match.index), sentence.slice(match.index + match[0].length)] as const,
    )
    .filter(([first]) => !hasOpenParenthesis(first))
    .filter(([, second]) => VERBLESS_START_PATTERN.test(second) || startsWithImperative(second));
  const [first, second] =
    splits.find(
      (clauses) =>
        extractTimers(clauses[0]).length === 1 &&
        extractTimers(clauses[1]).length === timers.length - 1,
    ) ?? [];
  if (!first || !second || isAlternative(first, second)) return [sentence];
  return [`${first}.`, ...splitTimedClauses(completeClause(second, first))];
}
