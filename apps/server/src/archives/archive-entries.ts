import { ARCHIVE_LIMITS } from '@weeknight/core/archives/archive-import.ts';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { ArchiveError } from './archive-error.ts';

const ZIP_SIGNATURE = 'PK';
/** Every entry's path stays in memory. */
const MAX_TOTAL_PATH_BYTES = 100 * ARCHIVE_LIMITS.entryCount;
/** What macOS adds to a ZIP file for each file's extended attributes. */
const METADATA_PATH_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/;

/** A file with random access, which is never in memory whole. */
export interface ArchiveFile {
  fileName: string;
  byteCount: number;
  /** `endOffset` is exclusive. */
  readRange(startOffset: number, endOffset: number): AsyncIterable<Buffer>;
}

export interface ArchiveEntry {
  filePath: string;
  /** Resolves to the content, or to why it cannot be read. */
  readContent(): Promise<Buffer | 'damaged' | 'too_large'>;
}

/** Remembers a failure of the storage, which yauzl reports like damage to the file. */
class RangeReader extends yauzl.RandomAccessReader {
  readonly #file: ArchiveFile;
  #storageError: Error | undefined;

  constructor(file: ArchiveFile) {
    super();
    this.#file = file;
  }

  override _readStreamForRange(startOffset: number, endOffset: number): Readable {
    return Readable.from(this.#file.readRange(startOffset, endOffset), { objectMode: false }).on(
      'error',
      (error) => (this.#storageError = error),
    );
  }

  throwStorageError(): void {
    if (this.#storageError) throw this.#storageError;
  }
}

export function hasZipSignature(content: Uint8Array): boolean {
  return Buffer.from(content.subarray(0, ZIP_SIGNATURE.length)).toString() === ZIP_SIGNATURE;
}

async function readAllBytes(parts: AsyncIterable<Buffer>): Promise<Buffer> {
  return Buffer.concat(await Array.fromAsync(parts));
}

/** Keeps only the numbers that locate `entry`, which itself takes a kilobyte of memory. */
async function createContentReader(
  zipFile: yauzl.ZipFile,
  reader: RangeReader,
  entry: yauzl.Entry,
): Promise<ArchiveEntry['readContent']> {
  const { compressedSize, uncompressedSize, crc32: expectedChecksum } = entry;
  if (uncompressedSize > ARCHIVE_LIMITS.entryBytes) return async () => 'too_large';
  const isCompressed = entry.compressionMethod !== 0;
  const header = await zipFile
    .readLocalFileHeaderPromise(entry, { minimal: true })
    .catch(() => reader.throwStorageError());
  if (!header) return async () => 'damaged';

  return async () => {
    // In yauzl 3.4.0, `openReadStreamLowLevelPromise` calls the wrong method.
    const openStream = promisify(zipFile.openReadStreamLowLevel.bind(zipFile));
    try {
      // yauzl fails a stream that inflates beyond `uncompressedSize`.
      const content = await readAllBytes(
        await openStream(
          header.fileDataStart,
          compressedSize,
          0,
          compressedSize,
          isCompressed,
          uncompressedSize,
        ),
      );
      return crc32(content) === expectedChecksum ? content : 'damaged';
    } catch {
      reader.throwStorageError();
      return 'damaged';
    }
  };
}

async function listZipEntries(file: ArchiveFile): Promise<ArchiveEntry[]> {
  const reader = new RangeReader(file);
  try {
    // Decoding would reject a recipe named "/ Soup". No path is ever used on a file system.
    const zipFile = await yauzl.fromRandomAccessReaderPromise(reader, file.byteCount, {
      autoClose: false,
      decodeStrings: false,
    });
    if (zipFile.entryCount > ARCHIVE_LIMITS.entryCount) throw new ArchiveError('too_many_recipes');
    const entries: ArchiveEntry[] = [];
    let totalPathBytes = 0;
    for await (const entry of zipFile.eachEntry()) {
      if (entry.isEncrypted()) throw new ArchiveError('encrypted');
      totalPathBytes += entry.fileNameLength;
      if (totalPathBytes > MAX_TOTAL_PATH_BYTES) throw new ArchiveError('too_many_recipes');
      const filePath = entry.fileNameRaw.toString().replaceAll('\\', '/');
      if (METADATA_PATH_PATTERN.test(filePath)) continue;
      entries.push({ filePath, readContent: await createContentReader(zipFile, reader, entry) });
    }
    return entries;
  } catch (error) {
    reader.throwStorageError();
    throw error instanceof ArchiveError ? error : new ArchiveError('damaged');
  }
}

/** Lists the entries of a ZIP file, or any other file as its own entry. @throws ArchiveError */
export async function listArchiveEntries(file: ArchiveFile): Promise<ArchiveEntry[]> {
  const { fileName, byteCount } = file;
  if (hasZipSignature(await readAllBytes(file.readRange(0, ZIP_SIGNATURE.length))))
    return listZipEntries(file);
  const readContent: ArchiveEntry['readContent'] = async () =>
    byteCount > ARCHIVE_LIMITS.entryBytes
      ? 'too_large'
      : readAllBytes(file.readRange(0, byteCount));
  return [{ filePath: fileName, readContent }];
}
