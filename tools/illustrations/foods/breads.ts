import type { Food, FoodFamily, Texel } from '../pieces/food.ts';
import { brownColor, paintBlisters, paintGrillMarks } from '../pieces/patterns.ts';
import { BOX, CAPSULE, ELLIPSE, TEARDROP, TRIANGLE, type Shape } from '../pieces/shapes.ts';
import { CUBE } from '../pieces/solids.ts';
import { mixColors, tintColor, type Color } from '../raster/color.ts';
import { getStripe, smoothstep } from '../raster/math.ts';
import { getDots } from '../raster/noise.ts';

const CRUMB: [Color, Color] = [0xfdf2d4, 0xf5e0b0];
const CRUST: [Color, Color] = [0xeab058, 0xd48a34];

function getCrumbHoles({ x, y, mottle, grain, inset }: Texel): number {
  return getDots(x / 27 + 0.6 * mottle, y / 20 + 0.15 * grain, 0.85) * smoothstep(10, 20, inset);
}

export const FLATBREAD = {
  material: 'dough',
  bevel: 9,
  wobble: 0.03,
  paint: paintBlisters,
} satisfies Partial<Food>;

/** `toastLevel` is the browning at the middle of the slice, from 0 to 1. */
function defineSlice(shape: Shape, size: Food['size'], toastLevel: number): Food {
  return {
    shape,
    size,
    colors: CRUMB,
    material: 'porous',
    bevel: 9,
    wobble: 0.03,
    paint: (texel, color) => {
      const { inset, mottle, grain } = texel;
      const crumb = tintColor(color, 0xdcb87c, getCrumbHoles(texel));
      const browning = 0.6 + 0.4 * smoothstep(10, 50, inset) + 0.25 * mottle + 0.3 * grain;
      return mixColors(
        brownColor(crumb, toastLevel * browning),
        0xb86c24,
        smoothstep(14, 5, inset + 3 * mottle),
      );
    },
    emboss: (texel) => -4 * getCrumbHoles(texel),
  };
}

export const BREADS = {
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
  'baguette-slice': defineSlice(ELLIPSE, [215, 135, 32], 0.36),
  toast: { ...defineSlice(CAPSULE, [470, 260, 34], 0.55), bend: 16 },
  'bread-slice': defineSlice(BOX, [350, 340, 30], 0.1),
  'toast-triangle': defineSlice(TRIANGLE, [270, 480, 28], 0.62),
  'bread-section': {
    shape: BOX,
    size: [410, 66, 64],
    colors: [0xfff6de, 0xfaeac4],
    material: 'porous',
    bevel: 12,
    paint: (texel, color) =>
      brownColor(color, 0.6 * smoothstep(8, 1, texel.inset) + 0.3 * getCrumbHoles(texel)),
    emboss: (texel) => -4 * getCrumbHoles(texel),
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
  'cut-bun': defineSlice(ELLIPSE, [320, 314, 32], 0.35),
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
