import { forEachPixel, getHeight, getPixelIndex, setSurface } from '../raster/canvas.ts';
import type { Color } from '../raster/color.ts';
import type { LayerContext, Region } from './region.ts';

const HEIGHT_TO_RADIUS_RATIO = 0.28;
const MAX_HEIGHT = 40;

/** Draws the dome that gives a heap its volume and shows through the gaps between its pieces. */
export function drawMound({ canvas }: LayerContext, region: Region, color: Color): void {
  const { transform, radiusX, radiusY } = region;
  const baseHeight = getHeight(canvas, getPixelIndex(canvas, transform));
  const peakHeight = Math.min(MAX_HEIGHT, HEIGHT_TO_RADIUS_RATIO * Math.min(radiusX, radiusY));
  forEachPixel(canvas, transform, region, (index, x, y) => {
    const profile = 1 - (x / radiusX) ** 2 - (y / radiusY) ** 2;
    if (profile <= 0) return;
    const height = Math.max(getHeight(canvas, index), baseHeight + peakHeight * profile);
    setSurface(canvas, index, { color, height, gloss: 0.3 });
  });
}
