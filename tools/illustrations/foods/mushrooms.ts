import type { Food, FoodFamily } from '../pieces/food.ts';
import { getEllipseInset, type Shape } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, smoothMin, smoothstep } from '../raster/math.ts';

/** A lengthwise slice with the cap at -y and the stem at +y. */
const MUSHROOM_SLICE: Shape = ({ radiusX, radiusY }) => {
  const cap = { radiusX, radiusY: 1.15 * radiusY };
  return {
    getInset: (x, y) => {
      const underside = 0.1 * radiusY + 0.32 * Math.abs(x) - y;
      const capInset = smoothMin(getEllipseInset(cap, x, y - 0.15 * radiusY), underside, 12);
      return Math.max(
        capInset,
        smoothMin(0.27 * radiusX - Math.abs(x), 0.95 * radiusY - Math.abs(y), 6),
      );
    },
  };
};

function defineMushroom(size: Food['size'], capColor: Color, capWidth: number): Food {
  return {
    shape: MUSHROOM_SLICE,
    size,
    colors: [0xecd0a0, 0xd0a56c],
    material: 'juicy',
    bevel: 8,
    wobble: 0.08,
    sear: 0.42,
    paint: ({ u, v }, color) => {
      const gills = smoothstep(0.26, 0.1, getLength(Math.abs(u) - 0.46, v - 0.12));
      const skin = smoothstep(
        0.9 - capWidth,
        1.04 - capWidth,
        getLength(u, Math.min(0, v - 0.15) / 1.15),
      );
      return mixColors(color, capColor, Math.max(gills, skin));
    },
  };
}

export const MUSHROOMS = {
  mushroom: defineMushroom([108, 92, 20], 0x74421f, 0.14),
  shiitake: defineMushroom([124, 68, 20], 0x4c2814, 0.3),
} satisfies FoodFamily;
