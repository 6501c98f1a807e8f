import { MEASURING_UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { buildAlternation } from '../../text/word-lists.ts';
import { type DurationMatch, findDurations } from './find-durations.ts';

export const MAX_TIMER_SECONDS = 48 * 3600;
const CONTEXT_LENGTH = 40;

/** Words before a duration that make it an interval, a checkpoint or an upper limit. */
const NON_TIMER_PREFIXES = buildAlternation(`
  every after last final first at-the end-of up-to no-(?:more|longer)-than (?:keeps?|lasts?|store)-for
`);
const NON_TIMER_PREFIX_PATTERN = new RegExp(
  String.raw`\b${NON_TIMER_PREFIXES}(?: about| around| the| those)? $`,
  'i',
);
/** Words after a duration that make it an interval or an offset from another event. */
const NON_TIMER_SUFFIXES = buildAlternation(`
  increments? intervals? bursts? mark per-inch at-a-time ahead in-advance prior early earlier less
  shy short left remaining into or-two-before (?:is|are)-up ha(?:s|ve)-passed
`);
const NON_TIMER_SUFFIX_PATTERN = new RegExp(
  String.raw`^\.? (?:${NON_TIMER_SUFFIXES}\b|per ${MEASURING_UNIT_PATTERN})`,
  'i',
);
/** "Rest for 5 minutes before slicing" is a timer; "20 minutes before serving, ..." is not. */
const WAITING_WORDS = buildAlternation(`
  for least rest sit stand cool chill wait set cook bake simmer marinate refrigerate another further
`);
const WAITING_PREFIX_PATTERN = new RegExp(String.raw`\b${WAITING_WORDS}\b[^.]*$`, 'i');

function isTimer(text: string, { seconds, startIndex, endIndex }: DurationMatch): boolean {
  if (seconds < 1 || seconds > MAX_TIMER_SECONDS) return false;
  const prefix = text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
  if (NON_TIMER_PREFIX_PATTERN.test(prefix) || NON_TIMER_SUFFIX_PATTERN.test(suffix)) return false;
  return !/^ before\b/i.test(suffix) || WAITING_PREFIX_PATTERN.test(prefix);
}

/** Returns, in seconds, each duration in `text` that a cook would time. */
export function extractTimers(text: string): number[] {
  const singleSpacedText = text.replace(/\s+/g, ' ');
  return findDurations(singleSpacedText)
    .filter((duration) => isTimer(singleSpacedText, duration))
    .map((duration) => duration.seconds);
}
