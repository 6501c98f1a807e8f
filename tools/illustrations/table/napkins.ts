import { getBoxInset } from '../pieces/shapes.ts';
import { forEachPixel, setSurface, type Canvas, type Transform } from '../raster/canvas.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getDomeHeight, getStripe, smoothstep } from '../raster/math.ts';
import { getNoise } from '../raster/noise.ts';
import { getWeave, shiftTone } from './backdrops.ts';
import { PALETTE } from './palette.ts';

/** Returns the dye's coverage of the undyed cloth, from 0 to 1. */
type Pattern = (x: number, y: number) => number;

const NAPKIN_EXTENT = { radiusX: 250, radiusY: 350 };
const WRINKLE_OFFSET = 13;

function getBand(value: number, period: number, halfWidth: number): number {
  return smoothstep(0.35, 0.65, getStripe(value, period, 2 * halfWidth));
}

export const NAPKIN_PATTERNS = {
  plain: () => 1,
  ticking: (x) => 0.9 * Math.max(getBand(x, 44, 5), 0.7 * getBand(x + 22, 44, 1.4)),
  gingham: (x, y) => 0.46 * (getBand(x, 64, 16) + getBand(y, 64, 16)),
  windowpane: (x, y) => 1 - 0.8 * Math.max(getBand(x, 72, 2), getBand(y, 72, 2)),
} satisfies Record<string, Pattern>;

export function drawNapkin(
  canvas: Canvas,
  pattern: Pattern,
  dye: Color,
  transform: Transform,
): void {
  const bounds = {
    radiusX: NAPKIN_EXTENT.radiusX + 2 * WRINKLE_OFFSET,
    radiusY: NAPKIN_EXTENT.radiusY + 2 * WRINKLE_OFFSET,
  };
  forEachPixel(canvas, transform, bounds, (index, localX, localY) => {
    const drift = 60 * getNoise((localX + transform.y) / 300, localY / 300);
    const wrinkle = getNoise((localX + drift + transform.x) / 78, (localY + transform.y) / 420);
    const [x, y] = [localX + WRINKLE_OFFSET * wrinkle, localY + WRINKLE_OFFSET * wrinkle];
    const inset = getBoxInset(NAPKIN_EXTENT, 8, x, y);
    if (inset <= 0) return;
    const hem = 1.4 * smoothstep(18, 14, inset);
    const color = shiftTone(mixColors(PALETTE.cream, dye, pattern(x, y)), 0.26 * getWeave(x, y));
    setSurface(canvas, index, {
      color,
      height: 9 + 4 * getDomeHeight(inset / 5) + 15 * wrinkle + hem,
      gloss: 0,
    });
  });
}
