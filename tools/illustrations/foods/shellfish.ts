import type { FoodFamily, Texel } from '../pieces/food.ts';
import { brownColor, getSpokes } from '../pieces/patterns.ts';
import { ELLIPSE, TEARDROP, type Shape } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getDomeHeight, getLength, getStripe, smoothstep } from '../raster/math.ts';

/** A shrimp curls around the origin from its head to its tail. Angles are in radians. */
const HEAD_ANGLE = -2.2;
const TAIL_ANGLE = 1.95;
const CURL_RADIUS = 0.6;

const SHRIMP: Shape = ({ radiusX, radiusY }) => ({
  getInset: (x, y) => {
    const angle = Math.atan2(y / radiusY, x / radiusX);
    const offset = getLength(x / radiusX, y / radiusY) - CURL_RADIUS;
    if (angle > TAIL_ANGLE) {
      const fanInset = 0.14 + 0.24 * (angle - TAIL_ANGLE) - Math.abs(offset);
      return radiusY * Math.min(fanInset, 0.5 * (2.55 - angle) + 0.7 * Math.abs(offset));
    }
    const halfWidth = 0.14 + 0.24 * smoothstep(TAIL_ANGLE + 0.3, -1.2, angle);
    return radiusY * (halfWidth - getLength(offset, CURL_RADIUS * Math.max(0, HEAD_ANGLE - angle)));
  },
});

function getShrimpJoints({ u, v }: Texel, halfWidth: number): number {
  return getStripe(Math.atan2(v, u) + 0.4 * getLength(u, v), 0.56, halfWidth);
}

function paintShrimp(texel: Texel, color: Color): Color {
  const { u, v, mottle } = texel;
  const back = smoothstep(0.3, 0.9, getLength(u, v) + 0.15 * mottle);
  const banded = mixColors(color, 0xf8783a, back * (1 - 0.6 * getShrimpJoints(texel, 0.17)));
  return mixColors(banded, 0xe2421c, smoothstep(-0.3, 0.2, Math.atan2(v, u) - TAIL_ANGLE));
}

/** Returns 1 at the center of a mussel's meat, 0 at its edge, and less on the shell. */
function getMusselMeat({ u, v, mottle }: Texel): number {
  return 1 - getLength((u + 0.12) / 0.56, v / 0.5) + 0.12 * mottle;
}

function paintMussel(texel: Texel, color: Color): Color {
  const lining = mixColors(color, 0x9aa4b0, smoothstep(8, 26, texel.inset));
  const meat = mixColors(0xf28c24, 0xffc870, 1.3 * getMusselMeat(texel));
  return mixColors(lining, meat, smoothstep(-0.04, 0.06, getMusselMeat(texel)));
}

function getScallopCracks({ x, y, mottle, u, v }: Texel): number {
  return getSpokes(x + 22 * mottle, y, 7, 0.09) * smoothstep(0.55, 0.9, getLength(u, v));
}

export const SHELLFISH = {
  shrimp: {
    shape: SHRIMP,
    size: [152, 138, 38],
    colors: [0xffe6d0, 0xfdc8a2],
    material: 'skin',
    bevel: 24,
    wobble: 0.03,
    paint: paintShrimp,
    emboss: (texel) => -2 * getShrimpJoints(texel, 0.1),
  },
  scallop: {
    shape: ELLIPSE,
    size: [160, 152, 64],
    colors: [0xfff4d4, 0xfde4a4],
    material: 'juicy',
    bevel: 30,
    wobble: 0.04,
    paint: (texel, color) => {
      const { inset, grain, mottle } = texel;
      const crust =
        smoothstep(-2, 20, inset + 6 * mottle) * (0.78 - 0.2 * smoothstep(18, 56, inset));
      return brownColor(color, crust * (1 + 0.3 * grain + 0.3 * mottle));
    },
    emboss: (texel) => -3 * getScallopCracks(texel),
  },
  mussel: {
    shape: TEARDROP,
    size: [186, 106, 44],
    colors: [0x2c3044, 0x15151f],
    material: 'skin',
    bevel: 7,
    bend: 12,
    paint: paintMussel,
    emboss: (texel) =>
      18 * getDomeHeight(getMusselMeat(texel)) -
      16 * smoothstep(6, 28, texel.inset) -
      4 * smoothstep(4, 0, Math.abs(texel.y + 6 * texel.mottle)),
  },
  'mussel-shell': {
    shape: TEARDROP,
    size: [180, 98, 44],
    colors: [0x343850, 0x17161e],
    material: 'skin',
    bend: 12,
    emboss: ({ x, y }) => 0.5 * Math.sin(0.5 * getLength(x - 85, y)),
  },
  'crab-cake': {
    shape: ELLIPSE,
    size: [260, 250, 72],
    colors: [0xfce2a4, 0xf8cf7c],
    material: 'breaded',
    bevel: 40,
    wobble: 0.03,
    specks: 0xc4581e,
    paint: ({ inset, grain, mottle }, color) =>
      brownColor(color, 0.6 * smoothstep(0, 30, inset) + 0.14 * (grain + mottle)),
  },
  'clam-meat': {
    shape: ELLIPSE,
    size: [54, 40, 22],
    colors: [0xf4d8b0, 0xd4a478],
    material: 'blistered',
    wobble: 0.3,
  },
} satisfies FoodFamily;
