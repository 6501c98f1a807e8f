import { buildAlternation, buildWordPattern } from '../../text/word-lists.ts';
import { extractTimers } from '../steps/extract-timers.ts';
import { findDurations } from '../steps/find-durations.ts';
import {
  classifyLine,
  type LineKind,
  MEASURE_PATTERN,
  namesFood,
  removeStepPrefix,
  startsWithClockTime,
  startsWithQuantity,
  VERB_WITH_OBJECT_PATTERN,
} from './classify-line.ts';
import { countWords } from './clean-line.ts';
import { findImperatives, hasKitchenVerb, startsWithImperative } from '../steps/cooking-verbs.ts';
import { LABELED_LIST_PATTERN } from './split-ingredient-list.ts';

/**
 * Refines `LineKind` for text, which has no markup to confirm it.
 * - `command`: an instruction that cannot be read as an ingredient.
 * - `ambiguous`: reads as either ("Brown beef", "Toast").
 */
export type Wording = LineKind | 'command' | 'ambiguous';

const MAX_NAME_WORD_COUNT = 7;
/** Verbs that are also foods, amounts or adjectives. */
const AMBIGUOUS_VERB_PATTERN = new RegExp(
  String.raw`^${buildAlternation(`
    brown chop cool crumble cube cut dip dollop drizzle drop garnish grill mash mince mix pat pop
    pound roast roll rub scoop slice spray spread sprinkle squeeze stir-fry toast top warm whip wrap
  `)}\b`,
  'i',
);
const UTENSIL_PATTERN = buildWordPattern('fork knife pan skillet wok bowl blender fridge until');
const SUGGESTION_PATTERN = /^(?:serve|garnish|top|season) (?:with|to taste)\b/i;
const SENTENCE_WORD_PATTERN = buildWordPattern(`
  i we you this these it they is are was were will can-be should here heres
`);
export const CLAUSE_START_PATTERN = new RegExp(
  `^${buildAlternation('when while once after before in into on onto using meanwhile then next now finally')},? `,
  'i',
);
export const OVEN_SETTING_PATTERN =
  /\boven\b.{0,12}\b\d{3}|\b\d{3} ?(?:°|degrees|[cf]\b)|\bgas mark\b/i;

/** Returns the words before any note or second sentence. */
function getFirstClause(text: string): string {
  return text.split(/[,(:;]|[.?!] [A-Z]| [-–—] /, 1).join('');
}

/** True when `text` opens with a subject and a verb, as no ingredient does. */
export function isStatement(text: string): boolean {
  return SENTENCE_WORD_PATTERN.test(getFirstClause(text).replace(/ (?:if|that|which) .*/, ''));
}

/** True for a cook's shorthand such as "oven at 350" or "20 min covered". */
export function isSetting(text: string): boolean {
  return (
    OVEN_SETTING_PATTERN.test(text) ||
    extractTimers(text).length > 0 ||
    findDurations(text)[0]?.startIndex === 0
  );
}

/** True for shorthand with a verb or a utensil in any position: "onions fry in butter". */
function isInstructionText(text: string): boolean {
  const [mainText = ''] = text.split(/ (?:for|to) /, 1);
  const hasVerb = mainText.split(' ').some((word) => hasKitchenVerb(word));
  return (
    CLAUSE_START_PATTERN.test(text) ||
    UTENSIL_PATTERN.test(mainText) ||
    (hasVerb && / (?:the|all|in|into|with|on) /.test(mainText))
  );
}

function classifyImperative(text: string): Wording {
  const isOnlyInstruction =
    !AMBIGUOUS_VERB_PATTERN.test(text) ||
    VERB_WITH_OBJECT_PATTERN.test(text) ||
    /\.$|\b(?:until|till?)\b/.test(text) ||
    findImperatives(text).length > 1 ||
    extractTimers(text).length > 0;
  if (!isOnlyInstruction) return classifyLine(text).endsWith('food') ? 'food' : 'ambiguous';
  return hasKitchenVerb(text) && !SUGGESTION_PATTERN.test(text) ? 'command' : 'instruction';
}

export function classifyWording(line: string): Wording {
  const kind = classifyLine(line);
  const text = removeStepPrefix(line);
  const isNumberedTitle = kind === 'phrase' && namesFood(text);
  if (kind === 'metadata' || isNumberedTitle) return kind;
  if (startsWithClockTime(line)) return 'command';
  if (startsWithImperative(text)) return classifyImperative(text);
  const labeledList = LABELED_LIST_PATTERN.exec(text)?.[2];
  if (labeledList && !hasKitchenVerb(labeledList))
    return UTENSIL_PATTERN.test(labeledList) ? 'instruction' : classifyWording(labeledList);

  const name = getFirstClause(text);
  const isQuantified =
    /^(?:about |~ ?)?[\d¼-¾⅐-⅞]/i.test(text) || (startsWithQuantity(text) && !isStatement(text));
  if (isQuantified && (namesFood(name) || MEASURE_PATTERN.test(name)) && !isSetting(name))
    return 'measured-food';
  if (isSetting(name) || (!isQuantified && hasKitchenVerb(name))) return 'instruction';
  if (/^oven\b/i.test(name) && !namesFood(name) && isSetting(text)) return 'instruction';
  if (isStatement(text) && !isQuantified) return kind === 'instruction' ? kind : 'prose';

  if (!isQuantified && !MEASURE_PATTERN.test(name) && isInstructionText(name))
    return hasKitchenVerb(text) ? 'instruction' : 'ambiguous';

  const isSentence = /[.!]$/.test(text);
  const startsWithName =
    countWords(name) <= MAX_NAME_WORD_COUNT &&
    namesFood(name) &&
    !/^(?:to|with|if|as|for) /i.test(name);
  if (startsWithName && !isSentence) return MEASURE_PATTERN.test(text) ? 'measured-food' : 'food';
  if (!isQuantified && hasKitchenVerb(text)) return 'instruction';
  return isSentence && !isQuantified && kind === 'food' ? 'phrase' : kind;
}
