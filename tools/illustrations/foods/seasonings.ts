import type { FoodFamily } from '../pieces/food.ts';
import { createPeelPaint } from '../pieces/patterns.ts';
import { CAPSULE, ELLIPSE, LEAF, POLYGON, TEARDROP } from '../pieces/shapes.ts';
import { createClusterShape } from '../pieces/solids.ts';
import { defineSliver } from './cuts.ts';

export const SEASONINGS = {
  sesame: { shape: TEARDROP, size: [12, 7, 4], colors: [0xfff6dc, 0xf2d9a2], material: 'smooth' },
  'black-sesame': {
    shape: TEARDROP,
    size: [11, 6.5, 4],
    colors: [0x33281f, 0x1c1612],
    material: 'smooth',
  },
  'cumin-seed': { shape: LEAF, size: [19, 6, 4], colors: [0x7c4a20, 0x4e2c14], material: 'smooth' },
  'black-pepper': {
    shape: POLYGON,
    size: [7, 5.5, 3],
    colors: [0x4a3020, 0x20140c],
    material: 'porous',
  },
  'chile-flake': {
    shape: POLYGON,
    size: [12, 8, 3],
    colors: [0xd8401a, 0x921a0e],
    material: 'porous',
  },
  'flaky-salt': {
    shape: POLYGON,
    size: [11, 9, 4],
    colors: [0xffffff, 0xf6f2ea],
    material: 'smooth',
    bevel: 2,
  },
  saffron: defineSliver(52, 5, [0xe03c10, 0xb41e0c]),
  caper: {
    shape: ELLIPSE,
    size: [27, 23, 18],
    colors: [0x7a842e, 0x4f5c20],
    material: 'blistered',
  },
  peanut: {
    shape: CAPSULE,
    size: [38, 25, 16],
    colors: [0xf2cb88, 0xdba458],
    material: 'smooth',
    sear: 0.15,
  },
  'pine-nut': {
    shape: TEARDROP,
    size: [33, 16, 12],
    colors: [0xfbe8b8, 0xf0cc88],
    material: 'smooth',
    sear: 0.3,
  },
  hazelnut: {
    shape: POLYGON,
    size: [36, 32, 20],
    colors: [0xf2d6a0, 0xd09c58],
    material: 'smooth',
    sear: 0.42,
  },
  walnut: {
    shape: createClusterShape(7),
    size: [72, 56, 28],
    colors: [0xd09a58, 0x9c622e],
    material: 'roasted',
    wobble: 0.14,
  },
  'pumpkin-seed': {
    shape: TEARDROP,
    size: [34, 19, 8],
    colors: [0x8d9439, 0x5e6c27],
    material: 'smooth',
    sear: 0.25,
  },
  'crushed-peanut': {
    shape: POLYGON,
    size: [14, 12, 7],
    colors: [0xf8dca4, 0xdba458],
    material: 'smooth',
  },
  cashew: {
    shape: ELLIPSE,
    size: [68, 28, 22],
    colors: [0xf8e0ac, 0xecc480],
    material: 'smooth',
    bend: 26,
    sear: 0.2,
  },
  'sliced-almond': {
    shape: ELLIPSE,
    size: [58, 30, 6],
    colors: [0xfcecc4, 0xf0cc8c],
    material: 'sliced',
    bevel: 2,
    paint: createPeelPaint(0xb06c2c, 3),
  },
} satisfies FoodFamily;
