import { getSpokes } from '../pieces/patterns.ts';
import { mixColors, tintColor, type Color } from '../raster/color.ts';
import { getLength, smoothstep, type Point } from '../raster/math.ts';
import { getDots, getFractalNoise, getNoise } from '../raster/noise.ts';
import { getWoodGrain, shiftTone } from './backdrops.ts';
import { PALETTE } from './palette.ts';

/** Returns a vessel's color at `point`, which is `inset` scene units from its outline. */
export type Finish = (color: Color, point: Point, inset: number) => Color;

const BARE_CLAY = 0x9a6a44;
const COBALT = 0x2c5496;

function getLine(inset: number, center: number, halfWidth: number): number {
  return smoothstep(halfWidth + 0.8, halfWidth - 0.8, Math.abs(inset - center));
}

export const FINISHES = {
  plain: (color, { x, y }) => shiftTone(color, 0.05 * getNoise(x / 90, y / 90)),
  speckled: (color, { x, y }, inset) => {
    const rim = smoothstep(10, 4, inset + 3 * getNoise(x / 30, y / 30));
    return mixColors(color, BARE_CLAY, Math.max(0.85 * rim, 1.6 * getDots(x / 9, y / 9, 0.16)));
  },
  reactive: (color, { x, y }, inset) => {
    const radius = getLength(x, y) + 1;
    const streaks = getFractalNoise((22 * x) / radius + inset / 90, (22 * y) / radius);
    return mixColors(
      shiftTone(color, 0.17 * streaks),
      PALETTE.sand,
      0.6 * smoothstep(13, 3, inset + 4 * streaks),
    );
  },
  enamel: (color, _, inset) => mixColors(color, PALETTE.navy, getLine(inset, 0, 11)),
  banded: (color, _, inset) =>
    mixColors(color, PALETTE.red, getLine(inset, 22, 4) + getLine(inset, 34, 1.3)),
  brushed: (color, { x, y }, inset) => {
    const strokes = smoothstep(0.2, 0.7, getSpokes(x, y, 72, 0.026)) * getLine(inset, 30, 14);
    return mixColors(
      color,
      COBALT,
      getLine(inset, 6, 4) + strokes * (0.8 + 0.3 * getNoise(x / 14, y / 14)),
    );
  },
  scalloped: (color, { x, y }, inset) => {
    const scallop = 20 + 20 * Math.abs(Math.sin(14 * Math.atan2(y, x)));
    return mixColors(color, COBALT, 0.9 * (getLine(inset, 7, 4) + getLine(inset, scallop, 3)));
  },
  seasoned: (color, { x, y }, inset) =>
    tintColor(
      color,
      0xb88a54,
      0.55 * smoothstep(70, 14, inset) + 0.22 * getFractalNoise(x / 90, y / 90),
    ),
  parchment: (color, { x, y }, inset) => {
    if (inset < 26 + 0.02 * Math.abs(x + y)) return color;
    const creases = 0.2 * smoothstep(0.1, 0, Math.abs(getNoise(x / 150, y / 110)));
    return tintColor(
      PALETTE.cream,
      0xdcae6c,
      0.2 + creases + 0.5 * smoothstep(90, 26, inset) + 0.2 * getFractalNoise(x / 70, y / 70),
    );
  },
  wood: (color, { x, y }) => shiftTone(color, 0.42 * getWoodGrain(x, y) - 0.14),
} satisfies Record<string, Finish>;
