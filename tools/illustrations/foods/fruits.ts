import type { Food, FoodFamily } from '../pieces/food.ts';
import { createRindPaint, getHalfDiscRadius, getSpokes } from '../pieces/patterns.ts';
import { ELLIPSE, HALF_DISC, LEAF, TEARDROP } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, smoothstep } from '../raster/math.ts';
import { defineDice, defineSliver } from './cuts.ts';

interface Citrus {
  flesh: [Color, Color];
  peel: Color;
}

const LEMON: Citrus = { flesh: [0xfdea78, 0xf8d63e], peel: 0xfbcb14 };
const LIME: Citrus = { flesh: [0xd2e461, 0xabcb3d], peel: 0x539420 };
const ORANGE: Citrus = { flesh: [0xfdac34, 0xf88a18], peel: 0xf67c12 };
const PITH = 0xfdfadc;

function paintCitrus(flesh: Color, peel: Color, u: number, v: number): Color {
  const radius = getLength(u, v);
  const pith = Math.max(
    0.85 * getSpokes(u, v, 9, 0.035 / (radius + 0.01)),
    smoothstep(0.78, 0.83, radius),
  );
  return mixColors(mixColors(flesh, PITH, pith), peel, smoothstep(0.87, 0.92, radius));
}

function defineCitrusWedge({ flesh, peel }: Citrus): Food {
  return {
    shape: HALF_DISC,
    size: [180, 82, 40],
    colors: flesh,
    material: 'juicy',
    bevel: 9,
    wobble: 0.02,
    paint: ({ u, v }, color) => paintCitrus(color, peel, u, (v + 1) / 2),
    emboss: (texel) => 14 - 20 * getHalfDiscRadius(texel) ** 2,
  };
}

function defineCitrusSlice({ flesh, peel }: Citrus, thickness: number): Food {
  return {
    shape: ELLIPSE,
    size: [140, 138, thickness],
    colors: flesh,
    material: 'juicy',
    bevel: 6,
    wobble: 0.015,
    paint: ({ u, v }, color) => paintCitrus(color, peel, u, v),
  };
}

function defineFruitWedge(colors: [Color, Color], skin: Color): Food {
  return {
    shape: HALF_DISC,
    size: [156, 56, 32],
    colors,
    material: 'sliced',
    bevel: 12,
    bend: 10,
    paint: createRindPaint(skin, 0.17),
  };
}

export const FRUITS = {
  'lemon-wedge': defineCitrusWedge(LEMON),
  'lime-wedge': defineCitrusWedge(LIME),
  'orange-wedge': defineCitrusWedge(ORANGE),
  'lemon-slice': defineCitrusSlice(LEMON, 13),
  'lemon-half': defineCitrusSlice(LEMON, 50),
  'lime-half': defineCitrusSlice(LIME, 46),
  zest: defineSliver(38, 6, [0xfdd62c, 0xf8b818]),
  'avocado-slice': {
    shape: LEAF,
    size: [215, 54, 22],
    colors: [0xeeec94, 0xdde268],
    material: 'smooth',
    bevel: 9,
    bend: 34,
    wobble: 0.02,
    paint: ({ v, u }, color) =>
      mixColors(color, 0x6b9e2b, smoothstep(0.35, -1, v / (1.05 - u * u))),
  },
  'avocado-dice': {
    ...defineDice(60, [0xe4e876, 0xcad856]),
    material: 'smooth',
    paint: ({ v }, color) => mixColors(color, 0x76a62e, smoothstep(-0.3, 0.9, v)),
  },
  mango: defineDice(58, [0xfec62e, 0xfba41a]),
  pineapple: { ...defineDice(58, [0xfee25c, 0xf9c830]), sear: 0.34 },
  'red-apple': defineFruitWedge([0xfdeeb8, 0xf5d88a], 0xcc2a22),
  'green-apple': defineFruitWedge([0xfcf8d6, 0xf0eeb4], 0x98c22e),
  peach: defineFruitWedge([0xfec454, 0xfba238], 0xe04a2a),
  plantain: {
    shape: ELLIPSE,
    size: [156, 84, 26],
    colors: [0xfccb4a, 0xf2a92c],
    material: 'juicy',
    bevel: 11,
    sear: 0.62,
  },
  grape: { shape: ELLIPSE, size: [66, 55, 44], colors: [0xa8345a, 0x6c1c44], material: 'skin' },
  pomegranate: {
    shape: TEARDROP,
    size: [26, 20, 16],
    colors: [0xe62244, 0xa80e2c],
    material: 'skin',
  },
  'green-olive': {
    shape: ELLIPSE,
    size: [60, 45, 36],
    colors: [0xabb236, 0x7f8c24],
    material: 'skin',
    emboss: ({ u, v }) => -12 * smoothstep(0.3, 0.1, getLength(u - 0.55, 0.7 * v)),
  },
  kalamata: { shape: ELLIPSE, size: [60, 42, 34], colors: [0x64283c, 0x351626], material: 'skin' },
  lingonberry: {
    shape: ELLIPSE,
    size: [25, 24, 19],
    colors: [0xe62238, 0xa80e24],
    material: 'skin',
  },
  cherry: { shape: ELLIPSE, size: [58, 54, 40], colors: [0xa81428, 0x640a1c], material: 'skin' },
  blueberry: {
    shape: ELLIPSE,
    size: [38, 37, 28],
    colors: [0x4c5c9c, 0x2a3064],
    material: 'smooth',
  },
  raisin: { shape: ELLIPSE, size: [36, 24, 16], colors: [0x74361e, 0x441c16], material: 'wilted' },
  'dried-apricot': {
    shape: ELLIPSE,
    size: [84, 68, 26],
    colors: [0xfca42c, 0xf08018],
    material: 'blistered',
    wobble: 0.1,
  },
} satisfies FoodFamily;
