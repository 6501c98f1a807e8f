import { forEachPixel, FRAME_SIZE, setSurface } from '../raster/canvas.ts';
import type { Canvas, Surface } from '../raster/canvas.ts';
import { mixColors, tintColor, WHITE, type Color } from '../raster/color.ts';
import { getStripe, smoothstep } from '../raster/math.ts';
import { getDots, getFractalNoise, getNoise } from '../raster/noise.ts';
import type { Random } from '../raster/random.ts';

type Texture = (color: Color, x: number, y: number) => Surface;

const TILE_SIZE = 170;
const PLANK_WIDTH = 230;

/** Lightens `color` for a positive `amount` and deepens it for a negative one. */
export function shiftTone(color: Color, amount: number): Color {
  return amount > 0 ? mixColors(color, WHITE, 0.5 * amount) : tintColor(color, color, -amount);
}

export function getWoodGrain(x: number, y: number): number {
  const warpedY = y + 26 * getNoise(x / 320, y / 130);
  return 0.6 * getNoise(x / 600, warpedY / 26) + 0.4 * getNoise(x / 130, warpedY / 3.5);
}

export function getWeave(x: number, y: number): number {
  return (getNoise(x / 34, y / 2.8) + getNoise(x / 2.8, y / 34)) / 2;
}

export const TEXTURES = {
  plaster: (color, x, y) => {
    const trowelMarks = getFractalNoise(x / 170, y / 120);
    return {
      color: shiftTone(color, 0.11 * trowelMarks),
      height: 0.5 * smoothstep(0, 0.12, trowelMarks),
      gloss: 0,
    };
  },
  linen: (color, x, y) => ({
    color: shiftTone(color, 0.2 * getWeave(x, y)),
    height: 3 * getNoise(x / 260, y / 90),
    gloss: 0,
  }),
  planks: (color, x, y) => ({
    color: shiftTone(color, 0.22 * getWoodGrain(x + 900 * Math.floor(y / PLANK_WIDTH), y) - 0.05),
    height: -3 * getStripe(y, PLANK_WIDTH, 4),
    gloss: 0,
  }),
  tiles: (color, x, y) => {
    const grout = Math.max(getStripe(x, TILE_SIZE, 6), getStripe(y, TILE_SIZE, 6));
    const tone = getNoise(Math.floor(x / TILE_SIZE) + 0.5, Math.floor(y / TILE_SIZE) + 0.5);
    const ripple = getNoise(x / 70, y / 70);
    return {
      color: mixColors(shiftTone(color, 0.2 * tone + 0.06 * ripple), 0xf0e8da, 0.6 * grout),
      height: 1.5 * ripple - 2 * grout,
      gloss: 0.5,
    };
  },
  terrazzo: (color, x, y) => {
    const warp = 0.2 * getNoise(x / 17, y / 17);
    const lightChips = smoothstep(0, 0.12, getDots(x / 52 + warp, y / 52 - warp, 0.5));
    const darkChips = smoothstep(0, 0.2, getDots(y / 31 + warp, x / 31 + warp, 0.3));
    return { color: shiftTone(color, 0.5 * lightChips - 0.45 * darkChips), height: 0, gloss: 0 };
  },
} satisfies Record<string, Texture>;

export function drawBackdrop(canvas: Canvas, texture: Texture, color: Color, random: Random): void {
  const transform = { x: 0, y: 0, angle: random(-0.5, 0.5), scale: 1 };
  const offset = random(0, 2000);
  forEachPixel(canvas, transform, { radiusX: FRAME_SIZE, radiusY: FRAME_SIZE }, (index, x, y) => {
    setSurface(canvas, index, texture(color, x + offset, y + offset));
  });
}
