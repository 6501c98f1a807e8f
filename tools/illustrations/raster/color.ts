import { clamp } from './math.ts';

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
    getRed(from) + (getRed(to) - getRed(from)) * weight,
    getGreen(from) + (getGreen(to) - getGreen(from)) * weight,
    getBlue(from) + (getBlue(to) - getBlue(from)) * weight,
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
