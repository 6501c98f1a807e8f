import type { FoodFamily, Texel } from '../pieces/food.ts';
import { getBoxInset, TEARDROP, type Shape } from '../pieces/shapes.ts';
import { mixColors, type Color } from '../raster/color.ts';
import { getDomeHeight, getLength, getStripe } from '../raster/math.ts';
import { defineBox, MANUFACTURED } from './manufactured.ts';
import { PALETTE } from './palette.ts';

const PAPER: Color = 0xfffbf0;
const INK: Color = 0xb8ac9c;
const TOMATO: Color = 0xdc5028;
const BASIL: Color = 0x4c9448;

/** Returns the offset of `value` from the nearest multiple of `period`. */
function getCellOffset(value: number, period: number): number {
  return value - Math.round(value / period) * period;
}

/** Tests for bars of varying length that stand for lines of text, which start at `x` = 0. */
function isOnText(x: number, y: number, maxLength: number, lineHeight: number): boolean {
  const radiusX = maxLength * (0.4 + 0.1 * Math.sin(2.3 * Math.round(y / lineHeight) + 1));
  const radiusY = 0.1 * lineHeight;
  return getBoxInset({ radiusX, radiusY }, radiusY, x - radiusX, getCellOffset(y, lineHeight)) > 0;
}

function isOnCheckMark(x: number, y: number): boolean {
  return Math.abs(x) < 12 && Math.abs(y - 7 + Math.abs(x + 4)) < 4;
}

/** Tests for a heart about two units across. */
function isInHeart(x: number, y: number): boolean {
  return (
    getLength(Math.abs(x) - 0.46, y + 0.36) < 0.58 ||
    (y > -0.3 && Math.abs(x) < Math.min(0.87, 0.92 - y))
  );
}

function paintChecklist({ x, y }: Texel, color: Color): Color {
  if (y < -172) return BASIL;
  if (y < -105 || y > 175) return color;
  const [boxX, boxY] = [x + 105, getCellOffset(y, 70)];
  const distance = getLength(boxX, boxY);
  if (y < 35 && distance < 22) return isOnCheckMark(boxX, boxY) ? color : BASIL;
  return Math.abs(distance - 19) < 2.5 || isOnText(x + 62, y, 200, 70) ? INK : color;
}

function paintCalendar({ x, y }: Texel, color: Color): Color {
  if (y < -125) return getLength(Math.abs(x) - 140, y + 168) < 14 ? PAPER : TOMATO;
  const [column, row] = [Math.round(x / 96), Math.round((y - 40) / 96)];
  if (Math.abs(column) > 2 || Math.abs(row) > 1) return color;
  const cell = { radiusX: 40, radiusY: 40 };
  const inset = getBoxInset(cell, 14, getCellOffset(x, 96), getCellOffset(y - 40, 96));
  return mixColors(color, 0xeee2cc, inset);
}

function paintRecipeCard({ x, y, inset }: Texel, color: Color): Color {
  if (inset < 4) return color;
  if (y < -70) return Math.abs(y + 95) < 20 && isOnText(x + 135, y + 95, 150, 60) ? PAPER : color;
  if (y < -51 || y > 85) return PAPER;
  if (getLength(x + 128, getCellOffset(y, 34)) < 6) return color;
  return isOnText(x + 108, y, 245, 34) ? INK : PAPER;
}

/** Returns 1 on the pages of an open book, whose right page is torn off near the spine. */
function getPageCoverage({ x, y, inset, grain }: Texel): number {
  return Number(inset > 18 && x < 70 + 0.16 * y + 12 * Math.sin(y / 9) + 14 * grain);
}

function paintOpenBook(texel: Texel, color: Color): Color {
  const { x, y, inset } = texel;
  if (inset < 18) return color;
  if (!getPageCoverage(texel)) return 0xeee0c4;
  return y > 17 && y < 155 && isOnText(x + 270, y, 220, 34) ? INK : PAPER;
}

function paintInvitation({ x, y, inset }: Texel, color: Color): Color {
  if (Math.abs(inset - 20) < 4 || isInHeart(x / 52, (y + 62) / 52)) return TOMATO;
  return y > 20 && y < 100 && isOnText(Math.abs(x) + 10, y, 165, 42) ? INK : color;
}

function paintPencil({ x }: Texel, color: Color): Color {
  if (x > 172) return PALETTE.charcoal;
  if (x > 135) return PALETTE.sand;
  if (x < -160) return PALETTE.coral;
  return x < -138 ? PALETTE.steel : color;
}

const PENCIL: Shape = (extent) => ({
  getInset: (x, y) =>
    Math.min(getBoxInset(extent, 8, x, y), 0.27 * (extent.radiusX - x) - Math.abs(y)),
});

const BOOKMARK: Shape = (extent) => ({
  getInset: (x, y) =>
    Math.min(getBoxInset(extent, 4, x, y), extent.radiusY - extent.radiusX + Math.abs(x) - y),
});

/** The loop narrows toward the knot at +x. */
const RIBBON_LOOP: Shape = (extent, random) => {
  const { getInset } = TEARDROP(extent, random);
  return { getInset: (x, y) => 15 - Math.abs(getInset(x, y) - 15) };
};

const KEY: Shape = () => ({
  getInset: (x, y) =>
    Math.max(
      17 - Math.abs(getLength(x + 105, y) - 52),
      getBoxInset({ radiusX: 112, radiusY: 14 }, 12, x - 62, y),
      getBoxInset({ radiusX: 13, radiusY: 32 }, 6, Math.abs(x - 122) - 23, y - 28),
    ),
});

/** Paper goods and other household objects for the app's scenes. */
export const STATIONERY = {
  checklist: { ...defineBox([340, 450, 18], 18, PAPER), paint: paintChecklist },
  calendar: { ...defineBox([540, 420, 18], 26, PAPER), paint: paintCalendar },
  'recipe-card': { ...defineBox([330, 240, 12], 16, TOMATO), paint: paintRecipeCard },
  'blank-card': {
    ...defineBox([330, 240, 12], 16, PAPER),
    paint: ({ y, inset }, color) =>
      inset < 2 ? INK : mixColors(color, PALETTE.sky, getStripe(y, 34, 2.5)),
  },
  menu: {
    ...defineBox([250, 350, 14], 10, PALETTE.navy),
    paint: ({ x, y, inset }, color) =>
      Math.abs(inset - 18) < 3 || (Math.abs(y) < 110 && isOnText(Math.abs(x) + 10, y, 90, 44))
        ? PALETTE.butter
        : color,
  },
  'card-box': {
    ...defineBox([430, 210, 24], 22, PALETTE.teal),
    paint: ({ x, y }, color) =>
      mixColors(color, PALETTE.cream, getBoxInset({ radiusX: 84, radiusY: 36 }, 10, x, y)),
  },
  cookbook: {
    ...defineBox([340, 420, 40], 16, PALETTE.teal),
    paint: ({ x, y }, color) =>
      isInHeart((x - 14) / 72, (y + 45) / 72) ||
      (Math.abs(y - 100) < 40 && isOnText(x + 66, y, 180, 40))
        ? PALETTE.cream
        : color,
    emboss: ({ x }) => -5 * getStripe(x + 132, 1000, 10),
  },
  'open-book': {
    ...defineBox([660, 420, 26], 16, PALETTE.terracotta),
    paint: paintOpenBook,
    emboss: (texel) =>
      Number(texel.inset > 18) * 14 * getDomeHeight(Math.abs(texel.x) / 70) +
      6 * getPageCoverage(texel),
  },
  bookmark: { ...defineBox([70, 230, 8], 4, TOMATO), shape: BOOKMARK },
  envelope: {
    ...defineBox([500, 330, 14], 14, PAPER),
    paint: ({ x, y }, color) =>
      getLength(x, y - 30) < 46 && !isInHeart(x / 24, (y - 30) / 24) ? TOMATO : color,
    emboss: ({ u, v }) => (v < 0.3 - 1.25 * Math.abs(u) ? 9 : 3 * Number(v > Math.abs(u))),
  },
  invitation: { ...defineBox([460, 340, 14], 14, PAPER), paint: paintInvitation },
  'gift-box': {
    ...defineBox([400, 400, 70], 18, PALETTE.teal),
    paint: ({ x, y }, color) => {
      if (Math.min(Math.abs(x), Math.abs(y)) < 28) return PALETTE.mustard;
      return getLength(getCellOffset(x + y, 76), getCellOffset(x - y, 76)) < 10 ? PAPER : color;
    },
  },
  'ribbon-loop': {
    ...defineBox([170, 96, 26], 0, PALETTE.butter),
    shape: RIBBON_LOOP,
    material: 'polished',
    bevel: 14,
  },
  'mobile-device': {
    ...defineBox([250, 480, 24], 44, PALETTE.slate),
    paint: ({ x, y, inset }, color) => {
      if (inset < 13 || getBoxInset({ radiusX: 34, radiusY: 9 }, 9, x, y + 208) > 0) return color;
      if (getBoxInset({ radiusX: 88, radiusY: 19 }, 19, x, y - 184) > 0) return TOMATO;
      if (y < 38) return PALETTE.butter;
      return y > 51 && y < 150 && isOnText(x + 88, y, 180, 34) ? INK : PAPER;
    },
  },
  pencil: {
    ...defineBox([390, 32, 20], 8, PALETTE.mustard),
    shape: PENCIL,
    bevel: 14,
    paint: paintPencil,
  },
  key: {
    ...MANUFACTURED,
    shape: KEY,
    size: [360, 144, 18],
    colors: [0xf0c860, 0xd4a440],
    material: 'polished',
    bevel: 12,
  },
} satisfies FoodFamily;
