import { tokenizeName } from '../foods/tokenize-name.ts';
import { isFoodName } from '../ingredients/is-food-name.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { RANGE_PATTERN } from '../quantities/parse-number.ts';
import { UNIT_PATTERN } from '../quantities/unit-names.ts';
import { buildAlternation } from '../text/word-lists.ts';

/** Regular expression source for a unit that rates a product rather than measuring a purchase. */
export const RATING_UNIT_PATTERN = buildAlternation(
  'w watts? v volts? amp lumens? ply mg mcg iu spf gb mm gauge proof count in-1',
);

/** Outside parentheses. A comma between digits belongs to a number, as in "1,000 g". */
const SEPARATOR_PATTERN = /(?:;|(?<!\d),|,(?!\d))(?![^()]*\))/;
const CONJUNCTION_PATTERN = / (?:and|&) (?![^()]*\))/i;
/** A line of a shared list: "- Garlic (4 cloves needed), 1 head". */
const SHARED_LINE_PATTERN = /^- ([^,(]+(?:\(.*\))?), ([\d¼-¾⅐-⅞][^,]*)$/;
const AMOUNT_PATTERN = new RegExp(
  `^[-−x×]? ?${RANGE_PATTERN} ?(?:x|%|dozen|${UNIT_PATTERN}|${RATING_UNIT_PATTERN})?$`,
  'i',
);
const REMARK_START = buildAlternation(`
  about any anything at but either for from if in just like no not on only or preferably size the to
  whatever whichever with without
`);
const REMARK_PATTERN = new RegExp(
  `^${REMARK_START} |\\b(?:brand|kind|please|size|unscented)$`,
  'i',
);

/** The lookup knows these only as parts of other names, as in "chicken wings". */
const PRODUCT_NOUN_PATTERN = new RegExp(
  String.raw`\b${buildAlternation('bag breast bulb cutlet juice leg powder seed sheet thigh wing')}s?$`,
  'i',
);

export function isAmountText(text: string): boolean {
  return AMOUNT_PATTERN.test(text);
}

/** Whether `text` describes the item before it: "large", "2 cans", "the crisp kind". */
function isDescription(text: string): boolean {
  const namesProduct =
    PRODUCT_NOUN_PATTERN.test(text) ||
    tokenizeName(text).some(({ kind }) => kind === 'food' || kind === 'unknown');
  return !namesProduct || isAmountText(text) || REMARK_PATTERN.test(text);
}

/** Whether `text` still lacks its noun: "2 lb boneless". */
function isNamePrefix(text: string): boolean {
  return isDescription(parseIngredientLine(text).name);
}

/** Whether the lookup has a name that spans the comma: "boneless, skinless chicken thighs". */
function startsNextName(text: string, nextText = ''): boolean {
  const [token] = tokenizeName(`${text} ${nextText}`);
  return token?.kind === 'food' && token.words.length > 2;
}

/** Splits "eggs and bread", but not "half and half" or "salt and vinegar chips". */
function splitConjunction(text: string): string[] {
  const parts = text.split(CONJUNCTION_PATTERN);
  const namesFood = (part: string): boolean => isFoodName(parseIngredientLine(part).name);
  return parts.length > 1 && parts.every(namesFood) && !namesFood(text) ? parts : [text];
}

/** Splits a typed line into its items: three for "milk, Cheerios, bread" and one for "eggs, large". */
export function splitTypedItems(line: string): string[] {
  const [, description, amountText] = SHARED_LINE_PATTERN.exec(line) ?? [];
  if (amountText) return [isAmountText(amountText) ? `${amountText} ${description}` : line];
  const parts = line
    .split(SEPARATOR_PATTERN)
    .map((part) => part.trim().replace(/^(?:and|&) /i, ''))
    .filter(Boolean);
  const items: string[][] = [];
  for (const [index, part] of parts.entries()) {
    const previousParts = items.at(-1);
    const describesPrevious = isDescription(part) && !startsNextName(part, parts[index + 1]);
    if (previousParts && (describesPrevious || previousParts.every(isNamePrefix)))
      previousParts.push(part);
    else items.push([part]);
  }
  return items.flatMap((itemParts) => splitConjunction(itemParts.join(', ')));
}
