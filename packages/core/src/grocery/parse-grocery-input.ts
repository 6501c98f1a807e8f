import { LIMITS } from '../api/limits.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { isFoodName } from '../ingredients/is-food-name.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import type { Amount, UnitSystem } from '../quantities/amount.ts';
import { canEditInUnit } from './edit-amount.ts';
import { formatGroceryItem } from './format-grocery-item.ts';
import type { GroceryItem } from './grocery-item.ts';

const MAX_ITEMS_PER_INPUT = 200;
const MAX_TYPED_QUANTITY = 100_000;
const MIN_TYPED_QUANTITY = 0.001;
/** A comma before a digit belongs to a number, as in "1,000 g". */
const ITEM_SEPARATOR = /,(?!\d)/;
/** Completes an amount to an ingredient line. */
const PLACEHOLDER_NAME = 'item';

/** `error` is a message for the user. */
type ParseResult<Value> = { value: Value; error?: undefined } | { error: string };

function getQuantityError({ quantity, quantityMax }: ParsedIngredient): string | undefined {
  const purchaseQuantity = quantityMax ?? quantity;
  if (purchaseQuantity === null) return undefined;
  if (purchaseQuantity < MIN_TYPED_QUANTITY) return 'That amount is too small.';
  return purchaseQuantity > MAX_TYPED_QUANTITY ? 'That amount is too large.' : undefined;
}

/** Reads "milk, eggs, bread" as three items and "eggs, large" as one. */
function parseLine(line: string): ParsedIngredient[] {
  const parts = line.split(ITEM_SEPARATOR).map(parseIngredientLine);
  return parts.every((part) => isFoodName(part.name)) ? parts : [parseIngredientLine(line)];
}

/** Parses typed or pasted items, one per line. Blank lines and headings ("Produce:") are skipped. */
export function parseItemsInput(text: string): ParseResult<ParsedIngredient[]> {
  const lines = text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
  if (lines.length > MAX_ITEMS_PER_INPUT) {
    return { error: `Add up to ${MAX_ITEMS_PER_INPUT} items at a time.` };
  }
  if (lines.some((line) => line.length > LIMITS.itemNameLength)) {
    return { error: `Use at most ${LIMITS.itemNameLength} characters for an item.` };
  }
  const ingredients = lines
    .filter((line) => lines.length === 1 || !line.endsWith(':'))
    .flatMap(parseLine);
  const error = ingredients.map(getQuantityError).find(Boolean);
  return error ? { error } : { value: ingredients };
}

function parseAmountText(text: string): ParsedIngredient {
  return parseIngredientLine(`${text} ${PLACEHOLDER_NAME}`);
}

/** Parses a new amount for `item`. A number without a unit is in the unit that the item shows. */
export function parseAmountInput(
  text: string,
  item: GroceryItem,
  unitSystem: UnitSystem,
): ParseResult<Amount> {
  const { amountText } = formatGroceryItem(item, unitSystem);
  const parsed = parseAmountText(text);
  const otherWords = parsed.name.slice(0, -PLACEHOLDER_NAME.length).trim();
  const quantity = parsed.quantityMax ?? parsed.quantity;
  if (quantity === null || (otherWords !== '' && getFoodKey(otherWords) !== item.foodKey)) {
    return { error: `Enter an amount above zero, like “${amountText || '500 g'}”.` };
  }
  const error = getQuantityError(parsed);
  if (error) return { error };

  const unit = parsed.unit ?? (otherWords === '' ? parseAmountText(amountText).unit : null);
  if (canEditInUnit(item, unit)) return { value: { quantity, unit } };
  return {
    error: `Your dinners measure this differently. Use a unit that converts to “${amountText}”.`,
  };
}
