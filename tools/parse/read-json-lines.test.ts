import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { readJsonLines } from './read-json-lines.ts';

test.each([
  ['rows that span chunks', ['{"id":1}\n{"i', 'd":2}'], [{ id: 1 }, { id: 2 }]],
  ['a line separator within a string', ['{"id":"a\u2028b"}\n'], [{ id: 'a\u2028b' }]],
])('reads %s', async (_description, chunks, expectedRows) => {
  expect(await Array.fromAsync(readJsonLines(Readable.from(chunks)))).toEqual(expectedRows);
});
