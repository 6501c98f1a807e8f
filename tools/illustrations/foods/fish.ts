import type { Food, FoodFamily, Texel } from '../pieces/food.ts';
import { brownColor } from '../pieces/patterns.ts';
import { BOX, ELLIPSE, getEllipseInset, POLYGON, TEARDROP, type Shape } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getLength, getStripe, smoothMin, smoothstep } from '../raster/math.ts';

const SALMON: [Color, Color] = [0xfca468, 0xf48048];
const WHITE_FISH: [Color, Color] = [0xfffbf0, 0xf8ecd4];

/** Returns 1 on the chevron-shaped seams between a fillet's flakes. */
function getFlakeSeams({ x, y, mottle }: Texel, halfWidth: number): number {
  return getStripe(x + 0.55 * getLength(y - 12, 22) + 5 * mottle, 31, halfWidth);
}

const FLAKY_FLESH = {
  material: 'juicy',
  paint: (texel, color) => mixColors(color, 0xfbdcb8, 0.6 * getFlakeSeams(texel, 4)),
  emboss: (texel) => -3.4 * getFlakeSeams(texel, 9) - 14 * texel.v ** 2,
} satisfies Partial<Food>;

function paintCrispSkin(texel: Texel, color: Color): Color {
  const { x, y, v, inset, grain, mottle } = texel;
  const scales = Math.max(getStripe(x + y + 4 * grain, 15, 4), getStripe(x - y + 4 * grain, 15, 4));
  const skin = mixColors(
    0xec9c34,
    0x76300c,
    0.3 - 0.35 * v + 0.4 * mottle + 0.3 * grain + 0.2 * scales,
  );
  const scoreMarks = getStripe(x + 0.3 * y, 78, 8) * smoothstep(0.65, 0.3, Math.abs(v + 0.15));
  const coverage = smoothstep(10, 15, inset + 4 * grain) * smoothstep(0.56, 0.5, v + 0.05 * mottle);
  return mixColors(FLAKY_FLESH.paint(texel, color), skin, coverage - scoreMarks);
}

/** A headless fish whose forked tail points to +x. */
const SARDINE: Shape = ({ radiusX, radiusY }) => {
  const body = { radiusX: 1.25 * radiusX, radiusY };
  return {
    getInset: (x, y) => {
      const bodyInset = smoothMin(getEllipseInset(body, x + 0.5 * radiusX, y), x + radiusX, 16);
      const tailInset = Math.min(
        0.6 * (x - 0.55 * radiusX) - Math.abs(y),
        0.86 * radiusX + 0.5 * Math.abs(y) - x,
      );
      return Math.max(bodyInset, tailInset);
    },
  };
};

export const FISH = {
  'salmon-fillet': {
    ...FLAKY_FLESH,
    shape: BOX,
    size: [390, 180, 60],
    colors: SALMON,
    bevel: 24,
    wobble: 0.08,
    sear: 0.42,
  },
  'crisp-salmon': {
    shape: BOX,
    size: [420, 210, 66],
    colors: SALMON,
    material: 'meat',
    bevel: 30,
    wobble: 0.06,
    paint: paintCrispSkin,
  },
  'salmon-chunk': {
    ...FLAKY_FLESH,
    shape: POLYGON,
    size: [140, 108, 46],
    colors: SALMON,
    bevel: 16,
  },
  'cod-fillet': {
    ...FLAKY_FLESH,
    shape: BOX,
    size: [300, 185, 60],
    colors: WHITE_FISH,
    bevel: 38,
    wobble: 0.12,
    sear: 0.08,
  },
  'thin-fillet': {
    ...FLAKY_FLESH,
    shape: TEARDROP,
    size: [520, 220, 42],
    colors: WHITE_FISH,
    bevel: 30,
    bend: 20,
    wobble: 0.08,
    sear: 0.2,
  },
  'fish-chunk': {
    ...FLAKY_FLESH,
    shape: POLYGON,
    size: [136, 102, 46],
    colors: WHITE_FISH,
    bevel: 18,
    wobble: 0.1,
  },
  tuna: {
    shape: POLYGON,
    size: [100, 70, 32],
    colors: [0xf6d6b0, 0xdca678],
    material: 'fibrous',
    bevel: 9,
    wobble: 0.14,
    emboss: (texel) => -3 * getFlakeSeams(texel, 6),
  },
  sardine: {
    shape: SARDINE,
    size: [330, 92, 34],
    colors: [0xfaf6ea, 0xdcdcd4],
    material: 'juicy',
    bevel: 26,
    bend: 10,
    paint: ({ x, y, u, v, mottle }, color) => {
      const back = smoothstep(0.2, -0.5, v + 0.2 * mottle) + smoothstep(0.55, 0.8, u);
      const scales = Math.max(getStripe(x + y, 17, 3), getStripe(x - y, 17, 3));
      return mixColors(
        brownColor(color, 0.2 + 0.35 * v + 0.2 * mottle),
        0x4a5460,
        back + 0.14 * scales,
      );
    },
  },
  'salmon-patty': {
    shape: ELLIPSE,
    size: [270, 260, 62],
    colors: SALMON,
    material: 'breaded',
    bevel: 30,
    specks: 0x5c8f29,
    paint: ({ inset, mottle, grain }, color) => {
      const crust = brownColor(0xfcd07c, 0.35 + 0.3 * smoothstep(10, 50, inset) + 0.25 * grain);
      return mixColors(color, crust, smoothstep(0.4, 0.15, mottle));
    },
  },
  'fish-finger': {
    shape: BOX,
    size: [330, 76, 42],
    colors: [0xf9c458, 0xeca034],
    material: 'breaded',
    bevel: 22,
    sear: 0.32,
  },
  'crisp-white-fish': {
    shape: TEARDROP,
    size: [470, 220, 52],
    colors: WHITE_FISH,
    material: 'meat',
    bevel: 28,
    paint: paintCrispSkin,
  },
} satisfies FoodFamily;
