import type { FoodFamily, Texel } from '../pieces/food.ts';
import { getSpokes } from '../pieces/patterns.ts';
import { getBoxInset, getEllipseInset, type Shape } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, smoothstep } from '../raster/math.ts';
import { getWoodGrain, shiftTone } from './backdrops.ts';
import { defineBox, defineDisc } from './manufactured.ts';
import { PALETTE } from './palette.ts';

function getPanInset(x: number, y: number): number {
  return 220 - getLength(x, y);
}

function getSpoonBowlInset(x: number, y: number): number {
  return getEllipseInset({ radiusX: 74, radiusY: 52 }, x - 155, y);
}

/** The origin is the center of the pan, and the handle points to +x. */
const FRYING_PAN: Shape = () => ({
  getInset: (x, y) => {
    const handleInset = getBoxInset({ radiusX: 130, radiusY: 28 }, 28, x - 320, y);
    return Math.max(getPanInset(x, y), Math.min(handleInset, getLength(x - 420, y) - 11));
  },
});

const WOODEN_SPOON: Shape = ({ radiusX }) => ({
  getInset: (x, y) =>
    Math.max(
      getSpoonBowlInset(x, y),
      getBoxInset({ radiusX: radiusX - 10, radiusY: 14 }, 14, x, y),
    ),
});

function paintDial({ x, y, inset }: Texel, color: Color): Color {
  if (inset < 34 || getLength(x, y) < 26) return color;
  if (inset < 76)
    return mixColors(
      PALETTE.white,
      PALETTE.slate,
      4 * getSpokes(x, y, 12, 0.035) * Number(inset > 48 && inset < 68),
    );
  return x > 0 && y < 0.58 * x ? PALETTE.peach : PALETTE.white;
}

/** Dishes that a scene places like food, since it may hold several. `color` sets their glaze. */
export const TABLEWARE = {
  'rimmed-plate': {
    ...defineDisc(440, 32, PALETTE.denim),
    paint: ({ inset }, color) =>
      mixColors(PALETTE.white, color, Math.max(12 - inset, 3 - Math.abs(inset - 24))),
    emboss: ({ inset }) => -14 * smoothstep(40, 78, inset),
  },
  'frying-pan': {
    ...defineBox([900, 440, 52], 0, PALETTE.slate),
    shape: FRYING_PAN,
    material: 'polished',
    emboss: ({ x, y }) => -30 * smoothstep(10, 48, getPanInset(x, y)),
  },
  'wooden-spoon': {
    ...defineBox([470, 106, 22], 0, PALETTE.oak),
    shape: WOODEN_SPOON,
    paint: ({ x, y }, color) => shiftTone(color, 0.4 * getWoodGrain(x, y)),
    emboss: ({ x, y }) => -12 * smoothstep(5, 46, getSpoonBowlInset(x, y)),
  },
  'wine-glass': {
    ...defineDisc(150, 70, 0xf0f0ec),
    paint: ({ inset }, color) =>
      mixColors(color, mixColors(0xc43448, 0x640c24, (inset - 14) / 34), (inset - 13) / 3),
    emboss: ({ inset }) => -14 * smoothstep(5, 34, inset),
  },
  'food-container': {
    ...defineBox([600, 460, 70], 84, 0xdcecec),
    material: 'polished',
    emboss: ({ inset }) => -46 * smoothstep(22, 50, inset),
  },
  'container-lid': {
    ...defineBox([620, 480, 22], 90, PALETTE.teal),
    emboss: ({ inset }) => -9 * smoothstep(30, 42, inset),
  },
  'kitchen-timer': {
    ...defineDisc(400, 60, 0xdc5028),
    bevel: 20,
    paint: paintDial,
    emboss: ({ x, y, inset }) =>
      14 * smoothstep(28, 16, getLength(x, y)) - 10 * smoothstep(28, 36, inset),
  },
  cake: { ...defineDisc(340, 60, 0xfbd4cc), material: 'creamy', bevel: 18 },
} satisfies FoodFamily;
