import type { LayerOf } from '../composition/layer-schema.ts';
import { CONSISTENCIES, SAUCES, type Consistency, type Sauce } from '../foods/sauces.ts';
import { brownColor } from '../pieces/patterns.ts';
import { getEllipseInset } from '../pieces/shapes.ts';
import { blurHeights } from '../raster/blur.ts';
import { forEachPixel, getColor, getHeight, setSurface, type Surface } from '../raster/canvas.ts';
import { coatColor, mixColors } from '../raster/color.ts';
import { getDomeHeight, getLength, smoothstep, type Point } from '../raster/math.ts';
import { getDots, getNoise } from '../raster/noise.ts';
import { getVesselHeight, getVesselInset } from '../table/vessels.ts';
import { getRegion, type LayerContext } from './region.ts';

/** Where a filled vessel's liquid meets the wall, as a fraction of the wall's width. */
const FILL_LINE = 0.56;
const FILL_OPAQUE_DEPTH = 9;
const RIDGE_PITCH = 78;

function getRidge(x: number, y: number, warp: number): number {
  const radius = getLength(x, y);
  return (
    Math.sin(Math.atan2(y, x) + (2 * Math.PI * radius) / RIDGE_PITCH + 2.2 * warp) *
    smoothstep(0, 40, radius)
  );
}

/** Returns the surface of `sauce` at `inset` from its edge, with the height relative to its level. */
function getSauceSurface(sauce: Sauce, point: Point, inset: number, seed: number): Surface {
  const { bumpHeight, bumpSize, roughness, clarity, gloss, ridgeHeight, sear }: Consistency =
    CONSISTENCIES[sauce.consistency];
  const [x, y] = [point.x + seed, point.y + seed];
  const warp = getNoise(x / 130, y / 130);
  const bump =
    0.8 * getNoise(x / bumpSize + 0.3 * warp, y / bumpSize) +
    roughness * getNoise((x + y) / 17, (x - y) / 17);
  let color = mixColors(sauce.colors[0], sauce.colors[1], 0.45 + 0.45 * warp - 0.45 * bump);
  let height = bumpHeight * (bump + warp);
  if (sauce.oil !== undefined) {
    const droplet = smoothstep(0, 0.25, getDots(x / 30 + warp, y / 30, 0.4));
    const slick = smoothstep(-0.3, -0.6, bump) + smoothstep(20, 2, inset + 16 * bump);
    color = mixColors(color, sauce.oil, 0.6 * Math.max(droplet, slick));
    height += 0.5 * droplet;
  }
  if (sauce.specks !== undefined)
    color = mixColors(color, sauce.specks, 2 * getDots(x / 10 + bump, y / 10, 0.22));
  if (sear) color = brownColor(color, sear * smoothstep(-0.35, 0.75, bump + 0.3 * warp));
  if (ridgeHeight) height += ridgeHeight * getRidge(point.x, point.y, warp);
  return { color, height, gloss, clarity };
}

/** Fills the vessel with a liquid. Food drawn earlier is flooded, leaving its high points exposed. */
export function drawFill(
  { canvas, vessel, transform, random }: LayerContext,
  layer: LayerOf<'fill'>,
): void {
  const seed = random(0, 4000);
  const fillInset = FILL_LINE * vessel.wallWidth;
  const level = getVesselHeight(vessel, fillInset);
  const foodLevels = blurHeights(canvas, 14);
  forEachPixel(canvas, transform, vessel, (index, x, y) => {
    const inset = getVesselInset(vessel, x, y) - fillInset + 6 + 3 * getNoise(x / 40, y / 40);
    if (inset <= 0) return;
    const surface = getSauceSurface(SAUCES[layer.fill], { x, y }, inset, seed);
    surface.height += Math.max(level, (foodLevels[index] ?? 0) - 2);
    const depth = surface.height - getHeight(canvas, index);
    surface.color = coatColor(
      getColor(canvas, index),
      surface.color,
      0.3 + depth / FILL_OPAQUE_DEPTH,
    );
    if (depth < 0) {
      surface.height -= depth;
      surface.clarity = 0;
    }
    setSurface(canvas, index, surface);
  });
}

/** Pours an irregular pool that follows the shape of whatever lies under it. */
export function drawPour(context: LayerContext, layer: LayerOf<'pour'>): void {
  const { canvas, random } = context;
  const region = getRegion(context, layer);
  const sauce: Sauce = SAUCES[layer.pour];
  const { depth, roughness } = CONSISTENCIES[sauce.consistency];
  const supports = blurHeights(canvas, 9);
  const seed = random(0, 4000);
  const wobble = Math.min(18, 0.16 * Math.sqrt(region.radiusX * region.radiusY));
  const bounds = { radiusX: 1.4 * region.radiusX, radiusY: 1.4 * region.radiusY + wobble };
  forEachPixel(canvas, region.transform, bounds, (index, x, y) => {
    const outline =
      wobble * getNoise((x + seed) / (6 * wobble), y / (6 * wobble)) +
      16 * roughness * getNoise(x / 17, y / 17);
    const inset =
      getEllipseInset(region, x, y) + outline * smoothstep(1.35, 0.9, Math.abs(x) / region.radiusX);
    if (inset <= 0) return;
    const surface = getSauceSurface(sauce, { x, y }, inset, seed);
    const height =
      (supports[index] ?? 0) + (depth + surface.height) * getDomeHeight(inset / (1.6 * depth));
    surface.color = coatColor(getColor(canvas, index), surface.color, 0.5 + inset / 9);
    surface.height = Math.max(getHeight(canvas, index) + 1, height);
    setSurface(canvas, index, surface);
  });
}
