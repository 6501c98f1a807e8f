import type { Food, FoodFamily, Texel } from '../pieces/food.ts';
import { brownColor, paintGrillMarks } from '../pieces/patterns.ts';
import { BOX, CAPSULE, ELLIPSE, HALF_DISC, TEARDROP, TRIANGLE } from '../pieces/shapes.ts';
import { CUBE } from '../pieces/solids.ts';
import { mixColors, tintColor, type Color } from '../raster/color.ts';
import { getStripe, smoothstep } from '../raster/math.ts';
import { getDots } from '../raster/noise.ts';

const CRUMB: [Color, Color] = [0xfdf2d4, 0xf5e0b0];
const CRUST: [Color, Color] = [0xeab058, 0xd48a34];
const MASA: [Color, Color] = [0xfae2a0, 0xf2cf7e];
const FRIED_MASA: [Color, Color] = [0xfad272, 0xf0b648];

function paintBlisters({ x, y, mottle, grain }: Texel, color: Color): Color {
  const blister = getDots(x / 46 + 0.3 * mottle, y / 46 + 0.25 * grain, 0.8);
  return brownColor(color, 0.1 + 0.24 * mottle + 0.12 * grain + 1.15 * blister);
}

function getCrumbHoles({ x, y, mottle, grain, inset }: Texel): number {
  return getDots(x / 22 + 0.6 * mottle, y / 16 + 0.2 * grain, 0.6) * smoothstep(10, 20, inset);
}

const FLATBREAD = {
  material: 'dough',
  bevel: 9,
  wobble: 0.03,
  paint: paintBlisters,
} satisfies Partial<Food>;

const SLICED_BREAD = {
  colors: CRUMB,
  material: 'porous',
  bevel: 9,
  paint: (texel, color) =>
    mixColors(
      tintColor(color, 0xdcb87c, getCrumbHoles(texel)),
      0xb86c24,
      smoothstep(14, 5, texel.inset + 3 * texel.mottle),
    ),
  emboss: (texel) => -4 * getCrumbHoles(texel),
} satisfies Partial<Food>;

export const BREADS = {
  'corn-tortilla': { ...FLATBREAD, shape: ELLIPSE, size: [380, 372, 10], colors: MASA },
  'taco-shell': {
    ...FLATBREAD,
    shape: ELLIPSE,
    size: [540, 290, 10],
    colors: MASA,
    emboss: ({ v }) => 50 * v * v,
  },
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
  pita: { ...FLATBREAD, shape: ELLIPSE, size: [400, 385, 20], colors: CRUMB, bevel: 22 },
  'pita-wedge': { ...FLATBREAD, shape: TRIANGLE, size: [205, 200, 20], colors: CRUMB, sear: 0.16 },
  naan: {
    ...FLATBREAD,
    shape: TEARDROP,
    size: [430, 270, 24],
    colors: CRUMB,
    material: 'creamy',
    bevel: 22,
    wobble: 0.1,
    sear: 0.2,
    emboss: ({ mottle }) => 5 * mottle,
  },
  'baguette-slice': { ...SLICED_BREAD, shape: ELLIPSE, size: [215, 135, 32], sear: 0.16 },
  toast: {
    ...SLICED_BREAD,
    shape: CAPSULE,
    size: [470, 260, 34],
    bend: 16,
    wobble: 0.06,
    sear: 0.42,
  },
  'bread-slice': { ...SLICED_BREAD, shape: BOX, size: [350, 340, 30], wobble: 0.03 },
  'toast-triangle': {
    ...SLICED_BREAD,
    shape: TRIANGLE,
    size: [270, 480, 28],
    wobble: 0.015,
    sear: 0.52,
  },
  'bread-section': {
    shape: BOX,
    size: [400, 56, 64],
    colors: [0xfffaea, 0xfaf0d4],
    material: 'porous',
    bevel: 10,
    wobble: 0.07,
  },
  crouton: {
    shape: CUBE,
    size: [80, 72, 42],
    colors: [0xfbe2a2, 0xf0c470],
    material: 'crumbly',
    wobble: 0.14,
    sear: 0.42,
  },
  bun: {
    shape: ELLIPSE,
    size: [300, 294, 100],
    colors: [0xf6cd80, 0xf0bd68],
    material: 'smooth',
    wobble: 0.02,
    paint: ({ inset, mottle }, color) =>
      brownColor(color, 0.66 * smoothstep(0, 62, inset) + 0.05 * mottle),
  },
  'cut-bun': { ...SLICED_BREAD, shape: ELLIPSE, size: [320, 314, 32], wobble: 0.02, sear: 0.36 },
  baguette: {
    shape: CAPSULE,
    size: [720, 135, 72],
    colors: CRUST,
    material: 'dough',
    sear: 0.3,
    paint: ({ x, y, inset, grain }, color) =>
      mixColors(
        color,
        0xfff3d0,
        getStripe(x + 1.7 * y + 6 * grain, 150, 36) * smoothstep(14, 36, inset),
      ),
    emboss: ({ x, y, inset }) => -6 * getStripe(x + 1.7 * y, 150, 36) * smoothstep(14, 36, inset),
  },
  'pressed-roll': {
    shape: BOX,
    size: [390, 185, 34],
    colors: [0xf6cd7e, 0xe8ad52],
    material: 'roasted',
    bevel: 26,
    wobble: 0.03,
    sear: 0.2,
    paint: (texel, color) => mixColors(color, paintGrillMarks(texel, color), 0.7),
    emboss: ({ x, y }) => -4 * getStripe(x + 0.6 * y, 54, 17),
  },
} satisfies FoodFamily;
