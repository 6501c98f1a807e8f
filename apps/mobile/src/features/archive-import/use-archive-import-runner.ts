import { importArchive } from '@weeknight/client/import/import-archive.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import type { ArchiveImport } from '@weeknight/core/archives/archive-import.ts';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import type { Services } from '../../services/services.ts';
import { ARCHIVE_IMPORT_KEY, isRunning, type StoredImport } from './stored-import.ts';

const UNREADABLE_FILE_MESSAGE = 'The file is no longer on this phone. Choose it again.';

async function runImport(
  { client, filePicker, storage }: Services,
  storedImport: StoredImport,
  signal: AbortSignal,
): Promise<void> {
  const { id, file } = storedImport;
  function storeProgress(changes: Partial<ArchiveImport>): void {
    // A cancellation or a sign-out removes the value before `signal` aborts.
    if (storage.read(ARCHIVE_IMPORT_KEY)?.id === id)
      storage.write(ARCHIVE_IMPORT_KEY, { ...storedImport, ...changes });
  }

  try {
    await importArchive(client.api, {
      ...file,
      id,
      readBytes: (offset, length) => filePicker.readBytes(file, offset, length),
      onProgress: storeProgress,
      signal,
    });
  } catch (error) {
    const errorMessage = error instanceof ApiError ? error.message : UNREADABLE_FILE_MESSAGE;
    storeProgress({ status: 'failed', errorMessage });
  }
  const latestImport = storage.read(ARCHIVE_IMPORT_KEY);
  if (!latestImport || !isRunning(latestImport)) filePicker.deletePickedFiles();
}

/** Continues the stored import on every screen, and after a restart. */
export function useArchiveImportRunner(): void {
  const services = useServices();
  const { storage } = services;
  const subscribe = useCallback(
    (listener: () => void) => storage.subscribe(ARCHIVE_IMPORT_KEY, listener),
    [storage],
  );
  // Selecting the id keeps the caller from rendering on each progress report.
  const runningId = useSyncExternalStore(subscribe, () => {
    const storedImport = storage.read(ARCHIVE_IMPORT_KEY);
    return storedImport && isRunning(storedImport) ? storedImport.id : null;
  });

  useEffect(() => {
    const storedImport = services.storage.read(ARCHIVE_IMPORT_KEY);
    if (storedImport?.id !== runningId) return undefined;
    const controller = new AbortController();
    runImport(services, storedImport, controller.signal).catch(services.reportError);
    return () => controller.abort();
  }, [runningId, services]);
}
