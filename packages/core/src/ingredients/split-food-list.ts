import { findFood } from '../foods/find-food.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import { hasOnlyModifiers, listFoodTokens, tokenizeName } from '../foods/tokenize-name.ts';
import { findProduct } from '../products/find-product.ts';
import { buildAlternation } from '../text/word-lists.ts';
import type { ParsedIngredient } from './ingredient.ts';
import { isFoodName } from './is-food-name.ts';
import { REMARK_PATTERN } from './line-vocabulary.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';
import { readLeadingAmount } from './read-leading-amount.ts';

interface Part {
  /** The text between the previous part and this one. */
  separator: string;
  text: string;
}

const MAX_PART_COUNT = 20;
const MAX_NAME_WORD_COUNT = 6;
const MAX_UNKNOWN_ITEM_WORD_COUNT = 2;

/** Matches outside parentheses only. */
const SEPARATOR_PATTERN = /([,;]? (?:and|&|plus|\+) |[,;] |,(?=[a-z]))(?![^(]*\))/i;
const ADDITION_PATTERN = /plus|\+/i;
const CONJUNCTION_PATTERN = /^ (?:and|&) $/i;
const CHOICE_PATTERN = new RegExp(
  String.raw`\b${buildAlternation(String.raw`or any such-as like e\.?g choice including (?:mix|mixture|combination)-of`)}\b(?![^(]*\))`,
  'i',
);
const REMARK_START_PATTERN = new RegExp(
  String.raw`^(?:${REMARK_PATTERN}|${buildAlternation('from in on with to i we you see use more extra any not no but then etc a-sprinkle$')})\b`,
  'i',
);
/** The amount of "1 tsp each cumin, paprika" or "a pinch each of salt and pepper", and its foods. */
const EACH_PATTERN = /^(.{1,30}?),? \(?each\)?[:,]? (?:of )?(.+)$/i;
/** The foods of "cumin, paprika (1 tsp each)", and their amount. */
const TRAILING_EACH_PATTERN =
  /^([a-z]\D{1,200}?)(?: \(|[,:] | - )([\d¼-¾⅐-⅞][^,()]{1,15}) each\)?$/i;

/** The leading amount stays in the first part, even if it ends in a comma: "1 clove, garlic". */
function splitParts(text: string): Part[] {
  const { rest } = readLeadingAmount(text);
  const [firstText, ...otherPieces] = rest.split(SEPARATOR_PATTERN);
  const pieces = ['', text.slice(0, text.length - rest.length) + firstText, ...otherPieces];
  const parts: Part[] = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const [separator = '', partText = ''] = pieces.slice(index, index + 2);
    const previous = parts.at(-1);
    if (previous && joinsOneName(previous.text, separator, partText))
      previous.text += separator + partText;
    else parts.push({ separator, text: partText });
  }
  return parts;
}

/** True for "half and half". Salt and pepper are two foods, although the lookup has them as one. */
function joinsOneName(left: string, separator: string, right: string): boolean {
  if (!CONJUNCTION_PATTERN.test(separator)) return false;
  const phrase = `${left.split(' ').at(-1)}${separator}${right}`;
  return listFoodTokens(phrase).some(
    ({ food, words }) => words[1] === 'and' && !findProduct(food.name)?.isAlwaysInStock,
  );
}

/** True if `text` can stand as an ingredient line: "chopped peanuts", but not "for the chicken". */
function isFoodItem(text: string): boolean {
  if (REMARK_START_PATTERN.test(text)) return false;
  const { name } = parseIngredientLine(text);
  const headToken = tokenizeName(name).find(({ kind }) => kind === 'food' || kind === 'boundary');
  return headToken?.kind === 'food' && name.split(' ').length <= MAX_NAME_WORD_COUNT;
}

/** True for a short noun that the lookup lacks. Within a list of foods it is one of them. */
function isUnknownItem(text: string): boolean {
  const words = tokenizeName(text).flatMap((token) =>
    token.kind === 'unknown' ? token.words : [],
  );
  return (
    words.length > 0 &&
    text.split(' ').length <= MAX_UNKNOWN_ITEM_WORD_COUNT &&
    !REMARK_START_PATTERN.test(text) &&
    words.every((word) => /^[a-z]+(?<!ed|ly|ing|wise)$/.test(word))
  );
}

function isSeasoning(text: string): boolean {
  const food = findFood(parseIngredientLine(text).name);
  return food?.aisle === 'Spices' && findProduct(food.name)?.isAlwaysInStock === true;
}

/** True if `second` gives the amount of `first` another way: "3 cups cooked rice, 1 cup dry rice". */
function restatesAmount(first: ParsedIngredient, second: ParsedIngredient): boolean {
  const [firstFood, secondFood] = [first, second].map(({ name }) =>
    findFood(name.replace(/^cooked /i, '')),
  );
  return firstFood?.name === secondFood?.name;
}

/** True for "stock, chicken" and "onion and garlic powder". */
function sharesNoun(firstName: string, secondName: string): boolean {
  const [, ...laterWords] = secondName.split(' ');
  return (
    isFoodName(`${secondName} ${firstName}`) ||
    laterWords.some(
      (word) =>
        getFoodKey(`${firstName} ${word}`) !== getFoodKey(firstName) &&
        isFoodName(`${firstName} ${word}`),
    )
  );
}

/** Decides whether `part` names another food than `item`, rather than describing it. */
function startsItem(item: string, { separator, text }: Part, isList: boolean): boolean {
  if (!isFoodItem(text)) return isList && isUnknownItem(text);
  const current = parseIngredientLine(item);
  const next = parseIngredientLine(text);
  if (hasOnlyModifiers(current.name)) return false;
  if (ADDITION_PATTERN.test(separator)) return true;
  if (next.quantity !== null) return !restatesAmount(current, next);
  if (!findFood(current.name)) return isList && isUnknownItem(current.name);
  if (isSeasoning(text)) return true;
  const continuesRemark =
    CONJUNCTION_PATTERN.test(separator) && REMARK_START_PATTERN.test(current.note ?? '');
  if (continuesRemark) return false;
  if (isList) return true;
  // "Garlic and herb cream cheese" is one food.
  return (
    current.quantity === null &&
    listFoodTokens(next.name).length === 1 &&
    !sharesNoun(current.name, next.name)
  );
}

/** True for three or more foods that share no amount, unlike "2 cups onion, celery and carrot". */
function isFoodList(parts: Part[]): boolean {
  const [first, ...others] = parts
    .filter(({ text }) => isFoodItem(text))
    .map(({ text }) => parseIngredientLine(text));
  if (!first || others.length === 0 || parts.length < 3) return false;
  return (
    first.quantity === null ||
    (others.length > 1 && others.some(({ aisle }) => aisle !== first.aisle))
  );
}

function splitItems(text: string): string[] {
  const parts = splitParts(text);
  if (parts.length > MAX_PART_COUNT) return [text];
  const isChoice = CHOICE_PATTERN.test(text);
  const isList = !isChoice && isFoodList(parts);
  const items: string[] = [];
  for (const part of parts) {
    const item = items.pop() ?? '';
    const isOption =
      isChoice && (CHOICE_PATTERN.test(item) || readLeadingAmount(part.text).quantity === null);
    if (item !== '' && !isOption && startsItem(item, part, isList)) items.push(item, part.text);
    else items.push(item + part.separator + part.text);
  }
  return items;
}

/** Splits a normalized `line` into one line per food. A choice of foods stays one line. */
export function splitFoodList(line: string): string[] {
  const mayListFoods = listFoodTokens(line).length > 1 || / (?:and|&) /i.test(line);
  if (!mayListFoods) return [line];
  const [, amountText = '', foodsText = ''] =
    EACH_PATTERN.exec(line.replace(TRAILING_EACH_PATTERN, '$2 each $1')) ?? [];
  const amount = readLeadingAmount(`${amountText} ${foodsText}`);
  return amount.quantity !== null && amount.rest === foodsText
    ? splitItems(foodsText).map((item) => `${amountText} ${item}`)
    : splitItems(line);
}
