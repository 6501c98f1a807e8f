import type { GroupLayer, Layer } from '../composition/layer-schema.ts';
import { composeTransforms } from '../raster/canvas.ts';
import { toRadians } from '../raster/math.ts';
import { createRandom } from '../raster/random.ts';
import { drawPlacedPiece, drawRing, drawRow } from './arranged-pieces.ts';
import { drawFill, drawPour } from './liquids.ts';
import { drawHeap, drawScatter } from './loose-pieces.ts';
import type { LayerContext } from './region.ts';
import { drawSplash, drawSwirl } from './stains.ts';
import { drawDrizzle, drawNest } from './strands.ts';

function drawGroup(context: LayerContext, { group, copies, scale = 1 }: GroupLayer): void {
  for (const [x, y, angle] of copies) {
    const transform = composeTransforms(context.transform, {
      x,
      y,
      angle: toRadians(angle),
      scale,
    });
    drawLayers({ ...context, transform }, group);
  }
}

function drawLayer(context: LayerContext, layer: Layer): void {
  if ('place' in layer) drawPlacedPiece(context, layer);
  else if ('row' in layer) drawRow(context, layer);
  else if ('ring' in layer) drawRing(context, layer);
  else if ('scatter' in layer) drawScatter(context, layer);
  else if ('heap' in layer) drawHeap(context, layer);
  else if ('nest' in layer) drawNest(context, layer);
  else if ('fill' in layer) drawFill(context, layer);
  else if ('pour' in layer) drawPour(context, layer);
  else if ('drizzle' in layer) drawDrizzle(context, layer);
  else if ('swirl' in layer) drawSwirl(context, layer);
  else if ('splash' in layer) drawSplash(context, layer);
  else drawGroup(context, layer);
}

/** Draws `layers` bottom first. Each has its own random sequence, so editing one moves no other. */
export function drawLayers(context: LayerContext, layers: Layer[]): void {
  for (const layer of layers) {
    drawLayer({ ...context, random: createRandom(String(context.random(0, 1))) }, layer);
  }
}
