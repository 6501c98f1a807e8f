export interface DurationMatch {
  /** The lower bound when the text gives a range. */
  seconds: number;
  startIndex: number;
  endIndex: number;
}

const NUMBER_WORDS: Record<string, number> = {
  ...{ one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10 },
  ...{ eleven: 11, twelve: 12, fifteen: 15, 'twenty-five': 25, twenty: 20, 'thirty-five': 35 },
  ...{ thirty: 30, 'forty-five': 45, forty: 40, fifty: 50, sixty: 60, ninety: 90 },
  ...{ 'half an': 0.5, 'half a': 0.5, 'a half': 0.5, 'a quarter of an': 0.25 },
  ...{ another: 1, an: 1, a: 1 },
};
const FRACTIONS: Record<string, number> = { '¼': 0.25, '½': 0.5, '¾': 0.75, '⅓': 1 / 3 };
const UNIT_SECONDS: Record<string, number> = { h: 3600, m: 60, s: 1 };

const FRACTION = String.raw`(?:[¼½¾⅓]|\d[/⁄][1-9])`;
const DIGITS = String.raw`(?:(?:\d{1,2}(?: and |[ -])?)?${FRACTION}|\d{1,3}(?:[.,]\d{1,2})?)`;
const NUMBER = `(?:${DIGITS}|(?:${Object.keys(NUMBER_WORDS).join('|')})\\b)(?: and a half)?`;
const RANGE_WORD = String.raw`(?: ?[-–—~] ?|[ -](?:to|or|and|up to)[ -])`;
const FILLER = String.raw`(?:(?:more|additional|extra|further|full|good|long|or so|or more) )?`;
const UNIT = String.raw`(hours?|hrs?|h|minutes?|mins?|seconds?|secs?)(?![a-z])`;
/** Groups: the lower bound, the unit, and the "and a half" of "an hour and a half". */
const DURATION = new RegExp(
  `(?<![\\da-z/])(${NUMBER})(?:${RANGE_WORD}${NUMBER})?(?:ish)?[ +-]{0,3}${FILLER}${UNIT}( and a half)?`,
  'gi',
);
const COMPOUND_SEPARATOR = /^\.?,? ?(?:and |& |plus )?$/i;
const RANGE_SEPARATOR = /^\.?,? ?(?:[-–—]|to|or|(?:and |or )?(?:for )?up to) ?$/i;

function parseWrittenNumber(text: string): number {
  const [mainText = '', halfSuffix] = text.toLowerCase().split(/( and a half)/);
  const halfValue = halfSuffix ? 0.5 : 0;
  const wordValue = NUMBER_WORDS[mainText];
  if (wordValue !== undefined) return wordValue + halfValue;
  const fraction = /[¼½¾⅓]$|(\d)[/⁄](\d)$/.exec(mainText);
  if (!fraction) return Number(mainText.replace(',', '.')) + halfValue;
  const wholeValue = parseInt(mainText.slice(0, fraction.index), 10) || 0;
  return wholeValue + (FRACTIONS[fraction[0]] ?? Number(fraction[1]) / Number(fraction[2]));
}

/** Finds each written duration. "1 hour 15 minutes" and "30 seconds to 1 minute" are one each. */
export function findDurations(text: string): DurationMatch[] {
  const durations: DurationMatch[] = [];
  let previousUnitSeconds = 0;
  let isUpperBound = false;
  for (const match of text.matchAll(DURATION)) {
    const [matchText, numberText = '', unit = '', halfSuffix] = match;
    // "A second bowl" is an ordinal.
    if (/^(?:a|another|one) second$/i.test(matchText)) continue;
    const unitSeconds = UNIT_SECONDS[unit.charAt(0).toLowerCase()] ?? 0;
    const seconds = Math.round(
      (parseWrittenNumber(numberText) + (halfSuffix ? 0.5 : 0)) * unitSeconds,
    );
    const endIndex = match.index + matchText.length;
    const previous = durations.at(-1);
    const separator = previous ? text.slice(previous.endIndex, match.index) : '';
    if (previous && unitSeconds < previousUnitSeconds && COMPOUND_SEPARATOR.test(separator)) {
      if (!isUpperBound) previous.seconds += seconds;
      previous.endIndex = endIndex;
    } else if (previous && RANGE_SEPARATOR.test(separator)) {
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
