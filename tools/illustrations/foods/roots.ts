import type { FoodFamily, Texel } from '../pieces/food.ts';
import { brownColor, createPeelPaint, createRindPaint } from '../pieces/patterns.ts';
import {
  BOX,
  ELLIPSE,
  getEllipseInset,
  HALF_DISC,
  TEARDROP,
  type Shape,
} from '../pieces/shapes.ts';
import { createClusterShape } from '../pieces/solids.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, getStripe, smoothMin, smoothstep } from '../raster/math.ts';
import { getFractalNoise } from '../raster/noise.ts';
import { defineCoin, defineDice, defineSliver, defineStrip } from './cuts.ts';

const POTATO: [Color, Color] = [0xfdeaa8, 0xf6d67e];
const SWEET_POTATO: [Color, Color] = [0xfba03a, 0xee7c1e];
const CARROT: [Color, Color] = [0xfc962c, 0xf0741a];
const RADISH: [Color, Color] = [0xfffdf8, 0xf8efe6];

/** Returns 1 on the flesh that shows through a baked potato's split skin. */
function getSplitFlesh({ u, v, grain }: Texel): number {
  return smoothstep(1, 0.92, (u / 0.88) ** 2 + Math.abs(v) / 0.64 + 0.12 * grain);
}

/** Returns 1 on the wavy ridges that a fork leaves in mash, and 0 in the grooves. */
function getForkRidges({ x, y, mottle }: Texel): number {
  return getStripe(y + 16 * Math.sin(x / 42) + 5 * mottle, 46, 23);
}

/** A disc with one portion scooped out at +x. */
const SCOOPED_DISC: Shape = (extent) => ({
  getInset: (x, y) =>
    smoothMin(
      getEllipseInset(extent, x, y),
      Math.abs(y) - 0.85 * x - 20 + 22 * getFractalNoise(x / 70, y / 70),
      30,
    ),
});

export const ROOTS = {
  'potato-cube': { ...defineDice(70, POTATO), material: 'roasted' },
  'potato-coin': {
    ...defineCoin(104, POTATO),
    material: 'roasted',
    sear: 0.36,
    paint: createPeelPaint(0xc4853a, 5),
  },
  'baby-potato': {
    shape: ELLIPSE,
    size: [116, 92, 46],
    colors: POTATO,
    material: 'roasted',
    bevel: 16,
    sear: 0.3,
    paint: createPeelPaint(0xc98c42, 7),
  },
  'crushed-potato': {
    shape: createClusterShape(4),
    size: [130, 112, 48],
    colors: POTATO,
    material: 'crumbly',
    wobble: 0.14,
    paint: ({ mottle }, color) => mixColors(color, 0xd9a04e, smoothstep(0.2, 0.3, mottle)),
  },
  'french-fry': {
    shape: BOX,
    size: [195, 32, 26],
    colors: [0xfddc7c, 0xf6c250],
    material: 'roasted',
    bevel: 8,
    bend: 8,
    sear: 0.25,
  },
  'sweet-potato-cube': { ...defineDice(86, SWEET_POTATO), material: 'roasted' },
  'sweet-potato-half-moon': {
    shape: HALF_DISC,
    size: [146, 74, 26],
    colors: SWEET_POTATO,
    material: 'roasted',
    bevel: 8,
    sear: 0.4,
    paint: createRindPaint(0x93401f, 0.09),
  },
  'carrot-coin': {
    ...defineCoin(62, CARROT),
    paint: ({ inset }, color) => mixColors(color, 0xfdbb58, smoothstep(5, 0, Math.abs(inset - 17))),
  },
  'carrot-shred': { ...defineStrip(110, 11, CARROT), bend: 10 },
  radish: {
    ...defineCoin(78, RADISH),
    paint: (texel, color) =>
      createPeelPaint(0xdc2450, 5)(
        texel,
        mixColors(color, 0xf9c4d0, smoothstep(16, 3, texel.inset)),
      ),
  },
  'daikon-coin': defineCoin(100, [0xfdf8e8, 0xf2e8cc]),
  'daikon-cube': defineDice(58, RADISH),
  'beet-wedge': {
    shape: HALF_DISC,
    size: [122, 60, 36],
    colors: [0xb01c50, 0x780f38],
    material: 'juicy',
    bevel: 16,
  },
  'ginger-sliver': { ...defineStrip(90, 7, [0xfbe8a4, 0xf0d078]), bend: 8 },
  'pickled-ginger': defineSliver(70, 13, [0xf8607a, 0xe62e4c]),
  mash: {
    shape: ELLIPSE,
    size: [380, 330, 64],
    colors: [0xfff4cc, 0xfbe6a8],
    material: 'dough',
    wobble: 0.12,
    emboss: ({ u, v, mottle }) =>
      7 *
      Math.sin(Math.atan2(v, u) + 15 * getLength(u, v) + 1.6 * mottle) *
      smoothstep(0, 0.25, getLength(u, v)),
  },
  'mash-topping': {
    shape: SCOOPED_DISC,
    size: [730, 730, 40],
    colors: [0xfff2c0, 0xfcd880],
    material: 'roasted',
    bevel: 22,
    wobble: 0.012,
    paint: (texel, color) => {
      const { inset, mottle, grain } = texel;
      const ridges = getForkRidges(texel) * (0.58 + 0.45 * mottle + 0.3 * grain);
      return brownColor(color, (0.08 + ridges) * smoothstep(0, 26, inset));
    },
    emboss: (texel) => 8 * getForkRidges(texel),
  },
  'baked-potato': {
    shape: ELLIPSE,
    size: [420, 290, 90],
    colors: [0xc48c4c, 0x96602e],
    material: 'crumbly',
    bevel: 90,
    paint: (texel, color) => mixColors(color, 0xfff0bc, getSplitFlesh(texel)),
    emboss: (texel) => getSplitFlesh(texel) * (8 * texel.mottle - 10),
  },
  'carrot-dice': defineDice(34, CARROT),
  'roasted-carrot': {
    shape: TEARDROP,
    size: [300, 54, 38],
    colors: CARROT,
    material: 'blistered',
    bend: 10,
    sear: 0.3,
  },
} satisfies FoodFamily;
