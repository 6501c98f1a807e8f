import type { Food, FoodFamily, Texel } from '../pieces/food.ts';
import { brownColor, getHalfDiscRadius, paintBlisters } from '../pieces/patterns.ts';
import { BOX, CAPSULE, ELLIPSE, HALF_DISC, TRIANGLE } from '../pieces/shapes.ts';
import { createClusterShape } from '../pieces/solids.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getDomeHeight, getLength, getStripe, smoothstep } from '../raster/math.ts';

const DOUGH: [Color, Color] = [0xfdf0cc, 0xf7e0a8];
const ENRICHED_DOUGH: [Color, Color] = [0xfde6a8, 0xf8d688];

const PIZZA_BASE = {
  colors: DOUGH,
  material: 'dough',
  bevel: 24,
  wobble: 0.025,
  paint: (texel, color) =>
    brownColor(
      paintBlisters(texel, color),
      (0.42 + 0.3 * texel.mottle) * smoothstep(0, 20, texel.inset),
    ),
  emboss: ({ inset, mottle }) => 3 * mottle - 20 * smoothstep(26, 58, inset),
} satisfies Partial<Food>;

/** Defines a filled half-moon whose arc is sealed with `pleatCount` pleats. */
function defineDumpling(size: Food['size'], pleatCount: number, bend: number): Food {
  const getFilling = (texel: Texel): number =>
    getDomeHeight((0.8 - getHalfDiscRadius(texel)) / 0.5) * getDomeHeight((texel.v + 1) / 0.6);
  return {
    shape: HALF_DISC,
    size,
    colors: DOUGH,
    material: 'skin',
    bevel: 8,
    bend,
    paint: (texel, color) =>
      brownColor(color, smoothstep(0.6, 1, getFilling(texel)) * (0.42 + 0.5 * texel.mottle)),
    emboss: (texel) => {
      const pleat = Math.abs(Math.sin(pleatCount * Math.atan2((texel.v + 1) / 2, texel.u)));
      return 24 * getFilling(texel) + 6 * pleat * smoothstep(0.55, 0.85, getHalfDiscRadius(texel));
    },
  };
}

/** Returns 1 inside the lengthwise split of a roll. */
function getSplit({ u, v, grain }: Texel): number {
  return smoothstep(1, 0.85, getLength(u / 0.95, v / 0.58) + 0.05 * grain);
}

export const DOUGHS = {
  'pizza-crust': { ...PIZZA_BASE, shape: ELLIPSE, size: [680, 670, 36] },
  pancake: {
    shape: ELLIPSE,
    size: [370, 362, 30],
    colors: ENRICHED_DOUGH,
    material: 'porous',
    bevel: 20,
    wobble: 0.025,
    paint: ({ inset, mottle, grain }, color) =>
      brownColor(
        color,
        smoothstep(6, 34, inset + 8 * mottle) * (0.62 + 0.12 * mottle + 0.06 * grain),
      ),
  },
  'puff-pastry': {
    shape: BOX,
    size: [220, 210, 50],
    colors: ENRICHED_DOUGH,
    material: 'skin',
    bevel: 30,
    paint: ({ x, y, inset, mottle }, color) =>
      brownColor(
        color,
        smoothstep(2, 26, inset) * (0.6 + 0.15 * mottle - 0.5 * getStripe(x + y, 62, 10)),
      ),
    emboss: ({ x, y }) => -4 * getStripe(x + y, 62, 14),
  },
  'drop-dumpling': {
    shape: createClusterShape(3),
    size: [160, 150, 70],
    colors: [0xfffae8, 0xfaecc8],
    material: 'crumbly',
    wobble: 0.1,
  },
  potsticker: defineDumpling([200, 100, 22], 7, -20),
  pierogi: defineDumpling([220, 122, 18], 15, 0),
  'sub-roll': {
    shape: CAPSULE,
    size: [700, 270, 76],
    colors: [0xf2c06c, 0xe0a048],
    material: 'dough',
    bevel: 50,
    wobble: 0.03,
    paint: (texel, color) =>
      mixColors(brownColor(color, 0.4 + 0.2 * texel.mottle), 0xfff3d0, 2 * getSplit(texel)),
    emboss: (texel) => -44 * getSplit(texel),
  },
  'grilled-cheese': {
    shape: TRIANGLE,
    size: [270, 440, 54],
    colors: ENRICHED_DOUGH,
    material: 'porous',
    bevel: 10,
    wobble: 0.02,
    paint: ({ u, inset, mottle, grain }, color) => {
      const browning = 0.55 + 0.3 * mottle + 0.25 * grain + 0.3 * smoothstep(14, 4, inset);
      const cutFace = mixColors(
        color,
        0xfca81c,
        smoothstep(0.08, 0.06, Math.abs(u + 0.82) - 0.05 * mottle),
      );
      return mixColors(cutFace, brownColor(color, browning), smoothstep(-0.67, -0.63, u));
    },
    emboss: ({ u }) => -10 * smoothstep(-0.62, -0.7, u),
  },
} satisfies FoodFamily;
