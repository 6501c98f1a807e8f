import type { LayerOf } from '../composition/layer-schema.ts';
import { NOODLES, type Noodle } from '../foods/noodles.ts';
import { SAUCES } from '../foods/sauces.ts';
import { transformPoint } from '../raster/canvas.ts';
import { coatColor, mixColors, type Color } from '../raster/color.ts';
import { drawStrands, type Strand, type StrandPoint } from '../raster/draw-strand.ts';
import { getLength, lerp, smoothMin, smoothstep } from '../raster/math.ts';
import { getNoise } from '../raster/noise.ts';
import type { Random } from '../raster/random.ts';
import { drawMound } from './mound.ts';
import { createSpiralPoints, getRegion, shrinkRegion } from './region.ts';
import type { LayerContext, Region } from './region.ts';

/** The distance between a strand's points, in scene units. */
const POINT_SPACING = 7;
const DRIZZLE_PITCH = 78;

/** An arc that several noodles follow side by side. Angles are in radians. */
interface Arc {
  x: number;
  y: number;
  radius: number;
  startAngle: number;
  sweep: number;
  /** Selects the distortion, which the noodles of one bundle share. */
  seed: number;
}

interface Nest {
  region: Region;
  noodle: Noodle;
  coat: Color | undefined;
}

function createNoodle({ region, noodle, coat }: Nest, arc: Arc, random: Random): Strand {
  const pointCount = Math.ceil((arc.sweep * arc.radius) / POINT_SPACING);
  const baseColor = mixColors(...noodle.colors, random(0, 1));
  const phase = random(0, 60);
  const points = Array.from({ length: pointCount }, (_, index): StrandPoint => {
    const angle = arc.startAngle + (arc.sweep * index) / pointCount;
    const crimp = (noodle.waviness ?? 0) * Math.sin(0.75 * index + phase);
    const radius =
      arc.radius * (1 + 0.5 * getNoise(0.6 * angle, arc.seed)) +
      15 * getNoise(index / 18, phase) +
      crimp;
    const [x, y] = [arc.x + Math.cos(angle) * radius, arc.y + Math.sin(angle) * radius];
    const distance = getLength(x / region.radiusX, y / region.radiusY);
    const confinement = smoothMin(distance, 0.6 + 0.36 * distance, 0.3) / distance;
    const point = transformPoint(region.transform, x * confinement, y * confinement);
    const coverage =
      0.3 + 0.3 * getNoise(point.x / 90, point.y / 90) + 0.22 * getNoise(index / 7, phase);
    const tuck = 3 * smoothstep(7, 0, Math.min(index, pointCount - index));
    const lift = -noodle.thickness * tuck;
    return {
      ...point,
      radius: noodle.width / 2,
      lift,
      color: coat === undefined ? baseColor : coatColor(baseColor, coat, coverage),
    };
  });
  return { points, thickness: noodle.thickness, gloss: 0.88, stiffness: 2 };
}

function createBundle(nest: Nest, arc: Arc, random: Random): Strand[] {
  return Array.from({ length: Math.floor(random(1, 5)) }, (_, index) =>
    createNoodle(
      nest,
      {
        ...arc,
        radius: arc.radius + index * 1.2 * nest.noodle.width,
        startAngle: arc.startAngle + random(-0.3, 0.3),
      },
      random,
    ),
  );
}

/** Piles bundles of noodles from the outside inward. */
export function drawNest(context: LayerContext, layer: LayerOf<'nest'>): void {
  const { canvas, random } = context;
  const region = getRegion(context, layer);
  const noodle: Noodle = NOODLES[layer.nest];
  const coat = layer.coat && SAUCES[layer.coat].colors[0];
  drawMound(
    context,
    shrinkRegion(region, 50),
    mixColors(noodle.colors[1], coat ?? noodle.colors[1], 0.8),
  );
  const bundleCount = Math.ceil((region.radiusX * region.radiusY) / (88 * noodle.width));
  const centers = createSpiralPoints(
    shrinkRegion(region, 0.3 * region.radiusY),
    bundleCount,
    random,
  );
  centers.reverse().forEach((center, index) => {
    const radius = lerp(0.3, 0.42, index / bundleCount) * random(0.5, 1.3) * region.radiusY;
    const sweep = random(2.6, 5);
    const startAngle = Math.atan2(center.y, center.x) - sweep / 2 + random(-2.2, 2.2);
    drawStrands(
      canvas,
      createBundle(
        { region, noodle, coat },
        { ...center, radius, startAngle, sweep, seed: random(0, 60) },
        random,
      ),
    );
  });
}

/** Draws a line of sauce that zigzags along the region's x axis. */
export function drawDrizzle(context: LayerContext, layer: LayerOf<'drizzle'>): void {
  const { radiusX, radiusY, transform } = getRegion(context, layer);
  const passCount = (2 * radiusX) / DRIZZLE_PITCH;
  const pointCount = Math.ceil((passCount * (3 * radiusY + DRIZZLE_PITCH)) / POINT_SPACING) * 2;
  const seed = context.random(0, 60);
  const points = Array.from({ length: pointCount }, (_, index): StrandPoint => {
    const u = (2 * index) / pointCount - 1;
    const phase = (u * passCount * Math.PI) / 2;
    const reach = radiusY * Math.sqrt(1 - 0.75 * u * u) * (0.9 + 0.3 * getNoise(phase / 2, seed));
    const point = transformPoint(
      transform,
      u * radiusX - 15 * Math.sin(2 * phase) + 34 * getNoise(seed, 0.5 * phase),
      reach * Math.sin(phase),
    );
    const radius = (6 + 6.5 * getNoise(index / 30, seed)) * smoothstep(1.02, 0.9, Math.abs(u));
    return { ...point, radius, lift: 0, color: SAUCES[layer.drizzle].colors[0] };
  });
  drawStrands(context.canvas, [{ points, thickness: 5, gloss: 0.8, stiffness: 4 }]);
}
