import type { StyleFields } from '../composition/layer-schema.ts';
import { FOODS, type FoodName } from '../foods/catalog.ts';
import { SAUCES } from '../foods/sauces.ts';
import { createPiece } from '../pieces/create-piece.ts';
import type { Food } from '../pieces/food.ts';
import type { Transform } from '../raster/canvas.ts';
import { mixColors, tintColor } from '../raster/color.ts';
import { drawPiece } from '../raster/draw-piece.ts';
import type { LayerContext } from './region.ts';

/** Pieces up to this thickness, such as herbs, float on a liquid. */
const MAX_FLOATING_THICKNESS = 13;
const DEFAULT_IMMERSION = 0.42;

export function getStyledFood(name: FoodName, { color, sear }: StyleFields): Food {
  const food: Food = FOODS[name];
  return {
    ...food,
    colors: color === undefined ? food.colors : [color, tintColor(color, color, 0.5)],
    sear: sear ?? food.sear,
  };
}

/** Draws one piece of the food `name` at `transform`, which is in scene coordinates. */
export function drawFood(
  { canvas, random }: LayerContext,
  name: FoodName,
  style: StyleFields,
  transform: Transform,
): void {
  const food = getStyledFood(name, style);
  const [coat, topping] = [style.coat, style.topping].map(
    (sauce) => sauce && mixColors(...SAUCES[sauce].colors, random(0, 1)),
  );
  const piece = createPiece(food, random, { coat, topping });
  const immersion =
    style.immersion ?? (piece.thickness > MAX_FLOATING_THICKNESS ? DEFAULT_IMMERSION : 0);
  const scale = transform.scale * (style.scale ?? 1);
  drawPiece(canvas, piece, { ...transform, scale }, immersion * random(0.65, 1.35));
}
