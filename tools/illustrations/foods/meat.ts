import type { FoodFamily, Texel } from '../pieces/food.ts';
import { createPeelPaint, paintGrillMarks } from '../pieces/patterns.ts';
import { BOX, CAPSULE, createLobedShape, ELLIPSE, POLYGON, TEARDROP } from '../pieces/shapes.ts';
import { createClusterShape, CUBE } from '../pieces/solids.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getStripe, smoothstep } from '../raster/math.ts';

const BROWNED_BEEF: [Color, Color] = [0xbc763a, 0x8a4820];
const BROWNED_PORK: [Color, Color] = [0xdda565, 0xbd7a40];

function paintMediumRare({ inset, grain, v }: Texel, color: Color): Color {
  const cooked = mixColors(color, 0xb67c56, smoothstep(30, 10, inset + 4 * grain));
  const crust = Math.max(
    smoothstep(8, 4, inset + 3 * grain),
    smoothstep(0.5, 0.62, v + 0.1 * grain),
  );
  return mixColors(cooked, mixColors(0x6e3618, 0x3a1a0c, 0.5 + grain), crust);
}

function paintFatStreaks({ y, mottle }: Texel, color: Color): Color {
  return mixColors(color, 0xf6cfa2, 0.85 * getStripe(y + 9 * mottle + 8, 30, 7));
}

export const MEAT = {
  'ground-beef': {
    shape: createClusterShape(5),
    size: [50, 42, 26],
    colors: BROWNED_BEEF,
    material: 'ground',
    wobble: 0.14,
    sear: 0.4,
  },
  'ground-pork': {
    shape: createClusterShape(5),
    size: [52, 44, 27],
    colors: BROWNED_PORK,
    material: 'ground',
    wobble: 0.14,
    sear: 0.45,
  },
  'ground-poultry': {
    shape: createClusterShape(5),
    size: [52, 44, 27],
    colors: [0xf0d0a0, 0xd9ab70],
    material: 'ground',
    wobble: 0.14,
    sear: 0.36,
  },
  meatball: {
    shape: ELLIPSE,
    size: [112, 106, 76],
    colors: [0xc4854c, 0x9d5c30],
    material: 'ground',
    sear: 0.58,
  },
  kofte: {
    shape: ELLIPSE,
    size: [190, 122, 46],
    colors: [0xc88446, 0xa45c2a],
    material: 'ground',
    bevel: 30,
    sear: 0.4,
    specks: 0x4c7c24,
    paint: paintGrillMarks,
  },
  patty: {
    shape: createLobedShape(23, 0.06),
    size: [340, 330, 36],
    colors: BROWNED_BEEF,
    material: 'ground',
    bevel: 24,
    wobble: 0.06,
    sear: 0.7,
    emboss: ({ grain }) => 3 * grain,
  },
  'pork-patty': {
    shape: ELLIPSE,
    size: [136, 126, 42],
    colors: BROWNED_PORK,
    material: 'ground',
    bevel: 28,
    sear: 0.6,
    paint: paintGrillMarks,
  },
  'steak-slice': {
    shape: CAPSULE,
    size: [270, 90, 26],
    colors: [0xe27a64, 0xc6483a],
    material: 'juicy',
    bevel: 10,
    bend: 14,
    wobble: 0.1,
    paint: paintMediumRare,
    emboss: ({ v }) => 9 * v,
  },
  'beef-strip': {
    shape: POLYGON,
    size: [165, 66, 30],
    colors: BROWNED_BEEF,
    material: 'meat',
    bevel: 18,
    bend: 18,
    wobble: 0.18,
    sear: 0.55,
  },
  'beef-cube': {
    shape: CUBE,
    size: [112, 102, 56],
    colors: BROWNED_BEEF,
    material: 'meat',
    wobble: 0.1,
    sear: 0.68,
  },
  'shaved-beef': {
    shape: POLYGON,
    size: [160, 70, 18],
    colors: [0xd6985a, 0x9c5828],
    material: 'wilted',
    bevel: 8,
    bend: 26,
    wobble: 0.3,
    sear: 0.2,
  },
  'pork-chop': {
    shape: TEARDROP,
    size: [350, 255, 48],
    colors: [0xdb9a50, 0xb8702f],
    material: 'meat',
    bevel: 22,
    bend: 26,
    sear: 0.55,
    specks: 0x33200e,
    paint: paintGrillMarks,
  },
  'lamb-chop': {
    shape: TEARDROP,
    size: [250, 180, 54],
    colors: [0xc27a48, 0x9c5030],
    material: 'meat',
    bevel: 24,
    bend: 20,
    sear: 0.72,
    specks: 0x33200e,
  },
  'rib-bone': {
    shape: CAPSULE,
    size: [270, 32, 26],
    colors: [0xf3dcb2, 0xdcb47c],
    material: 'roasted',
    bend: 14,
    wobble: 0.12,
    sear: 0.35,
  },
  schnitzel: {
    shape: TEARDROP,
    size: [590, 370, 34],
    colors: [0xf8cb6a, 0xeaa840],
    material: 'breaded',
    bevel: 26,
    wobble: 0.12,
    sear: 0.36,
    emboss: ({ mottle }) => 7 * mottle,
  },
  'katsu-section': {
    shape: CAPSULE,
    size: [410, 104, 72],
    colors: [0xfcecd0, 0xf2d6ac],
    material: 'crumbly',
    bevel: 10,
    paint: ({ inset, grain }, color) =>
      mixColors(
        color,
        mixColors(0xe8a63c, 0xb4661c, 0.5 + grain),
        smoothstep(25, 19, inset + 4 * grain),
      ),
  },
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
} satisfies FoodFamily;
