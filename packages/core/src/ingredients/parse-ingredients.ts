import { NUMBER_PATTERN } from '../quantities/parse-number.ts';
import { UNIT_PATTERN } from '../quantities/unit-names.ts';
import { buildAlternation } from '../text/word-lists.ts';
import type { ParsedIngredient } from './ingredient.ts';
import { movePurposeToEnd, normalizeLine } from './normalize-line.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';
import { splitFoodList } from './split-food-list.ts';

const SHARED_REMARK = buildAlternation(`
  optional garnish(?:es)? toppings? serve-with as-needed if-desired
  to-(?:taste|serve|garnish|finish|season) for-(?:serving|garnish|garnishing|topping)
`);
/** Remarks at the end of a list, which apply to each of its foods that has no amount. */
const SHARED_REMARKS_PATTERN = new RegExp(String.raw`(?:,? \(?${SHARED_REMARK}\)?){1,3}\.?$`, 'i');
/** A further amount of the same food, and its purpose: ", plus 2 tbsp more for dusting". */
const EXTRA_AMOUNT_PATTERN = new RegExp(
  String.raw`(?<!\([^)]*)[,;]? \(?(?:plus |\+ ?)(?:about |an extra |another )?(${NUMBER_PATTERN}(?: ?${UNIT_PATTERN}\.?)?)(?: more| extra)?,?( (?:for|to) [a-z][^()]+)?\)?$`,
  'i',
);

/** An extra amount that `parseIngredientLine` could not add to the first is its own ingredient. */
function parseWithExtraAmount(line: string): ParsedIngredient[] {
  const ingredient = parseIngredientLine(line);
  const extra = EXTRA_AMOUNT_PATTERN.exec(line);
  if (!extra) return [ingredient];
  const main = parseIngredientLine(line.slice(0, extra.index));
  if (main.quantity !== ingredient.quantity) return [ingredient];
  const [, amountText, purpose = ''] = extra;
  return [main, parseIngredientLine(`${amountText} ${main.name},${purpose}`)];
}

/** Returns one ingredient for each food that `text` lists: "2 cups rice, 2 eggs" has two. */
export function parseIngredients(text: string): ParsedIngredient[] {
  const line = movePurposeToEnd(normalizeLine(text)) || text;
  const items = splitFoodList(line);
  if (items.length === 1) return items.flatMap(parseWithExtraAmount);
  const [remarks = ''] = SHARED_REMARKS_PATTERN.exec(line) ?? [];
  return items.flatMap((item, index) => {
    const sharesRemarks = index < items.length - 1 && parseIngredientLine(item).quantity === null;
    return parseWithExtraAmount(sharesRemarks ? item + remarks : item);
  });
}
