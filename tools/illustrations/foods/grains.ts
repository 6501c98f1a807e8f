import type { FoodFamily } from '../pieces/food.ts';
import { ELLIPSE, POLYGON } from '../pieces/shapes.ts';

export const GRAINS = {
  rice: { shape: ELLIPSE, size: [28, 11, 7], colors: [0xfffef9, 0xfaf3e2], material: 'smooth' },
  basmati: { shape: ELLIPSE, size: [36, 9, 6], colors: [0xfffef9, 0xfaf0d8], material: 'smooth' },
  'short-rice': {
    shape: ELLIPSE,
    size: [24, 13, 8],
    colors: [0xfffefa, 0xfbf5e8],
    material: 'smooth',
  },
  'red-rice': {
    shape: ELLIPSE,
    size: [28, 12, 8],
    colors: [0xf7ab55, 0xe06a2a],
    material: 'smooth',
  },
  'saffron-rice': {
    shape: ELLIPSE,
    size: [26, 14, 8],
    colors: [0xfdd95a, 0xf2b02c],
    material: 'skin',
  },
  bulgur: { shape: POLYGON, size: [19, 15, 8], colors: [0xf4a85a, 0xdc6c30], material: 'smooth' },
  quinoa: { shape: ELLIPSE, size: [13, 12, 7], colors: [0xfdf0c4, 0xeed08c], material: 'smooth' },
  'polenta-round': {
    shape: ELLIPSE,
    size: [124, 120, 26],
    colors: [0xfddc64, 0xf7c844],
    material: 'crumbly',
    bevel: 9,
    sear: 0.35,
  },
} satisfies FoodFamily;
