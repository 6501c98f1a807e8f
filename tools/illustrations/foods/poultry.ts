import type { FoodFamily } from '../pieces/food.ts';
import { paintGrillMarks } from '../pieces/patterns.ts';
import { POLYGON, TEARDROP } from '../pieces/shapes.ts';
import type { Color } from '../raster/color.ts';

const POACHED: [Color, Color] = [0xfff2d6, 0xf4d8a4];
const GOLDEN: [Color, Color] = [0xf8d896, 0xebb768];

export const POULTRY = {
  'chicken-chunk': {
    shape: POLYGON,
    size: [116, 88, 44],
    colors: GOLDEN,
    material: 'meat',
    bevel: 16,
    wobble: 0.08,
    sear: 0.55,
  },
  'grilled-chicken': {
    shape: POLYGON,
    size: [116, 92, 46],
    colors: GOLDEN,
    material: 'meat',
    bevel: 22,
    wobble: 0.1,
    sear: 0.35,
    specks: 0x505a1e,
    paint: paintGrillMarks,
  },
  'chicken-strip': {
    shape: POLYGON,
    size: [190, 66, 36],
    colors: [0xf6c660, 0xe59f3c],
    material: 'meat',
    bevel: 20,
    bend: 14,
    wobble: 0.16,
    sear: 0.68,
    specks: 0x7a2c10,
  },
  'chicken-slice': {
    shape: POLYGON,
    size: [150, 78, 26],
    colors: POACHED,
    material: 'meat',
    bevel: 20,
    bend: 14,
    wobble: 0.14,
    sear: 0.14,
  },
  'chicken-shred': {
    shape: POLYGON,
    size: [140, 44, 20],
    colors: POACHED,
    material: 'fibrous',
    bevel: 10,
    bend: 8,
    wobble: 0.25,
  },
  'chicken-thigh': {
    shape: TEARDROP,
    size: [310, 235, 66],
    colors: [0xf8c664, 0xeca23c],
    material: 'meat',
    bevel: 70,
    wobble: 0.1,
    sear: 0.6,
    specks: 0x45220e,
  },
  'chicken-cutlet': {
    shape: TEARDROP,
    size: [390, 225, 36],
    colors: GOLDEN,
    material: 'meat',
    bevel: 28,
    wobble: 0.1,
    sear: 0.48,
    specks: 0x6a3c16,
  },
  'fried-chicken': {
    shape: POLYGON,
    size: [140, 114, 60],
    colors: [0xf0b04e, 0xd8862c],
    material: 'breaded',
    wobble: 0.16,
    sear: 0.3,
  },
} satisfies FoodFamily;
