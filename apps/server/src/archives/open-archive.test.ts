import { LIMITS } from '@weeknight/core/api/limits.ts';
import { ARCHIVE_LIMITS } from '@weeknight/core/archives/archive-import.ts';
import { createEmptyDraft } from '@weeknight/core/import/recipe-draft.ts';
import { createRow } from '@weeknight/core/rows/synced-row.ts';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import { readManifest } from '../parsing/archive-formats/weeknight.ts';
import { openArchive } from './open-archive.ts';

function buildExport(recipeCount: number) {
  const zipFile = new ZipFile();
  for (let index = 0; index < recipeCount; index += 1)
    zipFile.addBuffer(Buffer.from('{}'), `${index}.weeknightrecipe`, { compress: false });
  zipFile.end();
  return buffer(zipFile.outputStream);
}

async function listRecipeEntries(content: Buffer) {
  const archive = await openArchive({
    fileName: 'export.zip',
    byteCount: content.length,
    readRange: (startOffset, endOffset) =>
      Readable.from([content.subarray(startOffset, endOffset)]),
  });
  return archive.recipeEntries;
}

test('opens an export of 6,000 recipes', async () => {
  expect(await listRecipeEntries(await buildExport(6000))).toHaveLength(6000);
});

test('the recipe limit covers a quota that is full of the smallest recipes', () => {
  const row = createRow(
    { ...createEmptyDraft(), id: randomUUID(), title: 'a', ownerId: null },
    { userId: '', deviceId: '', editedAt: Date.now() },
  );
  expect(ARCHIVE_LIMITS.recipeCount * JSON.stringify(row).length).toBeGreaterThanOrEqual(
    LIMITS.activeBytesPerQuota,
  );
});

test('reads a manifest of 21,000 ratings', () => {
  const feedback = Array.from({ length: 21_000 }, (_, index) => ({
    id: `${index}`,
    rating: 'fine',
  }));
  const manifest = { version: 1, collections: [], feedback, foodDeclarations: [] };
  expect(readManifest(Buffer.from(JSON.stringify(manifest)))?.feedback).toHaveLength(21_000);
});

test.each([
  ['header', () => 2],
  ['content', (content: Buffer) => content.indexOf('{}')],
])('an entry with a damaged %s leaves the next one readable', async (_part, findOffset) => {
  const content = await buildExport(2);
  content[findOffset(content)] = 0;
  const entries = await listRecipeEntries(content);
  expect(await Promise.all(entries.map(({ readContent }) => readContent()))).toEqual([
    'damaged',
    Buffer.from('{}'),
  ]);
});
