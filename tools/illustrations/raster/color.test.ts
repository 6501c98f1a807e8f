import { expect, test } from 'vitest';
import { coatColor } from './color.ts';

test('a thin coat of dark sauce absorbs more blue than red', () => {
  expect(coatColor(0xc8c8c8, 0x000000, 0.5)).toBe(0x645019);
});

test('a thin coat of pale sauce adds no blue cast', () => {
  expect(coatColor(0x000000, 0xc8c8c8, 0.5)).toBe(0x646464);
});
