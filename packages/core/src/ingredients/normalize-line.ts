import { RANGE_PATTERN } from '../quantities/parse-number.ts';
import { findUnit } from '../quantities/unit-names.ts';
import { isFoodName } from './is-food-name.ts';

/** Arrows, shapes, dingbats, emoji and their joiners. */
const PICTOGRAPHS = /[\u2190-\u21ff\u2300-\u2bff\u{1f000}-\u{1faff}]|\ufe0f|\u200b|\u200d|\u20e3/gu;
const LIST_MARKER = /^(?:[-–—•·‣⁃*+> ]|\[[ x]?\]){1,8}|^\d{1,2}[.)] (?=\D|\d{1,4}\b|\d{1,4}[a-z])/i;
const FOOD_PART =
  /^(?:the )?((?:[a-z]+ ){0,2}(?:juice|zest|rind|peel|seeds|leaves|kernels)(?: (?:and|&) (?:[a-z]+ ){0,2}(?:juice|zest|rind))?) (?:of|from) (?=[\d¼-¾⅐-⅞]|(?:half|an?|one|two|three) )/i;
const PURPOSE_LABEL =
  /^((?:optional )?(?:garnish(?:es)?|toppings?|to (?:serve|garnish|finish)|serve with|for [a-z ]{1,25})): (?=\S)/i;
const TRAILING_AMOUNT = new RegExp(
  String.raw`( ?[:,–-] | [x×] ?| \(x?| )(${RANGE_PATTERN} ?((?:fl )?[a-z]{1,12})?)[.)]?(?=$|, [a-z]| \([a-z])`,
  'i',
);

/** Removes bullets, emoji and irregular whitespace. */
export function normalizeLine(text: string): string {
  return text
    .replace(PICTOGRAPHS, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LIST_MARKER, '')
    .replace(/(\d) ?[/⁄∕] ?(\d)/g, '$1/$2')
    .replace(/\(\(|\[/g, '(')
    .replace(/\]/g, ')');
}

/** Rewrites "To serve: lime wedges" as "lime wedges (to serve)". */
export function movePurposeToEnd(line: string): string {
  const [label, purpose = ''] = PURPOSE_LABEL.exec(line) ?? [];
  return label ? `${line.slice(label.length)} (${purpose.toLowerCase()})` : line;
}

/** Rewrites "milk x2", "rice 500g" and "juice of 1 lemon" so that the amount comes first. */
export function moveAmountToFront(line: string): string {
  const foodPart = FOOD_PART.exec(line);
  if (foodPart) return `${line.slice(foodPart[0].length)}, ${foodPart[1]?.toLowerCase()}`;
  const match = TRAILING_AMOUNT.exec(line);
  if (!match) return line;
  const [, separator, amountText, , , unitText] = match;
  const name = line.slice(0, match.index);
  // A bare number may be part of a product's name: "diapers size 4".
  const isAmount = unitText
    ? unitText === 'x' || findUnit(unitText) !== null
    : separator !== ' ' || isFoodName(name);
  return isAmount ? `${amountText} ${name}${line.slice(match.index + match[0].length)}` : line;
}
