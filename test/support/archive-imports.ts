import {
  type ArchiveImportOptions,
  importArchive,
} from '@weeknight/client/import/import-archive.ts';
import type { ArchiveImport } from '@weeknight/core/archives/archive-import.ts';
import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { randomUUID } from 'node:crypto';
import type { TestDevice } from './test-device.ts';

/** Imports a file as the app does, synchronizes, and returns the last reported state. */
export async function importFile(
  device: TestDevice,
  fileName: string,
  content: Buffer | string,
  options: Partial<ArchiveImportOptions> = {},
) {
  const bytes = new Uint8Array(Buffer.from(content));
  let latestState!: ArchiveImport;
  await importArchive(device.client.api, {
    id: randomUUID(),
    fileName,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    signal: new AbortController().signal,
    ...options,
    onProgress(state) {
      latestState = state;
      options.onProgress?.(state);
    },
  });
  await device.client.synchronize();
  return latestState;
}

/** Lists the device's recipes oldest first, with plain lines, their feedback and their collections. */
export function listRecipes({ state: { sharedRows } }: TestDevice) {
  return listActiveRows(sharedRows.importedRecipes)
    .sort((left, right) => left.createdAt - right.createdAt)
    .map((row) => ({
      ...row,
      ingredients: row.ingredients.map(({ text }) => text),
      steps: row.steps.map(({ text }) => text),
      rating: sharedRows.recipeFeedback.get(row.id)?.rating,
      collections: listActiveRows(sharedRows.collections)
        .filter(({ recipeIds }) => recipeIds.includes(row.id))
        .map(({ name }) => name)
        .sort(),
    }));
}
