import type { FoodFamily, Texel } from '../pieces/food.ts';
import { paintSearedRim } from '../pieces/meat-patterns.ts';
import { createPeelPaint, paintGrillMarks } from '../pieces/patterns.ts';
import { BOX, CAPSULE, ELLIPSE, POLYGON } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getStripe } from '../raster/math.ts';
import { defineDice } from './cuts.ts';

function paintFatStreaks({ y, mottle }: Texel, color: Color): Color {
  return mixColors(color, 0xf6cfa2, 0.85 * getStripe(y + 9 * mottle + 8, 30, 7));
}

export const CURED_MEAT = {
  sausage: {
    shape: CAPSULE,
    size: [330, 80, 60],
    colors: [0xeca05c, 0xd87438],
    material: 'skin',
    bend: 34,
    wobble: 0.01,
    sear: 0.46,
    paint: paintGrillMarks,
  },
  'sausage-coin': {
    shape: ELLIPSE,
    size: [86, 76, 22],
    colors: [0xd26a48, 0xb04428],
    material: 'meat',
    bevel: 8,
    sear: 0.4,
    specks: 0xf0b488,
    paint: createPeelPaint(0x7c2410, 6),
  },
  bacon: {
    shape: BOX,
    size: [52, 34, 17],
    colors: [0xc04c2e, 0x93301a],
    material: 'meat',
    bevel: 8,
    wobble: 0.2,
    sear: 0.35,
    paint: paintFatStreaks,
  },
  prosciutto: {
    shape: POLYGON,
    size: [125, 66, 14],
    colors: [0xd45e3e, 0xa83620],
    material: 'wilted',
    bevel: 5,
    wobble: 0.26,
    paint: paintFatStreaks,
  },
  'ham-slice': {
    shape: BOX,
    size: [380, 130, 14],
    colors: [0xf5ab9c, 0xe4857a],
    material: 'wilted',
    bevel: 7,
    wobble: 0.18,
    emboss: ({ x, mottle }) => 4 * Math.sin(x / 11 + 3 * mottle),
  },
  'bacon-strip': {
    shape: BOX,
    size: [400, 74, 14],
    colors: [0xc04c2e, 0x8c2a16],
    material: 'meat',
    bevel: 6,
    bend: 14,
    wobble: 0.3,
    sear: 0.3,
    paint: paintFatStreaks,
    emboss: ({ x, v, mottle }) => 6 + 6 * Math.sin(x / 13 + v + 2 * mottle),
  },
  'ham-dice': defineDice(48, [0xf2a090, 0xdc7868]),
  'luncheon-meat': {
    shape: BOX,
    size: [230, 130, 28],
    colors: [0xec927c, 0xd8705c],
    material: 'juicy',
    bevel: 8,
    wobble: 0.02,
    sear: 0.36,
    paint: paintSearedRim,
  },
} satisfies FoodFamily;
