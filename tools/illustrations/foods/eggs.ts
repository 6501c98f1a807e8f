import type { Food, FoodFamily, Texel } from '../pieces/food.ts';
import { brownColor } from '../pieces/patterns.ts';
import {
  ELLIPSE,
  getEllipseInset,
  HALF_DISC,
  LEAF,
  TEARDROP,
  TRIANGLE,
  type Shape,
} from '../pieces/shapes.ts';
import { createClusterShape } from '../pieces/solids.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getDomeHeight, getLength, smoothstep } from '../raster/math.ts';
import { getFractalNoise, getNoise } from '../raster/noise.ts';

const EGG_WHITE: [Color, Color] = [0xfffefa, 0xfcf5e6];
const BEATEN_EGG: [Color, Color] = [0xfee482, 0xf9c93e];

/** A disc with the wedge at +x removed. */
const CUT_DISC: Shape = (extent) => ({
  getInset: (x, y) => Math.min(getEllipseInset(extent, x, y), Math.abs(y) - 0.56 * x),
});

const FRILLED_ELLIPSE: Shape = (extent) => ({
  getInset: (x, y) =>
    getEllipseInset(extent, x, y) - 40 * Math.abs(getFractalNoise(x / 60, y / 60)),
});

/** Defines a yolk near the center of a white whose edge is browned by `edgeSear`. */
function defineYolk(
  radius: number,
  height: number,
  edgeSear: number,
): Pick<Food, 'paint' | 'emboss'> {
  const getYolkDepth = ({ x, y }: Texel): number => 1 - getLength(x + 9, y) / radius;
  return {
    paint: (texel, color) => {
      const edge = smoothstep(26, 0, texel.inset + 12 * texel.grain + 8 * texel.mottle);
      const yolk = mixColors(0xf58a08, 0xffbb22, 2 * getYolkDepth(texel));
      return mixColors(
        brownColor(color, edgeSear * edge),
        yolk,
        smoothstep(-0.06, 0.03, getYolkDepth(texel)),
      );
    },
    emboss: (texel) => height * getDomeHeight(getYolkDepth(texel)),
  };
}

/** Returns 0 in the creases of a deep-fried omelet and about 1 on its puffs. */
function getPuffHeight({ x, y }: Texel): number {
  return getDomeHeight(1.4 * Math.abs(getNoise(x / 95 + 7.3, y / 95 + 2.6)));
}

export const EGGS = {
  'fried-egg': {
    shape: ELLIPSE,
    size: [310, 280, 20],
    colors: EGG_WHITE,
    material: 'skin',
    bevel: 22,
    wobble: 0.06,
    ...defineYolk(60, 28, 0.95),
  },
  'baked-egg': {
    shape: ELLIPSE,
    size: [230, 208, 22],
    colors: EGG_WHITE,
    material: 'skin',
    bevel: 60,
    wobble: 0.075,
    ...defineYolk(50, 24, 0),
  },
  'jammy-egg': {
    shape: ELLIPSE,
    size: [160, 126, 42],
    colors: EGG_WHITE,
    material: 'skin',
    bevel: 10,
    wobble: 0.01,
    ...defineYolk(40, 3, 0),
  },
  'poached-egg': {
    shape: TEARDROP,
    size: [235, 195, 56],
    colors: EGG_WHITE,
    material: 'creamy',
    wobble: 0.05,
    ...defineYolk(52, 10, 0),
  },
  'egg-curd': {
    shape: createClusterShape(9),
    size: [118, 88, 22],
    colors: [0xffe878, 0xfdcc38],
    material: 'ground',
    wobble: 0.14,
    paint: ({ mottle }, color) => mixColors(color, 0xfff8dc, smoothstep(0.25, 0.6, mottle)),
  },
  'egg-ribbon': {
    shape: LEAF,
    size: [160, 26, 10],
    colors: [0xfff6cc, 0xfde384],
    material: 'wilted',
    bend: 32,
    wobble: 0.6,
  },
  omelet: {
    shape: HALF_DISC,
    size: [600, 260, 56],
    colors: BEATEN_EGG,
    material: 'creamy',
    bevel: 64,
    sear: 0.14,
    specks: 0x5c8f29,
  },
  'swirled-omelet': {
    shape: ELLIPSE,
    size: [470, 450, 90],
    colors: BEATEN_EGG,
    material: 'creamy',
    emboss: ({ u, v, mottle }) =>
      20 *
      Math.abs(Math.sin(4 * Math.atan2(v, u) + 7 * getLength(u, v) + 0.3 * mottle)) *
      smoothstep(0, 0.4, getLength(u, v)),
  },
  'puffed-omelet': {
    shape: FRILLED_ELLIPSE,
    size: [540, 470, 34],
    colors: BEATEN_EGG,
    material: 'juicy',
    bevel: 50,
    wobble: 0.12,
    paint: (texel, color) => {
      const { inset, mottle, grain } = texel;
      const edge = smoothstep(40, 0, inset + 24 * grain);
      return brownColor(
        color,
        0.5 * getPuffHeight(texel) ** 4 + 0.55 * edge + 0.25 * (mottle + grain),
      );
    },
    emboss: (texel) =>
      20 * getPuffHeight(texel) + 7 * texel.grain * smoothstep(60, 10, texel.inset),
  },
  'tortilla-wedge': {
    shape: TRIANGLE,
    size: [270, 300, 58],
    colors: BEATEN_EGG,
    material: 'roasted',
    bevel: 18,
    wobble: 0.02,
    sear: 0.42,
  },
  'spanish-tortilla': {
    shape: CUT_DISC,
    size: [520, 520, 60],
    colors: BEATEN_EGG,
    material: 'roasted',
    bevel: 26,
    wobble: 0.015,
    sear: 0.42,
  },
  frittata: {
    shape: ELLIPSE,
    size: [660, 660, 36],
    colors: BEATEN_EGG,
    material: 'roasted',
    bevel: 30,
    wobble: 0.02,
    sear: 0.24,
    emboss: ({ mottle }) => 4 * mottle,
  },
} satisfies FoodFamily;
