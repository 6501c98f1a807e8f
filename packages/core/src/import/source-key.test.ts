import { expect, test } from 'vitest';
import { createRow } from '../rows/synced-row.ts';
import { createEmptyDraft } from './recipe-draft.ts';
import { findRecipeBySource, getSourceKey } from './source-key.ts';

test.each([
  ['https://example.com/soup', 'http://www.Example.com/soup/?utm_source=mail&fbclid=1#recipe'],
  ['https://youtu.be/abcdefghijk?si=1', 'https://m.youtube.com/watch?t=9&v=abcdefghijk'],
  ['https://www.instagram.com/reel/abc/?igsh=1', 'https://www.instagram.com/example/p/abc/'],
  ['https://www.tiktok.com/@example/video/1?_r=1', 'https://www.tiktok.com/@/video/1'],
])('%s and %s are the same source', (url, otherUrl) => {
  expect(getSourceKey(url)).toBe(getSourceKey(otherUrl));
});

test.each([
  ['https://example.com/soup', 'https://example.org/soup'],
  ['https://example.com/#/recipe/1', 'https://example.com/#/recipe/2'],
  ['https://example.com/?p=1', 'https://example.com/?p=2'],
  ['https://youtu.be/abcdefghijk', 'https://youtu.be/Abcdefghijk'],
])('%s and %s are different sources', (url, otherUrl) => {
  expect(getSourceKey(url)).not.toBe(getSourceKey(otherUrl));
});

test.each([
  ['author', 'soup'],
  ['member', undefined],
])(
  'a recipe that only its author still sees is, for the %s, the duplicate %s',
  (userId, expectedId) => {
    const sourceUrl = 'https://example.com/soup';
    const row = createRow(
      { ...createEmptyDraft(), id: 'soup', sourceUrl, ownerId: 'author', isOwnerOnly: true },
      { userId: 'author', deviceId: 'device', editedAt: 1 },
    );
    expect(findRecipeBySource(new Map([[row.id, row]]), sourceUrl, userId)?.id).toBe(expectedId);
  },
);
