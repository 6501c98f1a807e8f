import type {
  ArchiveErrorCode,
  ArchiveImport,
  ArchiveItemResult,
} from '@weeknight/core/archives/archive-import.ts';
import type { Rating } from '@weeknight/core/feedback/recipe-feedback.ts';
import type { Generated, JSONColumnType } from 'kysely';

/** A recipe's result, with what is applied to it after the archive's last recipe. */
export interface ArchiveItem extends ArchiveItemResult {
  sourceId: string;
  rating: Rating | null;
  categories: string[];
}

export interface ArchiveImportsTable {
  id: string;
  userId: string;
  fileName: string;
  byteCount: number;
  receivedByteCount: Generated<number>;
  itemCount: Generated<number>;
  status: ArchiveImport['status'];
  errorCode: ArchiveErrorCode | null;
  createdAt: Date;
}

export interface ArchiveTables {
  archiveImports: ArchiveImportsTable;
  /** The uploaded file, until its import ends. */
  archiveChunks: { importId: string; startOffset: number; content: Uint8Array };
  archiveItems: { importId: string; itemIndex: number; result: JSONColumnType<ArchiveItem> };
}
