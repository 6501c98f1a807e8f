import { findDurations } from '@weeknight/core/import/steps/find-durations.ts';
import { cleanLine } from '@weeknight/core/import/text/clean-line.ts';
import { convertHtmlToText } from '../html/parse-page.ts';

/** A schema.org item. Any property may hold text, another item, or an array of either. */
export type SchemaNode = Record<string, unknown>;

const MAX_TEXT_LENGTH = 20_000;
const MAX_VALUE_COUNT = 200;
const ISO_DURATION_PATTERN =
  /^P(?:0+Y)?(?:0+M)?(?:(\d+)D)?T?(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?$/i;

export function isSchemaNode(value: unknown): value is SchemaNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns a property's values, whether it holds none, one or an array. */
export function listValues(value: unknown): unknown[] {
  // PHP writes an array with a gap as an object with numeric keys.
  const isSparseArray = isSchemaNode(value) && /^\d+$/.test(Object.keys(value)[0] ?? '');
  return [isSparseArray ? Object.values(value) : (value ?? [])].flat(3).slice(0, MAX_VALUE_COUNT);
}

/** Returns the value of the first of `names` that is not missing or empty in `node`. */
export function findProperty(node: SchemaNode, names: string[]): unknown {
  return names.map((name) => node[name]).find((value) => listValues(value).some(Boolean));
}

/** Returns the non-empty lines of a text value. Sites embed HTML, sometimes escaped twice. */
export function readLines(value: unknown): string[] {
  if (typeof value !== 'string' && typeof value !== 'number') return [];
  return convertHtmlToText(convertHtmlToText(String(value).slice(0, MAX_TEXT_LENGTH)))
    .split(/[\r\n]+/)
    .map(cleanLine)
    .filter((line) => line !== '');
}

/** Returns a property's first value as one line. */
export function readText(value: unknown): string {
  const [firstValue] = listValues(value);
  return readLines(
    isSchemaNode(firstValue) ? findProperty(firstValue, ['@value', 'value', 'name']) : firstValue,
  ).join(' ');
}

/** Reads an ISO 8601 duration, written words, or the upper bound of a range object. */
export function readMinutes(value: unknown): number | null {
  const text = readText(isSchemaNode(value) ? (value.maxValue ?? value.minValue ?? value) : value);
  const [days = 0, hours = 0, minutes = 0, seconds = 0] = (ISO_DURATION_PATTERN.exec(text) ?? [])
    .slice(1)
    .map((part) => Number(part) || 0);
  const isoSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
  const totalSeconds = isoSeconds || (findDurations(text)[0]?.seconds ?? 0);
  return Math.ceil(totalSeconds / 60) || null;
}
