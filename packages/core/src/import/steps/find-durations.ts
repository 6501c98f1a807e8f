import { NUMBER_WORDS_PATTERN, parseWrittenNumber } from '../../quantities/number-words.ts';
import { NUMBER_PATTERN } from '../../quantities/parse-number.ts';
import { buildAlternation } from '../../text/word-lists.ts';

export interface DurationMatch {
  /** The lower bound when the text gives a range. */
  seconds: number;
  startIndex: number;
  endIndex: number;
}

/** By a unit's first character. Any other unit is a minute. */
const UNIT_SECONDS: Record<string, number> = { h: 3600, s: 1 };

const NUMBER = `(?:${NUMBER_WORDS_PATTERN}|${NUMBER_PATTERN})`;
const RANGE_WORD = String.raw`(?: ?[-–—~] ?|-?[ -](?:to|or|and|up to)[ -])`;
/** Captures the lower bound and the sixtieths of "1:30 hours". "An hour" captures neither. */
const AMOUNT = String.raw`(?:(${NUMBER})(?::([0-5]\d))?(?:${RANGE_WORD}${NUMBER})?(?:-?ish| (?:of )?an?\b)?|(?:another|an?)\b)`;
const FILLER = buildAlternation('more additional extra further full good long or-so or-more');
/** The prime of "boil 25'.", which would be a length or a quotation mark before a noun. */
const MINUTE_MARK = String.raw`(?<=\d)['’′](?=[.,;)]|$| (?:and|or|then|until) )`;
/** The omitted unit of "20 minutes covered, then 10 uncovered". */
const IMPLIED_MINUTES = String.raw`(?<=\bmin[^\d.]{1,40}(?:then|and|another) \d{1,2})(?= (?:more )?(?:un)?covered\b)`;
/** A one-letter minute or second counts in "for 30s" and "1h 10m", not in "the 70s". */
const UNIT = String.raw`(hours?|hrs?|h|minutes?|mins?|seconds?|secs?|(?<=(?:for |\dh ?)\d{1,3})[ms]|${MINUTE_MARK}|${IMPLIED_MINUTES})(?![a-z])`;
/** Captures the fraction of "an hour and a half", or the minutes of "1h30". */
const REMAINDER = String.raw`(?: and (a half|a quarter)\b|(?:(?<=h|hr)|(?<=h) )([0-5]\d)(?!\d|°| ?m(?:in|\b)))?`;
const DURATION_PATTERN = new RegExp(
  String.raw`(?:(?<![\da-z/])|(?<=\dh|\dhr))${AMOUNT}[ +-]{0,3}(?:${FILLER} )?${UNIT}${REMAINDER}`,
  'gi',
);
/** "A second bowl". */
const ORDINAL_PATTERN = /^(?:a|another|one) second$/i;
const COMPOUND_SEPARATOR_PATTERN = /^\.?,? ?(?:and |& |plus )?$/i;
const RANGE_SEPARATOR_PATTERN = /^\.?,? ?(?:[-–—]|to|or|(?:and |or )?(?:for )?up to) ?$/i;

/** Finds each written duration. "1 hour 15 minutes" and "30 seconds to 1 minute" are one each. */
export function findDurations(text: string): DurationMatch[] {
  const durations: DurationMatch[] = [];
  let previousUnitSeconds = 0;
  let isUpperBound = false;
  for (const match of text.matchAll(DURATION_PATTERN)) {
    const [
      matchText,
      numberText = '1',
      sixtieths = '0',
      unit = '',
      fractionText = '0',
      minutes = '0',
    ] = match;
    if (ORDINAL_PATTERN.test(matchText)) continue;
    const unitSeconds = UNIT_SECONDS[unit.charAt(0).toLowerCase()] ?? 60;
    const unitCount =
      parseWrittenNumber(numberText) + Number(sixtieths) / 60 + parseWrittenNumber(fractionText);
    const seconds = Math.round(unitCount * unitSeconds) + Number(minutes) * 60;
    const endIndex = match.index + matchText.length;
    const previous = durations.at(-1);
    const separator = previous ? text.slice(previous.endIndex, match.index) : '';
    if (
      previous &&
      unitSeconds < previousUnitSeconds &&
      COMPOUND_SEPARATOR_PATTERN.test(separator)
    ) {
      if (!isUpperBound) previous.seconds += seconds;
      previous.endIndex = endIndex;
    } else if (previous && RANGE_SEPARATOR_PATTERN.test(separator)) {
      isUpperBound = true;
      previous.endIndex = endIndex;
    } else {
      isUpperBound = false;
      durations.push({ seconds, startIndex: match.index, endIndex });
    }
    previousUnitSeconds = unitSeconds;
  }
  return durations;
}
