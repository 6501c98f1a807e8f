import sharp from 'sharp';
import { expect, test } from 'vitest';
import { scaleImage } from './scale-image.ts';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'tomato' } });
}

test('a baseline JPEG of 36 megapixels is scaled', async () => {
  const image = await scaleImage(await createImage(7200, 5000).jpeg().toBuffer(), 720);
  expect(await sharp(image!).metadata()).toMatchObject({ format: 'webp', width: 720, height: 500 });
});

test('a progressive JPEG of 12 megapixels is scaled', async () => {
  const source = await createImage(4032, 3024).jpeg({ progressive: true }).toBuffer();
  expect(await scaleImage(source, 720)).not.toBeNull();
});

test('a progressive JPEG of 14 megapixels is not decoded', async () => {
  const source = await createImage(4000, 3500).jpeg({ progressive: true }).toBuffer();
  expect(await scaleImage(source, 720)).toBeNull();
});

test('a truncated image gives null', async () => {
  const source = await createImage(100, 100).png().toBuffer();
  expect(await scaleImage(source.subarray(0, 60), 720)).toBeNull();
});

test('eight concurrent calls occupy one libuv thread', async () => {
  const source = await createImage(2000, 2000).jpeg().toBuffer();
  const taskCounts: number[] = [];
  const timer = setInterval(() => taskCounts.push(sharp.counters().process), 1);
  await Promise.all(Array.from({ length: 8 }, () => scaleImage(source, 720)));
  clearInterval(timer);
  expect(Math.max(...taskCounts)).toBe(1);
});
