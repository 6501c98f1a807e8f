import { NUMBER_PATTERN, parseNumber } from '../quantities/parse-number.ts';
import {
  findUnit,
  isPackageUnit,
  MEASURING_UNIT_PATTERN,
  UNIT_PATTERN,
} from '../quantities/unit-names.ts';

const MARKUP_FRACTION_PATTERN = /<sup>(\d{1,2})<\/sup> ?[/⁄] ?<sub>(\d{1,2})<\/sub>/gi;
const SUPERSCRIPT_FRACTION_PATTERN = /[¹²³⁰⁴-⁹]{1,2}[/⁄∕][₀-₉\d]{1,2}/g;
const SPACED_SLASH_PATTERN = /(\d) ?[/⁄∕] ?(\d)/g;
const NUMBER_SUFFIX_PATTERN = /(?<=\d\/\d{1,2})(?:rd|th|nd)s?\b|(?<=\d)-?ish\b/gi;
/** A point or a space groups thousands only before a unit too small for three decimals. */
const GROUPED_THOUSANDS_PATTERN = new RegExp(
  String.raw`(?<![\d.,/])([1-9]\d?)([ .,'’])(\d{3})(?= ?(${MEASURING_UNIT_PATTERN})([^,(]*))`,
  'gi',
);
const COUNTED_ITEM_PATTERN = new RegExp(String.raw`\b(?:${UNIT_PATTERN}|steak\b|breast\b)`, 'i');
const COUNT_AND_SIZE_PATTERN = new RegExp(
  String.raw`^(\d{1,2}) ?[-–] ?(?=(${NUMBER_PATTERN})[- ]?${MEASURING_UNIT_PATTERN}\.? ([a-z]+))`,
  'i',
);

/** Reads "1.500 g" and "1 500 g" as 1500, "1,500 kg" as 1.5, and "1 500 g bag" as one bag. */
function normalizeThousands(line: string): string {
  return line.replace(
    GROUPED_THOUSANDS_PATTERN,
    (text, thousands: string, separator: string, units: string, unitText: string, name: string) => {
      const unit = findUnit(unitText);
      if (unit !== 'g' && unit !== 'ml') return text.replace(',', '.');
      const isCount =
        separator === ' ' &&
        !units.startsWith('0') &&
        (thousands !== '1' || COUNTED_ITEM_PATTERN.test(name));
      return isCount ? text : thousands + units;
    },
  );
}

/** Reads "2-15 oz cans" as two cans, and keeps "14-15 oz can" a range and "1-1/2 lb bag" a fraction. */
function separateCountFromSize(line: string): string {
  const [prefix, count = '', size = '', container = ''] = COUNT_AND_SIZE_PATTERN.exec(line) ?? [];
  if (!prefix || !isPackageUnit(findUnit(container)) || parseNumber(size) < 1) return line;
  const isCount =
    count === '1' ||
    parseNumber(size) > 2 * Number(count) ||
    (/s$/i.test(container) && count.length === 1);
  return isCount ? `${count} x ${line.slice(prefix.length)}` : line;
}

/** Rewrites each number of the single-spaced `line` in the form that `NUMBER_PATTERN` reads. */
export function normalizeNumbers(line: string): string {
  const plainLine = line
    .replace(MARKUP_FRACTION_PATTERN, ' $1/$2')
    .replace(SUPERSCRIPT_FRACTION_PATTERN, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(SPACED_SLASH_PATTERN, '$1/$2')
    .replace(NUMBER_SUFFIX_PATTERN, '')
    .replaceAll('  ', ' ')
    .trim();
  return separateCountFromSize(normalizeThousands(plainLine));
}
