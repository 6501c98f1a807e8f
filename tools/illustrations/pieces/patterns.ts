import { mixColors, tintColor, type Color } from '../raster/color.ts';
import { FULL_TURN, getLength, getStripe, smoothstep } from '../raster/math.ts';
import { getDots } from '../raster/noise.ts';
import type { Texel } from './food.ts';

type Paint = (texel: Texel, color: Color) => Color;

/** Moves `color` through golden and chestnut to charred as `amount` goes from 0 to 1.3. */
export function brownColor(color: Color, amount: number): Color {
  const golden = tintColor(color, 0xefb25a, smoothstep(0.05, 0.55, amount));
  const chestnut = mixColors(golden, 0x93400f, 0.85 * smoothstep(0.4, 1, amount));
  return mixColors(chestnut, 0x3c190a, 0.9 * smoothstep(0.85, 1.45, amount));
}

/** Creates a band of `peelColor` along the whole outline. */
export function createPeelPaint(peelColor: Color, width: number): Paint {
  return ({ inset }, color) =>
    mixColors(color, peelColor, smoothstep(1.3 * width, 0.7 * width, inset));
}

/** Returns 0 at the middle of a half disc's straight edge and 1 on its arc. */
export function getHalfDiscRadius({ u, v }: Texel): number {
  return getLength(u, (v + 1) / 2);
}

/** Creates a band of `rindColor` along a half disc's arc. `width` is a fraction of the radius. */
export function createRindPaint(rindColor: Color, width: number): Paint {
  return (texel, color) =>
    mixColors(color, rindColor, smoothstep(0.96 - width, 1.02 - width, getHalfDiscRadius(texel)));
}

/** Returns 1 on each of `count` rays from the origin. `halfWidth` is in radians. */
export function getSpokes(x: number, y: number, count: number, halfWidth: number): number {
  return getStripe(Math.atan2(y, x), FULL_TURN / count, halfWidth);
}

/** Returns 1 on a leaf's midrib, and less on its side veins. */
function getVeins({ x, y }: Texel): number {
  return Math.max(smoothstep(2.6, 0.4, Math.abs(y)), 0.5 * getStripe(x - 1.1 * Math.abs(y), 24, 2));
}

export function paintVeins(texel: Texel, color: Color): Color {
  return mixColors(color, 0xb5dc82, 0.55 * getVeins(texel));
}

export function embossVeins({ x, y, u, v }: Texel): number {
  const halves = 5 * Math.sin(2.6 * Math.abs(v));
  return halves - 6 * u * u - 0.9 * getStripe(x - 1.1 * Math.abs(y), 24, 7) + 3;
}

export function paintGrillMarks({ x, y, inset, grain, mottle }: Texel, color: Color): Color {
  const mark = getStripe(x + 0.6 * y + 3 * grain, 54, 17) * smoothstep(4, 20, inset);
  return brownColor(color, mark * (1.15 + 0.5 * mottle));
}

export function paintBlisters({ x, y, mottle, grain }: Texel, color: Color): Color {
  const blister = getDots(x / 46 + 0.3 * mottle, y / 46 + 0.25 * grain, 0.8);
  return brownColor(color, 0.1 + 0.24 * mottle + 0.12 * grain + 1.15 * blister);
}
