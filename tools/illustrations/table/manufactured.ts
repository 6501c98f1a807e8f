import type { Food } from '../pieces/food.ts';
import { getBoxInset } from '../pieces/shapes.ts';
import type { Color } from '../raster/color.ts';

export const MANUFACTURED = { isManufactured: true, wobble: 0 } satisfies Partial<Food>;

export function defineBox(size: Food['size'], cornerRadius: number, color: Color): Food {
  return {
    ...MANUFACTURED,
    shape: (extent) => ({ getInset: (x, y) => getBoxInset(extent, cornerRadius, x, y) }),
    size,
    colors: [color, color],
    material: 'matte',
    bevel: 6,
  };
}

export function defineDisc(diameter: number, thickness: number, color: Color): Food {
  return {
    ...defineBox([diameter, diameter, thickness], diameter / 2, color),
    material: 'polished',
  };
}
