import type { FoodFamily, Texel } from '../pieces/food.ts';
import { BOX, CAPSULE, ELLIPSE, LEAF, PARALLELOGRAM } from '../pieces/shapes.ts';
import { tintColor, type Color } from '../raster/color.ts';
import { getLength, smoothstep } from '../raster/math.ts';

const SEMOLINA: [Color, Color] = [0xfadf94, 0xf1c96f];
const TUBE_INTERIOR = 0x9a5a22;

/** Returns 1 inside the mouth of a tube whose end is at `u` = 1. */
function getTubeOpening(u: number, v: number): number {
  return smoothstep(1.1, 0.8, getLength((u - 0.76) / 0.17, v / 0.72));
}

function getPenneOpening({ u, v }: Texel): number {
  return getTubeOpening((u + 0.3 * v) / 0.7, v);
}

export const PASTA = {
  rigatoni: {
    shape: BOX,
    size: [112, 52, 36],
    colors: SEMOLINA,
    material: 'smooth',
    bend: 5,
    paint: ({ u, v }, color) => tintColor(color, TUBE_INTERIOR, getTubeOpening(u, v)),
    emboss: ({ u, v }) => 0.8 * Math.sin(20 * v) - 20 * getTubeOpening(u, v),
  },
  penne: {
    shape: PARALLELOGRAM,
    size: [136, 38, 28],
    colors: SEMOLINA,
    material: 'smooth',
    paint: (texel, color) => tintColor(color, TUBE_INTERIOR, getPenneOpening(texel)),
    emboss: (texel) => 0.6 * Math.sin(17 * texel.v) - 15 * getPenneOpening(texel),
  },
  macaroni: {
    shape: BOX,
    size: [72, 30, 22],
    colors: SEMOLINA,
    material: 'smooth',
    bend: 26,
    emboss: ({ v }) => 0.4 * Math.sin(13 * v),
  },
  ditalini: {
    shape: BOX,
    size: [56, 42, 28],
    colors: SEMOLINA,
    material: 'smooth',
    paint: ({ u, v }, color) => tintColor(color, TUBE_INTERIOR, getTubeOpening((u + 1) / 2, v)),
    emboss: ({ u, v }) => -12 * getTubeOpening((u + 1) / 2, v),
  },
  orzo: { shape: LEAF, size: [42, 16, 9], colors: [0xfdf0c8, 0xf5dfa2], material: 'smooth' },
  orecchiette: {
    shape: ELLIPSE,
    size: [76, 68, 26],
    colors: SEMOLINA,
    material: 'smooth',
    bevel: 9,
    wobble: 0.09,
    emboss: ({ x, inset }) => smoothstep(8, 30, inset) * (0.4 * Math.sin(0.8 * x) - 15),
  },
  gnocchi: {
    shape: CAPSULE,
    size: [88, 60, 42],
    colors: [0xfbeab8, 0xf3d896],
    material: 'smooth',
    emboss: ({ x }) => 1.7 * Math.sin(0.4 * x),
  },
  tortellini: {
    shape: ELLIPSE,
    size: [98, 92, 46],
    colors: SEMOLINA,
    material: 'smooth',
    bevel: 20,
    emboss: ({ x, y }) => {
      const distance = getLength(x - 16, y);
      const seam = smoothstep(9, 0, Math.abs(y + 0.3 * (x - 16))) * smoothstep(14, 22, x);
      return -24 * smoothstep(24, 3, distance) - 8 * seam - 10 * smoothstep(36, 47, distance);
    },
  },
  'egg-noodle': {
    shape: BOX,
    size: [140, 38, 13],
    colors: SEMOLINA,
    material: 'smooth',
    bevel: 5,
    bend: 24,
    wobble: 0.16,
    emboss: ({ x, v, mottle }) => 8 * v * Math.sin(x / 15 + mottle) + 4,
  },
  'wide-rice-noodle': {
    shape: BOX,
    size: [210, 58, 11],
    colors: [0xfae2b0, 0xeec27c],
    material: 'juicy',
    bevel: 6,
    bend: 50,
    wobble: 0.2,
    sear: 0.2,
    emboss: ({ x, v, mottle }) => 7 * Math.sin(x / 20 + v + mottle) + 6,
  },
  'lasagna-noodle': {
    shape: BOX,
    size: [210, 116, 12],
    colors: SEMOLINA,
    material: 'smooth',
    bevel: 5,
    bend: 14,
    wobble: 0.1,
    emboss: ({ x, v, mottle }) =>
      8 + 5 * mottle + 6 * Math.sin(x / 5.5) * smoothstep(0.45, 0.95, Math.abs(v)),
  },
  spaetzle: {
    shape: CAPSULE,
    size: [78, 24, 18],
    colors: SEMOLINA,
    material: 'smooth',
    bend: 14,
    wobble: 0.45,
  },
  fideo: { shape: CAPSULE, size: [96, 10, 8], colors: SEMOLINA, material: 'smooth', bend: 20 },
} satisfies FoodFamily;
