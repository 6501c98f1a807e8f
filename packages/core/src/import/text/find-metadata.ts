import { MEASURING_UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { buildAlternation } from '../../text/word-lists.ts';
import { findDurations } from '../steps/find-durations.ts';

const TIME_LABEL = buildAlternation(`
  prep preparation cook cooking total active inactive rest resting chill chilling bake baking
`);
export const YIELD_LABEL = buildAlternation(
  'serves servings? serving-size yields? makes feeds portions?',
);
const NUTRIENT = buildAlternation(`
  calories kcal protein carbs? carbohydrates? fat total-fat saturated-fat fiber fibre sodium
  cholesterol per-serving macros-per-serving macros
`);
const COUNTED_NOUN = buildAlternation(`
  mins? minutes? hrs? hours? servings? portions? persons? people comments? reviews? ratings? votes?
  stars? shares? calories? k?cals?
`);
/** The start of "Prep 10 / cook 20", up to the second number. */
const PREP_AND_COOK = String.raw`prep:? \d{1,3}[^\n\d]{1,12}cook:? (?=\d)`;
const METADATA_PATTERNS = [
  PREP_AND_COOK,
  String.raw`${TIME_LABEL}(?: time\b| ?: ?\d)`,
  String.raw`(?:${YIELD_LABEL}|${NUTRIENT}|ready in|time)\b ?:? ?(?:about |approx\.? |~ ?)?(?:\d|$)`,
  String.raw`(?:for )?[\d.,/ –-]{1,12}(?:${COUNTED_NOUN}|from \d+ \w+)(?: \d+ min\w*)?[.)]?$`,
  String.raw`[\d.]{1,6} ?m?g (?:of )?${NUTRIENT}$`,
  // The buttons that scale a recipe card: "1x 2x 3x".
  String.raw`(?:[\d./½]{1,3}x ?)+$`,
].map((source) => new RegExp(String.raw`^\(?${source}`, 'i'));

const SERVINGS_WORD = buildAlternation('serves servings? feeds portions?');
/** After "4 servings", the number in the next line is an ingredient's. */
const SERVINGS_LABEL = String.raw`\b(?:${SERVINGS_WORD}\b[ :-]{0,3}|(?<!\d )${SERVINGS_WORD}[\s:-]{1,3})`;
/** The group is the yield. A number of servings outranks a number of pieces. */
const YIELD_PATTERNS = [
  new RegExp(
    String.raw`${SERVINGS_LABEL}(?:about )?(\d{1,2})(?!\.?\d| ?${MEASURING_UNIT_PATTERN})`,
    'i',
  ),
  /\b(\d{1,2})(?: ?(?:[-–]|to) ?\d{1,2})? (?:servings|portions|people|persons)\b/i,
  /\bingredients \(?for:? (\d{1,2})\b/i,
  // A title such as "Lasagna for 8".
  /^[^\n\d]{3,60} for (\d{1,2})(?:\n|$)/i,
  /\b((?:makes|yields?)\b[\s:-]{1,3}(?:about |around |~ ?)?\d[^\n,;|.()]{0,40})/i,
];
const TOTAL_TIME_PATTERN = /\b(?:total(?: time)?|ready in|takes)\b[\s:-]{0,3}|^time:\s?/gim;
const PREP_TIME_PATTERN = /\bprep(?:aration)?(?: time\b[\s:-]{0,3}|:?\s)/gi;
const COOK_TIME_PATTERN = new RegExp(
  String.raw`\b${PREP_AND_COOK}|\bcook(?:ing)?(?: time\b[\s:-]{0,3}|:\s?|\n)`,
  'gi',
);
/** A number of at least 5 without a unit is in minutes. A smaller one may be in hours. */
const BARE_MINUTES_PATTERN = /^(?:[5-9]|\d\d)(?=$| [/|·] |, |\n[A-Z\d])/;
const APPROXIMATION_PATTERN = /^(?:about|around|approx\.?|[~≈]) ?/i;
const MAX_DURATION_LENGTH = 30;

/** True for a line that states a yield, a time, a rating or a nutrition figure. */
export function isMetadata(line: string): boolean {
  return METADATA_PATTERNS.some((pattern) => pattern.test(line));
}

/** Returns "4" for "Serves 4" or "4 servings", and all of "Makes 40 meatballs". */
export function findYieldText(text: string): string | null {
  const yieldText = YIELD_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return yieldText?.replace(/\s+/g, ' ') ?? null;
}

function findLabeledMinutes(text: string, labelPattern: RegExp): number | null {
  for (const match of text.matchAll(labelPattern)) {
    const startIndex = match.index + match[0].length;
    const durationText = text.slice(startIndex, startIndex + MAX_DURATION_LENGTH);
    const [duration] = findDurations(
      durationText.replace(APPROXIMATION_PATTERN, '').replace(/\n/g, ' '),
    );
    if (duration?.startIndex === 0) return Math.ceil(duration.seconds / 60);
    if (BARE_MINUTES_PATTERN.test(durationText)) return Number.parseInt(durationText, 10);
  }
  return null;
}

/** Finds the stated total time, or the sum of the stated prep and cook times. */
export function findTotalMinutes(text: string): number | null {
  const totalMinutes = findLabeledMinutes(text, TOTAL_TIME_PATTERN);
  if (totalMinutes) return totalMinutes;
  const cookMinutes = findLabeledMinutes(text, COOK_TIME_PATTERN);
  return cookMinutes ? cookMinutes + (findLabeledMinutes(text, PREP_TIME_PATTERN) ?? 0) : null;
}
