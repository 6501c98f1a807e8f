import type { FoodFamily } from '../pieces/food.ts';
import { brownColor } from '../pieces/patterns.ts';
import { BOX, ELLIPSE, POLYGON, TRIANGLE } from '../pieces/shapes.ts';
import { CUBE } from '../pieces/solids.ts';
import type { Color } from '../raster/color.ts';
import { getLength, smoothstep } from '../raster/math.ts';
import { getDots } from '../raster/noise.ts';
import { defineStrip } from './cuts.ts';

const FRESH_CHEESE: [Color, Color] = [0xfffef8, 0xfaf3e0];
const AGED_CHEESE: [Color, Color] = [0xfff8dc, 0xf9e8b4];

export const DAIRY = {
  'grated-cheese': {
    shape: POLYGON,
    size: [14, 8, 4],
    colors: AGED_CHEESE,
    material: 'porous',
    bevel: 2,
    wobble: 0.4,
  },
  'shaved-cheese': {
    shape: POLYGON,
    size: [104, 52, 7],
    colors: AGED_CHEESE,
    material: 'dough',
    bevel: 3,
    emboss: ({ u }) => 10 * u * u,
  },
  'crumbled-cheese': {
    shape: POLYGON,
    size: [38, 31, 19],
    colors: FRESH_CHEESE,
    material: 'crumbly',
    bevel: 9,
    wobble: 0.22,
  },
  'blue-cheese': {
    shape: POLYGON,
    size: [46, 38, 22],
    colors: FRESH_CHEESE,
    material: 'crumbly',
    bevel: 10,
    wobble: 0.22,
    specks: 0x6a8a8c,
  },
  'cheese-cube': { shape: CUBE, size: [60, 58, 34], colors: FRESH_CHEESE, material: 'dough' },
  'feta-slab': {
    shape: BOX,
    size: [220, 160, 54],
    colors: FRESH_CHEESE,
    material: 'crumbly',
    bevel: 14,
    paint: ({ inset, mottle, grain }, color) =>
      brownColor(color, 0.62 * smoothstep(36, 4, inset) + 0.3 * mottle + 0.15 * grain),
  },
  mozzarella: {
    shape: POLYGON,
    size: [104, 84, 42],
    colors: FRESH_CHEESE,
    material: 'creamy',
    wobble: 0.1,
  },
  'cheese-slice': {
    shape: BOX,
    size: [255, 255, 10],
    colors: [0xfec93c, 0xf9b022],
    material: 'creamy',
    bevel: 9,
    wobble: 0.07,
  },
  dollop: {
    shape: ELLIPSE,
    size: [160, 150, 36],
    colors: FRESH_CHEESE,
    material: 'smooth',
    wobble: 0.07,
    emboss: ({ u, v }) =>
      4.5 *
      Math.sin(Math.atan2(v, u) + 11 * getLength(u, v)) *
      smoothstep(0, 0.25, getLength(u, v)),
  },
  'broiled-cheese': {
    shape: TRIANGLE,
    size: [262, 462, 12],
    colors: [0xffeca4, 0xfcd870],
    emboss: ({ grain }) => 3 * grain,
    material: 'creamy',
    bevel: 14,
    wobble: 0.04,
    paint: ({ x, y, mottle, grain }, color) =>
      brownColor(color, 0.36 + 0.5 * grain + 0.7 * getDots(x / 62 + 0.3 * mottle, y / 62, 0.9)),
  },
  paneer: {
    shape: CUBE,
    size: [104, 100, 56],
    colors: [0xfff4d0, 0xfde4a8],
    material: 'roasted',
    sear: 0.36,
  },
  'shredded-cheddar': { ...defineStrip(62, 10, [0xfec440, 0xf8a424]), material: 'smooth' },
  'melted-mozzarella': {
    shape: ELLIPSE,
    size: [150, 128, 7],
    colors: [0xfff8dc, 0xfdeab0],
    material: 'skin',
    bevel: 26,
    wobble: 0.16,
    paint: ({ x, y, mottle, grain }, color) =>
      brownColor(
        color,
        0.1 + 0.25 * grain + 0.85 * getDots(x / 44 + 0.3 * mottle, y / 44 + 0.2 * grain, 0.9),
      ),
    emboss: ({ mottle }) => 3 + 2 * mottle,
  },
  halloumi: {
    shape: BOX,
    size: [200, 104, 28],
    colors: AGED_CHEESE,
    material: 'roasted',
    bevel: 10,
    paint: ({ inset, mottle, grain }, color) =>
      brownColor(
        color,
        smoothstep(4, 24, inset + 8 * mottle) * (0.6 + 0.4 * mottle + 0.25 * grain),
      ),
  },
  'butter-pat': {
    shape: BOX,
    size: [80, 72, 24],
    colors: [0xfff0a8, 0xfde488],
    material: 'skin',
    bevel: 9,
  },
} satisfies FoodFamily;
