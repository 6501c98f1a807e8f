import { defineStorageKey } from '@weeknight/client/storage/storage-key.ts';
import type { ArchiveImport } from '@weeknight/core/archives/archive-import.ts';
import type { PickedFile } from '../../services/file-picker.ts';

/** The device's import, from the choice of its file until the user closes its summary. */
export interface StoredImport extends ArchiveImport {
  id: string;
  file: PickedFile;
}

export const ARCHIVE_IMPORT_KEY = defineStorageKey<StoredImport | null>('archiveImport');

export function createStoredImport(id: string, file: PickedFile): StoredImport {
  return {
    id,
    file,
    status: 'uploading',
    receivedByteCount: 0,
    itemCount: 0,
    processedItemCount: 0,
    items: [],
    errorMessage: null,
  };
}

export function isRunning({ status }: StoredImport): boolean {
  return status === 'uploading' || status === 'importing';
}

/** The upload is the first half, and the recipes are the second. */
export function getProgressFraction({
  file,
  receivedByteCount,
  itemCount,
  processedItemCount,
}: StoredImport): number {
  return (receivedByteCount / (file.byteCount || 1) + processedItemCount / (itemCount || 1)) / 2;
}

export function describeProgress({
  status,
  file,
  receivedByteCount,
  itemCount,
  processedItemCount,
}: StoredImport): string {
  if (status === 'uploading')
    return `Uploading, ${Math.floor((100 * receivedByteCount) / (file.byteCount || 1))}%`;
  if (status === 'importing')
    return itemCount === 0 ? 'Opening the file' : `${processedItemCount} of ${itemCount} recipes`;
  return status === 'done' ? 'Finished. See what came in' : 'Couldn’t be imported';
}
