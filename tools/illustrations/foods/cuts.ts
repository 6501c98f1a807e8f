import type { Food } from '../pieces/food.ts';
import { BOX, ELLIPSE } from '../pieces/shapes.ts';
import { CUBE } from '../pieces/solids.ts';
import type { Color } from '../raster/color.ts';

export function defineDice(side: number, colors: [Color, Color]): Food {
  return {
    shape: CUBE,
    size: [1.08 * side, side, 0.55 * side],
    colors,
    material: 'juicy',
    wobble: 0.09,
  };
}

export function defineCoin(diameter: number, colors: [Color, Color]): Food {
  return {
    shape: ELLIPSE,
    size: [diameter, 0.94 * diameter, 14],
    colors,
    material: 'sliced',
    bevel: 5,
    wobble: 0.025,
  };
}

export function defineStrip(length: number, width: number, colors: [Color, Color]): Food {
  return {
    shape: BOX,
    size: [length, width, 0.7 * width],
    colors,
    material: 'skin',
    bend: 0.16 * length,
    wobble: 0.12,
  };
}

export function defineSliver(length: number, width: number, colors: [Color, Color]): Food {
  return {
    shape: ELLIPSE,
    size: [length, width, 0.7 * width],
    colors,
    material: 'skin',
    bend: 0.27 * length,
    wobble: 0.2,
  };
}
