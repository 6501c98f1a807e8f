import { expect, test } from 'vitest';
import { findLinks, getSiteName } from './find-links.ts';

test.each([
  ['Try this (https://example.com/soup?id=1).', ['https://example.com/soup?id=1']],
  ['https://example.com/Soup_(cold)', ['https://example.com/Soup_(cold)']],
  [' example.com/soup\n', ['https://example.com/soup']],
  ['see www.example.com/soup!', ['https://www.example.com/soup']],
  ['1.5 cups flour', []],
])('%j has the links %j', (text, expectedLinks) => {
  expect(findLinks(text)).toEqual(expectedLinks);
});

test('a site name has no scheme, "www." or path', () => {
  expect(getSiteName('https://www.Example.com/soup')).toBe('example.com');
});
