import type { Food, FoodFamily, Texel } from '../pieces/food.ts';
import { embossVeins, paintVeins } from '../pieces/patterns.ts';
import { createLobedShape, POLYGON, type Shape } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, getStripe, smoothstep } from '../raster/math.ts';
import { defineSliver } from './cuts.ts';

const ARUGULA_LEAF: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) => {
    const u = x / radiusX;
    const blade = (1 - u * u) * (1 + 0.5 * u) * (0.42 + 0.58 * Math.abs(Math.sin(6.5 * u + 2.6)));
    return Math.min(Math.max(radiusY * blade, 3) - Math.abs(y), radiusX - Math.abs(x));
  },
});

/** A pale bulb at -x that narrows, then opens into a leaf. */
const BOK_CHOY_HALF: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) => {
    const [u, v] = [x / radiusX, y / radiusY];
    const leafInset = 1 - getLength((u - 0.45) / 0.55, v);
    return radiusY * Math.max(leafInset, 0.62 * (1 - getLength((u + 0.38) / 0.62, v / 0.62)));
  },
});

function getRibs({ x, y, mottle }: Texel): number {
  const sideRibs = getStripe(x - 0.9 * Math.abs(y) + 7 * mottle, 27, 4);
  return Math.max(smoothstep(13, 2, Math.abs(y)), 0.4 * sideRibs);
}

function getRuffles({ u, v, mottle }: Texel): number {
  return Math.sin(11 * Math.atan2(v, u) + 4 * mottle) * (u * u + v * v);
}

function defineSaladLeaf(size: Food['size'], colors: [Color, Color], ribColor: Color): Food {
  return {
    shape: createLobedShape(11, 0.1),
    size,
    colors,
    material: 'leaf',
    bevel: 4,
    wobble: 0.18,
    paint: (texel, color) => mixColors(color, ribColor, 0.7 * getRibs(texel) - 0.3 * texel.u),
    emboss: (texel) => 4.5 * getRuffles(texel) + 2.5 * getRibs(texel) + 10 * texel.v ** 2,
  };
}

export const GREENS = {
  romaine: defineSaladLeaf([165, 112, 14], [0xaad046, 0x67a22d], 0xecf5ab),
  'butter-lettuce': defineSaladLeaf([185, 150, 14], [0xc5de5d, 0x8aba39], 0xf1f6ac),
  radicchio: defineSaladLeaf([150, 104, 14], [0xac2452, 0x741540], 0xfbeef0),
  'lettuce-cup': {
    ...defineSaladLeaf([400, 320, 12], [0xb3d64d, 0x79b032], 0xecf5ab),
    wobble: 0.07,
    emboss: (texel) =>
      8 * getRuffles(texel) + 2 * getRibs(texel) + 36 * (texel.u ** 2 + texel.v ** 2),
  },
  kale: {
    ...defineSaladLeaf([116, 78, 18], [0x4d7c2b, 0x2a501e], 0x7aa044),
    material: 'ground',
    wobble: 0.3,
  },
  frisee: {
    shape: ARUGULA_LEAF,
    size: [170, 62, 10],
    colors: [0xe4ec7e, 0x90be39],
    material: 'wilted',
    bevel: 4,
    bend: 30,
    wobble: 0.34,
    paint: paintVeins,
  },
  arugula: {
    shape: ARUGULA_LEAF,
    size: [180, 64, 9],
    colors: [0x78ac34, 0x467e25],
    material: 'leaf',
    bevel: 4,
    bend: 22,
    paint: paintVeins,
    emboss: embossVeins,
  },
  'wilted-spinach': {
    shape: POLYGON,
    size: [140, 58, 16],
    colors: [0x4c8828, 0x28561c],
    material: 'wilted',
    bevel: 10,
    bend: 22,
    wobble: 0.42,
    emboss: ({ y, mottle }) => 2.5 * Math.sin(y / 4.5 + 3 * mottle),
  },
  'collard-ribbon': { ...defineSliver(140, 26, [0x4f8227, 0x2e581b]), material: 'wilted' },
  'bok-choy': {
    shape: BOK_CHOY_HALF,
    size: [290, 136, 32],
    colors: [0x58962d, 0x31661e],
    material: 'blistered',
    bevel: 22,
    wobble: 0.1,
    paint: (texel, color) =>
      mixColors(color, 0xe5f0a2, smoothstep(0.25, -0.3, texel.u) + 0.55 * getRibs(texel)),
    emboss: ({ u, v, grain }) =>
      u < 0 ? -4 * getStripe(v / (1.05 - u * u), 0.26, 0.08) : 4 * grain,
  },
  'lettuce-shred': { ...defineSliver(110, 17, [0xd7ea7e, 0x8bbe3b]), wobble: 0.5 },
  'cabbage-shred': defineSliver(130, 15, [0xf6f8c2, 0xccdf7e]),
  'red-cabbage-shred': defineSliver(130, 16, [0xa8408e, 0x691e62]),
  kimchi: {
    shape: POLYGON,
    size: [92, 60, 17],
    colors: [0xf28a3c, 0xd23814],
    material: 'wilted',
    bevel: 8,
    wobble: 0.24,
    specks: 0xa81c0c,
  },
} satisfies FoodFamily;
