import type { FoodFamily } from '../pieces/food.ts';
import { createPeelPaint, getHalfDiscRadius } from '../pieces/patterns.ts';
import {
  BOX,
  createLobedShape,
  createRingShape,
  HALF_DISC,
  LEAF,
  TEARDROP,
} from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, getStripe, smoothstep } from '../raster/math.ts';
import { defineDice, defineSliver } from './cuts.ts';

const RED_ONION: [Color, Color] = [0xb03c6c, 0x842450];
const RED_ONION_FLESH = 0xf8e2ec;
const GARLIC: [Color, Color] = [0xfdf0c6, 0xf5dc9c];

export const ALLIUMS = {
  scallion: {
    shape: createRingShape(8),
    size: [34, 25, 10],
    colors: [0xbddc61, 0x4a9025],
    material: 'smooth',
    bevel: 4,
    wobble: 0.1,
  },
  'scallion-sliver': defineSliver(130, 10, [0xbddc61, 0x4a9025]),
  'scallion-length': {
    shape: BOX,
    size: [160, 22, 16],
    colors: [0x72a830, 0x4b8222],
    material: 'blistered',
    bend: 12,
    sear: 0.35,
    paint: ({ u }, color) => mixColors(color, 0xeef2ac, u + 0.2),
  },
  chive: { shape: BOX, size: [20, 7, 6], colors: [0x6aa62e, 0x417c22], material: 'smooth' },
  leek: {
    shape: createRingShape(13),
    size: [60, 54, 14],
    colors: [0xdfeb90, 0xa6c651],
    material: 'smooth',
    bevel: 5,
    wobble: 0.1,
  },
  'red-onion-sliver': {
    ...defineSliver(118, 16, RED_ONION),
    paint: ({ v }, color) => mixColors(color, RED_ONION_FLESH, smoothstep(-0.2, 0.6, v)),
  },
  'red-onion-ring': {
    shape: createRingShape(13),
    size: [122, 110, 12],
    colors: RED_ONION,
    material: 'skin',
    bevel: 5,
    paint: ({ u, v }, color) =>
      mixColors(color, RED_ONION_FLESH, smoothstep(0.93, 0.8, getLength(u, v))),
  },
  'red-onion-wedge': {
    shape: HALF_DISC,
    size: [136, 64, 32],
    colors: RED_ONION,
    material: 'skin',
    bevel: 12,
    sear: 0.22,
    paint: (texel, color) =>
      mixColors(
        color,
        RED_ONION_FLESH,
        0.15 + 0.35 * getStripe(getHalfDiscRadius(texel) + 0.1, 0.22, 0.09),
      ),
    emboss: (texel) => 3 * getStripe(getHalfDiscRadius(texel) + 0.1, 0.22, 0.11),
  },
  'red-onion-dice': defineDice(28, [0xe9bcd6, 0x93296a]),
  'pickled-onion': defineSliver(116, 15, [0xfb8fb2, 0xe6427e]),
  'onion-dice': defineDice(25, [0xfffdf4, 0xf4eed8]),
  'onion-petal': {
    ...defineSliver(120, 44, [0xfaecc4, 0xecce90]),
    size: [120, 44, 18],
    bend: 18,
    sear: 0.25,
  },
  'browned-onion': { ...defineSliver(130, 17, [0xf4cc7c, 0xd89440]), sear: 0.35 },
  'garlic-slice': {
    shape: TEARDROP,
    size: [42, 28, 7],
    colors: GARLIC,
    material: 'smooth',
    bevel: 3,
    paint: createPeelPaint(0xdb9c3c, 4),
  },
  'garlic-clove': {
    shape: LEAF,
    size: [82, 44, 32],
    colors: GARLIC,
    material: 'skin',
    bend: 10,
    sear: 0.35,
  },
  'garlic-bulb': {
    shape: createLobedShape(8, 0.1),
    size: [150, 144, 80],
    colors: [0xfffaf0, 0xeedfd4],
    material: 'dough',
    emboss: ({ u, v }) => 26 * smoothstep(0.26, 0.04, getLength(u, v)),
  },
} satisfies FoodFamily;
