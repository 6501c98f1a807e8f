import type { Food, FoodFamily } from '../pieces/food.ts';
import { CAPSULE, ELLIPSE, getEllipseInset, type Shape } from '../pieces/shapes.ts';
import { mixColors } from '../raster/color.ts';
import { getStripe, smoothMin, smoothstep } from '../raster/math.ts';

const KNIFE_BLADE = { radiusX: 142, radiusY: 44 };
const SPOON_BOWL = { radiusX: 66, radiusY: 45 };
const SPOON_BOWL_X = 190;

function getHandleInset(x: number, y: number, radiusX: number): number {
  return smoothMin(12 - (6 * x) / radiusX - Math.abs(y), 0.94 * radiusX - Math.abs(x), 10);
}

const FORK: Shape = ({ radiusX }) => ({
  getInset: (x, y) => {
    const headInset = Math.min(34 * smoothstep(60, 140, x) - Math.abs(y), 0.96 * radiusX - x);
    if (x < 160) return Math.max(headInset, getHandleInset(x, y, radiusX));
    return Math.min(headInset, 5 - 8 * getStripe(y, 19, 9) - (x - 160) / 40);
  },
});

const KNIFE: Shape = ({ radiusX }) => ({
  getInset: (x, y) => {
    const bladeInset = Math.min(getEllipseInset(KNIFE_BLADE, x - 120, y + 6), y + 9);
    return Math.max(bladeInset, getHandleInset(x, y, radiusX));
  },
});

const SPOON: Shape = ({ radiusX }) => ({
  getInset: (x, y) =>
    Math.max(getHandleInset(x, y, radiusX), getEllipseInset(SPOON_BOWL, x - SPOON_BOWL_X, y)),
});

const BRASS = {
  size: [540, 100, 12],
  colors: [0xe6c47c, 0xcfa658],
  material: 'polished',
  bevel: 12,
  wobble: 0,
  paint: ({ x, y }, color) =>
    mixColors(
      mixColors(color, 0x8a6428, 0.5 * Math.sin(x / 46 + y / 22)),
      0xfff2c8,
      -0.6 * Math.sin(x / 46 + y / 22),
    ),
} satisfies Partial<Food>;

/** Utensils are drawn like pieces of food, so that compositions can place them in any layer. */
export const UTENSILS = {
  fork: { ...BRASS, shape: FORK },
  knife: { ...BRASS, shape: KNIFE },
  spoon: {
    ...BRASS,
    shape: SPOON,
    size: [540, 100, 20],
    emboss: ({ x, y }) => -15 * smoothstep(3, 48, getEllipseInset(SPOON_BOWL, x - SPOON_BOWL_X, y)),
  },
  chopstick: {
    shape: CAPSULE,
    size: [600, 16, 14],
    colors: [0x7c4626, 0x5a2e18],
    material: 'polished',
    wobble: 0,
  },
  skewer: {
    shape: CAPSULE,
    size: [660, 11, 10],
    colors: [0xe6c48a, 0xcfa464],
    material: 'porous',
    wobble: 0,
  },
  ramekin: {
    shape: ELLIPSE,
    size: [190, 190, 46],
    colors: [0xfaf5ea, 0xf4ecdc],
    material: 'polished',
    bevel: 7,
    wobble: 0,
    emboss: ({ inset }) => -28 * smoothstep(9, 30, inset),
  },
} satisfies FoodFamily;
