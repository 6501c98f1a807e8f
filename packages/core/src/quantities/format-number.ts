const KITCHEN_FRACTIONS = [
  { value: 0, glyph: '' },
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 3 / 8, glyph: '⅜' },
  { value: 1 / 2, glyph: '½' },
  { value: 5 / 8, glyph: '⅝' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
  { value: 7 / 8, glyph: '⅞' },
  { value: 1, glyph: '' },
];

/** Halfway between 1/16 and 1/8. Smaller quantities have no fraction glyph. */
const MIN_GLYPH_QUANTITY = 3 / 32;
/** Wide enough to accept 0.33 as one third. */
const FRACTION_TOLERANCE = 0.004;

function findNearestFraction(quantity: number): { value: number; glyph: string } {
  const remainder = quantity % 1;
  return KITCHEN_FRACTIONS.reduce((nearest, fraction) =>
    Math.abs(fraction.value - remainder) < Math.abs(nearest.value - remainder) ? fraction : nearest,
  );
}

export function isKitchenFraction(quantity: number): boolean {
  return Math.abs(findNearestFraction(quantity).value - (quantity % 1)) < FRACTION_TOLERANCE;
}

/** Formats `quantity` to the nearest eighth or third. A positive quantity never becomes "0". */
export function formatFraction(quantity: number): string {
  if (quantity === 0) return '0';
  if (quantity < MIN_GLYPH_QUANTITY) return `1/${Math.round(1 / quantity)}`;
  const { value, glyph } = findNearestFraction(quantity);
  const whole = Math.floor(quantity) + Math.floor(value);
  return whole === 0 ? glyph : `${whole}${glyph}`;
}

/** Formats `quantity` as a decimal without trailing zeros. */
export function formatDecimal(quantity: number, significantFigures: number): string {
  // The nudge rounds a half upward even when its binary value is slightly lower, as 1.15 is.
  return String(Number((quantity * (1 + 1e-12)).toPrecision(significantFigures)));
}
