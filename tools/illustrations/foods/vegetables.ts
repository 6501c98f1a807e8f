import type { FoodFamily, Texel } from '../pieces/food.ts';
import { createRindPaint, getSpokes } from '../pieces/patterns.ts';
import {
  BOX,
  CAPSULE,
  ELLIPSE,
  HALF_DISC,
  LEAF,
  PARALLELOGRAM,
  TEARDROP,
  type Shape,
} from '../pieces/shapes.ts';
import { FLORET } from '../pieces/solids.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, getStripe, smoothstep } from '../raster/math.ts';
import { defineCoin, defineDice, defineSliver, defineStrip } from './cuts.ts';

const CUCUMBER: [Color, Color] = [0xe7f2a9, 0xd1e488];
const CUCUMBER_PEEL = 0x3b6e24;
const GREEN_POD: [Color, Color] = [0x8bbc37, 0x5b9427];

function paintCucumberSlice({ x, y, u, v }: Texel, color: Color): Color {
  const radius = getLength(u, v);
  const pulp = mixColors(
    color,
    0xbbd46f,
    smoothstep(0.6, 0.48, radius) * (1 - getSpokes(x, y, 3, 0.3)),
  );
  const seeded = mixColors(
    pulp,
    0xf8fbcb,
    getSpokes(x, y, 12, 0.17) * smoothstep(0.16, 0.08, Math.abs(radius - 0.35)),
  );
  return mixColors(
    mixColors(seeded, 0xa7cb52, smoothstep(0.74, 0.94, radius)),
    CUCUMBER_PEEL,
    smoothstep(0.89, 0.94, radius),
  );
}

function paintCucumberPeel({ v }: Texel, color: Color): Color {
  return mixColors(color, CUCUMBER_PEEL, smoothstep(0.25, 0.55, v));
}

function paintStalk({ u, v }: Texel, color: Color): Color {
  return mixColors(
    color,
    0xb2d25a,
    smoothstep(0.85, 1.05, getLength((u - 0.36) / 0.66, 0.7 * v)) * smoothstep(0.2, 0, u),
  );
}

function getSproutLayers({ u, v, mottle }: Texel): number {
  return getStripe(getLength(u + 0.35, v) + 0.2 * mottle, 0.24, 0.08);
}

function getAsparagusScales({ x, y, u }: Texel): number {
  return getStripe(x + 1.6 * Math.abs(y), u > 0.68 ? 15 : 74, 7);
}

/** The tip points to -x, and the rounded mouth to +x. */
const CONE: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) =>
    Math.min(
      0.58 * radiusY * (1 + x / radiusX) - Math.abs(y),
      radiusX - x - (y * y) / (1.8 * radiusY),
    ),
});

export const VEGETABLES = {
  broccoli: {
    shape: FLORET,
    size: [150, 132, 62],
    colors: [0x73ac30, 0x3d741e],
    material: 'floret',
    paint: paintStalk,
  },
  broccolini: {
    shape: FLORET,
    size: [240, 88, 42],
    colors: [0x679e2d, 0x37681c],
    material: 'floret',
    bend: 20,
    sear: 0.14,
    paint: paintStalk,
  },
  cauliflower: {
    shape: FLORET,
    size: [156, 150, 70],
    colors: [0xfdeec0, 0xf6d890],
    material: 'ground',
    wobble: 0.02,
    sear: 0.55,
  },
  'brussels-sprout': {
    shape: ELLIPSE,
    size: [100, 86, 38],
    colors: [0x88b034, 0x568424],
    material: 'roasted',
    bevel: 14,
    sear: 0.32,
    paint: (texel, color) =>
      mixColors(
        color,
        0xeef093,
        smoothstep(4, 30, texel.inset) * (1 - 0.4 * getSproutLayers(texel)),
      ),
    emboss: (texel) => -1.3 * getSproutLayers(texel),
  },
  'green-bean': {
    shape: CAPSULE,
    size: [230, 24, 19],
    colors: GREEN_POD,
    material: 'blistered',
    bend: 20,
    wobble: 0.14,
  },
  'cut-green-bean': {
    shape: PARALLELOGRAM,
    size: [116, 24, 19],
    colors: GREEN_POD,
    material: 'skin',
    bend: 6,
  },
  'snap-pea': {
    shape: LEAF,
    size: [165, 46, 24],
    colors: [0x9dca3f, 0x6aa42b],
    material: 'skin',
    bend: 14,
    emboss: ({ x, inset }) => 2 * Math.sin(x / 4.2) * smoothstep(4, 18, inset),
  },
  asparagus: {
    shape: CAPSULE,
    size: [380, 28, 23],
    colors: [0x98c040, 0x6b9c2d],
    material: 'skin',
    bend: 10,
    paint: (texel, color) =>
      mixColors(
        color,
        0x435c24,
        0.5 * getAsparagusScales(texel) + 0.5 * smoothstep(0.6, 0.85, texel.u),
      ),
    emboss: (texel) => 3 * getAsparagusScales(texel),
  },
  'cut-asparagus': {
    shape: PARALLELOGRAM,
    size: [140, 29, 23],
    colors: [0x98c040, 0x63962b],
    material: 'skin',
    paint: (texel, color) => mixColors(color, 0x435c24, 0.6 * getAsparagusScales(texel)),
    emboss: (texel) => 2 * getAsparagusScales(texel),
  },
  cucumber: { ...defineCoin(112, CUCUMBER), paint: paintCucumberSlice },
  'cucumber-dice': { ...defineDice(48, CUCUMBER), paint: paintCucumberPeel },
  'cucumber-stick': { ...defineStrip(150, 17, CUCUMBER), bend: 3, paint: paintCucumberPeel },
  'pickle-chip': {
    ...defineCoin(90, [0xc9c45c, 0xa9a83e]),
    paint: (texel, color) => mixColors(color, paintCucumberSlice(texel, color), 0.6),
    emboss: ({ x }) => 1.2 * Math.sin(x / 2.4),
  },
  pickle: {
    shape: CAPSULE,
    size: [200, 58, 42],
    colors: [0x8f9c2e, 0x5b6e1e],
    material: 'ground',
    bend: 14,
  },
  zucchini: {
    shape: HALF_DISC,
    size: [104, 54, 24],
    colors: [0xf2f0b4, 0xdce07e],
    material: 'sliced',
    bevel: 7,
    sear: 0.14,
    paint: createRindPaint(0x437625, 0.14),
  },
  celery: {
    shape: CAPSULE,
    size: [60, 22, 16],
    colors: [0xcee27c, 0xa6c851],
    material: 'juicy',
    bevel: 6,
    bend: 18,
  },
  corn: {
    shape: TEARDROP,
    size: [29, 26, 17],
    colors: [0xfee04e, 0xf8bf22],
    material: 'skin',
    bevel: 9,
  },
  'bean-sprout': {
    ...defineStrip(125, 12, [0xfffdf0, 0xf4eed2]),
    shape: CAPSULE,
    paint: ({ u }, color) => mixColors(color, 0xecd85a, smoothstep(0.66, 0.8, u)),
  },
  fennel: defineSliver(130, 22, [0xf8f2cc, 0xe6e0a4]),
  nori: {
    shape: BOX,
    size: [84, 13, 4],
    colors: [0x2d3a20, 0x181f13],
    material: 'sliced',
    bevel: 2,
    bend: 5,
  },
  'nori-sheet': {
    shape: BOX,
    size: [210, 140, 5],
    colors: [0x34442a, 0x1a2416],
    material: 'juicy',
    bevel: 2,
    wobble: 0.01,
    emboss: ({ v }) => 10 - 6 * v * v,
  },
  'nori-cone': {
    shape: CONE,
    size: [400, 210, 76],
    colors: [0x3c4e30, 0x1e2a18],
    material: 'juicy',
    wobble: 0.015,
    emboss: ({ x, u, v }) =>
      7 * Number(v > 0.9 * u + 0.1) - 46 * smoothstep(1, 0.75, getLength((x - 135) / 52, v / 0.82)),
  },
  'corn-cob': {
    shape: BOX,
    size: [340, 132, 84],
    colors: [0xfede58, 0xf8c430],
    material: 'skin',
    wobble: 0.02,
    sear: 0.2,
    emboss: ({ x, y }) => -4 * Math.max(getStripe(x, 19, 6), getStripe(y, 23, 7)),
  },
  'cabbage-square': {
    shape: BOX,
    size: [104, 78, 14],
    colors: [0xeef0b8, 0xc4d880],
    material: 'wilted',
    bevel: 5,
    wobble: 0.22,
    sear: 0.1,
  },
} satisfies FoodFamily;
