const WHOLE_PART = String.raw`\d{1,4}(?: and | & |[ -])`;
const SLASH_FRACTION = String.raw`(?:${WHOLE_PART})?\d{1,2}[/⁄][1-9]\d?`;
const GLYPH_FRACTION = String.raw`(?:${WHOLE_PART}|\d{1,4})?[¼-¾⅐-⅞]`;
const GROUPED_THOUSANDS = String.raw`[1-9]\d{0,2},\d{3}`;
const DECIMAL = String.raw`\d{1,6}(?:[.,]\d{1,17})?|\.\d{1,17}`;

/** Regular expression source for one number. It has a bounded length and no capture groups. */
export const NUMBER_PATTERN = String.raw`(?:${SLASH_FRACTION}|${GLYPH_FRACTION}|${GROUPED_THOUSANDS}|${DECIMAL})(?!\d)`;

/** Regular expression source for a number or a range. It captures the lower and the upper bound. */
export const RANGE_PATTERN = `(${NUMBER_PATTERN})(?:(?: ?[-–—] ?|-? (?:to|or) |-to-)(${NUMBER_PATTERN}))?`;

const GROUPED_NUMBER_PATTERN = new RegExp(`^${GROUPED_THOUSANDS}$`);
const FRACTION_PATTERN = /^(?:(\d+)\D+)?(\d+)[/⁄](\d+)$/;
/** "11/2" is 1½ whose superscript was lost when the text was copied. */
const JOINED_FRACTION_PATTERN = /^([1-9])(1(?=.[2348])|2(?=.3)|3(?=.[48]))[/⁄](\d)$/;

/** Returns the value of `text`, which must match `NUMBER_PATTERN`: "1 1/2", "1½", "0,75", "1,200". */
export function parseNumber(text: string): number {
  if (GROUPED_NUMBER_PATTERN.test(text)) return Number(text.replace(',', ''));
  const expanded = text.replace(/[¼-¾⅐-⅞]/, (glyph) => ` ${glyph.normalize('NFKD')}`);
  const fraction = JOINED_FRACTION_PATTERN.exec(text) ?? FRACTION_PATTERN.exec(expanded.trim());
  if (!fraction) return Number(text.replace(',', '.'));
  const [, whole = 0, numerator, denominator] = fraction;
  return Number(whole) + Number(numerator) / Number(denominator);
}
