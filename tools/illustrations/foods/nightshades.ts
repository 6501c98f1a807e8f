import type { FoodFamily, Texel } from '../pieces/food.ts';
import {
  createPeelPaint,
  createRindPaint,
  getHalfDiscRadius,
  getSpokes,
} from '../pieces/patterns.ts';
import { BOX, createRingShape, ELLIPSE, HALF_DISC, LEAF, TEARDROP } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, smoothstep } from '../raster/math.ts';
import { getDots } from '../raster/noise.ts';
import { defineCoin, defineDice, defineSliver, defineStrip } from './cuts.ts';

const TOMATO: [Color, Color] = [0xf24e26, 0xd62a16];
const RED_PEPPER: [Color, Color] = [0xee4420, 0xcc2212];
const YELLOW_PEPPER: [Color, Color] = [0xfdcb2c, 0xf6a818];
const GREEN_PEPPER: [Color, Color] = [0x79ac32, 0x4c8222];

function paintSeedPulp({ x, y }: Texel, color: Color, coverage: number): Color {
  const pulp = mixColors(0xd2440f, 0xfdd066, 3 * getDots(x / 10, y / 8, 0.9));
  return mixColors(color, pulp, coverage);
}

function paintTomatoSection(texel: Texel, color: Color, radius: number, walls: number): Color {
  const flesh = mixColors(color, 0xfc8058, smoothstep(0.95, 0.7, radius));
  return paintSeedPulp(
    texel,
    flesh,
    smoothstep(0.76, 0.68, radius) * smoothstep(0.2, 0.3, radius) * (1 - walls),
  );
}

function getSkinSplit({ u, v, mottle }: Texel): number {
  return smoothstep(0.3, 0.16, Math.abs(v - 0.25 + 0.3 * mottle) + 0.3 * u * u);
}

export const NIGHTSHADES = {
  'cherry-tomato': {
    shape: ELLIPSE,
    size: [80, 76, 60],
    colors: TOMATO,
    material: 'skin',
    wobble: 0.02,
  },
  'burst-tomato': {
    shape: ELLIPSE,
    size: [96, 84, 50],
    colors: TOMATO,
    material: 'skin',
    wobble: 0.055,
    sear: 0.24,
    paint: (texel, color) =>
      mixColors(color, paintSeedPulp(texel, 0xff8a40, 0.6), getSkinSplit(texel)),
    emboss: (texel) => 1.2 * texel.grain - 5 * getSkinSplit(texel),
  },
  'tomato-half': {
    shape: ELLIPSE,
    size: [86, 78, 32],
    colors: TOMATO,
    material: 'juicy',
    bevel: 8,
    wobble: 0.02,
    paint: (texel, color) =>
      paintTomatoSection(
        texel,
        color,
        getLength(texel.u, texel.v),
        getSpokes(texel.x, texel.y, 3, 0.36),
      ),
  },
  'tomato-wedge': {
    shape: HALF_DISC,
    size: [150, 68, 36],
    colors: TOMATO,
    material: 'skin',
    bevel: 16,
    paint: (texel, color) =>
      paintTomatoSection(
        texel,
        color,
        getHalfDiscRadius(texel),
        getSpokes(texel.u, (texel.v + 1) / 2, 4, 0.3),
      ),
  },
  'tomato-dice': defineDice(44, [0xf8603a, 0xde301c]),
  'sun-dried-tomato': { ...defineStrip(84, 26, [0xc4381a, 0x92200f]), material: 'wilted' },
  'red-pepper-strip': defineStrip(150, 27, RED_PEPPER),
  'yellow-pepper-strip': defineStrip(150, 27, YELLOW_PEPPER),
  'red-pepper-dice': defineDice(42, RED_PEPPER),
  'green-pepper-dice': defineDice(40, GREEN_PEPPER),
  'red-mini-pepper': {
    shape: TEARDROP,
    size: [170, 80, 46],
    colors: RED_PEPPER,
    material: 'blistered',
    bend: 14,
    sear: 0.45,
  },
  'yellow-mini-pepper': {
    shape: TEARDROP,
    size: [170, 80, 46],
    colors: YELLOW_PEPPER,
    material: 'blistered',
    bend: 14,
    sear: 0.4,
  },
  'chile-ring': {
    shape: createRingShape(9),
    size: [40, 33, 11],
    colors: RED_PEPPER,
    material: 'skin',
    bevel: 4.5,
  },
  'chile-sliver': defineSliver(84, 9, RED_PEPPER),
  'dried-chile': {
    shape: LEAF,
    size: [140, 32, 22],
    colors: [0xb81e12, 0x7c120e],
    material: 'blistered',
    bend: 16,
  },
  jalapeno: {
    ...defineCoin(58, [0xc9dc6c, 0xa5c449]),
    paint: (texel, color) =>
      createPeelPaint(0x417a1e, 6)(
        texel,
        mixColors(color, 0xfbf3c8, smoothstep(18, 22, texel.inset)),
      ),
    emboss: ({ x, y, inset }) =>
      -11 * smoothstep(5, 3, Math.abs(inset - 15)) * (1 - getSpokes(x, y, 3, 0.45)),
  },
  'eggplant-half-moon': {
    shape: HALF_DISC,
    size: [136, 70, 32],
    colors: [0xf2e2ae, 0xdec486],
    material: 'roasted',
    bevel: 12,
    sear: 0.2,
    paint: createRindPaint(0x55215c, 0.24),
  },
  'eggplant-baton': {
    shape: BOX,
    size: [176, 58, 38],
    colors: [0xeeb865, 0xd88a3c],
    material: 'blistered',
    bevel: 20,
    bend: 10,
    wobble: 0.1,
    paint: ({ v, mottle }, color) =>
      mixColors(color, mixColors(0x84305e, 0x481636, 0.5 + mottle), smoothstep(-0.3, -0.15, v)),
  },
  'whole-eggplant': {
    shape: TEARDROP,
    size: [520, 340, 44],
    colors: [0xf0d48c, 0xd6a452],
    material: 'fibrous',
    bevel: 40,
    sear: 0.42,
    paint: ({ u, v }, color) =>
      mixColors(color, 0x431d3c, smoothstep(0.62, 0.68, u + 0.07 * Math.sin(22 * v))),
    emboss: ({ x, y, mottle }) => -9 * getSpokes(280 - x, y + 6 * mottle, 44, 0.035),
  },
  'eggplant-stem': { ...defineStrip(110, 30, [0x7c8438, 0x4e5424]), material: 'fibrous' },
  'green-pepper-strip': defineStrip(170, 30, [0x62a830, 0x3a8022]),
  'tomato-slice': {
    ...defineCoin(170, [0xf4583a, 0xe03a24]),
    material: 'juicy',
    paint: ({ x, y, inset }, color) => {
      const chamber =
        smoothstep(14, 20, inset) * smoothstep(66, 58, inset) * (1 - getSpokes(x, y, 5, 0.3));
      const pulp = mixColors(0xc42810, 0xf8c050, 4 * getDots(x / 13, y / 13, 0.8));
      return mixColors(color, pulp, chamber);
    },
  },
} satisfies FoodFamily;
