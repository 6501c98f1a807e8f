import type { LayerOf } from '../composition/layer-schema.ts';
import { composeTransforms } from '../raster/canvas.ts';
import { FULL_TURN, lerp, toRadians } from '../raster/math.ts';
import { drawFood } from './draw-food.ts';
import { getRegion, type LayerContext } from './region.ts';

/** A piece that is placed by hand sits higher in a sauce than one that was stirred in. */
const PLACED_STYLE = { immersion: 0.15 };

export function drawPlacedPiece(context: LayerContext, layer: LayerOf<'place'>): void {
  drawFood(
    context,
    layer.place,
    { ...PLACED_STYLE, ...layer },
    getRegion(context, layer).transform,
  );
}

/** Shingles pieces from `at` to `to`, bowed sideways by `curve` and rotated through `fan` degrees. */
export function drawRow(context: LayerContext, layer: LayerOf<'row'>): void {
  const { random } = context;
  const {
    at: [startX, startY] = [0, 0],
    to: [endX, endY],
    angle = 0,
    fan = 0,
    curve = 0,
  } = layer;
  const direction = Math.atan2(endY - startY, endX - startX);
  for (let index = 0; index < layer.count; index++) {
    const fraction = index / (layer.count - 1);
    const offset = 4 * curve * fraction * (1 - fraction) + random(-7, 7);
    const pose = {
      x: lerp(startX, endX, fraction) + offset * Math.sin(direction),
      y: lerp(startY, endY, fraction) - offset * Math.cos(direction),
      angle: toRadians(angle + fan * (fraction - 0.5) + random(-4, 4)),
      scale: random(0.95, 1.05),
    };
    drawFood(
      context,
      layer.row,
      { ...PLACED_STYLE, ...layer },
      composeTransforms(context.transform, pose),
    );
  }
}

/** Spaces pieces around the region's outline, each pointing outward plus `turn` degrees. */
export function drawRing(context: LayerContext, layer: LayerOf<'ring'>): void {
  const { random } = context;
  const region = getRegion(context, layer);
  for (let index = 0; index < layer.count; index++) {
    const direction = ((index + random(-0.07, 0.07)) / layer.count) * FULL_TURN;
    const distance = random(0.92, 1.06);
    const pose = {
      x: Math.cos(direction) * distance * region.radiusX,
      y: Math.sin(direction) * distance * region.radiusY,
      angle: direction + toRadians((layer.turn ?? 0) + random(-14, 14)),
      scale: random(0.94, 1.06),
    };
    drawFood(
      context,
      layer.ring,
      { ...PLACED_STYLE, ...layer },
      composeTransforms(region.transform, pose),
    );
  }
}
