import { buildAlternation } from '../../text/word-lists.ts';
import { splitSentences } from '../steps/split-step-text.ts';
import { DIGIT, MEASURE_PATTERN, startsWithQuantity } from './classify-line.ts';
import { PICTOGRAPH_PATTERN, removeStepNumber } from './clean-line.ts';
import { findImperatives, startsWithImperative } from '../steps/cooking-verbs.ts';
import { INGREDIENTS_HEADING, STEPS_HEADING } from './section-headings.ts';

const INLINE_HEADING_PATTERN = new RegExp(
  String.raw`\b(?:${INGREDIENTS_HEADING}|${STEPS_HEADING})(?: ?\([^()]{1,30}\))? ?:`,
  'gi',
);
/** A bullet, or a dash or slash that is not part of an amount. */
const INLINE_BULLET_PATTERN = /[•·‣|]|(?<!\d) (?:[-–*] ?|\/ )(?=[\w¼-¾])| {2,}/g;
const STEP_NUMBER_START_PATTERN = /(?<!step) (?=(?:step \d{1,2}\b|\d{1,2}[.)] ?[a-z]))/gi;
/** The group is the dish in "For the pie you need 2 leeks". */
const LIST_INTRODUCTION_PATTERN =
  /(?:^for the ([^.,]{3,40}?),? )?\b(?:all )?you(?:['’]ll| will)? need(?: is| are)? (?=[\d¼-¾])/i;
const FIRST_VERB = buildAlternation(
  'air-fry bake blend boil combine cook fry mix roast simmer toss whisk',
);
/** Where the steps start in a caption without punctuation: "8 oz pasta bake at 400". */
const UNPUNCTUATED_STEP_PATTERN = new RegExp(
  String.raw`(?<!\b(?:and|then)) (?=${FIRST_VERB} (?:at|for|the|it|all|everything|together)\b)`,
  'i',
);
const QUANTITY_START_PATTERN = new RegExp(`(?:^| )${DIGIT}`, 'g');

/** True for several quantities, or one measure, without an instruction. */
function isIngredientList(text: string): boolean {
  const quantityCount = text.match(QUANTITY_START_PATTERN)?.length ?? 0;
  return (quantityCount > 1 || MEASURE_PATTERN.test(text)) && !hasLeadingImperative(text);
}

function hasLeadingImperative(text: string): boolean {
  return findImperatives(text.split(QUANTITY_START_PATTERN, 1).join('')).length > 0;
}

/** Separates an ingredient list from the steps that follow it in the same line. */
function splitOffSteps(line: string): string[] {
  if (startsWithImperative(removeStepNumber(line))) return [line];
  const firstStep = splitSentences(line).find((sentence) =>
    startsWithImperative(sentence.replace(/^in an? [^,]{1,30}, /i, '')),
  );
  const index = firstStep ? line.indexOf(firstStep) : line.search(UNPUNCTUATED_STEP_PATTERN);
  const list = line.slice(0, Math.max(index, 0));
  return isIngredientList(list) ? [list, line.slice(index)] : [line];
}

/** Separates a title from the ingredient list that follows it: "feta pasta 2 cups tomatoes". */
function splitOffTitle(line: string): string[] {
  const index = line.search(QUANTITY_START_PATTERN);
  const hasSeveralItems = line.split(MEASURE_PATTERN).length > 2 || /, \d/.test(line);
  const hasTitle = !startsWithQuantity(line) && hasSeveralItems && isIngredientList(line);
  return hasTitle ? [line.slice(0, index), line.slice(index)] : [line];
}

/** Splits a recipe that is written, or that a social site has flattened, as one line. */
export function restoreLineBreaks(line: string): string[] {
  return line
    .replace(LIST_INTRODUCTION_PATTERN, '$1\nIngredients\n')
    .replace(INLINE_HEADING_PATTERN, '\n$&\n')
    .replace(PICTOGRAPH_PATTERN, '\n')
    .replace(INLINE_BULLET_PATTERN, '\n')
    .replace(STEP_NUMBER_START_PATTERN, '\n')
    .split(/\n\s*/)
    .flatMap((part) => splitOffSteps(part.trim()))
    .flatMap((part, index) => (index === 0 ? splitOffTitle(part) : part));
}
