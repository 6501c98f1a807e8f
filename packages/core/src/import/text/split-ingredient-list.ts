import { classifyLine, DIGIT, startsWithQuantity } from './classify-line.ts';
import { formatGroupHeading } from './section-headings.ts';

/** Among other lines, one with fewer quantities is more likely a food with its alternative. */
const MIN_LIST_QUANTITY_COUNT = 3;
const LIST_COMMA_PATTERN = /[,;] (?![^()]{0,60}\))(?:and )?/;
/** The "and" before a list's last item, when the item before it is measured. */
const FINAL_CONJUNCTION_PATTERN = /(, (?:[\d¼-¾]|an? )[^,]{1,40})(?<!half) and (?=[^,]{1,40}$)/i;
const SPACE_BEFORE_QUANTITY_PATTERN = new RegExp(
  String.raw`(?<=[a-z)])(?<!\b(?:to|or|of|x|plus|about|into)) (?=${DIGIT})(?![^()]{0,60}\))`,
  'i',
);
/** The groups are the heading and the items of "Sauce: 2 tbsp soy sauce, 1 tsp honey". */
export const LABELED_LIST_PATTERN = new RegExp(
  String.raw`^([^\d:]{3,40}): (${DIGIT}.*[,;] ${DIGIT}.*)`,
);

/** Splits "2 eggs, 1 leek, salt" into lines, but not "1 leek, sliced". */
export function splitIngredientList(text: string, isWholeList: boolean): string[] {
  const [, heading, list] = LABELED_LIST_PATTERN.exec(text) ?? [];
  if (heading && list) return [formatGroupHeading(heading), ...splitIngredientList(list, true)];
  const parts =
    isWholeList && !/[,;] /.test(text)
      ? text.split(SPACE_BEFORE_QUANTITY_PATTERN)
      : text.replace(FINAL_CONJUNCTION_PATTERN, '$1, ').split(LIST_COMMA_PATTERN);
  if (!isWholeList && parts.filter(startsWithQuantity).length < MIN_LIST_QUANTITY_COUNT)
    return [text];
  const items: string[] = [];
  for (const part of parts) {
    const isNote = items.length > 0 && !classifyLine(part).endsWith('food');
    items.push(isNote ? `${items.pop()}, ${part}` : part);
  }
  return items;
}
