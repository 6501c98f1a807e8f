import { namesFood, startsWithQuantity } from '@weeknight/core/import/text/classify-line.ts';
import {
  findSectionName,
  formatGroupHeading,
  isGroupHeading,
} from '@weeknight/core/import/text/section-headings.ts';
import {
  findProperty,
  isSchemaNode,
  listValues,
  readLines,
  readText,
  type SchemaNode,
} from './schema-values.ts';

/** The "(s)" of "2 cup(s)", which an ingredient parser would take for a note. */
const OPTIONAL_PLURAL_PATTERN = /(?<=[a-z])\((e?s)\)/;
/** A whole value in a heading tag, or between dashes. */
const MARKED_HEADING_PATTERN =
  /^(?:<h\d[^<>]{0,100}>[^<>\d]{1,60}<\/h\d>|[-=]{2,5}\D{1,60}[-=]{2})$/i;
const COMMA_BEFORE_QUANTITY_PATTERN = /(?<!\d), ?(?=[\d¼-¾⅐-⅞])/;

/** Reads a `PropertyValue`, whose amount, unit and name are separate properties. */
function readStructuredLine(node: SchemaNode): string {
  const name = readText(findProperty(node, ['text', 'name', 'item', '@value']));
  const amount = readText(findProperty(node, ['value', 'amount', 'quantity']));
  const unit = readText(findProperty(node, ['unitText', 'unit']));
  // Without its UN/CEFACT unit code, the amount would read as a count.
  if (startsWithQuantity(name) || (node.unitCode && !unit)) return name;
  return [amount, unit, name].filter(Boolean).join(' ');
}

/** One value is one ingredient, however it is wrapped, unless several lines are measured foods. */
function readValueLines(value: unknown, isOnlyValue: boolean): string[] {
  if (isSchemaNode(value)) return [readStructuredLine(value)];
  if (typeof value === 'string' && MARKED_HEADING_PATTERN.test(value))
    return [formatGroupHeading(readText(value).replace(/^=+ ?/, ''))];
  const lines = readLines(value);
  if (isOnlyValue)
    return lines.length === 1 ? lines.join('').split(COMMA_BEFORE_QUANTITY_PATTERN) : lines;
  const isList =
    lines.length > 1 &&
    lines.filter((line) => startsWithQuantity(line) && namesFood(line)).length > 1;
  return isList ? lines : [lines.join(' ')];
}

/** True for "For the sauce:", "Dry ingredients" and "DRESSING". */
function isHeading(line: string): boolean {
  const isInCapitals = /^[A-Z][A-Z &]{2,40}$/.test(line) && !namesFood(line);
  return isInCapitals || isGroupHeading(line);
}

/** Reads text, `PropertyValue` and `ItemList` values. */
export function readIngredientLines(ingredients: unknown): string[] {
  const values = listValues(ingredients).flatMap((value) =>
    isSchemaNode(value) && value.itemListElement ? listValues(value.itemListElement) : [value],
  );
  return listValues(values)
    .flatMap((value) => readValueLines(value, values.length === 1))
    .map((line) => line.replace(OPTIONAL_PLURAL_PATTERN, /^1 |^\d\/\d /.test(line) ? '' : '$1'))
    .filter((line) => line !== '' && findSectionName(line) === null)
    .map((line) => (isHeading(line) ? formatGroupHeading(line) : line));
}
