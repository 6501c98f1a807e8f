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

/** Returns the progress of the phase that `describeProgress` names. */
export function getProgressFraction({
  status,
  file,
  receivedByteCount,
  itemCount,
  processedItemCount,
}: StoredImport): number {
  return status === 'uploading'
    ? receivedByteCount / (file.byteCount || 1)
    : processedItemCount / (itemCount || 1);
}

export function describeProgress(storedImport: StoredImport): string {
  const { status, itemCount, processedItemCount } = storedImport;
  if (status === 'uploading')
    return `Uploading, ${Math.floor(100 * getProgressFraction(storedImport))}%`;
  if (status === 'importing')
    return itemCount === 0 ? 'Opening the file' : `${processedItemCount} of ${itemCount} recipes`;
  return status === 'done' ? 'Finished. See what came in' : 'Couldn’t be imported';
}
