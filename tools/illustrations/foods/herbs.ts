import type { Food, FoodFamily } from '../pieces/food.ts';
import { embossVeins, getSpokes, paintVeins } from '../pieces/patterns.ts';
import { createLobedShape, ELLIPSE, LEAF, POLYGON, type Shape } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getDomeHeight, getLength, smoothstep } from '../raster/math.ts';

/** Three toothed lobes on a stem that points to -x. */
const PALMATE_LEAF: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) => {
    const angle = Math.atan2(y, x);
    const lobes = Math.abs(angle) < 2.25 ? Math.abs(Math.cos(2.1 * angle)) ** 0.4 : 0;
    const reach = lobes * (0.8 + 0.2 * Math.abs(Math.cos(8.4 * angle)));
    const stemInset = Math.min(2 - Math.abs(y), -x, x + radiusX);
    return Math.max((reach - getLength(x / radiusX, y / radiusY)) * radiusY, stemInset);
  },
});

/** Creates a stem with leaflets that slant toward +x, one pair every `spacing` scene units. */
function createSprigShape(spacing: number, leafletWidth: number): Shape {
  return ({ radiusX, radiusY }) => ({
    getInset: (x, y) => {
      const rootX = x - 0.9 * Math.abs(y) + (y > 0 ? spacing / 2 : 0);
      const nodeX = Math.round(rootX / spacing) * spacing;
      const reach = radiusY * (0.82 + 0.18 * Math.sin(nodeX)) * (1 - 0.3 * (nodeX / radiusX) ** 2);
      const distance = getLength(
        (2 * (rootX - nodeX)) / leafletWidth,
        (2 * Math.abs(y)) / reach - 1,
      );
      const hasLeaflet = nodeX > -0.75 * radiusX && nodeX < radiusX - 0.7 * radiusY;
      const stemInset = Math.min(1.9 - Math.abs(y), 0.9 * radiusX - Math.abs(x));
      return Math.max(stemInset, hasLeaflet ? ((1 - distance) * leafletWidth) / 2 : -1);
    },
  });
}

function defineLeaf(length: number, width: number, colors: [Color, Color]): Food {
  return {
    shape: LEAF,
    size: [length, width, 9],
    colors,
    material: 'smooth',
    bevel: 4,
    bend: 8,
    paint: paintVeins,
    emboss: embossVeins,
  };
}

function definePalmateLeaf(diameter: number, colors: [Color, Color]): Food {
  return {
    shape: PALMATE_LEAF,
    size: [diameter, diameter, 7],
    colors,
    material: 'leaf',
    bevel: 3,
    wobble: 0.1,
    paint: ({ x, y }, color) => mixColors(color, 0xb3d668, 0.5 * getSpokes(x, y, 4.2, 0.12)),
    emboss: ({ u, v }) => 6 * getLength(u, v),
  };
}

export const HERBS = {
  basil: defineLeaf(118, 68, [0x70b034, 0x408024]),
  mint: { ...defineLeaf(82, 52, [0x7fbc42, 0x4f9232]), material: 'crumbly' },
  'bay-leaf': defineLeaf(150, 56, [0x8d943d, 0x677229]),
  watercress: { ...defineLeaf(64, 56, [0x74ae34, 0x3e7a24]), shape: ELLIPSE },
  cilantro: definePalmateLeaf(78, [0x75b436, 0x498c27]),
  parsley: definePalmateLeaf(62, [0x5c9c2d, 0x377020]),
  'chopped-herbs': {
    shape: POLYGON,
    size: [20, 13, 5],
    colors: [0x6ba82e, 0x356c1e],
    material: 'leaf',
    bevel: 3,
    wobble: 0.35,
  },
  dill: {
    shape: createSprigShape(15, 6),
    size: [100, 66, 6],
    colors: [0x72a839, 0x467e29],
    material: 'smooth',
    bevel: 2,
    bend: 12,
    wobble: 0.1,
  },
  thyme: {
    shape: createSprigShape(21, 13),
    size: [180, 36, 8],
    colors: [0x75943d, 0x496a29],
    material: 'smooth',
    bevel: 3,
    bend: 20,
    wobble: 0.14,
  },
  rosemary: {
    shape: createSprigShape(16, 10),
    size: [240, 72, 10],
    colors: [0x678c40, 0x395c2b],
    material: 'smooth',
    bevel: 4,
    bend: 16,
  },
  sage: {
    shape: LEAF,
    size: [150, 56, 9],
    colors: [0x84a068, 0x587c4c],
    material: 'porous',
    bevel: 4,
    paint: paintVeins,
    emboss: embossVeins,
  },
  daisy: {
    shape: createLobedShape(13, 0.42),
    size: [140, 140, 14],
    colors: [0xfffefa, 0xfcf5e6],
    material: 'smooth',
    bevel: 8,
    paint: ({ u, v }, color) => mixColors(color, 0xf8b818, smoothstep(0.32, 0.28, getLength(u, v))),
    emboss: ({ u, v }) =>
      10 * getDomeHeight(1 - getLength(u, v) / 0.3) -
      3 * getSpokes(-u, v, 13, 0.12) * getLength(u, v),
  },
} satisfies FoodFamily;
