import type { RegionFields } from '../composition/layer-schema.ts';
import { composeTransforms, type Canvas, type Extent, type Transform } from '../raster/canvas.ts';
import { getLength, toRadians, type Point } from '../raster/math.ts';
import type { Random } from '../raster/random.ts';
import type { Vessel } from '../table/vessels.ts';

export interface LayerContext {
  canvas: Canvas;
  vessel: Vessel;
  /** The coordinate system of the layer's `at` and `radius`. */
  transform: Transform;
  random: Random;
}

export interface Region extends Extent {
  transform: Transform;
  isRectangular: boolean;
}

/** Distance from a vessel's outline to the food, in scene units. */
const FOOD_MARGIN = 58;
const CANDIDATE_COUNT = 12;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns the area that a layer covers. Without a `radius` it is the whole vessel. */
export function getRegion(
  { vessel, transform: parent }: LayerContext,
  fields: RegionFields,
): Region {
  const { at: [x, y] = [0, 0], angle = 0, radius } = fields;
  const transform = composeTransforms(parent, { x, y, angle: toRadians(angle), scale: 1 });
  if (radius === undefined) {
    return {
      transform,
      radiusX: vessel.radiusX - FOOD_MARGIN,
      radiusY: vessel.radiusY - FOOD_MARGIN,
      isRectangular: vessel.cornerRadius !== undefined,
    };
  }
  const [radiusX, radiusY] = Array.isArray(radius) ? radius : [radius, radius];
  return { transform, radiusX, radiusY, isRectangular: false };
}

export function shrinkRegion(region: Region, margin: number): Region {
  return {
    ...region,
    radiusX: Math.max(region.radiusX - margin, 0.45 * region.radiusX),
    radiusY: Math.max(region.radiusY - margin, 0.45 * region.radiusY),
  };
}

function pickPoint(region: Region, random: Random): Point {
  const [u, v] = [random(-1, 1), random(-1, 1)];
  if (!region.isRectangular && getLength(u, v) > 1) return pickPoint(region, random);
  return { x: u * region.radiusX, y: v * region.radiusY };
}

/** Returns the one of a few random points that is farthest from `occupied` (Mitchell's algorithm). */
export function pickFreePoint(region: Region, occupied: Point[], random: Random): Point {
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () => {
    const point = pickPoint(region, random);
    const distances = occupied.map(({ x, y }) => getLength(x - point.x, y - point.y));
    // The weight offsets the algorithm's preference for the region's edge.
    const weight = 1 - 0.12 * getLength(point.x / region.radiusX, point.y / region.radiusY) ** 2;
    return { point, score: weight * Math.min(region.radiusX, ...distances) };
  });
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    .point;
}

/** Covers an ellipse evenly with `count` points on a jittered golden-angle spiral. */
export function createSpiralPoints(
  { radiusX, radiusY }: Extent,
  count: number,
  random: Random,
): Point[] {
  const phase = random(0, 100);
  return Array.from({ length: count }, (_, index) => {
    const angle = phase + index * GOLDEN_ANGLE + random(-0.6, 0.6) / Math.sqrt(index + 1);
    const outline = 1 + 0.03 * Math.sin(3 * angle + phase) + 0.02 * Math.sin(7 * angle);
    const distance = outline * Math.sqrt((index + random(0, 1)) / count);
    return { x: Math.cos(angle) * distance * radiusX, y: Math.sin(angle) * distance * radiusY };
  });
}
