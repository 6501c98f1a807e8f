import type { LayerOf } from '../composition/layer-schema.ts';
import { SAUCES, type Sauce } from '../foods/sauces.ts';
import { forEachPixel, getColor, getHeight, type Canvas } from '../raster/canvas.ts';
import { coatColor, mixColors } from '../raster/color.ts';
import { getLength, smoothstep } from '../raster/math.ts';
import { getDots, getFractalNoise, getNoise } from '../raster/noise.ts';
import { getRegion, type LayerContext, type Region } from './region.ts';

const SWIRL_PITCH = 105;
const FILM_THICKNESS = 1.2;
const FILM_OPACITY = 0.88;

/** Covers the surface with a thin film of `sauce` wherever `getCoverage` is positive. */
function drawFilm(
  canvas: Canvas,
  region: Region,
  sauce: Sauce,
  getCoverage: (x: number, y: number, distance: number) => number,
): void {
  forEachPixel(canvas, region.transform, region, (index, x, y) => {
    const distance = getLength(x / region.radiusX, y / region.radiusY);
    const coverage = distance < 1 ? getCoverage(x, y, distance) : 0;
    if (coverage <= 0) return;
    const color = mixColors(sauce.colors[0], sauce.colors[1], 0.3 + getNoise(x / 40, y / 40));
    canvas.colors[index] = coatColor(getColor(canvas, index), color, FILM_OPACITY * coverage);
    canvas.heights[index] = getHeight(canvas, index) + FILM_THICKNESS * coverage;
    canvas.glosses[index] = 0.9;
  });
}

/** Stirs a feathered spiral of sauce into the surface. */
export function drawSwirl(context: LayerContext, layer: LayerOf<'swirl'>): void {
  const seed = context.random(0, 60);
  drawFilm(context.canvas, getRegion(context, layer), SAUCES[layer.swirl], (x, y, distance) => {
    const warp = 1.7 * getFractalNoise(x / 120 + seed, y / 120);
    const spiral = Math.sin(
      Math.atan2(y, x) + (2 * Math.PI * getLength(x, y)) / SWIRL_PITCH + warp,
    );
    return smoothstep(
      0.25,
      1,
      spiral + 0.55 * getNoise(x / 70, y / 70 + seed) - smoothstep(0.7, 1, distance),
    );
  });
}

/** Leaves puddles and droplets, such as oil on a soup or juices on a pan. */
export function drawSplash(context: LayerContext, layer: LayerOf<'splash'>): void {
  const seed = context.random(0, 60);
  drawFilm(context.canvas, getRegion(context, layer), SAUCES[layer.splash], (x, y, distance) => {
    const puddle = getFractalNoise(x / 85 + seed, y / 85) - 0.26;
    const droplet = 0.5 * getDots(x / 38 + seed, y / 38, 0.35);
    return smoothstep(0, 0.18, Math.max(puddle, droplet) - smoothstep(0.75, 1, distance));
  });
}
