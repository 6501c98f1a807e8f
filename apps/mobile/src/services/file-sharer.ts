import type { DownloadRequest } from '@weeknight/client/api/api-client.ts';

export interface FileSharer {
  /** Writes `content` to a temporary file and opens the system share sheet for it. */
  shareJsonFile(fileName: string, content: string): Promise<void>;
  /** Like `shareJsonFile`, for a ZIP file that is too large to hold in memory. */
  shareZipDownload(fileName: string, request: DownloadRequest): Promise<void>;
  /** A file outlives its share sheet, because the receiving app may read it later. */
  deleteSharedFiles(): void;
}
