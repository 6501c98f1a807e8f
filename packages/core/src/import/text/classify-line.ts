import { findFood } from '../../foods/find-food.ts';
import { countWords, hasStepNumber, removeStepNumber } from './clean-line.ts';
import { findImperatives, startsWithImperative } from './cooking-verbs.ts';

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

const UNIT = String.raw`(?:cups?|c|tsps?|tbsps?|tbs|tbl|t|teaspoons?|tablespoons?|g|gr|grams?|kg|ml|l|lit(?:er|re)s?|oz|ounces?|lbs?|pounds?|cloves?|cans?|tins?|pinch|dash|bunch|handful|slices?|sprigs?|sticks?|packages?|pints?|quarts?)\b`;
const LEADING_QUANTITY =
  /^(?:about |approx\.? |~ ?)?(?:\.?\d|[¼-¾⅐-⅞]|(?:one|two|three|four|half|(?:an? )?(?:small |large |big |good )?(?:pinch|dash|handful|splash|bunch|few|knob))\b|(?:juice|zest) (?:of|from|and)\b)/i;
export const MEASURE = new RegExp(String.raw`[\d¼-¾⅐-⅞] ?${UNIT}`, 'i');
/** "10-minute noodles", "3 ingredient pancakes", "One pan orzo", "Chili with 40 g protein". */
const NUMBERED_TITLE =
  /^\d{1,2}[ -](?:min|ingredient)(?:ute)?s? |^(?:one|1)[ -](?:pan|pot|bowl|tray|skillet) (?!of )|(?:recipes?|protein)$/i;
const METADATA =
  /^(?:(?:prep(?:aration)?|cook(?:ing)?|total|active|rest(?:ing)?|chill(?:ing)?|bak(?:e|ing))(?: time\b| ?: ?\d)|(?:serves|servings?|serving size|yields?|makes|feeds|portions?|ready in|time)\b:? ?(?:about )?(?:\d|$)|(?:calories|kcal|protein|carbs|carbohydrates?|(?:total |saturated )?fat|fib(?:er|re)|sodium|cholesterol|(?:macros )?per serving|macros)\b:? ?(?:\d|$)|[\d.,/ –-]{1,12}(?:(?:min(?:ute)?|h(?:ou)?r|serving|portion|person|comment|review|rating|vote|star|share|calorie|k?cal)s?|people|from \d+ \w+)(?: \d+ min\w*)?$|[\d.]{1,6} ?m?g (?:of )?(?:protein|carbs?|fat|fib(?:er|re)|sodium)$|(?:[\d./½]{1,3}x ?)+$)/i;

export function startsWithQuantity(line: string): boolean {
  return LEADING_QUANTITY.test(line);
}

export function namesFood(line: string): boolean {
  return findFood(line.slice(0, 100)) !== null;
}

/** Classifies a line that `cleanLine` returned, by its words alone. Letter case is ignored. */
export function classifyLine(line: string): LineKind {
  if (METADATA.test(line)) return 'metadata';
  const text = removeStepNumber(line);
  const wordCount = countWords(text);
  const isShort = countWords(text.replace(/ \([^()]*\)/g, '')) <= MAX_PHRASE_WORD_COUNT;
  if (isShort && NUMBERED_TITLE.test(text)) return 'phrase';
  if (startsWithQuantity(text) && wordCount <= MAX_INGREDIENT_WORD_COUNT) {
    if (MEASURE.test(text.slice(0, 20)) || (isShort && namesFood(text))) return 'measured-food';
    if (isShort) return 'food';
  }
  const isSentence = /[.!]$/.test(text) || hasStepNumber(line);
  // "Brown sugar" and "Warm water" start with a verb too.
  const startsWithAdjective = /^(?:brown|warm|roast|cool|top) /i.test(text) && !isSentence;
  if (startsWithImperative(text) && wordCount > 1 && !(startsWithAdjective && wordCount < 6)) {
    return 'instruction';
  }
  if ((isSentence || !isShort) && findImperatives(text).length > 0) return 'instruction';
  if (!isShort || /[!?]$/.test(text)) return 'prose';
  if (!namesFood(text)) return 'phrase';
  return MEASURE.test(text) ? 'measured-food' : 'food';
}
