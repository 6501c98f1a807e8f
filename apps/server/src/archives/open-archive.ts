import { ARCHIVE_LIMITS } from '@weeknight/core/archives/archive-import.ts';
import { posix } from 'node:path';
import type { ArchiveImage } from '../parsing/archive-formats/archive-recipe.ts';
import {
  isRecipeFile,
  RECIPE_KEEPER_FILE_NAME,
} from '../parsing/archive-formats/read-archive-recipe.ts';
import { splitRecipeKeeperFile } from '../parsing/archive-formats/recipe-keeper.ts';
import { MANIFEST_FILE_NAME } from '../parsing/archive-formats/weeknight.ts';
import { type ArchiveEntry, type ArchiveFile, listArchiveEntries } from './archive-entries.ts';
import { ArchiveError } from './archive-error.ts';

const NESTED_ARCHIVE_PATTERN = /\.(?:paprikarecipes|melarecipes|zip)$/i;

export interface Archive {
  /** One entry per recipe. */
  recipeEntries: ArchiveEntry[];
  /** Present in our own export. */
  manifestEntry: ArchiveEntry | undefined;
  /** Resolves to null if `image` names a file that is missing or cannot be read. */
  readImage(image: ArchiveImage, recipeEntry: ArchiveEntry): Promise<Uint8Array | null>;
}

async function splitEntry({ filePath, readContent }: ArchiveEntry): Promise<ArchiveEntry[]> {
  const content = await readContent();
  if (typeof content === 'string')
    throw new ArchiveError(content === 'too_large' ? 'too_many_recipes' : 'damaged');
  return splitRecipeKeeperFile(content, ARCHIVE_LIMITS.recipeCount + 1).map((section) => ({
    filePath,
    // A view would take its whole underlying buffer to the parser's thread.
    readContent: async () => Buffer.copyBytesFrom(section),
  }));
}

/** Finds the recipes of an export in any supported format. @throws ArchiveError */
export async function openArchive(file: ArchiveFile): Promise<Archive> {
  const entries = await listArchiveEntries(file);
  const entriesByPath = new Map(entries.map((entry) => [entry.filePath, entry]));
  const findEntry = (fileName: string): ArchiveEntry | undefined =>
    entries.find(({ filePath }) => filePath.toLowerCase().endsWith(fileName));

  const manifestEntry = findEntry(MANIFEST_FILE_NAME);
  const recipeKeeperEntry = findEntry(RECIPE_KEEPER_FILE_NAME);
  const recipeEntries = recipeKeeperEntry
    ? await splitEntry(recipeKeeperEntry)
    : entries.filter(({ filePath }) => isRecipeFile(filePath));
  if (recipeEntries.length > ARCHIVE_LIMITS.recipeCount) throw new ArchiveError('too_many_recipes');
  if (recipeEntries.length === 0 && !manifestEntry) {
    const isNested = entries.some(({ filePath }) => NESTED_ARCHIVE_PATTERN.test(filePath));
    throw new ArchiveError(isNested ? 'nested_archive' : 'unknown_format');
  }

  return {
    recipeEntries,
    manifestEntry,
    async readImage(image, { filePath }) {
      if (typeof image !== 'string') return image;
      const imageEntry = entriesByPath.get(posix.join(posix.dirname(filePath), image));
      const content = await imageEntry?.readContent();
      return Buffer.isBuffer(content) ? content : null;
    },
  };
}
