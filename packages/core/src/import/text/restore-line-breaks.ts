import { splitSentences } from '../steps/split-step-text.ts';
import { MEASURE, startsWithQuantity } from './classify-line.ts';
import { PICTOGRAPHS, removeStepNumber } from './clean-line.ts';
import { findImperatives, startsWithImperative } from './cooking-verbs.ts';

/** A bullet, a dash or slash that is not part of an amount, or the space before a step number. */
const INLINE_SEPARATOR =
  /[•·‣|]|(?<!\d) (?:[-–*] ?|\/ )(?=[\w¼-¾])| {2,}|(?<!step) (?=(?:step \d{1,2}\b|\d{1,2}[.)] ?[a-z]))/gi;
const LIST_INTRODUCTION = /\b(?:all )?you(?:['’]ll| will)? need(?: is| are)? (?=[\d¼-¾])/i;
/** Where the steps start in a caption without punctuation: "8 oz pasta bake at 400". */
const UNPUNCTUATED_STEP =
  / (?=(?:air fry|bake|blend|boil|combine|cook|fry|mix|roast|simmer|toss|whisk) (?:at|for|the|it|all|everything|together)\b)/i;

/** Separates an ingredient list from the steps that follow it in the same line. */
function splitOffSteps(line: string): string[] {
  if (!MEASURE.test(line) || startsWithImperative(removeStepNumber(line))) return [line];
  const firstStep = splitSentences(line).find((sentence) =>
    startsWithImperative(sentence.replace(/^in an? [^,]{1,30}, /i, '')),
  );
  const index = firstStep ? line.indexOf(firstStep) : line.search(UNPUNCTUATED_STEP);
  const list = line.slice(0, Math.max(index, 0));
  return MEASURE.test(list) ? [list, line.slice(index)] : [line];
}

/** Separates a title from the ingredient list that follows it: "feta pasta 2 cups tomatoes". */
function splitOffTitle(line: string): string[] {
  if (startsWithQuantity(line) || findImperatives(line).length > 0) return [line];
  const index = line.search(/ [\d¼-¾]/);
  const isList = index > 0 && line.split(MEASURE).length > 2;
  return isList ? [line.slice(0, index), line.slice(index)] : [line];
}

/** Restores the line breaks of a caption that a social site has flattened to one line. */
export function restoreLineBreaks(text: string): string {
  return text
    .replace(LIST_INTRODUCTION, '\nIngredients\n')
    .replace(PICTOGRAPHS, '\n')
    .replace(INLINE_SEPARATOR, '\n')
    .split('\n')
    .flatMap((line) => splitOffSteps(line.trim()))
    .flatMap((line, index) => (index === 0 ? splitOffTitle(line) : line))
    .join('\n');
}
