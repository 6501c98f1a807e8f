import { clamp, lerp } from './math.ts';

/** An sRGB color packed as 0xRRGGBB, so that per-pixel code allocates nothing. */
export type Color = number;

export const WHITE: Color = 0xffffff;

export function getRed(color: Color): number {
  return color >> 16;
}

export function getGreen(color: Color): number {
  return (color >> 8) & 0xff;
}

export function getBlue(color: Color): number {
  return color & 0xff;
}

function packColor(red: number, green: number, blue: number): Color {
  return ((red + 0.5) << 16) | ((green + 0.5) << 8) | (blue + 0.5);
}

/** Interpolates between two colors. `fraction` is clamped to [0, 1]. */
export function mixColors(from: Color, to: Color, fraction: number): Color {
  const weight = clamp(fraction, 0, 1);
  if (weight === 0) return from;
  return packColor(
    lerp(getRed(from), getRed(to), weight),
    lerp(getGreen(from), getGreen(to), weight),
    lerp(getBlue(from), getBlue(to), weight),
  );
}

/** Applies the multiply blend mode at `opacity`. */
export function tintColor(color: Color, tint: Color, opacity: number): Color {
  const product = packColor(
    (getRed(color) * getRed(tint)) / 255,
    (getGreen(color) * getGreen(tint)) / 255,
    (getBlue(color) * getBlue(tint)) / 255,
  );
  return mixColors(color, product, opacity);
}

/**
 * Covers `color` with a sauce that is opaque at a `coverage` of 1. A thin layer absorbs blue first
 * and red last, so it looks amber where a plain mix would look milky pink.
 */
export function coatColor(color: Color, sauce: Color, coverage: number): Color {
  const weight = clamp(coverage, 0, 1);
  const remainder = 1 - weight;
  const absorbsBlue = getBlue(sauce) < getBlue(color);
  if (!absorbsBlue) return mixColors(color, sauce, weight);
  return packColor(
    lerp(getRed(color), getRed(sauce), weight),
    lerp(getGreen(color), getGreen(sauce), weight * (1 + 0.4 * remainder)),
    lerp(getBlue(color), getBlue(sauce), 1 - remainder * remainder * remainder),
  );
}
