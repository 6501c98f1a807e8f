import type { ArchiveErrorCode } from '@weeknight/core/archives/archive-import.ts';

/** The file cannot be imported, however often it is tried. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode) {
    super(`Archive rejected with code ${code}`);
    this.name = 'ArchiveError';
    this.code = code;
  }
}
