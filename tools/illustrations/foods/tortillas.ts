import type { Food, FoodFamily, Texel } from '../pieces/food.ts';
import { brownColor, paintBlisters } from '../pieces/patterns.ts';
import { BOX, ELLIPSE, getBoxInset, HALF_DISC, TRIANGLE, type Shape } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getDomeHeight, getLength, smoothstep } from '../raster/math.ts';
import { getDots, getNoise } from '../raster/noise.ts';
import { FLATBREAD } from './breads.ts';

const MASA: [Color, Color] = [0xfae2a0, 0xf2cf7e];
const FRIED_MASA: [Color, Color] = [0xfad272, 0xf0b648];
const FLOUR: [Color, Color] = [0xfdf2d4, 0xf7e4b8];

/** A half disc whose straight edge, the fold, is at +y. */
const TACO_SIDE: Shape = (extent, random) => {
  const { getInset } = HALF_DISC(extent, random);
  return { getInset: (x, y) => Math.min(getInset(x, -y), getBoxInset(extent, 40, x, y)) };
};

const ROLL: Shape = (extent) => ({ getInset: (x, y) => getBoxInset(extent, 72, x, y) });

const TACO_BACK = { ...FLATBREAD, shape: TACO_SIDE, size: [480, 260, 10] } satisfies Partial<Food>;

/** Rises from the fold, high enough to cover a filling that was drawn on the taco's back. */
const TACO_FRONT = {
  ...FLATBREAD,
  shape: TACO_SIDE,
  size: [484, 170, 10],
  emboss: ({ u, v }) => 44 * getDomeHeight((1 - v) / 0.55) + 12 * (1 + v) - 12 * u * u,
} satisfies Partial<Food>;

const HARD_SHELL = {
  colors: [0xffdf74, 0xfbcb50],
  material: 'porous',
  wobble: 0.01,
  specks: 0xb9782c,
  paint: ({ mottle, grain }, color) => brownColor(color, 0.1 + 0.14 * mottle + 0.1 * grain),
} satisfies Partial<Food>;

/** Returns 1 just beside the edge of the flap that wraps a burrito. */
function getWrapSeam({ u, v }: Texel): number {
  const distance = v - 0.45 + 1.1 * u * u;
  return distance > 0 ? smoothstep(0.4, 0, distance) : 0;
}

/** Returns 0 at the center of a halved burrito's cut face and 1 on its outline. */
function getCutFaceRadius({ u, v }: Texel): number {
  return getLength((u - 0.56) / 0.42, v / 0.94);
}

function paintBurritoHalf(texel: Texel, color: Color): Color {
  const { x, y, mottle } = texel;
  const radius = getCutFaceRadius(texel);
  if (radius > 1) return paintBlisters(texel, color);
  const cheese = smoothstep(0, 0.2, getNoise(x / 26 + mottle, y / 40));
  const bean = 6 * getDots(x / 24, y / 34, 1);
  const filling = mixColors(mixColors(0x9c5630, 0xfcb830, cheese), 0x66281a, bean);
  return mixColors(filling, color, smoothstep(0.8, 0.86, radius));
}

/** Returns 1 on the cheese that runs out of a quesadilla wedge's two cut sides. */
function getMeltedEdge({ u, inset, mottle }: Texel): number {
  return smoothstep(21, 18, inset - 11 * mottle) * smoothstep(-0.86, -0.76, u);
}

/** Returns the distance outside the square opening that a galette's four flaps leave. */
function getFlapDistance({ u, v }: Texel): number {
  return Math.max(Math.abs(u) - 0.3 * v * v, Math.abs(v) - 0.3 * u * u) - 0.5;
}

export const TORTILLAS = {
  'corn-tortilla': { ...FLATBREAD, shape: ELLIPSE, size: [380, 372, 10], colors: MASA },
  'flour-tortilla': { ...FLATBREAD, shape: ELLIPSE, size: [420, 412, 10], colors: FLOUR },
  'taco-back': { ...TACO_BACK, colors: MASA },
  'taco-front': { ...TACO_FRONT, colors: MASA },
  'hard-taco-back': { ...TACO_BACK, ...HARD_SHELL },
  'hard-taco-front': { ...TACO_FRONT, ...HARD_SHELL },
  'folded-tortilla': {
    ...FLATBREAD,
    shape: HALF_DISC,
    size: [410, 195, 22],
    colors: MASA,
    bevel: 24,
  },
  tostada: {
    ...FLATBREAD,
    shape: ELLIPSE,
    size: [390, 384, 14],
    colors: FRIED_MASA,
    material: 'roasted',
    sear: 0.22,
  },
  'tortilla-chip': {
    shape: TRIANGLE,
    size: [135, 135, 9],
    colors: FRIED_MASA,
    material: 'dough',
    bevel: 4,
    sear: 0.14,
    specks: 0xb9782c,
    emboss: ({ v }) => 16 * v * v,
  },
  'quesadilla-wedge': {
    shape: TRIANGLE,
    size: [340, 350, 30],
    colors: FLOUR,
    material: 'roasted',
    bevel: 10,
    wobble: 0.03,
    paint: (texel, color) => {
      const { inset, mottle, grain } = texel;
      const browning = smoothstep(14, 55, inset) * (0.48 + 0.45 * mottle + 0.25 * grain);
      const filling = mixColors(0xfdb92c, 0xc8561e, smoothstep(0.15, 0.35, grain));
      return mixColors(brownColor(color, browning), filling, getMeltedEdge(texel));
    },
    emboss: (texel) => -12 * getMeltedEdge(texel),
  },
  'burrito-half': {
    ...FLATBREAD,
    shape: ROLL,
    size: [350, 210, 90],
    colors: FLOUR,
    bevel: 60,
    paint: paintBurritoHalf,
    emboss: (texel) => {
      const radius = getCutFaceRadius(texel);
      if (radius > 1) return -9 * getWrapSeam(texel);
      return smoothstep(0.86, 0.76, radius) * (6 * getNoise(texel.x / 17, texel.y / 17) - 7);
    },
  },
  galette: {
    shape: BOX,
    size: [520, 520, 26],
    colors: [0xe2bc84, 0xcc9c60],
    material: 'porous',
    bevel: 16,
    wobble: 0.015,
    paint: (texel, color) =>
      getFlapDistance(texel) < 0
        ? 0xfde49c
        : brownColor(color, 0.25 + 0.25 * texel.mottle + 0.35 * texel.grain),
    emboss: (texel) =>
      smoothstep(0, 0.02, getFlapDistance(texel)) *
        (Math.abs(texel.u) > Math.abs(texel.v) ? 24 : 16) -
      14,
  },
  arepa: { ...FLATBREAD, shape: ELLIPSE, size: [270, 264, 40], colors: MASA, bevel: 28, sear: 0.3 },
} satisfies FoodFamily;
