import { findFood } from '../../foods/find-food.ts';
import { UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { buildAlternation } from '../../text/word-lists.ts';
import { countWords, hasStepNumber, removeStepNumber } from './clean-line.ts';
import { findImperatives, startsWithImperative } from '../steps/cooking-verbs.ts';
import { isMetadata } from './find-metadata.ts';

/**
 * - `measured-food`: a quantity with a unit or a known food ("2 leeks").
 * - `food`: a known food without a quantity ("Salt"), or a quantity of something unknown.
 * - `instruction`: tells the cook to do something.
 * - `metadata`: a yield, a time, a rating or a nutrition figure.
 * - `phrase` and `prose`: any other short or long text.
 */
export type LineKind = 'measured-food' | 'food' | 'instruction' | 'metadata' | 'phrase' | 'prose';

const MAX_PHRASE_WORD_COUNT = 12;
const MAX_INGREDIENT_WORD_COUNT = 45;
const MAX_NAME_WORD_COUNT = 5;
const MAX_NAME_LENGTH = 100;
const MAX_AMOUNT_LENGTH = 20;

export const DIGIT = String.raw`[\d¼-¾⅐-⅞]`;
const COUNT_WORD = buildAlternation('one two three four five six eight twelve half');
const SIZE_WORD = buildAlternation('small large big good');
const VAGUE_AMOUNT = `(?:an? )?(?:${SIZE_WORD} )?${buildAlternation('pinch(?!-off|-the) dash handful splash bunch few knob dozen couple')}`;
const WORDED_AMOUNT = String.raw`(?:${COUNT_WORD}|${VAGUE_AMOUNT}|an? ${UNIT_PATTERN} of|(?:juice|zest) (?:of|from|and))\b`;
const LEADING_QUANTITY_PATTERN = new RegExp(
  String.raw`^(?:about |approx\.? |~ ?)?(?:\.?${DIGIT}|${WORDED_AMOUNT})`,
  'i',
);
export const MEASURE_PATTERN = new RegExp(`${DIGIT} ?${UNIT_PATTERN}`, 'i');

const VESSEL = buildAlternation('pan pot bowl tray skillet');
/** "10-minute noodles", "3 ingredient pancakes", "One pan orzo", "Chili with 40 g protein". */
const NUMBERED_TITLE_PATTERN = new RegExp(
  String.raw`^\d{1,2}[ -](?:min|minute|ingredient)s? |^(?:one|1)[ -]${VESSEL} (?!of )|(?:recipes?|protein)$`,
  'i',
);
/** The time of day in a baker's schedule: "8am - Mix the dough". */
const CLOCK_TIME_PATTERN = /^(?:at )?\d{1,2}(?:(?:[:.]\d\d)? ?[ap]\.?m\b\.?|:\d\d\b)[ ,:–—-]*/i;
/** Verbs that also start the name of a food: "Brown sugar", "Spray oil". */
const NAME_VERB = buildAlternation('brown warm roast cool top spray stir-fry');
const OBJECT_WORD = buildAlternation(`
  the an? it them your in into with on onto over for until at each all everything together well and
  to off out down through thinly finely
`);
const VERBAL_NAME_PATTERN = new RegExp(String.raw`^${NAME_VERB} (?!${OBJECT_WORD}\b)`, 'i');
export const VERB_WITH_OBJECT_PATTERN = new RegExp(String.raw`^\S+(?: fry)? ${OBJECT_WORD}\b`, 'i');

export function startsWithQuantity(line: string): boolean {
  return LEADING_QUANTITY_PATTERN.test(line);
}

export function namesFood(line: string): boolean {
  return findFood(line.slice(0, MAX_NAME_LENGTH)) !== null;
}

export function startsWithClockTime(line: string): boolean {
  return CLOCK_TIME_PATTERN.test(line);
}

/** Removes what may precede a step's verb: its number and its time of day. */
export function removeStepPrefix(line: string): string {
  return removeStepNumber(line).replace(CLOCK_TIME_PATTERN, '');
}

/** Classifies a line that `cleanLine` returned, by its words alone. Letter case is ignored. */
export function classifyLine(line: string): LineKind {
  if (isMetadata(line)) return 'metadata';
  const text = removeStepPrefix(line);
  const wordCount = countWords(text);
  const isShort = countWords(text.replace(/ \([^()]*\)/g, '')) <= MAX_PHRASE_WORD_COUNT;
  const hasLeadingMeasure = MEASURE_PATTERN.test(text.slice(0, MAX_AMOUNT_LENGTH));
  if (isShort && !hasLeadingMeasure && NUMBERED_TITLE_PATTERN.test(text)) return 'phrase';
  if (startsWithQuantity(text) && wordCount <= MAX_INGREDIENT_WORD_COUNT) {
    const name = isShort ? text : (/^[^,]{1,40}(?=,)/.exec(text)?.[0] ?? '');
    if (hasLeadingMeasure || namesFood(name)) return 'measured-food';
    if (isShort) return 'food';
  }
  const isSentence = /[.!]$/.test(text) || hasStepNumber(line);
  const isName = VERBAL_NAME_PATTERN.test(text) && !isSentence && wordCount <= MAX_NAME_WORD_COUNT;
  if (startsWithImperative(text) && wordCount > 1 && !isName) return 'instruction';
  if ((isSentence || !isShort) && findImperatives(text).length > 0) return 'instruction';
  if (!isShort || /[!?]$/.test(text)) return 'prose';
  if (!namesFood(text)) return 'phrase';
  return MEASURE_PATTERN.test(text) ? 'measured-food' : 'food';
}
