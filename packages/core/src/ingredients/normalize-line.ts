import { distance } from 'fastest-levenshtein';
import { findFood } from '../foods/find-food.ts';
import { NUMBER_WORDS_PATTERN } from '../quantities/number-words.ts';
import { RANGE_PATTERN } from '../quantities/parse-number.ts';
import { findUnit } from '../quantities/unit-names.ts';
import { buildAlternation } from '../text/word-lists.ts';
import { isFoodName } from './is-food-name.ts';
import { normalizeNumbers } from './normalize-numbers.ts';

/** Arrows, shapes, dingbats, emoji and their joiners. */
const PICTOGRAPH_PATTERN =
  /[\u2190-\u21ff\u2300-\u2bff\u{1f000}-\u{1faff}]|\ufe0f|\u200b|\u200d|\u20e3/gu;
const LIST_MARKER_PATTERN =
  /^(?:[-–—•·‣⁃*+> ]|\[[ x]?\]){1,8}|^\d{1,2}[.)] (?=\D|\d{1,4}\b|\d{1,4}[a-z])/i;
const SPOON_UNITS = ['teaspoon', 'tablespoon'];
const SPOON_CANDIDATE_PATTERN = /(?<=[\d¼-¾⅐-⅞] )t[a-z]{6,11}(?= )/i;
const MAX_UNIT_EDIT_COUNT = 2;
const FOOD_PART = `(?:[a-z]+ ){0,2}${buildAlternation('juice zest rind peel seeds leaves kernels')}`;
const FOOD_PART_PATTERN = new RegExp(
  String.raw`^(?:the )?(${FOOD_PART}(?: (?:and|&) ${FOOD_PART})?) (?:of|from) (?=[\d¼-¾⅐-⅞]|an? |${NUMBER_WORDS_PATTERN})`,
  'i',
);
const PURPOSE = buildAlternation(String.raw`
  optional(?:ly)?,?(?:-[^:]{1,25})? garnish(?:es)? toppings? seasonings? spices serve-with
  serving-suggestions? to-(?:serve|garnish|finish) for-[\w\s]{1,25}
`);
const PURPOSE_LABEL_PATTERN = new RegExp(
  String.raw`^(${PURPOSE})(?::|,? such as|,? like) (?=\S)`,
  'i',
);
const GROUP_LABEL_PATTERN = /^([a-z ]{1,25}): (?=([\d¼-¾⅐-⅞][^,(]*))/i;
const TRAILING_AMOUNT_PATTERN = new RegExp(
  String.raw`( ?[:,–-] | [x×] ?| \(x?| )(${RANGE_PATTERN} ?((?:fl )?[a-z]{1,12})?)[.)]?(?=$|, [a-z]| \()`,
  'i',
);

/** Corrects "tesapoon" and "tablepoon", the two units that are long enough to be mistyped often. */
function correctSpoonUnit(word: string): string {
  if (findUnit(word)) return word;
  const singularWord = word.toLowerCase().replace(/s$/, '');
  const [unit, otherUnit] = SPOON_UNITS.filter(
    (name) => distance(singularWord, name) <= MAX_UNIT_EDIT_COUNT,
  );
  return unit && !otherUnit ? unit : word;
}

/** Removes bullets, emoji and irregular whitespace, and normalizes the numbers and spoon units. */
export function normalizeLine(text: string): string {
  const line = text.replace(PICTOGRAPH_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  return normalizeNumbers(line.replace(LIST_MARKER_PATTERN, ''))
    .replace(SPOON_CANDIDATE_PATTERN, correctSpoonUnit)
    .replace(/\(\(|\[/g, '(')
    .replace(/\]/g, ')');
}

/** Matches a label that is no food before text that names one: "Dressing: 2 tbsp tahini". */
function matchGroupLabel(line: string): RegExpExecArray | null {
  const match = GROUP_LABEL_PATTERN.exec(line);
  if (!match) return null;
  const [, label = '', firstClause = ''] = match;
  return findFood(label) === null && findFood(firstClause) !== null ? match : null;
}

/** Rewrites "To serve: lime wedges" as "lime wedges (to serve)". */
export function movePurposeToEnd(line: string): string {
  const [label, purpose = ''] = PURPOSE_LABEL_PATTERN.exec(line) ?? matchGroupLabel(line) ?? [];
  return label ? `${line.slice(label.length)} (${purpose.toLowerCase()})` : line;
}

/** Rewrites "milk x2", "rice 500g" and "juice of 1 lemon" so that the amount comes first. */
export function moveAmountToFront(line: string): string {
  const foodPart = FOOD_PART_PATTERN.exec(line);
  if (foodPart) return `${line.slice(foodPart[0].length)}, ${foodPart[1]?.toLowerCase()}`;
  const match = TRAILING_AMOUNT_PATTERN.exec(line);
  if (!match) return line;
  const [, separator, amountText, , , unitText] = match;
  const name = line.slice(0, match.index);
  // A bare number may be part of a product's name: "diapers size 4".
  const isAmount = unitText
    ? unitText === 'x' || findUnit(unitText) !== null
    : separator !== ' ' || isFoodName(name);
  return isAmount ? `${amountText} ${name}${line.slice(match.index + match[0].length)}` : line;
}
