import type { Food, FoodFamily } from '../pieces/food.ts';
import { createPeelPaint } from '../pieces/patterns.ts';
import { BOX, CAPSULE, ELLIPSE, POLYGON } from '../pieces/shapes.ts';
import { CUBE } from '../pieces/solids.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, smoothstep } from '../raster/math.ts';

function defineBean(length: number, colors: [Color, Color]): Food {
  return {
    shape: CAPSULE,
    size: [length, 0.56 * length, 0.42 * length],
    colors,
    material: 'skin',
    bend: 0.12 * length,
  };
}

export const LEGUMES = {
  chickpea: {
    shape: ELLIPSE,
    size: [45, 41, 32],
    colors: [0xf9d484, 0xeab256],
    material: 'smooth',
    wobble: 0.07,
    emboss: ({ y, u }) => -0.9 * smoothstep(4, 0, Math.abs(y)) * smoothstep(-0.4, 0.4, u),
  },
  'black-bean': defineBean(40, [0x43282c, 0x24171d]),
  'white-bean': defineBean(52, [0xfcf1d6, 0xf0dcb2]),
  'butter-bean': defineBean(78, [0xfcf0d2, 0xf2dcae]),
  'pinto-bean': defineBean(48, [0xdca070, 0xb86c40]),
  'kidney-bean': defineBean(54, [0x96301f, 0x6e1d18]),
  'fava-bean': defineBean(58, [0xcc8a48, 0x9c5828]),
  'lima-bean': defineBean(56, [0xc8dc73, 0xa5c452]),
  edamame: defineBean(48, [0xaed449, 0x85b534]),
  'black-eyed-pea': {
    ...defineBean(42, [0xf5e3bd, 0xe5cb9c]),
    paint: ({ u, v }, color) =>
      mixColors(color, 0x33201a, smoothstep(0.5, 0.3, getLength(1.2 * u, v - 0.45))),
  },
  pea: { shape: ELLIPSE, size: [28, 27, 23], colors: [0x9dca39, 0x6fa527], material: 'skin' },
  lentil: { shape: ELLIPSE, size: [22, 21, 10], colors: [0xb48c48, 0x6c542c], material: 'smooth' },
  'tofu-cube': {
    shape: CUBE,
    size: [92, 90, 52],
    colors: [0xfffaea, 0xf8edd0],
    material: 'smooth',
  },
  'fried-tofu': {
    shape: CUBE,
    size: [104, 100, 56],
    colors: [0xfdeab4, 0xf8d488],
    material: 'crumbly',
    sear: 0.45,
  },
  'tofu-slab': {
    shape: BOX,
    size: [150, 84, 32],
    colors: [0xf9d88e, 0xefbd62],
    material: 'roasted',
    bevel: 10,
    sear: 0.55,
  },
  'silken-tofu': {
    shape: BOX,
    size: [250, 84, 50],
    colors: [0xfffcf0, 0xfaf1da],
    material: 'skin',
    bevel: 10,
    wobble: 0.02,
  },
  'tofu-curd': {
    shape: POLYGON,
    size: [135, 108, 46],
    colors: [0xfffcf0, 0xfaf0d8],
    material: 'creamy',
    bevel: 24,
    wobble: 0.1,
  },
  tempeh: {
    shape: BOX,
    size: [124, 46, 34],
    colors: [0xe2ad62, 0xc4853c],
    material: 'ground',
    bevel: 11,
    sear: 0.45,
  },
  'tofu-shred': {
    shape: POLYGON,
    size: [92, 36, 18],
    colors: [0xf0b464, 0xd88c3c],
    material: 'ground',
    wobble: 0.3,
    sear: 0.3,
  },
  falafel: {
    shape: ELLIPSE,
    size: [132, 126, 56],
    colors: [0xcc9440, 0xa06828],
    material: 'breaded',
    bevel: 36,
    sear: 0.5,
    specks: 0x4c7c24,
  },
  'falafel-half': {
    shape: ELLIPSE,
    size: [128, 116, 44],
    colors: [0xb4c050, 0x7c9c34],
    material: 'crumbly',
    bevel: 10,
    specks: 0xecd890,
    paint: createPeelPaint(0x8c4c1a, 12),
  },
} satisfies FoodFamily;
