import { ApiError } from '@weeknight/core/api/api-error.ts';
import { ARCHIVE_ENDPOINTS } from '@weeknight/core/archives/archive-endpoints.ts';
import { ARCHIVE_LIMITS, type ArchiveImport } from '@weeknight/core/archives/archive-import.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import type { ApiClient } from '../api/api-client.ts';
import { NetworkError } from '../api/errors.ts';

/** The delay grows by this much with each poll, so that a small file's result shows at once. */
const POLL_DELAY_STEP_MS = 50;
const MAX_POLL_DELAY_MS = 500;
const RETRY_INTERVAL_MS = 2000;
const CHUNK_TIMEOUT_MS = 3 * MINUTE_MS;

export interface ArchiveImportOptions {
  /** The same id continues an interrupted import. */
  id: string;
  fileName: string;
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  onProgress(archiveImport: ArchiveImport): void;
  signal: AbortSignal;
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof NetworkError;
  // After status 401 the import continues once the user has signed in again.
  return error.statusCode >= 500 || error.statusCode === 401 || error.code === 'rate_limited';
}

/** Uploads the next chunk if `current` expects one, and otherwise requests the current state. */
async function advanceImport(
  api: ApiClient,
  { id, fileName, byteCount, readBytes, signal }: ArchiveImportOptions,
  current: ArchiveImport | null,
): Promise<ArchiveImport> {
  const params = { id };
  if (current?.status !== 'uploading') {
    const body = { fileName, byteCount };
    return api.requestJson(ARCHIVE_ENDPOINTS.createImport, { params, body, signal });
  }
  const offset = current.receivedByteCount;
  return api.requestJson(ARCHIVE_ENDPOINTS.uploadChunk, {
    params,
    body: { offset, content: await readBytes(offset, ARCHIVE_LIMITS.chunkBytes) },
    timeoutMs: CHUNK_TIMEOUT_MS,
    signal,
  });
}

/**
 * Uploads a file from where the server's copy ends, and reports each state until the import is
 * done, fails or is aborted. It retries for as long as the server is unreachable.
 *
 * @throws ApiError if the server rejects the import, or the error of `readBytes`.
 */
export async function importArchive(api: ApiClient, options: ArchiveImportOptions): Promise<void> {
  const { signal, onProgress } = options;
  let current: ArchiveImport | null = null;
  let pollDelayMs = 0;
  while (!signal.aborted) {
    current = await advanceImport(api, options, current).catch((error: unknown) => {
      if (isRetryableError(error)) return null;
      throw error;
    });
    if (current && !signal.aborted) onProgress(current);
    if (current?.status === 'done' || current?.status === 'failed') return;
    if (current?.status === 'uploading') continue;
    pollDelayMs = Math.min(pollDelayMs + POLL_DELAY_STEP_MS, MAX_POLL_DELAY_MS);
    await waitForDelay(current ? pollDelayMs : RETRY_INTERVAL_MS);
  }
}
