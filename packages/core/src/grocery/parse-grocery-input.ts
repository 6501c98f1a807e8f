import pluralize from 'pluralize';
import { LIMITS } from '../api/limits.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { isFoodName } from '../ingredients/is-food-name.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import type { Amount, UnitSystem } from '../quantities/amount.ts';
import { NUMBER_PATTERN } from '../quantities/parse-number.ts';
import { MEASURING_UNIT_PATTERN } from '../quantities/unit-names.ts';
import { buildAlternation } from '../text/word-lists.ts';
import { canEditInUnit } from './edit-amount.ts';
import { formatGroceryItem } from './format-grocery-item.ts';
import type { GroceryItem } from './grocery-item.ts';
import { isAmountText, RATING_UNIT_PATTERN, splitTypedItems } from './split-typed-items.ts';

const MAX_ITEMS_PER_INPUT = 200;
const MAX_TYPED_QUANTITY = 100_000;
const MIN_TYPED_QUANTITY = 0.001;
/** Completes an amount to an ingredient line. */
const PLACEHOLDER_NAME = 'item';

const RATING_PATTERN = new RegExp(
  String.raw`(?<![^\s(])${NUMBER_PATTERN}[- ]?${RATING_UNIT_PATTERN}(?![^\s,)])`,
  'i',
);
const MEASURE_PATTERN = new RegExp(
  String.raw`(?<![^\s(])${NUMBER_PATTERN}[- ]?${MEASURING_UNIT_PATTERN}\.?`,
  'i',
);
const CONTAINER_NAME = buildAlternation(`
  bag baggie bin bottle bowl bucket container cup jar liner pan pot ziploc(?:k)?
`);
const CONTAINER_NAME_PATTERN = new RegExp(String.raw`\b${CONTAINER_NAME}s?$`, 'i');
/** Matches "-2 lemons", "lemons -2" and "0 lemons", but not "0% yogurt" or "00 flour". */
const NON_POSITIVE_NUMBER_PATTERN = /^(?:[-−–][\d.¼-¾⅐-⅞]|0(?:[.,]0+)?(?![\d.,]| ?%))| [-−]\d+$/;

/** `error` is a message for the user. */
type ParseResult<Value> = { value: Value; error?: undefined } | { error: string };

function getQuantityError({ quantity, quantityMax }: ParsedIngredient): string | undefined {
  const purchaseQuantity = quantityMax ?? quantity;
  if (purchaseQuantity === null) return undefined;
  if (purchaseQuantity < MIN_TYPED_QUANTITY) return 'That amount is too small.';
  return purchaseQuantity > MAX_TYPED_QUANTITY ? 'That amount is too large.' : undefined;
}

/** A rating ("60 watt bulbs") or a container's capacity ("13 gallon trash bags") is part of the name. */
function parseTypedItem(text: string): ParsedIngredient {
  const [rating] = RATING_PATTERN.exec(text) ?? [];
  const specification = rating ?? MEASURE_PATTERN.exec(text)?.[0];
  if (!specification) return parseIngredientLine(text);
  const item = parseIngredientLine(text.replace(specification, ''));
  const isContainer =
    (item.aisle === 'Household' || item.aisle === 'Other') &&
    CONTAINER_NAME_PATTERN.test(item.name);
  return rating || isContainer
    ? { ...item, name: `${specification} ${item.name}` }
    : parseIngredientLine(text);
}

/** True for "2 cans", and false for "6 rolls", whose unit is also a food. */
function lacksName(text: string): boolean {
  return isAmountText(text) && !isFoodName(parseIngredientLine(text).name);
}

/** Parses typed or pasted items. Blank lines and headings ("Produce:") are skipped. */
export function parseItemsInput(text: string): ParseResult<ParsedIngredient[]> {
  const lines = text
    .split(/[\r\n]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
  if (lines.some((line) => line.length > LIMITS.itemNameLength)) {
    return { error: `Use at most ${LIMITS.itemNameLength} characters for an item.` };
  }
  const itemTexts = lines
    .filter((line) => lines.length === 1 || !line.endsWith(':'))
    .slice(0, MAX_ITEMS_PER_INPUT + 1)
    .flatMap(splitTypedItems);
  if (itemTexts.length > MAX_ITEMS_PER_INPUT) {
    return { error: `Add up to ${MAX_ITEMS_PER_INPUT} items at a time.` };
  }
  // In a pasted list, a hyphen before a number is a bullet.
  if (
    lines.length === 1 &&
    itemTexts.some((itemText) => NON_POSITIVE_NUMBER_PATTERN.test(itemText))
  ) {
    return { error: 'Use an amount above zero, like “2 lemons”.' };
  }
  if (itemTexts.some(lacksName)) return { error: 'Say what to buy, like “2 lemons”.' };
  const ingredients = itemTexts.map(parseTypedItem);
  const error = ingredients.map(getQuantityError).find(Boolean);
  return error ? { error } : { value: ingredients };
}

function parseAmountText(text: string): ParsedIngredient {
  return parseIngredientLine(`${text} ${PLACEHOLDER_NAME}`);
}

/** Returns the unit that `words` after a number mean for `item`, or undefined if they mean none. */
function findImpliedUnit(
  words: string,
  item: GroceryItem,
  amountText: string,
): Amount['unit'] | undefined {
  const shownUnit = parseAmountText(amountText).unit ?? item.amount?.unit ?? null;
  if (words === '' || pluralize.singular(words.toLowerCase()) === shownUnit) return shownUnit;
  return getFoodKey(words) === item.foodKey ? null : undefined;
}

/** Parses a new amount for `item`. A number without a unit is in the unit that the item shows. */
export function parseAmountInput(
  text: string,
  item: GroceryItem,
  unitSystem: UnitSystem,
): ParseResult<Amount> {
  const { amountText } = formatGroceryItem({ ...item, manualItems: [] }, unitSystem);
  const parsed = parseAmountText(text);
  const otherWords = parsed.name.slice(0, -PLACEHOLDER_NAME.length).trim();
  const quantity = parsed.quantityMax ?? parsed.quantity;
  const impliedUnit = findImpliedUnit(otherWords, item, amountText);
  if (!quantity || impliedUnit === undefined || /^\s*[-−–—]/.test(text)) {
    return { error: `Enter an amount above zero, like “${amountText || '500 g'}”.` };
  }
  const error = getQuantityError(parsed);
  if (error) return { error };

  const unit = parsed.unit ?? impliedUnit;
  if (canEditInUnit(item, unit)) return { value: { quantity, unit } };
  return {
    error: `Your dinners measure this differently. Use a unit that converts to “${amountText}”.`,
  };
}
