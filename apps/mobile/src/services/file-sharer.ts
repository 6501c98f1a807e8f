export interface FileSharer {
  /** Writes `content` to a temporary file and opens the system share sheet for it. */
  shareJsonFile(fileName: string, content: string): Promise<void>;
  /** A file outlives its share sheet, because the receiving app may read it later. */
  deleteSharedFiles(): void;
}
