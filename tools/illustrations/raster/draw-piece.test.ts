import { expect, test } from 'vitest';
import { createCanvas, getHeight, getPixelIndex } from './canvas.ts';
import { drawPiece, type Piece } from './draw-piece.ts';

const CENTER = { x: 0, y: 0, angle: 0, scale: 1 };
const BLOCK: Piece = {
  radiusX: 100,
  radiusY: 100,
  thickness: 40,
  getSurface: () => ({ color: 0xff0000, height: 40, gloss: 0 }),
};

test('a piece rests on a solid surface', () => {
  const canvas = createCanvas(50);
  canvas.heights.fill(100);

  drawPiece(canvas, BLOCK, CENTER, 0.5);

  expect(getHeight(canvas, getPixelIndex(canvas, CENTER))).toBe(140);
});

test('a piece sinks into a liquid by the immersed fraction of its thickness', () => {
  const canvas = createCanvas(50);
  canvas.heights.fill(100);
  canvas.clarities.fill(10);

  drawPiece(canvas, BLOCK, CENTER, 0.5);

  expect(getHeight(canvas, getPixelIndex(canvas, CENTER))).toBe(120);
});
