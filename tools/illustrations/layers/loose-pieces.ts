import type { FoodAmounts, LayerOf } from '../composition/layer-schema.ts';
import { FOODS, type FoodName } from '../foods/catalog.ts';
import { SAUCES } from '../foods/sauces.ts';
import { composeTransforms, type Transform } from '../raster/canvas.ts';
import { mixColors } from '../raster/color.ts';
import { lerp, smoothstep, toRadians, type Point } from '../raster/math.ts';
import { shuffleItems, type Random } from '../raster/random.ts';
import { drawFood, getStyledFood } from './draw-food.ts';
import { drawMound } from './mound.ts';
import { createSpiralPoints, getRegion, pickFreePoint, shrinkRegion } from './region.ts';
import type { LayerContext, Region } from './region.ts';

/** The area of a heap's pieces, measured by their bounding boxes, relative to the heap's area. */
const HEAP_COVERAGE = { thinPieces: 2.7, thickPieces: 2.1 };

/** Repeats each name as often as its amount says. */
function expandAmounts(amounts: FoodAmounts): FoodName[] {
  return Object.entries(amounts).flatMap(([name, amount]) =>
    Array<FoodName>(amount).fill(name as FoodName),
  );
}

/** Returns how far inside a region a piece's center must lie for the piece to stay in it. */
function getMargin(name: FoodName, scale = 1): number {
  const [length, width] = FOODS[name].size;
  return (0.27 * length + 0.07 * width) * scale;
}

function createLoosePose(region: Region, point: Point, random: Random, spread = 180): Transform {
  return composeTransforms(region.transform, {
    ...point,
    angle: toRadians(random(-spread, spread)),
    scale: random(0.8, 1.15),
  });
}

/** Scatters an exact number of pieces of each food, evenly but not regularly. */
export function drawScatter(context: LayerContext, layer: LayerOf<'scatter'>): void {
  const { random } = context;
  const region = getRegion(context, layer);
  const points: Point[] = [];
  for (const name of shuffleItems(expandAmounts(layer.scatter), random)) {
    const point = pickFreePoint(shrinkRegion(region, getMargin(name, layer.scale)), points, random);
    points.push(point);
    drawFood(context, name, layer, createLoosePose(region, point, random, layer.spread));
  }
}

/** Covers a mound completely with pieces, mixed in the given proportions. */
export function drawHeap(context: LayerContext, layer: LayerOf<'heap'>): void {
  const { random } = context;
  const { scale = 1, coat } = layer;
  const batch = expandAmounts(layer.heap);
  const [mainFood] = batch;
  if (!mainFood) return;
  const region = getRegion(context, layer);
  const core = shrinkRegion(region, getMargin(mainFood, scale));
  const [, foodColor] = getStyledFood(mainFood, layer).colors;
  drawMound(
    context,
    shrinkRegion(core, 0.4 * getMargin(mainFood, scale)),
    coat ? mixColors(foodColor, SAUCES[coat].colors[1], 0.8) : foodColor,
  );

  const batchArea = batch.reduce(
    (sum, name) => sum + FOODS[name].size[0] * FOODS[name].size[1] * scale ** 2,
    0,
  );
  const heapArea =
    Math.PI * Math.sqrt(region.radiusX * region.radiusY * core.radiusX * core.radiusY);
  const coverage = lerp(
    HEAP_COVERAGE.thinPieces,
    HEAP_COVERAGE.thickPieces,
    smoothstep(8, 50, FOODS[mainFood].size[2]),
  );
  const count = Math.ceil((coverage * heapArea * batch.length) / batchArea);
  const names = shuffleItems(batch, random);
  shuffleItems(createSpiralPoints(core, count, random), random).forEach((point, index) => {
    const name = names[index % names.length] ?? mainFood;
    drawFood(context, name, layer, createLoosePose(region, point, random, layer.spread));
  });
}
